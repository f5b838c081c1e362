import { validateMonth, type MonthRange } from '@consorta/domain/planRules';
import { formatCalendarMonth } from '../../calendar';
import type { Queryable } from '../../database/query';
import { NotFoundError, RuleError } from '../../http/errors';
import { findPartner, findProjectCalendar } from './queries';

// Checks that edits of a project, a work package and a deliverable share.

const MAX_NAMED_RECORDS = 4;

/** A record that an edit would leave out of range. */
export interface ConflictingRecord {
  kind: 'hours' | 'cost' | 'trip';
  orgId: string;
  orgShortName: string;
  /** The person, the cost's description or the destination. */
  name: string;
  date: string;
}

const RECORD_KIND_LABELS = { hours: 'hours', cost: 'costs', trip: 'trips' };

/** Another partner's record is named by partner and month only. */
export function describeRecord(record: ConflictingRecord, viewerOrgId: string): string {
  const month = formatCalendarMonth(record.date);
  if (record.orgId !== viewerOrgId) {
    return `${RECORD_KIND_LABELS[record.kind]} of ${record.orgShortName} in ${month}`;
  }
  switch (record.kind) {
    case 'hours':
      return `hours of ${record.name} in ${month}`;
    case 'cost':
      return `the cost “${record.name}” in ${month}`;
    case 'trip':
      return `the trip to ${record.name} in ${month}`;
  }
}

/** Refuses with `reason` and the first few `recordNames`, unless there are none. */
export function assertNoRecords(
  recordNames: readonly string[],
  code: string,
  reason: string,
): void {
  const names = [...new Set(recordNames)];
  if (names.length === 0) {
    return;
  }
  const remainingCount = names.length - MAX_NAMED_RECORDS;
  const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  throw new RuleError(code, `${reason}: ${names.slice(0, MAX_NAMED_RECORDS).join(', ')}${suffix}.`);
}

export function assertMonthInRange(month: number, range: MonthRange, fieldName: string): void {
  const message = validateMonth(month, range);
  if (message) {
    throw new RuleError('INVALID_INPUT', message, fieldName);
  }
}

export async function assertLeadIsPartner(
  database: Queryable,
  projectId: string,
  leadOrgId: string,
): Promise<void> {
  if (!(await findPartner(database, projectId, leadOrgId))) {
    throw new RuleError('INVALID_INPUT', 'Choose a partner of this project.', 'leadOrgId');
  }
}

/** The project can have been deleted while the request waited for its lock. */
export async function requireProjectCalendar(database: Queryable, projectId: string) {
  const calendar = await findProjectCalendar(database, projectId);
  if (!calendar) {
    throw new NotFoundError('project');
  }
  return calendar;
}
