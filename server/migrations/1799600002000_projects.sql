-- Up Migration

CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  acronym text NOT NULL,
  title text NOT NULL,
  grant_number char(9) NOT NULL,
  start_date date NOT NULL,
  duration_months integer NOT NULL CHECK (duration_months BETWEEN 1 AND 84),
  coordinator_org_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  version integer NOT NULL DEFAULT 1
);

CREATE TABLE partners (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations,
  number integer NOT NULL,
  PRIMARY KEY (project_id, org_id),
  UNIQUE (project_id, number) DEFERRABLE
);

CREATE INDEX partners_organisation ON partners (org_id);

CREATE TABLE project_assignments (
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  can_approve boolean NOT NULL DEFAULT false,
  PRIMARY KEY (project_id, org_id, user_id),
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE,
  FOREIGN KEY (org_id, user_id) REFERENCES organisation_members
);

-- Project roles are derived here and stored nowhere.
CREATE VIEW project_memberships AS
SELECT
  partners.project_id,
  members.org_id,
  members.user_id,
  CASE
    WHEN NOT members.is_administrator THEN 'staff'
    WHEN members.org_id = projects.coordinator_org_id THEN 'coordinator'
    ELSE 'partnerAdmin'
  END AS role,
  members.is_administrator OR assignments.can_approve AS can_approve
FROM organisation_members members
JOIN partners ON partners.org_id = members.org_id
JOIN projects ON projects.id = partners.project_id
LEFT JOIN project_assignments assignments
  ON (assignments.project_id, assignments.org_id, assignments.user_id)
    = (partners.project_id, members.org_id, members.user_id)
WHERE members.is_active AND (members.is_administrator OR assignments.user_id IS NOT NULL);

CREATE TABLE work_packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  number integer NOT NULL,
  title text NOT NULL,
  lead_org_id uuid NOT NULL,
  start_month integer NOT NULL CHECK (start_month >= 1),
  end_month integer NOT NULL CHECK (end_month >= start_month),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (project_id, number),
  FOREIGN KEY (project_id, lead_org_id) REFERENCES partners DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE reporting_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  index integer NOT NULL CHECK (index >= 1),
  start_month integer NOT NULL,
  end_month integer NOT NULL CHECK (end_month >= start_month),
  start_date date NOT NULL,
  end_date date NOT NULL,
  submitted_at timestamptz,
  submitted_by uuid REFERENCES users,
  UNIQUE (project_id, index)
);

-- The period that contains cost_date, or the first or last period for a date outside the project.
CREATE FUNCTION find_period_id(target_project_id uuid, cost_date date) RETURNS uuid
LANGUAGE plpgsql STABLE AS $$
-- PL/pgSQL keeps the query's plan. An SQL function is planned again in each calling statement.
BEGIN
  RETURN (
    SELECT id FROM reporting_periods
    WHERE project_id = target_project_id AND (start_date <= cost_date OR index = 1)
    ORDER BY index DESC
    LIMIT 1
  );
END;
$$;

CREATE FUNCTION assert_period_open(period_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM reporting_periods WHERE id = period_id AND submitted_at IS NOT NULL) THEN
    RAISE EXCEPTION 'Reporting period is locked: period_id=%', period_id;
  END IF;
END;
$$;

-- For tables with a project_id column. The trigger's argument names the date column.
CREATE FUNCTION enforce_period_lock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM assert_period_open(find_period_id(OLD.project_id, (to_jsonb(OLD) ->> TG_ARGV[0])::date));
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM assert_period_open(find_period_id(NEW.project_id, (to_jsonb(NEW) ->> TG_ARGV[0])::date));
  END IF;
  RETURN COALESCE(NEW, OLD);
END;
$$;
