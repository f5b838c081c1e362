import { canMarkStatementReady, canReturnStatement } from '@consorta/domain/statementRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, HttpError, NotFoundError, RuleError } from '../../http/errors';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { notifyStatementReturned } from '../notifications/returnEmails';
import type { ReportingPeriod } from '../projects/schemas';
import { acquireOpenPeriod, assertExpectedTotal, requirePeriodRole } from './guards';
import { loadStatements } from './loadStatements';
import { upsertStatementStatus } from './queries';
import { toFinancialStatement, toStatementSummary } from './responses';
import type { FinancialStatement, StatementKey, StatementResponse } from './schemas';
import { insertSnapshot } from './snapshots';
import type { Statement } from './types';

async function requireStatement(
  { database }: RequestContext,
  period: ReportingPeriod,
  orgId: string,
): Promise<Statement> {
  const [statement] = await loadStatements(database, period, orgId);
  if (statement) {
    return statement;
  }
  if (period.status === 'submitted') {
    const message = `This organisation was not a partner when period ${period.index} was submitted.`;
    throw new HttpError(404, 'NOT_IN_SUBMISSION', message);
  }
  throw new NotFoundError('partner');
}

function appendStatementEvent(
  context: RequestContext,
  period: ReportingPeriod,
  { orgId, status }: Statement,
  event: Pick<AuditEvent, 'action' | 'newValues'>,
): Promise<void> {
  return appendAuditEvent(context, {
    entityType: 'statement',
    entityId: `${period.id}/${orgId}`,
    projectId: period.projectId,
    orgId,
    oldValues: { status },
    ...event,
  });
}

function assertCanMarkReady({ status, personnelViolation }: Statement): void {
  if (!canMarkStatementReady(status)) {
    throw new RuleError('INVALID_STATUS', 'This statement is already marked ready.');
  }
  if (personnelViolation) {
    throw new RuleError(personnelViolation.code, personnelViolation.message);
  }
}

export async function getStatement(
  context: RequestContext,
  { periodId, orgId }: StatementKey,
): Promise<StatementResponse> {
  const { period, membership } = await requirePeriodRole(context, periodId, 'partnerAdmin');
  if (membership.orgId === orgId) {
    return toFinancialStatement(period, await requireStatement(context, period, orgId));
  }
  if (membership.role !== 'coordinator') {
    throw new ForbiddenError("You can only see your own organisation's statement.");
  }
  return toStatementSummary(period, await requireStatement(context, period, orgId));
}

export async function markStatementReady(
  context: RequestContext,
  key: StatementKey,
  expectedTotalEur: string,
): Promise<FinancialStatement> {
  const access = await requirePeriodRole(context, key.periodId, 'partnerAdmin');
  if (access.membership.orgId !== key.orgId) {
    throw new ForbiddenError("You can only mark your own organisation's statement ready.");
  }
  const period = await acquireOpenPeriod(context, access.period);
  const statement = await requireStatement(context, period, key.orgId);
  const { totalEur } = statement.claim.figures;
  assertCanMarkReady(statement);
  assertExpectedTotal(totalEur, expectedTotalEur);

  const { snapshotNumber } = await insertSnapshot(context, key, statement.claim);
  await upsertStatementStatus(context.database, key, 'ready');
  await appendStatementEvent(context, period, statement, {
    action: 'markedReady',
    newValues: { status: 'ready', snapshotNumber, totalEur },
  });
  return toFinancialStatement(period, await requireStatement(context, period, key.orgId));
}

export async function returnStatement(
  context: RequestContext,
  key: StatementKey,
  comment: string,
): Promise<StatementResponse> {
  const access = await requirePeriodRole(context, key.periodId, 'coordinator');
  const period = await acquireOpenPeriod(context, access.period);
  const statement = await requireStatement(context, period, key.orgId);
  if (!canReturnStatement(statement.status)) {
    throw new RuleError('INVALID_STATUS', 'Only a statement that is ready can be returned.');
  }

  await upsertStatementStatus(context.database, key, 'returned', comment);
  await appendStatementEvent(context, period, statement, {
    action: 'returned',
    newValues: { status: 'returned', comment },
  });
  const address = { ...key, projectId: period.projectId, periodIndex: period.index };
  await notifyStatementReturned(context, address, comment);
  return getStatement(context, key);
}
