-- +goose Up
-- A committed import keeps its row, which stock movements refer to, but not its file.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  file_name text NOT NULL,
  content bytea,
  options jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  committed_at timestamptz,
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  CHECK ((content IS NULL) = (committed_at IS NOT NULL))
);
CREATE INDEX imports_pending_index ON imports (member_id, created_at) WHERE committed_at IS NULL;
