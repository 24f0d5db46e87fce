-- +goose Up
ALTER TABLE organizations
  ADD COLUMN encrypted_signing_secret bytea,
  ADD CHECK ((accounting_endpoint IS NULL) = (encrypted_signing_secret IS NULL));

-- next_attempt_at is the end of an entry's backoff, or of its lease while a server is sending it.
-- It uses PostgreSQL's clock, on which all servers agree.
ALTER TABLE journal_entries ADD COLUMN next_attempt_at timestamptz NOT NULL DEFAULT now();

CREATE INDEX journal_entries_due_index ON journal_entries (org_id, next_attempt_at) WHERE sync_status = 'pending';
CREATE INDEX journal_entries_failed_index ON journal_entries (org_id, created_at, id) WHERE sync_status = 'failed';
