-- Up Migration

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  destination text NOT NULL,
  purpose text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  work_package_id uuid REFERENCES work_packages DEFERRABLE INITIALLY DEFERRED,
  created_by uuid NOT NULL REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, org_id),
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE
);

CREATE INDEX trips_partner ON trips (project_id, org_id, end_date);

CREATE TABLE trip_travellers (
  trip_id uuid NOT NULL,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (trip_id, user_id),
  FOREIGN KEY (trip_id, org_id) REFERENCES trips (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

-- No foreign key to trip_travellers: a removed traveller's draft is kept, and blocked.
CREATE TABLE expense_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  filed_by uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'approved', 'returned')),
  comment text NOT NULL DEFAULT '',
  -- Written together with the items: their sum in euros, rounded once.
  total_eur numeric(24, 2) NOT NULL DEFAULT 0,
  submitted_at timestamptz,
  reviewed_at timestamptz,
  reviewed_by uuid REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (trip_id, filed_by)
);

CREATE TABLE expense_items (
  report_id uuid NOT NULL REFERENCES expense_reports ON DELETE CASCADE,
  position integer NOT NULL,
  category text NOT NULL CHECK (category IN ('transport', 'accommodation', 'subsistence', 'other')),
  date date NOT NULL,
  description text NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  currency char(3) NOT NULL,
  fx_rate numeric(16, 10) NOT NULL CHECK (fx_rate > 0),
  attachment_id uuid REFERENCES attachments,
  PRIMARY KEY (report_id, position)
);

CREATE INDEX expense_items_attachment ON expense_items (attachment_id);

-- Each report with its trip and the reporting period in which it counts.
CREATE VIEW expense_report_details AS
SELECT
  reports.*,
  trips.project_id,
  trips.org_id,
  trips.destination,
  trips.start_date,
  trips.end_date,
  trips.work_package_id,
  find_period_id(trips.project_id, trips.end_date) AS period_id,
  NOT EXISTS (
    SELECT FROM trip_travellers WHERE trip_id = trips.id AND user_id = reports.filed_by
  ) AS is_blocked
FROM expense_reports reports
JOIN trips ON trips.id = reports.trip_id;

-- The traveller rule.

-- The row lock makes a concurrent removal of the traveller wait for this transaction.
CREATE FUNCTION assert_traveller(target_trip_id uuid, filer_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM trip_travellers WHERE trip_id = target_trip_id AND user_id = filer_id FOR KEY SHARE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'Filer is not a traveller: trip_id=%, filed_by=%', target_trip_id, filer_id;
  END IF;
END;
$$;

CREATE FUNCTION enforce_report_traveller() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_traveller(NEW.trip_id, NEW.filed_by);
  RETURN NEW;
END;
$$;

CREATE TRIGGER expense_reports_traveller BEFORE INSERT OR UPDATE ON expense_reports
  FOR EACH ROW EXECUTE FUNCTION enforce_report_traveller();

CREATE FUNCTION enforce_item_traveller() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_traveller(trip_id, filed_by) FROM expense_reports WHERE id = NEW.report_id;
  RETURN NEW;
END;
$$;

CREATE TRIGGER expense_items_traveller BEFORE INSERT OR UPDATE ON expense_items
  FOR EACH ROW EXECUTE FUNCTION enforce_item_traveller();

-- The view has no row once the trip is deleted, so the cascade passes.
CREATE FUNCTION protect_filed_traveller() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM expense_report_details
    WHERE trip_id = OLD.trip_id AND filed_by = OLD.user_id AND status IN ('submitted', 'approved')
  ) THEN
    RAISE EXCEPTION 'Traveller has a filed report: trip_id=%, user_id=%', OLD.trip_id, OLD.user_id;
  END IF;
  RETURN COALESCE(NEW, OLD);
END;
$$;

CREATE TRIGGER trip_travellers_filed_report BEFORE UPDATE OR DELETE ON trip_travellers
  FOR EACH ROW EXECUTE FUNCTION protect_filed_traveller();

-- The period lock. A trip and its reports count in the period that contains its end date.

CREATE TRIGGER trips_period_lock BEFORE INSERT OR UPDATE OR DELETE ON trips
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock('end_date');

CREATE FUNCTION enforce_trip_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(find_period_id(project_id, end_date))
  FROM trips WHERE id IN (OLD.trip_id, NEW.trip_id);
  RETURN COALESCE(NEW, OLD);
END;
$$;

CREATE TRIGGER trip_travellers_period_lock BEFORE INSERT OR UPDATE OR DELETE ON trip_travellers
  FOR EACH ROW EXECUTE FUNCTION enforce_trip_period_lock();

CREATE TRIGGER expense_reports_period_lock BEFORE INSERT OR UPDATE OR DELETE ON expense_reports
  FOR EACH ROW EXECUTE FUNCTION enforce_trip_period_lock();

CREATE FUNCTION enforce_item_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(period_id)
  FROM expense_report_details WHERE id IN (OLD.report_id, NEW.report_id);
  RETURN COALESCE(NEW, OLD);
END;
$$;

CREATE TRIGGER expense_items_period_lock BEFORE INSERT OR UPDATE OR DELETE ON expense_items
  FOR EACH ROW EXECUTE FUNCTION enforce_item_period_lock();
