-- Up Migration

CREATE TABLE personnel_rates (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  year integer NOT NULL,
  annual_cost_eur numeric(12, 2) NOT NULL CHECK (annual_cost_eur >= 0),
  PRIMARY KEY (org_id, user_id, year),
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

CREATE TABLE cost_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  category text NOT NULL
    CHECK (category IN ('subcontracting', 'travel', 'equipment', 'otherGoods', 'otherCategory')),
  date date NOT NULL,
  description text NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  currency char(3) NOT NULL,
  fx_rate numeric(16, 10) NOT NULL CHECK (fx_rate > 0),
  supplier text NOT NULL DEFAULT '',
  accounting_reference text NOT NULL DEFAULT '',
  work_package_id uuid REFERENCES work_packages DEFERRABLE INITIALLY DEFERRED,
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE
);

CREATE INDEX cost_items_partner ON cost_items (project_id, org_id, date);

CREATE TRIGGER cost_items_period_lock BEFORE INSERT OR UPDATE OR DELETE ON cost_items
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock('date');
