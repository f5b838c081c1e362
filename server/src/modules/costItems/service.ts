import { isDeepStrictEqual } from 'node:util';
import { summariseCostItems } from '@consorta/domain/costItemRules';
import { calculateEurValue, normaliseCurrencyAmount } from '@consorta/domain/currency';
import { ALL_DATES, type DateRange } from '@consorta/domain/dateRange';
import { validateUseStart } from '@consorta/domain/equipmentCost';
import { Fraction } from '@consorta/domain/fraction';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { formatCalendarDate, getProjectMonth } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, NotFoundError, RuleError } from '../../http/errors';
import { requireAdministrator, requireProjectRole } from '../access/service';
import { assertAttachable } from '../attachments/service';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { assertPeriodOpen, invalidateStatements } from '../periodLock/service';
import { findPeriod, findProjectCalendar } from '../projects/queries';
import * as queries from './queries';
import type {
  CostItem,
  CostItemFilter,
  CostItemInput,
  CostItemList,
  CostItemUpdate,
  CostItemValues,
} from './schemas';

function toCostItem(row: queries.CostItemRow): CostItem {
  return { ...row, amountEur: calculateEurValue(row).toFixed(2) };
}

function toCostItemValues(input: CostItemInput): CostItemValues {
  return {
    ...normaliseCurrencyAmount(input),
    category: input.category,
    date: input.date,
    description: input.description,
    supplier: input.supplier ?? '',
    accountingReference: input.accountingReference ?? '',
    workPackageId: input.workPackageId ?? null,
    attachmentId: input.attachmentId ?? null,
    depreciation: input.depreciation
      ? {
          ...input.depreciation,
          usageShare: Fraction.from(input.depreciation.usageShare).toDecimalString(
            RATIO_DECIMAL_PLACES,
          ),
        }
      : null,
  };
}

function assertValidDepreciation({ category, date, depreciation }: CostItemValues): void {
  if (!depreciation) {
    return;
  }
  if (category !== 'equipment') {
    throw new RuleError('INVALID_INPUT', 'Only equipment is depreciated.', 'category');
  }
  const message = validateUseStart(depreciation.startDate, date);
  if (message) {
    throw new RuleError('INVALID_INPUT', message, 'depreciation.startDate');
  }
}

async function requireProjectDates(
  { database }: RequestContext,
  projectId: string,
): Promise<DateRange> {
  const project = await findProjectCalendar(database, projectId);
  if (!project) {
    throw new NotFoundError('project');
  }
  const { endDate } = getProjectMonth(project.startDate, project.durationMonths);
  return { startDate: project.startDate, endDate };
}

async function assertValidInProject(
  context: RequestContext,
  projectId: string,
  values: CostItemValues,
): Promise<void> {
  const { date, workPackageId } = values;
  assertValidDepreciation(values);
  const { startDate, endDate } = await requireProjectDates(context, projectId);
  if (date < startDate || date > endDate) {
    const range = `${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}`;
    throw new RuleError('DATE_OUTSIDE_PROJECT', `Choose a date in the project: ${range}.`, 'date');
  }
  await assertPeriodOpen(context, projectId, date);
  if (
    workPackageId &&
    !(await queries.hasWorkPackage(context.database, projectId, workPackageId))
  ) {
    throw new RuleError('INVALID_INPUT', 'Choose a work package of this project.', 'workPackageId');
  }
}

function auditCostItem(
  context: RequestContext,
  { id, projectId, orgId }: queries.CostItemRow,
  change: Pick<AuditEvent, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  const event = { entityType: 'costItem', entityId: id, projectId, orgId, ...change };
  return appendAuditEvent(context, event);
}

function invalidateStatementOfItem(
  context: RequestContext,
  { projectId, orgId, date, depreciation }: queries.CostItemRow,
  reason: string,
): Promise<void> {
  const endDate = depreciation ? ALL_DATES.endDate : date;
  return invalidateStatements(context, { projectId, orgId, startDate: date, endDate }, reason);
}

export async function listCostItems(
  context: RequestContext,
  projectId: string,
  filter: CostItemFilter,
): Promise<CostItemList> {
  const membership = await requireProjectRole(context, projectId, 'partnerAdmin');
  const period = filter.periodId ? await findPeriod(context.database, filter.periodId) : undefined;
  if (filter.periodId && period?.projectId !== projectId) {
    throw new NotFoundError('reporting period');
  }
  const range = period ?? (await requireProjectDates(context, projectId));
  const rows = await queries.selectCostItems(context.database, membership, range, filter.category);
  return summariseCostItems(rows.map(toCostItem), range);
}

export async function getCostItem(context: RequestContext, costItemId: string): Promise<CostItem> {
  const row = await queries.findCostItem(context.database, costItemId);
  if (!row) {
    throw new NotFoundError('cost');
  }
  requireAdministrator(context, row.orgId);
  return toCostItem(row);
}

/** Authorises the user, takes the locks, and returns the item as it is under them. */
async function lockEditableItem(context: RequestContext, costItemId: string) {
  const { projectId } = await getCostItem(context, costItemId);
  await acquireLocks(context.database, { sharedProjectIds: [projectId] });
  const row = await queries.findCostItemForUpdate(context.database, costItemId);
  if (!row) {
    throw new NotFoundError('cost');
  }
  await assertPeriodOpen(context, projectId, row.date);
  return row;
}

export async function createCostItem(
  context: RequestContext,
  projectId: string,
  input: CostItemInput,
): Promise<CostItem> {
  await requireProjectRole(context, projectId, 'partnerAdmin');
  await acquireLocks(context.database, { sharedProjectIds: [projectId] });
  // The partner may have been removed while this request waited for the lock.
  const membership = await requireProjectRole(context, projectId, 'partnerAdmin');

  const newValues = toCostItemValues(input);
  await assertValidInProject(context, projectId, newValues);
  await assertAttachable(context, [newValues.attachmentId]);
  const row = await queries.insertCostItem(context.database, membership, newValues);
  await auditCostItem(context, row, { action: 'created', newValues });
  await invalidateStatementOfItem(context, row, 'A cost was added.');
  return toCostItem(row);
}

export async function updateCostItem(
  context: RequestContext,
  costItemId: string,
  input: CostItemUpdate,
): Promise<CostItem> {
  const oldRow = await lockEditableItem(context, costItemId);
  assertCurrentVersion('cost', oldRow.version, input.version);
  const oldValues = toCostItemValues(oldRow);
  const newValues = toCostItemValues(input);
  if (isDeepStrictEqual(oldValues, newValues)) {
    return toCostItem(oldRow);
  }

  await assertValidInProject(context, oldRow.projectId, newValues);
  await assertAttachable(context, [newValues.attachmentId], [oldValues.attachmentId]);
  const newRow = await queries.updateCostItem(context.database, costItemId, newValues);
  await auditCostItem(context, newRow, { action: 'updated', oldValues, newValues });
  // A new date can move the cost to another period.
  await invalidateStatementOfItem(context, oldRow, 'A cost was changed.');
  await invalidateStatementOfItem(context, newRow, 'A cost was changed.');
  return toCostItem(newRow);
}

export async function deleteCostItem(context: RequestContext, costItemId: string): Promise<void> {
  const row = await lockEditableItem(context, costItemId);
  await queries.deleteCostItem(context.database, costItemId);
  await auditCostItem(context, row, { action: 'deleted', oldValues: toCostItemValues(row) });
  await invalidateStatementOfItem(context, row, 'A cost was deleted.');
}
