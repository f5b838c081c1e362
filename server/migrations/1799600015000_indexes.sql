-- Up Migration

-- Deleting a work package looks for its records, and so does each of these foreign keys.
CREATE INDEX timesheet_entries_work_package ON timesheet_entries (work_package_id);
CREATE INDEX cost_items_work_package ON cost_items (work_package_id);
CREATE INDEX trips_work_package ON trips (work_package_id);

-- The audit archive reads one partner's events.
CREATE INDEX audit_events_partner ON audit_events (project_id, org_id);

-- A person's tasks and trips start from the person.
CREATE INDEX trip_travellers_user ON trip_travellers (user_id);
CREATE INDEX expense_reports_filer ON expense_reports (filed_by);
