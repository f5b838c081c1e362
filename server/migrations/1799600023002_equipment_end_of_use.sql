-- Up Migration

-- The last day on which depreciated equipment is used on the project.
ALTER TABLE cost_items
  ADD COLUMN use_end_date date,
  ADD CHECK (use_end_date IS NULL OR (use_start_date IS NOT NULL AND use_end_date >= use_start_date));

-- The end of use affects only the days after it, so it stays editable when the rest of the row is
-- locked by the period of its date.
CREATE OR REPLACE TRIGGER cost_items_period_lock BEFORE INSERT OR DELETE ON cost_items
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock('date');

CREATE TRIGGER cost_items_update_period_lock BEFORE UPDATE ON cost_items
  FOR EACH ROW
  WHEN (to_jsonb(OLD) - 'use_end_date' - 'version' <> to_jsonb(NEW) - 'use_end_date' - 'version')
  EXECUTE FUNCTION enforce_period_lock('date');

CREATE FUNCTION enforce_use_end_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(
    find_period_id(NEW.project_id, LEAST(OLD.use_end_date, NEW.use_end_date) + 1)
  );
  RETURN NEW;
END;
$$;

CREATE TRIGGER cost_items_use_end_period_lock BEFORE UPDATE ON cost_items
  FOR EACH ROW WHEN (OLD.use_end_date IS DISTINCT FROM NEW.use_end_date)
  EXECUTE FUNCTION enforce_use_end_period_lock();
