-- Up Migration

-- A partner without a row has a draft statement.
CREATE TABLE financial_statements (
  period_id uuid NOT NULL REFERENCES reporting_periods ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations,
  status text NOT NULL CHECK (status IN ('draft', 'ready', 'returned')),
  comment text NOT NULL DEFAULT '',
  -- The change that put a ready statement back to draft.
  invalidation_reason text,
  PRIMARY KEY (period_id, org_id)
);

CREATE VIEW reporting_period_statuses AS
SELECT
  periods.*,
  CASE
    WHEN periods.submitted_at IS NOT NULL THEN 'submitted'
    WHEN EXISTS (
      SELECT FROM financial_statements WHERE period_id = periods.id AND status = 'ready'
    ) THEN 'inReview'
    ELSE 'open'
  END AS status
FROM reporting_periods periods;
