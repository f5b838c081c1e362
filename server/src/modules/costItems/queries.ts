import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import { buildAttachedFileSql } from '../attachments/queries';
import type { CostItem, CostItemFilter, CostItemValues } from './schemas';

export type CostItemRow = Omit<CostItem, 'amountEur'>;

type PartnerKey = Pick<CostItem, 'projectId' | 'orgId'>;

const COST_ITEM_COLUMNS = `id, project_id AS "projectId", org_id AS "orgId", category, date,
  description, amount, currency, trim_scale(fx_rate) AS "fxRate", supplier,
  accounting_reference AS "accountingReference", work_package_id AS "workPackageId", version,
  attachment_id AS "attachmentId", ${buildAttachedFileSql('attachment_id')} AS attachment`;

const VALUE_COLUMNS = `category, date, description, amount, currency, fx_rate, supplier,
  accounting_reference, work_package_id, attachment_id`;

/** In the order of VALUE_COLUMNS. */
function toParameters(values: CostItemValues): unknown[] {
  return [
    values.category,
    values.date,
    values.description,
    values.amount,
    values.currency,
    values.fxRate,
    values.supplier,
    values.accountingReference,
    values.workPackageId,
    values.attachmentId,
  ];
}

export function selectCostItems(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  { periodId, category }: CostItemFilter,
) {
  return queryRows<CostItemRow>(
    database,
    `SELECT ${COST_ITEM_COLUMNS} FROM cost_items
     WHERE project_id = $1 AND org_id = $2 AND ($4::text IS NULL OR category = $4)
       AND ($3::uuid IS NULL OR EXISTS (
         SELECT FROM reporting_periods periods
         WHERE periods.id = $3 AND date BETWEEN periods.start_date AND periods.end_date
       ))
     ORDER BY date DESC, description, id`,
    [projectId, orgId, periodId, category],
  );
}

export function findCostItem(database: Queryable, costItemId: string) {
  return queryOptionalRow<CostItemRow>(
    database,
    `SELECT ${COST_ITEM_COLUMNS} FROM cost_items WHERE id = $1`,
    [costItemId],
  );
}

/** The row lock makes concurrent edits, which share the project's lock, see each other's version. */
export function findCostItemForUpdate(database: Queryable, costItemId: string) {
  return queryOptionalRow<CostItemRow>(
    database,
    `SELECT ${COST_ITEM_COLUMNS} FROM cost_items WHERE id = $1 FOR UPDATE`,
    [costItemId],
  );
}

export async function hasWorkPackage(
  database: Queryable,
  projectId: string,
  workPackageId: string,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    'SELECT id FROM work_packages WHERE project_id = $1 AND id = $2',
    [projectId, workPackageId],
  );
  return rows.length > 0;
}

export function insertCostItem(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  values: CostItemValues,
) {
  return queryRow<CostItemRow>(
    database,
    `INSERT INTO cost_items (project_id, org_id, ${VALUE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) RETURNING ${COST_ITEM_COLUMNS}`,
    [projectId, orgId, ...toParameters(values)],
  );
}

export function updateCostItem(database: Queryable, costItemId: string, values: CostItemValues) {
  return queryRow<CostItemRow>(
    database,
    `UPDATE cost_items
     SET (${VALUE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11), version = version + 1
     WHERE id = $1 RETURNING ${COST_ITEM_COLUMNS}`,
    [costItemId, ...toParameters(values)],
  );
}

export function deleteCostItem(database: Queryable, costItemId: string) {
  return executeStatement(database, 'DELETE FROM cost_items WHERE id = $1', [costItemId]);
}
