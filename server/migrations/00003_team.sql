-- +goose Up
ALTER TABLE organizations ADD COLUMN closed_at timestamptz;
ALTER TABLE members ADD COLUMN version integer NOT NULL DEFAULT 1;

CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  inviter_id uuid NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'staff')),
  location_ids uuid[] NOT NULL,
  screens text[] NOT NULL,
  home_screen text NOT NULL CHECK (home_screen = ANY (screens)),
  permissions text[] NOT NULL,
  code_digest bytea NOT NULL UNIQUE,
  state text NOT NULL CHECK (state IN ('open', 'accepted', 'revoked')),
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, inviter_id) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX invitations_open_index ON invitations (org_id, email) WHERE state = 'open';

-- An address without an account gets a row too, so that a request does the same work for both.
CREATE TABLE password_resets (
  email text PRIMARY KEY,
  code_digest bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A row exists only until its message is delivered.
CREATE TABLE pending_mails (
  id uuid PRIMARY KEY,
  encrypted_message bytea NOT NULL,
  created_at timestamptz NOT NULL
);
