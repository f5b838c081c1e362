import { calculateCostInPeriod, countsInPeriod } from '@consorta/domain/costItemRules';
import { calculateEurValue } from '@consorta/domain/currency';
import type { DateRange } from '@consorta/domain/dateRange';
import { countMonthsUsed } from '@consorta/domain/equipmentCost';
import type { Fraction } from '@consorta/domain/fraction';
import { queryRows, type Queryable } from '../../database/query';
import { DEPRECIATION_COLUMN } from '../costItems/queries';
import type { CostItem } from '../costItems/schemas';
import type { ReportingPeriod } from '../projects/schemas';
import type { CostItemRow } from './costItemSchemas';

const MONTH_DECIMAL_PLACES = 5;

type StoredCostItem = Omit<CostItemRow, 'amountEur' | 'depreciation'> &
  Pick<CostItem, 'orgId' | 'depreciation'>;

/** `costEur` is what counts in `period`, unrounded. */
export type CostItemInput = StoredCostItem & { period: DateRange; costEur: Fraction };

/** The period's own items, and earlier equipment that is still depreciating. */
export async function loadCostItemInputs(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
): Promise<CostItemInput[]> {
  const items = await queryRows<StoredCostItem>(
    database,
    `SELECT id, org_id AS "orgId", category, date, description, supplier,
       accounting_reference AS "accountingReference", amount, currency,
       trim_scale(fx_rate) AS "fxRate", array_remove(ARRAY[attachment_id], NULL) AS "attachmentIds",
       ${DEPRECIATION_COLUMN}
     FROM cost_items
     WHERE project_id = $1 AND org_id = ANY($2) AND date <= $4
       AND (date >= $3 OR use_start_date IS NOT NULL)
     ORDER BY date, description, id`,
    [period.projectId, orgIds, period.startDate, period.endDate],
  );
  return items
    .filter((item) => countsInPeriod(item, period))
    .map((item) => ({ ...item, period, costEur: calculateCostInPeriod(item, period) }));
}

export function toCostItemRow({
  period,
  costEur,
  depreciation,
  ...item
}: CostItemInput): CostItemRow {
  return {
    ...item,
    amountEur: costEur.toFixed(2),
    depreciation: depreciation && {
      startDate: depreciation.startDate,
      usefulLifeMonths: depreciation.usefulLifeMonths,
      usageShare: depreciation.usageShare,
      priceEur: calculateEurValue(item).toFixed(2),
      monthsUsed: countMonthsUsed(depreciation, period).toDecimalString(MONTH_DECIMAL_PLACES),
    },
  };
}
