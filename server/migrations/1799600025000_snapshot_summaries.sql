-- Up Migration

-- Reports read only this part, which spares decompressing each partner's whole breakdown.
ALTER TABLE statement_snapshots
  ADD COLUMN summary jsonb GENERATED ALWAYS AS (claim - 'breakdown' - 'checks') STORED;
