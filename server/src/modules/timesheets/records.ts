import { validateApprovalAction, type ApprovalAction } from '@consorta/domain/approvalStatus';
import { DAYS_PER_YEAR } from '@consorta/domain/personnelCost';
import type { YearLimit } from '@consorta/domain/timesheetRules';
import { getMonthNumberOfKey, getProjectMonth, getYear } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import type { AuditEvent } from '../audit/auditLog';
import { assertPeriodOpen } from '../periodLock/service';
import { selectTimesheets, type TimesheetKey, type TimesheetRow } from './queries';
import type { TimesheetReference } from './schemas';

/** A timesheet with what the rules need. It holds pay, so it is never sent as it is. */
export interface TimesheetRecord extends TimesheetRow {
  monthNumber: number;
  startDate: string;
  endDate: string;
  years: YearLimit[];
}

function findRecord(rows: readonly TimesheetRow[], key: TimesheetKey): TimesheetRecord {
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
    years: [...new Set([getYear(startDate), getYear(endDate)])].map((year) => ({
      year,
      dayCap: String(DAYS_PER_YEAR),
      otherHours: row.otherHoursByYear[year] ?? '0',
    })),
    otherHoursByDate: Object.fromEntries(
      Object.entries(row.otherHoursByDate).filter(([date]) => date >= startDate && date <= endDate),
    ),
  };
}

export async function readRecord(
  { database }: RequestContext,
  viewer: ProjectMembership,
  key: TimesheetKey,
): Promise<TimesheetRecord> {
  return findRecord(await selectTimesheets(database, viewer, [key]), key);
}

/** Locks and reads the timesheets, and refuses unless each one's state allows `action`. */
export async function lockRecords(
  context: RequestContext,
  viewer: ProjectMembership,
  references: readonly TimesheetReference[],
  action: ApprovalAction,
): Promise<TimesheetRecord[]> {
  await acquireLocks(context.database, {
    sharedProjectIds: [viewer.projectId],
    userIds: [...new Set(references.map((reference) => reference.userId))],
  });
  const rows = await selectTimesheets(context.database, viewer, references);

  const records = [];
  for (const reference of references) {
    const record = findRecord(rows, reference);
    // The row carries the period's state, so an open period costs no further query.
    if (record.isLocked) {
      await assertPeriodOpen(context, viewer.projectId, record.startDate);
    }
    assertCurrentVersion('timesheet', record.version, reference.version);
    const message = validateApprovalAction('timesheet', record.status, action);
    if (message) {
      throw new RuleError('INVALID_STATUS', message);
    }
    records.push(record);
  }
  return records;
}

export async function lockRecord(
  context: RequestContext,
  viewer: ProjectMembership,
  reference: TimesheetReference,
  action: ApprovalAction,
): Promise<TimesheetRecord> {
  return findRecord(await lockRecords(context, viewer, [reference], action), reference);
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
