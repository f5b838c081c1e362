import type { DateRange } from '@consorta/domain/dateRange';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion } from '../../http/errors';
import { requireAdministrator } from '../access/service';
import { appendAuditEvents, type AuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import * as queries from './queries';
import { selectPersonnelRecords, type PersonnelRecord } from './records';

// The steps that every write to a personnel record shares.

interface PersonnelChange {
  userId: string;
  /** The dates whose rate or cap may differ. Each range lies within one calendar year. */
  changedRanges: readonly DateRange[];
  event: AuditEvent;
}

/**
 * Authorises an administrator, and returns the records as they are under the locks. The
 * organisation's lock fixes its set of projects, so it is taken before they are read. The two
 * calls keep the global lock order.
 */
export async function lockPersonnelRecords(
  context: RequestContext,
  orgId: string,
  userIds: readonly string[],
): Promise<PersonnelRecord[]> {
  const { database } = context;
  requireAdministrator(context, orgId);
  await acquireLocks(database, { orgIds: [orgId] });
  const projects = await queries.selectProjectsOfOrganisation(database, orgId);
  await acquireLocks(database, { sharedProjectIds: projects.map(({ id }) => id), userIds });
  return selectPersonnelRecords(database, orgId, userIds);
}

/** A request without a version overwrites whatever is stored. */
export function assertRecordVersion(record: PersonnelRecord, requestVersion?: number): void {
  assertCurrentVersion('person’s record', record.version, requestVersion ?? record.version);
}

/** Increments the versions, audits, and invalidates the statements that depend on `changes`. */
export async function recordChanges(
  context: RequestContext,
  orgId: string,
  changes: readonly PersonnelChange[],
  reason: string,
): Promise<void> {
  const userIds = changes.map(({ userId }) => userId);
  await queries.incrementVersions(context.database, orgId, userIds);
  await appendAuditEvents(
    context,
    changes.map(({ event }) => ({ ...event, orgId })),
  );
  const ranges = changes.flatMap(({ userId, changedRanges }) =>
    changedRanges.map((range) => ({ ...range, userId })),
  );
  for (const scope of await queries.selectAffectedScopes(context.database, orgId, ranges)) {
    await invalidateStatements(context, scope, reason);
  }
}
