-- Up Migration

-- A correction of adjusted_period_id, claimed in the later period period_id. Amounts are signed.
CREATE TABLE cost_adjustments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  period_id uuid NOT NULL REFERENCES reporting_periods,
  adjusted_period_id uuid NOT NULL REFERENCES reporting_periods,
  origin text NOT NULL CHECK (origin IN ('manual', 'proposal')),
  personnel_eur numeric(30, 2) NOT NULL,
  subcontracting_eur numeric(30, 2) NOT NULL,
  travel_eur numeric(30, 2) NOT NULL,
  equipment_eur numeric(30, 2) NOT NULL,
  other_goods_eur numeric(30, 2) NOT NULL,
  other_category_eur numeric(30, 2) NOT NULL,
  indirect_eur numeric(30, 2) NOT NULL,
  explanation text NOT NULL,
  -- Set when an earlier period is reopened. A void adjustment counts nowhere.
  is_void boolean NOT NULL DEFAULT false,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  version integer NOT NULL DEFAULT 1,
  CHECK (adjusted_period_id <> period_id),
  FOREIGN KEY (project_id, org_id) REFERENCES partners
);

CREATE INDEX cost_adjustments_period ON cost_adjustments (period_id, org_id);
CREATE INDEX cost_adjustments_adjusted_period ON cost_adjustments (adjusted_period_id, org_id);

CREATE TABLE cost_adjustment_attachments (
  adjustment_id uuid NOT NULL REFERENCES cost_adjustments ON DELETE CASCADE,
  attachment_id uuid NOT NULL REFERENCES attachments,
  position integer NOT NULL,
  PRIMARY KEY (adjustment_id, attachment_id)
);

CREATE INDEX cost_adjustment_attachments_attachment ON cost_adjustment_attachments (attachment_id);

CREATE TRIGGER cost_adjustments_period_lock BEFORE INSERT OR UPDATE OR DELETE ON cost_adjustments
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock_by_id();

CREATE FUNCTION enforce_adjustment_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(period_id)
  FROM cost_adjustments WHERE id IN (OLD.adjustment_id, NEW.adjustment_id);
  RETURN COALESCE(NEW, OLD);
END;
$$;

CREATE TRIGGER cost_adjustment_attachments_period_lock
  BEFORE INSERT OR UPDATE OR DELETE ON cost_adjustment_attachments
  FOR EACH ROW EXECUTE FUNCTION enforce_adjustment_period_lock();
