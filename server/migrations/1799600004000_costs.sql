-- Up Migration

-- Counts the changes to a person's employments, parental leaves, outside days and cost entries.
ALTER TABLE organisation_members ADD COLUMN personnel_version integer NOT NULL DEFAULT 0;

-- A person without a row is employed full time at 8 hours a day. In this table and the next two,
-- a person's ranges do not overlap: the service replaces them as a set, under the person's lock.
CREATE TABLE employments (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  working_time_factor numeric(5, 4) NOT NULL
    CHECK (working_time_factor > 0 AND working_time_factor <= 1),
  hours_per_day numeric(4, 2) NOT NULL CHECK (hours_per_day BETWEEN 1 AND 24),
  PRIMARY KEY (org_id, user_id, start_date),
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

CREATE TABLE parental_leaves (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  PRIMARY KEY (org_id, user_id, start_date),
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

-- An annual cost is one entry from 1 January to 31 December.
CREATE TABLE personnel_cost_entries (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  cost_eur numeric(12, 2) NOT NULL CHECK (cost_eur >= 0),
  CHECK (extract(year FROM start_date) = extract(year FROM end_date)),
  PRIMARY KEY (org_id, user_id, start_date),
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

-- Days on EU grants that are not in the app. They count towards the annual day cap.
CREATE TABLE outside_grant_days (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  year integer NOT NULL,
  days numeric(5, 2) NOT NULL CHECK (days >= 0),
  PRIMARY KEY (org_id, user_id, year),
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

-- Each current or former member, with their records in the shapes that domain/ takes.
CREATE VIEW personnel_records AS
SELECT
  members.org_id,
  members.user_id,
  members.is_active,
  members.personnel_version AS version,
  users.display_name,
  users.email,
  json_build_object(
    'employments', (
      SELECT coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date,
        'workingTimeFactor', trim_scale(working_time_factor)::text,
        'hoursPerDay', trim_scale(hours_per_day)::text) ORDER BY start_date), '[]')
      FROM employments WHERE (org_id, user_id) = (members.org_id, members.user_id)
    ),
    'parentalLeaves', (
      SELECT coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date)
        ORDER BY start_date), '[]')
      FROM parental_leaves WHERE (org_id, user_id) = (members.org_id, members.user_id)
    )
  ) AS working_time,
  (
    SELECT coalesce(json_object_agg(year, trim_scale(days)::text), '{}')
    FROM outside_grant_days WHERE (org_id, user_id) = (members.org_id, members.user_id)
  ) AS outside_days_by_year
FROM organisation_members members
JOIN users ON users.id = members.user_id;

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
  -- Depreciated equipment. Its use never starts before its date, and periods are submitted in
  -- order, so the lock on date also protects every later period in which the item counts.
  use_start_date date CHECK (use_start_date >= date),
  useful_life_months integer CHECK (useful_life_months > 0),
  usage_share numeric(5, 4) CHECK (usage_share > 0 AND usage_share <= 1),
  CHECK (num_nulls(use_start_date, useful_life_months, usage_share) IN (0, 3)),
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE
);

CREATE INDEX cost_items_partner ON cost_items (project_id, org_id, date);

CREATE TRIGGER cost_items_period_lock BEFORE INSERT OR UPDATE OR DELETE ON cost_items
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock('date');
