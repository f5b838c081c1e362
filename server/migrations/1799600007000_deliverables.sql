-- Up Migration

-- Deliverables and milestones. Only a deliverable has a type and a dissemination level.
CREATE TABLE deliverables (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('deliverable', 'milestone')),
  number text NOT NULL,
  title text NOT NULL,
  work_package_id uuid REFERENCES work_packages DEFERRABLE INITIALLY DEFERRED,
  lead_org_id uuid NOT NULL,
  due_month integer NOT NULL CHECK (due_month >= 1),
  type text CHECK (type IN ('R', 'DEM', 'DEC', 'DATA', 'DMP', 'ETHICS', 'SECURITY', 'OTHER')),
  dissemination_level text CHECK (dissemination_level IN ('PU', 'SEN', 'EUCL')),
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'inProgress', 'submitted')),
  submission_date date,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (project_id, number),
  FOREIGN KEY (project_id, lead_org_id) REFERENCES partners DEFERRABLE INITIALLY DEFERRED,
  CHECK (num_nonnulls(type, dissemination_level) = CASE kind WHEN 'deliverable' THEN 2 ELSE 0 END),
  CHECK ((status = 'submitted') = (submission_date IS NOT NULL))
);

CREATE INDEX deliverables_work_package ON deliverables (work_package_id);
