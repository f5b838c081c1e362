import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { appendAuditEvent } from '../audit/auditLog';
import { notifyStatementInvalidated } from '../notifications/returnEmails';
import { findPeriodOfDate, resetReadyStatements, type CostScope } from './queries';

// Every write that affects costs calls this module, after it has taken the project's lock.

export async function assertPeriodOpen(
  { database }: RequestContext,
  projectId: string,
  date: string,
): Promise<void> {
  const period = await findPeriodOfDate(database, projectId, date);
  if (!period) {
    throw new NotFoundError('project');
  }
  if (period.isSubmitted) {
    throw new RuleError(
      'PERIOD_LOCKED',
      `Period ${period.index} has been submitted, so its records can no longer be changed.`,
    );
  }
}

/**
 * Puts the ready statements that overlap `scope` back to draft, and tells the administrators.
 * `reason` is a sentence for them, such as "A cost was added.", and must not contain pay.
 */
export async function invalidateStatements(
  context: RequestContext,
  scope: CostScope,
  reason: string,
): Promise<void> {
  const statements = await resetReadyStatements(context.database, scope, reason);
  for (const statement of statements) {
    const { periodId, projectId } = statement;
    await appendAuditEvent(context, {
      entityType: 'statement',
      entityId: `${periodId}/${scope.orgId}`,
      action: 'invalidated',
      projectId,
      orgId: scope.orgId,
      oldValues: { status: 'ready' },
      newValues: { status: 'draft', reason },
    });
    await notifyStatementInvalidated(context, { ...statement, orgId: scope.orgId }, reason);
  }
}
