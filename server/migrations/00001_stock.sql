-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The status and response are null only inside the transaction that claims the key.
CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_digest bytea NOT NULL,
  response_status integer,
  encrypted_response bytea,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
) WITH (fillfactor = 80);

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL CHECK (length(currency) = 3),
  time_zone text NOT NULL,
  accounting_endpoint text,
  account_codes jsonb,
  created_at timestamptz NOT NULL,
  CHECK (accounting_endpoint IS NULL OR account_codes IS NOT NULL)
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  user_id uuid UNIQUE REFERENCES users,
  email text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'staff')),
  location_ids uuid[] NOT NULL,
  screens text[] NOT NULL,
  home_screen text NOT NULL CHECK (home_screen = ANY (screens)),
  permissions text[] NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX members_owner_index ON members (org_id) WHERE role = 'owner';

CREATE TABLE locations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('office', 'clinic', 'storeroom', 'other')),
  address text NOT NULL,
  archived boolean NOT NULL,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX locations_name_index ON locations (org_id, lower(name));

CREATE TABLE categories (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  icon text NOT NULL,
  archived boolean NOT NULL,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX categories_name_index ON categories (org_id, lower(name));

CREATE TABLE products (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  category_id uuid,
  name text NOT NULL,
  unit text NOT NULL,
  archived boolean NOT NULL,
  version integer NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, category_id) REFERENCES categories (org_id, id)
);
CREATE INDEX products_category_index ON products (org_id, category_id, sort_key);

-- sort_key and search_text include the product's name, so that one index orders or searches a list.
CREATE TABLE variants (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  product_id uuid NOT NULL,
  name text NOT NULL,
  sku text NOT NULL,
  normalized_sku text COLLATE "C" NOT NULL,
  unit_cost numeric(13, 4) NOT NULL CHECK (unit_cost >= 0),
  archived boolean NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  UNIQUE (id, org_id),
  -- Deferrable, so that one statement can swap two SKUs.
  CONSTRAINT variants_sku_key UNIQUE (org_id, normalized_sku) DEFERRABLE,
  FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id)
);
CREATE INDEX variants_product_index ON variants (product_id);
CREATE INDEX variants_sort_index ON variants (org_id, sort_key);
CREATE INDEX variants_search_index ON variants USING gin (org_id, search_text gin_trgm_ops);

CREATE TABLE lots (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  lot_number text NOT NULL,
  expiry_date date,
  UNIQUE (variant_id, lot_number),
  UNIQUE (variant_id, id),
  FOREIGN KEY (org_id, variant_id) REFERENCES variants (org_id, id)
);

-- No index covers on_hand, and pages keep free space, so an adjustment is a heap-only update.
CREATE TABLE stock_levels (
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  on_hand integer NOT NULL DEFAULT 0 CHECK (on_hand >= 0),
  value numeric(26, 4) NOT NULL DEFAULT 0 CHECK (value >= 0),
  reorder_threshold integer NOT NULL DEFAULT 0 CHECK (reorder_threshold >= 0),
  archived boolean NOT NULL DEFAULT false,
  is_low boolean NOT NULL GENERATED ALWAYS AS (NOT archived AND reorder_threshold > 0 AND on_hand <= reorder_threshold) STORED,
  movement_count integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (variant_id, location_id, org_id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, variant_id) REFERENCES variants (org_id, id),
  CHECK (on_hand > 0 OR value = 0)
) WITH (fillfactor = 85);
CREATE INDEX stock_levels_location_index ON stock_levels (location_id);
CREATE INDEX stock_levels_low_index ON stock_levels (org_id, location_id) WHERE is_low;

CREATE TABLE stock_movements (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  lot_id uuid,
  member_id uuid NOT NULL,
  quantity integer NOT NULL CHECK (quantity <> 0),
  value numeric(26, 4) NOT NULL,
  on_hand_after integer NOT NULL CHECK (on_hand_after >= 0),
  value_after numeric(26, 4) NOT NULL CHECK (value_after >= 0),
  reason text NOT NULL,
  note text NOT NULL,
  source_type text NOT NULL,
  source_id uuid NOT NULL,
  source_label text NOT NULL,
  reversed_movement_id uuid REFERENCES stock_movements,
  at timestamptz NOT NULL,
  UNIQUE (variant_id, location_id, sequence_number),
  FOREIGN KEY (variant_id, location_id, org_id) REFERENCES stock_levels,
  FOREIGN KEY (variant_id, lot_id) REFERENCES lots (variant_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX stock_movements_reversal_index ON stock_movements (reversed_movement_id)
  WHERE reversed_movement_id IS NOT NULL;

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'dismissed', 'resolved')),
  raised_at timestamptz NOT NULL,
  FOREIGN KEY (variant_id, location_id, org_id) REFERENCES stock_levels
);
CREATE UNIQUE INDEX alerts_active_index ON alerts (variant_id, location_id) WHERE state = 'active';
CREATE INDEX alerts_list_index ON alerts (org_id, state, raised_at, id);

CREATE TABLE activity_entries (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  location_ids uuid[] NOT NULL,
  entity_type text NOT NULL,
  entity_id text NOT NULL,
  entity_name text NOT NULL,
  action text NOT NULL,
  before jsonb,
  after jsonb,
  reason text NOT NULL,
  note text NOT NULL,
  is_detail boolean NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (org_id, entity_type, at, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX activity_entries_feed_index ON activity_entries (org_id, at, id) WHERE NOT is_detail;
CREATE INDEX activity_entries_member_index ON activity_entries (member_id, at, id) WHERE NOT is_detail;

CREATE TABLE journal_entries (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  location_ids uuid[] NOT NULL,
  source_type text NOT NULL CHECK (source_type IN ('receipt', 'adjustment', 'transfer', 'reconcile')),
  source_id uuid NOT NULL,
  description text NOT NULL,
  lines jsonb NOT NULL,
  sync_status text NOT NULL CHECK (sync_status IN ('pending', 'synced', 'failed')),
  attempts integer NOT NULL,
  last_error text,
  created_at timestamptz NOT NULL
);
CREATE INDEX journal_entries_list_index ON journal_entries (org_id, created_at, id);

-- +goose StatementBegin
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_movements
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON activity_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
