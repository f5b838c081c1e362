-- Up Migration

-- The code is stored as it is, because its issuer can list and share it again.
CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code char(8) NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('partner', 'staff')),
  -- The organisation that issued the invite.
  org_id uuid NOT NULL REFERENCES organisations,
  project_id uuid CHECK (kind = 'staff' OR project_id IS NOT NULL),
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz,
  used_by uuid REFERENCES organisations CHECK (kind = 'partner' OR used_by IS NULL),
  FOREIGN KEY (project_id, org_id) REFERENCES partners ON DELETE CASCADE
);

CREATE INDEX invites_organisation ON invites (org_id, project_id);
