import type { DateRange } from '@consorta/domain/dateRange';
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

/** Selects a Depreciation, or null, from cost_items. */
export const DEPRECIATION_COLUMN = `CASE WHEN use_start_date IS NOT NULL THEN json_strip_nulls(
    json_build_object('startDate', use_start_date, 'endDate', use_end_date,
      'usefulLifeMonths', useful_life_months, 'usageShare', trim_scale(usage_share)::text)
  ) END AS depreciation`;

const COST_ITEM_COLUMNS = `id, project_id AS "projectId", org_id AS "orgId", category, date,
  description, amount, currency, trim_scale(fx_rate) AS "fxRate", supplier,
  accounting_reference AS "accountingReference", work_package_id AS "workPackageId", version,
  attachment_id AS "attachmentId", ${buildAttachedFileSql('attachment_id')} AS attachment,
  ${DEPRECIATION_COLUMN}`;

const VALUE_COLUMNS = `category, date, description, amount, currency, fx_rate, supplier,
  accounting_reference, work_package_id, attachment_id, use_start_date, use_end_date,
  useful_life_months, usage_share`;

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
    values.depreciation?.startDate,
    values.depreciation?.endDate,
    values.depreciation?.usefulLifeMonths,
    values.depreciation?.usageShare,
  ];
}

/** The items dated in `range`, and earlier ones that depreciate. */
export function selectCostItems(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  range: DateRange,
  category: CostItemFilter['category'],
) {
  return queryRows<CostItemRow>(
    database,
    `SELECT ${COST_ITEM_COLUMNS} FROM cost_items
     WHERE project_id = $1 AND org_id = $2 AND ($5::text IS NULL OR category = $5)
       AND date <= $4 AND (date >= $3 OR use_start_date IS NOT NULL)
     ORDER BY date DESC, description, id`,
    [projectId, orgId, range.startDate, range.endDate, category],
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
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     RETURNING ${COST_ITEM_COLUMNS}`,
    [projectId, orgId, ...toParameters(values)],
  );
}

export function updateCostItem(database: Queryable, costItemId: string, values: CostItemValues) {
  return queryRow<CostItemRow>(
    database,
    `UPDATE cost_items
     SET (${VALUE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15),
       version = version + 1
     WHERE id = $1 RETURNING ${COST_ITEM_COLUMNS}`,
    [costItemId, ...toParameters(values)],
  );
}

export function deleteCostItem(database: Queryable, costItemId: string) {
  return executeStatement(database, 'DELETE FROM cost_items WHERE id = $1', [costItemId]);
}
