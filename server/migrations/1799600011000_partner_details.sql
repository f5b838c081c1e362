-- Up Migration

ALTER TABLE partners
  -- The Participant Identification Code of the Funding & Tenders Portal.
  ADD COLUMN pic char(9),
  ADD COLUMN kind text NOT NULL DEFAULT 'beneficiary' CHECK (kind IN ('beneficiary', 'associated')),
  ADD COLUMN funding_rate numeric(5, 4) NOT NULL DEFAULT 1
    CHECK (funding_rate > 0 AND funding_rate <= 1),
  ADD COLUMN personnel_cost_method text NOT NULL DEFAULT 'annual'
    CHECK (personnel_cost_method IN ('annual', 'reportingPeriod'));
