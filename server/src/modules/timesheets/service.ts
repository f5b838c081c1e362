import { Fraction } from '@consorta/domain/fraction';
import {
  findLimitViolation,
  findWorkPackageViolation,
  HOURS_DECIMAL_PLACES,
  type TimesheetEntry,
} from '@consorta/domain/timesheetRules';
import { randomUUID } from 'node:crypto';
import { formatCalendarDate, formatDateRange } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { isSoleApprover, requireApprover, requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import * as queries from './queries';
import { createAuditEvent, lockRecord, readRecord, type TimesheetWithLimits } from './records';
import { createTimesheetResponse } from './responses';
import type {
  TimesheetInput,
  TimesheetMonth,
  TimesheetOverview,
  TimesheetParams,
  TimesheetSummary,
} from './schemas';

type PersonParams = Pick<TimesheetParams, 'projectId' | 'userId'>;

export function requireReader(context: RequestContext, { projectId, userId }: PersonParams) {
  return userId === context.user.id
    ? requireProjectRole(context, projectId, 'staff')
    : requireApprover(context, projectId);
}

export async function requireOwner(
  context: RequestContext,
  { projectId, userId }: PersonParams,
): Promise<ProjectMembership> {
  const membership = await requireProjectRole(context, projectId, 'staff');
  if (userId !== membership.userId) {
    throw new ForbiddenError('You can only change and submit your own timesheets.');
  }
  return membership;
}

/** The entries as a read returns them: sorted, without zero hours or trailing zeros. */
function normaliseEntries(entries: readonly TimesheetEntry[]): TimesheetEntry[] {
  const getSortKey = ({ date, wpId }: TimesheetEntry) => date + wpId;
  return entries
    .map((entry) => ({
      ...entry,
      hours: Fraction.from(entry.hours).toDecimalString(HOURS_DECIMAL_PLACES),
    }))
    .filter((entry) => entry.hours !== '0')
    .toSorted((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function assertValidEntries(entries: readonly TimesheetEntry[], record: TimesheetWithLimits): void {
  const outsideEntry = entries.find(({ date }) => date < record.startDate || date > record.endDate);
  if (outsideEntry) {
    throw new RuleError(
      'DATE_OUTSIDE_MONTH',
      `${formatCalendarDate(outsideEntry.date)} is not in this timesheet, which runs from ${formatDateRange(record)}.`,
      'entries',
    );
  }
  const violation =
    findWorkPackageViolation(entries, record.monthNumber, record.workPackages) ??
    findLimitViolation(entries, record, formatCalendarDate);
  if (violation) {
    throw new RuleError(violation.code, violation.message, 'entries');
  }
}

export async function getOverview(
  context: RequestContext,
  projectId: string,
): Promise<TimesheetOverview> {
  const viewer = await requireApprover(context, projectId);
  return {
    items: await queries.selectSummaries(context.database, viewer),
    people: await queries.selectPeople(context.database, viewer),
    isSoleApprover: await isSoleApprover(context, viewer),
  };
}

export async function listTimesheets(
  context: RequestContext,
  params: PersonParams,
): Promise<TimesheetSummary[]> {
  const viewer = await requireReader(context, params);
  return queries.selectSummaries(context.database, viewer, params.userId);
}

export async function getTimesheet(
  context: RequestContext,
  params: TimesheetParams,
): Promise<TimesheetMonth> {
  const viewer = await requireReader(context, params);
  return createTimesheetResponse(context, viewer, await readRecord(context, viewer, params));
}

export async function saveTimesheet(
  context: RequestContext,
  params: TimesheetParams,
  input: TimesheetInput,
): Promise<TimesheetMonth> {
  const owner = await requireOwner(context, params);
  const record = await lockRecord(context, owner, { ...params, version: input.version }, 'edit');
  const entries = normaliseEntries(input.entries);
  assertValidEntries(entries, record);

  const saved = { ...record, id: record.id ?? randomUUID(), version: record.version + 1, entries };
  await queries.upsertTimesheets(context.database, owner, [saved]);
  await appendAuditEvent(
    context,
    createAuditEvent(owner, record, {
      action: record.id === null ? 'created' : 'updated',
      oldValues: { entries: record.entries },
      newValues: { entries },
    }),
  );
  return createTimesheetResponse(context, owner, saved);
}

/** Returns the month as it then reads: an empty draft. */
export async function deleteTimesheet(
  context: RequestContext,
  params: TimesheetParams,
  version: number,
): Promise<TimesheetMonth> {
  const owner = await requireOwner(context, params);
  const record = await lockRecord(context, owner, { ...params, version }, 'delete');
  if (record.id === null) {
    return createTimesheetResponse(context, owner, record);
  }

  const deleted = { ...record, id: null, version: record.version + 1, entries: [] };
  await queries.deleteTimesheet(context.database, record.id);
  await appendAuditEvent(
    context,
    createAuditEvent(owner, record, {
      action: 'deleted',
      oldValues: { entries: record.entries },
      newValues: { version: deleted.version },
    }),
  );
  return createTimesheetResponse(context, owner, deleted);
}
