-- Up Migration

-- A partner's planned direct costs for the whole project. Indirect costs are derived from them.
CREATE TABLE budget_plans (
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  personnel_eur numeric(11, 2) NOT NULL CHECK (personnel_eur >= 0),
  subcontracting_eur numeric(11, 2) NOT NULL CHECK (subcontracting_eur >= 0),
  travel_eur numeric(11, 2) NOT NULL CHECK (travel_eur >= 0),
  equipment_eur numeric(11, 2) NOT NULL CHECK (equipment_eur >= 0),
  other_goods_eur numeric(11, 2) NOT NULL CHECK (other_goods_eur >= 0),
  other_category_eur numeric(11, 2) NOT NULL CHECK (other_category_eur >= 0),
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (project_id, org_id),
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE
);

CREATE TABLE planned_person_months (
  project_id uuid NOT NULL,
  org_id uuid NOT NULL,
  work_package_id uuid NOT NULL REFERENCES work_packages ON DELETE CASCADE,
  person_months numeric(6, 2) NOT NULL CHECK (person_months > 0),
  PRIMARY KEY (project_id, org_id, work_package_id),
  FOREIGN KEY (project_id, org_id) REFERENCES budget_plans ON DELETE CASCADE
);

CREATE INDEX planned_person_months_work_package ON planned_person_months (work_package_id);
