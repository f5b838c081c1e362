-- Up Migration

-- Counts the changes to the records from which statements are calculated. scope_id is an
-- organisation or a project, and its count is the sum of its rows. Writers only insert, so they
-- never wait for each other; a job merges the rows.
CREATE TABLE statement_input_changes (
  scope_id uuid NOT NULL,
  change_count bigint NOT NULL DEFAULT 1
);

CREATE INDEX statement_input_changes_scope ON statement_input_changes (scope_id);

-- The trigger's argument names the column that holds the scope. Updates never change it.
CREATE FUNCTION count_input_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO statement_input_changes (scope_id)
  VALUES ((to_jsonb(COALESCE(NEW, OLD)) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END;
$$;

-- When the trip is deleted too, this finds no row, and the trip's own trigger counts the change.
CREATE FUNCTION count_expense_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO statement_input_changes (scope_id)
  SELECT org_id FROM trips WHERE id IN (OLD.trip_id, NEW.trip_id);
  RETURN NULL;
END;
$$;

-- A timesheet's entries and a report's items need no trigger: writing them raises its version.
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON expense_reports
  FOR EACH ROW EXECUTE FUNCTION count_expense_report_change();

CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON reporting_periods
  FOR EACH ROW EXECUTE FUNCTION count_input_change('project_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON work_packages
  FOR EACH ROW EXECUTE FUNCTION count_input_change('project_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON budget_plans
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON cost_adjustments
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON cost_items
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON employments
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON outside_grant_days
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON parental_leaves
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON partners
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON personnel_cost_entries
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON timesheets
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON trip_travellers
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');
CREATE TRIGGER count_input_change AFTER INSERT OR UPDATE OR DELETE ON trips
  FOR EACH ROW EXECUTE FUNCTION count_input_change('org_id');

-- Rises with every committed change that can affect the partner's statements in the project.
CREATE VIEW partner_input_revisions AS
SELECT project_id, org_id, (
  SELECT coalesce(sum(change_count), 0) FROM statement_input_changes
  WHERE scope_id IN (project_id, org_id)
) AS input_revision
FROM partners;

-- A cache for open periods. A row is used only while input_revision is the partner's current one.
CREATE TABLE stored_summaries (
  period_id uuid NOT NULL REFERENCES reporting_periods ON DELETE CASCADE,
  org_id uuid NOT NULL,
  input_revision bigint,
  summary json NOT NULL,
  PRIMARY KEY (period_id, org_id)
);
