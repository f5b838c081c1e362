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

-- What an administrator signed with Mark ready. format_version identifies the layout of claim.
CREATE TABLE statement_snapshots (
  period_id uuid NOT NULL REFERENCES reporting_periods ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations,
  number integer NOT NULL,
  format_version integer NOT NULL,
  claim jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_by_name text NOT NULL,
  PRIMARY KEY (period_id, org_id, number)
);

-- A period that is reopened and submitted again gets the next number. The foreign key has no
-- cascade, so a period that was ever submitted cannot be deleted.
CREATE TABLE period_submissions (
  period_id uuid NOT NULL REFERENCES reporting_periods,
  number integer NOT NULL,
  format_version integer NOT NULL,
  deliverables jsonb NOT NULL,
  submitted_at timestamptz NOT NULL,
  submitted_by uuid NOT NULL REFERENCES users,
  submitted_by_name text NOT NULL,
  PRIMARY KEY (period_id, number)
);

-- Each partner as it was at the submission. A partner that was left out has no snapshot_number.
CREATE TABLE period_submission_statements (
  period_id uuid NOT NULL,
  submission_number integer NOT NULL,
  org_id uuid NOT NULL REFERENCES organisations,
  partner_number integer NOT NULL,
  org_short_name text NOT NULL,
  org_legal_name text NOT NULL,
  status text NOT NULL,
  snapshot_number integer,
  unapproved jsonb NOT NULL,
  PRIMARY KEY (period_id, submission_number, org_id),
  FOREIGN KEY (period_id, submission_number) REFERENCES period_submissions,
  FOREIGN KEY (period_id, org_id, snapshot_number) REFERENCES statement_snapshots
);

-- The statements that count as claimed: those of each submitted period's latest submission.
CREATE VIEW current_submission_statements AS
SELECT submitted.*, periods.project_id, periods.index AS period_index
FROM period_submission_statements submitted
JOIN reporting_periods periods ON periods.id = submitted.period_id
WHERE periods.submitted_at IS NOT NULL
  AND submission_number = (SELECT max(number) FROM period_submissions WHERE period_id = periods.id);

-- A submission that the coordinator took back. The submission itself is kept.
CREATE TABLE period_reopenings (
  period_id uuid NOT NULL,
  submission_number integer NOT NULL,
  reason text NOT NULL,
  reopened_at timestamptz NOT NULL,
  reopened_by uuid NOT NULL REFERENCES users,
  reopened_by_name text NOT NULL,
  PRIMARY KEY (period_id, submission_number),
  FOREIGN KEY (period_id, submission_number) REFERENCES period_submissions
);

-- For tables with a period_id column.
CREATE FUNCTION enforce_period_lock_by_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_open(OLD.period_id), assert_period_open(NEW.period_id);
  RETURN COALESCE(NEW, OLD);
END;
$$;

CREATE TRIGGER financial_statements_period_lock
  BEFORE INSERT OR UPDATE OR DELETE ON financial_statements
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock_by_id();

CREATE TRIGGER statement_snapshots_period_lock BEFORE INSERT ON statement_snapshots
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock_by_id();

CREATE TRIGGER period_submissions_period_lock BEFORE INSERT ON period_submissions
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock_by_id();

CREATE TRIGGER period_submission_statements_period_lock
  BEFORE INSERT ON period_submission_statements
  FOR EACH ROW EXECUTE FUNCTION enforce_period_lock_by_id();

CREATE TRIGGER statement_snapshots_append_only BEFORE UPDATE OR TRUNCATE ON statement_snapshots
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- A cascade runs at trigger depth 1, so deleting a period still deletes its snapshots.
CREATE TRIGGER statement_snapshots_no_direct_delete BEFORE DELETE ON statement_snapshots
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_modification();

CREATE TRIGGER period_submissions_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON period_submissions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TRIGGER period_submission_statements_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON period_submission_statements
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TRIGGER period_reopenings_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON period_reopenings
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
