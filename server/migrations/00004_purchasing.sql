-- +goose Up
-- A counter is a row, not a sequence, so that a rolled-back document leaves no gap.
CREATE TABLE document_counters (
  org_id uuid NOT NULL REFERENCES organizations,
  prefix text NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (org_id, prefix)
);

CREATE TABLE vendors (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  contact_name text NOT NULL,
  email text NOT NULL,
  phone text NOT NULL,
  account_number text NOT NULL,
  notes text NOT NULL,
  archived boolean NOT NULL,
  search_text text NOT NULL,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX vendors_name_index ON vendors (org_id, lower(name));

ALTER TABLE products
  ADD COLUMN default_vendor_id uuid,
  ADD FOREIGN KEY (org_id, default_vendor_id) REFERENCES vendors (org_id, id);
CREATE INDEX products_default_vendor_index ON products (default_vendor_id) WHERE default_vendor_id IS NOT NULL;

CREATE TABLE vendor_items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  vendor_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  item_number text NOT NULL,
  pack_size integer NOT NULL CHECK (pack_size > 0),
  pack_price numeric(13, 4) NOT NULL CHECK (pack_price >= 0),
  UNIQUE (vendor_id, variant_id, pack_size),
  FOREIGN KEY (org_id, vendor_id) REFERENCES vendors (org_id, id),
  FOREIGN KEY (org_id, variant_id) REFERENCES variants (org_id, id)
);
CREATE INDEX vendor_items_variant_index ON vendor_items (variant_id);

CREATE TABLE purchase_orders (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  ref_number integer NOT NULL,
  ref_no text NOT NULL,
  status text NOT NULL CHECK (status IN (
    'draft', 'submitted', 'approved', 'rejected', 'sent', 'partially_received', 'received', 'reconciled', 'cancelled')),
  vendor_id uuid NOT NULL,
  location_id uuid NOT NULL,
  created_by uuid NOT NULL,
  approved_by uuid,
  expected_date date,
  note text NOT NULL,
  line_count integer NOT NULL,
  total numeric(26, 4) NOT NULL,
  received_total numeric(26, 4) NOT NULL,
  outstanding_total numeric(26, 4) NOT NULL,
  reorder_id uuid,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  closed_at timestamptz,
  UNIQUE (org_id, id),
  UNIQUE (org_id, ref_number),
  UNIQUE (org_id, ref_no),
  FOREIGN KEY (org_id, vendor_id) REFERENCES vendors (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, approved_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, reorder_id) REFERENCES purchase_orders (org_id, id)
);
CREATE INDEX purchase_orders_status_index ON purchase_orders (org_id, status, ref_number);
CREATE INDEX purchase_orders_vendor_index ON purchase_orders (vendor_id, ref_number);

CREATE TABLE order_lines (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  order_id uuid NOT NULL,
  position integer NOT NULL,
  variant_id uuid NOT NULL,
  vendor_item_number text NOT NULL,
  qty_ordered integer NOT NULL CHECK (qty_ordered > 0),
  qty_received integer NOT NULL CHECK (qty_received >= 0),
  pack_size integer NOT NULL CHECK (pack_size > 0),
  pack_price numeric(13, 4) NOT NULL CHECK (pack_price >= 0),
  received_value numeric(26, 4) NOT NULL CHECK (received_value >= 0),
  received_at timestamptz,
  flagged boolean NOT NULL,
  flag_note text NOT NULL,
  UNIQUE (org_id, id),
  UNIQUE (order_id, position),
  FOREIGN KEY (org_id, order_id) REFERENCES purchase_orders (org_id, id),
  FOREIGN KEY (org_id, variant_id) REFERENCES variants (org_id, id)
);
CREATE INDEX order_lines_variant_index ON order_lines (variant_id, received_at);

CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  order_id uuid NOT NULL,
  member_id uuid NOT NULL,
  packing_slip_number text NOT NULL,
  note text NOT NULL,
  total numeric(26, 4) NOT NULL,
  received_at timestamptz NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, order_id) REFERENCES purchase_orders (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX receipts_order_index ON receipts (order_id);

CREATE TABLE receipt_lines (
  org_id uuid NOT NULL,
  receipt_id uuid NOT NULL,
  order_line_id uuid NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  PRIMARY KEY (receipt_id, order_line_id),
  FOREIGN KEY (org_id, receipt_id) REFERENCES receipts (org_id, id),
  FOREIGN KEY (org_id, order_line_id) REFERENCES order_lines (org_id, id)
);
CREATE INDEX receipt_lines_order_line_index ON receipt_lines (order_line_id);

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  ref_number integer NOT NULL,
  ref_no text NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'approved', 'rejected', 'in_transit', 'completed', 'cancelled')),
  from_location_id uuid NOT NULL,
  to_location_id uuid NOT NULL CHECK (to_location_id <> from_location_id),
  requested_by uuid NOT NULL,
  approved_by uuid,
  confirmed_by uuid,
  note text NOT NULL,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (org_id, id),
  UNIQUE (org_id, ref_number),
  UNIQUE (org_id, ref_no),
  FOREIGN KEY (org_id, from_location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, to_location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, requested_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, approved_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, confirmed_by) REFERENCES members (org_id, id)
);
CREATE INDEX transfers_status_index ON transfers (org_id, status, ref_number);

CREATE TABLE transfer_lines (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  transfer_id uuid NOT NULL,
  position integer NOT NULL,
  variant_id uuid NOT NULL,
  qty_requested integer NOT NULL CHECK (qty_requested > 0),
  qty_sent integer NOT NULL CHECK (qty_sent BETWEEN 0 AND qty_requested),
  qty_received integer CHECK (qty_received BETWEEN 0 AND qty_sent),
  sent_value numeric(26, 4) NOT NULL CHECK (sent_value >= 0),
  UNIQUE (transfer_id, position),
  FOREIGN KEY (org_id, transfer_id) REFERENCES transfers (org_id, id),
  FOREIGN KEY (org_id, variant_id) REFERENCES variants (org_id, id)
);

CREATE INDEX activity_entries_timeline_index ON activity_entries (entity_id)
  WHERE entity_type IN ('purchase_order', 'transfer');

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON receipts
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON receipt_lines
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
