import {
  STATEMENT_LINE_KEYS,
  sumStatementFigures,
  type LineAmounts,
} from '@consorta/domain/statementFigures';
import { executeStatement, queryRow, queryRows, type Queryable } from '../../database/query';
import { buildAttachedFileSql } from '../attachments/queries';
import type { ReportingPeriod } from '../projects/schemas';
import type { CostAdjustment } from './schemas';

type AdjustmentRow = Omit<CostAdjustment, 'figures' | 'attachmentIds'> & { lines: LineAmounts };

export type AdjustmentKey = Pick<CostAdjustment, 'id' | 'projectId' | 'periodId' | 'orgId'>;

/** What a user can change. */
export type AdjustmentValues = Pick<CostAdjustment, 'figures' | 'explanation' | 'attachmentIds'>;

export type NewAdjustment = AdjustmentValues &
  Pick<CostAdjustment, 'projectId' | 'orgId' | 'periodId' | 'adjustedPeriodId' | 'origin'>;

const SELECT_ADJUSTMENTS = `SELECT adjustments.id, adjustments.project_id AS "projectId",
    org_id AS "orgId", period_id AS "periodId", adjusted_period_id AS "adjustedPeriodId",
    adjusted_periods.index AS "adjustedPeriodIndex", origin, explanation, is_void AS "isVoid",
    version,
    json_build_object('personnelEur', personnel_eur::text,
      'subcontractingEur', subcontracting_eur::text, 'travelEur', travel_eur::text,
      'equipmentEur', equipment_eur::text, 'otherGoodsEur', other_goods_eur::text,
      'otherCategoryEur', other_category_eur::text, 'indirectEur', indirect_eur::text) AS lines,
    (SELECT COALESCE(json_agg(${buildAttachedFileSql('attachment_id')} ORDER BY position), '[]')
     FROM cost_adjustment_attachments WHERE adjustment_id = adjustments.id) AS attachments
  FROM cost_adjustments adjustments
  JOIN reporting_periods adjusted_periods ON adjusted_periods.id = adjusted_period_id`;

/** The amounts are in the order of STATEMENT_LINE_KEYS. */
const VALUE_COLUMNS = `explanation, personnel_eur, subcontracting_eur, travel_eur, equipment_eur,
  other_goods_eur, other_category_eur, indirect_eur`;

function toParameters({ explanation, figures }: AdjustmentValues): string[] {
  return [explanation, ...STATEMENT_LINE_KEYS.map((line) => figures[`${line}Eur`])];
}

async function queryAdjustments(
  database: Queryable,
  condition: string,
  values: unknown[],
): Promise<CostAdjustment[]> {
  const sql = `${SELECT_ADJUSTMENTS} WHERE ${condition} ORDER BY index, sequence_number`;
  const rows = await queryRows<AdjustmentRow>(database, sql, values);
  return rows.map(({ lines, ...row }) => ({
    ...row,
    figures: sumStatementFigures([lines]),
    attachmentIds: row.attachments.map(({ id }) => id),
  }));
}

/** The adjustments that are claimed in the period, void ones included. */
export function selectAdjustments(database: Queryable, periodId: string, orgIds: string[]) {
  return queryAdjustments(database, 'period_id = $1 AND org_id = ANY($2)', [periodId, orgIds]);
}

/** Leaves out those in a statement that a submission left out: they were never claimed. */
export function selectAcceptedProposals(
  database: Queryable,
  adjustedPeriodId: string,
  orgId: string,
) {
  return queryAdjustments(
    database,
    `adjusted_period_id = $1 AND org_id = $2 AND origin = 'proposal' AND NOT is_void
     AND NOT EXISTS (
       SELECT FROM current_submission_statements submitted
       WHERE (submitted.period_id, submitted.org_id) = (adjustments.period_id, $2)
         AND snapshot_number IS NULL
     )`,
    [adjustedPeriodId, orgId],
  );
}

export async function findAdjustment(database: Queryable, adjustmentId: string) {
  const [adjustment] = await queryAdjustments(database, 'adjustments.id = $1', [adjustmentId]);
  return adjustment;
}

export function insertAdjustment(database: Queryable, adjustment: NewAdjustment) {
  const { projectId, orgId, periodId, adjustedPeriodId, origin } = adjustment;
  return queryRow<{ id: string }>(
    database,
    `INSERT INTO cost_adjustments (project_id, org_id, period_id, adjusted_period_id, origin,
       ${VALUE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING id`,
    [projectId, orgId, periodId, adjustedPeriodId, origin, ...toParameters(adjustment)],
  );
}

export function updateAdjustment(
  database: Queryable,
  adjustmentId: string,
  values: AdjustmentValues,
) {
  return executeStatement(
    database,
    `UPDATE cost_adjustments
     SET (${VALUE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9), version = version + 1
     WHERE id = $1`,
    [adjustmentId, ...toParameters(values)],
  );
}

export async function replaceEvidence(
  database: Queryable,
  adjustmentId: string,
  attachmentIds: readonly string[],
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM cost_adjustment_attachments WHERE adjustment_id = $1',
    [adjustmentId],
  );
  await executeStatement(
    database,
    `INSERT INTO cost_adjustment_attachments (adjustment_id, attachment_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [adjustmentId, attachmentIds],
  );
}

export function deleteAdjustment(database: Queryable, adjustmentId: string) {
  return executeStatement(database, 'DELETE FROM cost_adjustments WHERE id = $1', [adjustmentId]);
}

/**
 * Voids the adjustments to the reopened period. A proposal in a statement that `submissionNumber`
 * left out counts again, so this also voids its repetitions in later periods.
 */
export function voidAdjustments(
  database: Queryable,
  { id, projectId, index }: ReportingPeriod,
  submissionNumber: number,
) {
  return queryRows<AdjustmentKey>(
    database,
    `WITH restored_proposals AS (
       SELECT org_id, adjusted_period_id
       FROM cost_adjustments JOIN period_submission_statements USING (period_id, org_id)
       WHERE period_id = $1 AND submission_number = $4 AND snapshot_number IS NULL
         AND origin = 'proposal' AND NOT is_void
     )
     UPDATE cost_adjustments SET is_void = true, version = version + 1
     WHERE period_id IN (SELECT id FROM reporting_periods WHERE project_id = $2 AND index > $3)
       AND NOT is_void AND (
         adjusted_period_id = $1
         OR (origin = 'proposal' AND (org_id, adjusted_period_id) IN (SELECT * FROM restored_proposals))
       )
     RETURNING id, project_id AS "projectId", period_id AS "periodId", org_id AS "orgId"`,
    [id, projectId, index, submissionNumber],
  );
}
