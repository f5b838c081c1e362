import { isDeepStrictEqual } from 'node:util';
import { summariseCostItems } from '@consorta/domain/costItemRules';
import { calculateEurValue, normaliseCurrencyAmount } from '@consorta/domain/currency';
import { ALL_DATES } from '@consorta/domain/dateRange';
import { getFirstChangedDate } from '@consorta/domain/equipmentCost';
import { Fraction } from '@consorta/domain/fraction';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, NotFoundError } from '../../http/errors';
import { requireAdministrator, requireProjectRole } from '../access/service';
import { assertAttachable } from '../attachments/service';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { assertClaimsCosts } from '../partners/beneficiaryGuard';
import { assertPeriodOpen, invalidateStatements } from '../periodLock/service';
import { findPeriod } from '../projects/queries';
import {
  assertValidDepreciation,
  assertValidInProject,
  requireProjectDates,
} from './costItemChecks';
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

function omitEndOfUse({ depreciation, ...values }: CostItemValues): CostItemValues {
  return { ...values, depreciation: depreciation && { ...depreciation, endDate: undefined } };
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
async function lockCostItem(context: RequestContext, costItemId: string) {
  const { projectId } = await getCostItem(context, costItemId);
  await acquireLocks(context.database, { sharedProjectIds: [projectId] });
  const row = await queries.findCostItemForUpdate(context.database, costItemId);
  if (!row) {
    throw new NotFoundError('cost');
  }
  return row;
}

/** It affects only the days after it, so the period of the item's own date may be submitted. */
async function updateEndOfUse(
  context: RequestContext,
  oldRow: queries.CostItemRow,
  newValues: CostItemValues,
): Promise<queries.CostItemRow> {
  const { id, projectId, orgId, depreciation } = oldRow;
  assertValidDepreciation(newValues);
  const startDate = getFirstChangedDate(depreciation?.endDate, newValues.depreciation?.endDate);
  await assertPeriodOpen(context, projectId, startDate);
  const scope = { projectId, orgId, startDate, endDate: ALL_DATES.endDate };
  await invalidateStatements(context, scope, 'The end of use of equipment was changed.');
  return queries.updateCostItem(context.database, id, newValues);
}

async function updateAllValues(
  context: RequestContext,
  oldRow: queries.CostItemRow,
  newValues: CostItemValues,
): Promise<queries.CostItemRow> {
  await assertPeriodOpen(context, oldRow.projectId, oldRow.date);
  await assertValidInProject(context, oldRow.projectId, newValues);
  await assertAttachable(context, [newValues.attachmentId], [oldRow.attachmentId]);
  const newRow = await queries.updateCostItem(context.database, oldRow.id, newValues);
  // A new date can move the cost to another period.
  await invalidateStatementOfItem(context, oldRow, 'A cost was changed.');
  await invalidateStatementOfItem(context, newRow, 'A cost was changed.');
  return newRow;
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
  await assertClaimsCosts(context, membership);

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
  const oldRow = await lockCostItem(context, costItemId);
  assertCurrentVersion('cost', oldRow.version, input.version);
  const oldValues = toCostItemValues(oldRow);
  const newValues = toCostItemValues(input);
  if (isDeepStrictEqual(oldValues, newValues)) {
    return toCostItem(oldRow);
  }

  const newRow = isDeepStrictEqual(omitEndOfUse(oldValues), omitEndOfUse(newValues))
    ? await updateEndOfUse(context, oldRow, newValues)
    : await updateAllValues(context, oldRow, newValues);
  await auditCostItem(context, newRow, { action: 'updated', oldValues, newValues });
  return toCostItem(newRow);
}

export async function deleteCostItem(context: RequestContext, costItemId: string): Promise<void> {
  const row = await lockCostItem(context, costItemId);
  await assertPeriodOpen(context, row.projectId, row.date);
  await queries.deleteCostItem(context.database, costItemId);
  await auditCostItem(context, row, { action: 'deleted', oldValues: toCostItemValues(row) });
  await invalidateStatementOfItem(context, row, 'A cost was deleted.');
}
