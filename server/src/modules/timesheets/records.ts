import { validateApprovalAction, type ApprovalAction } from '@consorta/domain/approvalStatus';
import { listYears } from '@consorta/domain/dateRange';
import type { YearLimit } from '@consorta/domain/timesheetRules';
import { getMonthNumberOfKey, getProjectMonth } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import type { AuditEvent } from '../audit/auditLog';
import { assertPeriodOpen } from '../periodLock/service';
import { countUsedDays } from '../personnel/yearUsage';
import {
  selectTimesheets,
  selectTimesheetWithYearHours,
  type TimesheetKey,
  type TimesheetRow,
} from './queries';
import type { TimesheetReference } from './schemas';
import { createYearLimits } from './yearLimits';

/** A timesheet with what the rules need. It holds pay, so it is never sent as it is. */
export interface TimesheetRecord extends TimesheetRow {
  monthNumber: number;
  startDate: string;
  endDate: string;
}

export interface TimesheetWithLimits extends TimesheetRecord {
  years: YearLimit[];
}

export function findRecord<Row extends TimesheetRow>(
  rows: readonly Row[],
  key: TimesheetKey,
): Row & TimesheetRecord {
  const row = rows.find(({ userId, monthKey }) => userId === key.userId && monthKey === key.month);
  if (!row) {
    throw new ForbiddenError('This person is not in your organisation.');
  }
  const monthNumber = getMonthNumberOfKey(row.projectStartDate, row.monthKey);
  if (monthNumber < 1 || monthNumber > row.durationMonths) {
    throw new RuleError('MONTH_OUTSIDE_PROJECT', 'This month is outside the project.');
  }
  const { startDate, endDate } = getProjectMonth(row.projectStartDate, monthNumber);
  return {
    ...row,
    monthNumber,
    startDate,
    endDate,
    otherHoursByDate: Object.fromEntries(
      Object.entries(row.otherHoursByDate).filter(([date]) => date >= startDate && date <= endDate),
    ),
  };
}

export async function readRecord(
  { database }: RequestContext,
  viewer: ProjectMembership,
  key: TimesheetKey,
): Promise<TimesheetWithLimits> {
  const record = findRecord(await selectTimesheetWithYearHours(database, viewer, key), key);
  const usages = listYears(record).map((year) => ({
    year,
    usedDays: countUsedDays(record.personnel, year, record.yearHours),
  }));
  return { ...record, years: createYearLimits(record, usages) };
}

function lockPeople(
  { database }: RequestContext,
  { projectId }: ProjectMembership,
  keys: readonly TimesheetKey[],
): Promise<void> {
  const userIds = [...new Set(keys.map((key) => key.userId))];
  return acquireLocks(database, { sharedProjectIds: [projectId], userIds });
}

async function assertActionAllowed(
  context: RequestContext,
  record: TimesheetRecord,
  requestVersion: number,
  action: ApprovalAction,
): Promise<void> {
  // The record carries its period's state, so an open period costs no further query.
  if (record.isLocked) {
    await assertPeriodOpen(context, record.projectId, record.startDate);
  }
  assertCurrentVersion('timesheet', record.version, requestVersion);
  const message = validateApprovalAction('timesheet', record.status, action);
  if (message) {
    throw new RuleError('INVALID_STATUS', message);
  }
}

/** Locks and reads the timesheet, and refuses unless its period, version and status allow `action`. */
export async function lockRecord(
  context: RequestContext,
  viewer: ProjectMembership,
  reference: TimesheetReference,
  action: ApprovalAction,
): Promise<TimesheetWithLimits> {
  await lockPeople(context, viewer, [reference]);
  const record = await readRecord(context, viewer, reference);
  await assertActionAllowed(context, record, reference.version, action);
  return record;
}

/** As lockRecord without the limits, with the same two queries for any number of timesheets. */
export async function lockRecords(
  context: RequestContext,
  viewer: ProjectMembership,
  references: readonly TimesheetReference[],
  action: ApprovalAction,
): Promise<TimesheetRecord[]> {
  await lockPeople(context, viewer, references);
  const rows = await selectTimesheets(context.database, viewer, references);
  const records = [];
  for (const reference of references) {
    const record = findRecord(rows, reference);
    await assertActionAllowed(context, record, reference.version, action);
    records.push(record);
  }
  return records;
}

/** The entity ID is the month's address, so its history continues after a draft is deleted. */
export function createAuditEvent(
  { projectId, orgId }: ProjectMembership,
  { userId, monthKey }: TimesheetRecord,
  change: Pick<AuditEvent, 'action' | 'oldValues' | 'newValues'>,
): AuditEvent {
  const entityId = `${projectId}/${userId}/${monthKey}`;
  return { entityType: 'timesheet', entityId, projectId, orgId, ...change };
}
