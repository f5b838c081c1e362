import { findLatestSubmittedPeriod } from '@consorta/domain/statementRules';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { RuleError } from '../../http/errors';
import { voidAdjustments } from '../adjustments/service';
import { appendAuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import { selectPeriods } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';
import { requirePeriod, requirePeriodRole } from '../statements/guards';
import { calculateStatementSummaries } from '../statements/loadStatements';
import { listChangedStatements } from '../statements/snapshots';
import * as queries from './queries';

async function assertLatestSubmitted(
  { database }: RequestContext,
  { projectId, index }: ReportingPeriod,
): Promise<void> {
  const latestPeriod = findLatestSubmittedPeriod(await selectPeriods(database, [projectId]));
  if (!latestPeriod || latestPeriod.index < index) {
    throw new RuleError('INVALID_STATUS', `Period ${index} is already open.`);
  }
  if (latestPeriod.index > index) {
    const message = `Only period ${latestPeriod.index}, the latest submitted, can be reopened. Correct period ${index} with an adjustment.`;
    throw new RuleError('LATER_PERIOD_SUBMITTED', message);
  }
}

/** Rates can change while a period is locked. Statements that this has not affected stay ready. */
async function invalidateChangedStatements(context: RequestContext, period: ReportingPeriod) {
  const { projectId, startDate, endDate } = period;
  const statements = await calculateStatementSummaries(context.database, period);
  const reason = `Period ${period.index} was reopened, and today’s records give other figures.`;
  for (const { orgId } of await listChangedStatements(context.database, period.id, statements)) {
    await invalidateStatements(context, { projectId, orgId, startDate, endDate }, reason);
  }
}

async function invalidateLaterStatements(context: RequestContext, period: ReportingPeriod) {
  for (const scope of await queries.selectLaterReadyStatements(context.database, period)) {
    await invalidateStatements(context, scope, `Period ${period.index} was reopened.`);
  }
}

export async function reopenPeriod(
  context: RequestContext,
  periodId: string,
  reason: string,
): Promise<ReportingPeriod> {
  const { period, membership } = await requirePeriodRole(context, periodId, 'coordinator');
  await acquireLocks(context.database, { exclusiveProjectIds: [period.projectId] });
  await assertLatestSubmitted(context, period);

  // This comes first, because triggers refuse any change to a submitted period's statements.
  await queries.markPeriodOpen(context.database, periodId);
  const { submissionNumber } = await queries.insertReopening(context, periodId, reason);
  await voidAdjustments(context, period, submissionNumber);
  await invalidateChangedStatements(context, period);
  await invalidateLaterStatements(context, period);

  const reopenedPeriod = await requirePeriod(context, periodId);
  await appendAuditEvent(context, {
    entityType: 'period',
    entityId: periodId,
    action: 'reopened',
    projectId: period.projectId,
    orgId: membership.orgId,
    oldValues: { status: 'submitted', submissionNumber },
    newValues: { status: reopenedPeriod.status, reason },
  });
  return reopenedPeriod;
}
