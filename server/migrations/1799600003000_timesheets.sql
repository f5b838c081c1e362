-- Up Migration

-- One project month of one person. start_date and end_date are that month's first and last day.
CREATE TABLE timesheets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'approved', 'returned')),
  comment text NOT NULL DEFAULT '',
  -- The person's signature, and that of the approver who approved or returned the month.
  -- An approved month with reviewed_by = user_id is self-approved.
  submitted_at timestamptz,
  reviewed_at timestamptz,
  reviewed_by uuid REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (project_id, org_id, user_id, start_date),
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE,
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

CREATE INDEX timesheets_user ON timesheets (user_id, start_date);

CREATE TABLE timesheet_entries (
  timesheet_id uuid NOT NULL REFERENCES timesheets ON DELETE CASCADE,
  date date NOT NULL,
  work_package_id uuid NOT NULL REFERENCES work_packages DEFERRABLE INITIALLY DEFERRED,
  hours numeric(4, 2) NOT NULL CHECK (hours > 0 AND hours <= 24),
  PRIMARY KEY (timesheet_id, date, work_package_id)
);

-- Written together with the entries. Reports read hours from here.
CREATE TABLE timesheet_totals (
  timesheet_id uuid NOT NULL REFERENCES timesheets ON DELETE CASCADE,
  work_package_id uuid NOT NULL REFERENCES work_packages DEFERRABLE INITIALLY DEFERRED,
  year integer NOT NULL,
  hours numeric(5, 2) NOT NULL,
  PRIMARY KEY (timesheet_id, work_package_id, year)
);

CREATE INDEX timesheet_totals_work_package ON timesheet_totals (work_package_id);

CREATE TRIGGER timesheets_period_lock BEFORE INSERT OR UPDATE OR DELETE ON timesheets
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock('start_date');

-- For tables with a timesheet_id column. It runs once per statement, not once per row.
CREATE FUNCTION enforce_timesheet_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(find_period_id(project_id, start_date))
  FROM timesheets WHERE id = ANY (ARRAY(SELECT DISTINCT timesheet_id FROM changed_rows));
  RETURN NULL;
END;
$$;

-- PostgreSQL allows only one event on a trigger that has a transition table.
CREATE TRIGGER period_lock_insert AFTER INSERT ON timesheet_entries
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_update_old AFTER UPDATE ON timesheet_entries
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_update_new AFTER UPDATE ON timesheet_entries
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_delete AFTER DELETE ON timesheet_entries
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();

CREATE TRIGGER period_lock_insert AFTER INSERT ON timesheet_totals
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_update_old AFTER UPDATE ON timesheet_totals
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_update_new AFTER UPDATE ON timesheet_totals
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
CREATE TRIGGER period_lock_delete AFTER DELETE ON timesheet_totals
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION enforce_timesheet_period_lock();
