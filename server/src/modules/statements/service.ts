import { BLOCKING_ERROR_CODES } from '@consorta/domain/complianceChecks';
import { canMarkStatementReady, canReturnStatement } from '@consorta/domain/statementRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, HttpError, RuleError } from '../../http/errors';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { notifyStatementReturned } from '../notifications/returnEmails';
import type { ReportingPeriod } from '../projects/schemas';
import {
  acquireOpenPeriod,
  assertBeneficiary,
  assertExpectedTotal,
  requirePeriodRole,
} from './guards';
import { loadStatements } from './loadStatements';
import { selectStatementStates, upsertStatementStatus } from './queries';
import { toFinancialStatement, toStatementSummary } from './responses';
import type { FinancialStatement, StatementKey, StatementResponse } from './schemas';
import { insertSnapshot, loadSubmittedStatements, selectSubmissions } from './snapshots';
import type { Statement, StatementState } from './types';

async function throwMissingStatement(
  context: RequestContext,
  period: ReportingPeriod,
  orgId: string,
): Promise<never> {
  await assertBeneficiary(context, { projectId: period.projectId, orgId });
  const message = `This organisation was not a beneficiary when period ${period.index} was submitted.`;
  throw new HttpError(404, 'NOT_IN_SUBMISSION', message);
}

async function requireStatement(
  context: RequestContext,
  period: ReportingPeriod,
  orgId: string,
  submissionNumber?: number,
): Promise<Statement> {
  const { database } = context;
  const [statement] = submissionNumber
    ? await loadSubmittedStatements(database, period.id, { orgId, submissionNumber })
    : await loadStatements(database, period, orgId);
  return statement ?? throwMissingStatement(context, period, orgId);
}

/** The status and signature in an open period, without calculating the figures. */
async function requireState(context: RequestContext, period: ReportingPeriod, orgId: string) {
  const [state] = await selectStatementStates(context.database, period.id, orgId);
  return state ?? throwMissingStatement(context, period, orgId);
}

async function createOwnResponse(
  context: RequestContext,
  period: ReportingPeriod,
  statement: Statement,
): Promise<FinancialStatement> {
  const submissions = await selectSubmissions(context.database, period.id, statement.orgId);
  return toFinancialStatement(period, statement, submissions);
}

function appendStatementEvent(
  context: RequestContext,
  period: ReportingPeriod,
  { orgId, status }: StatementState,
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

function assertCanMarkReady({ status, claim }: Statement): void {
  if (!canMarkStatementReady(status)) {
    throw new RuleError('INVALID_STATUS', 'This statement is already marked ready.');
  }
  const check = claim.checks.find(({ severity }) => severity === 'blocking');
  if (check) {
    const code = BLOCKING_ERROR_CODES[check.code] ?? 'CHECK_FAILED';
    throw new RuleError(code, `${check.title}: ${check.summary}. Fix this first.`);
  }
}

export async function getStatement(
  context: RequestContext,
  { periodId, orgId }: StatementKey,
  submissionNumber?: number,
): Promise<StatementResponse> {
  const { period, membership } = await requirePeriodRole(context, periodId, 'partnerAdmin');
  const isOwn = membership.orgId === orgId;
  if (!isOwn && membership.role !== 'coordinator') {
    throw new ForbiddenError("You can only see your own organisation's statement.");
  }
  const statement = await requireStatement(context, period, orgId, submissionNumber);
  return isOwn
    ? createOwnResponse(context, period, statement)
    : toStatementSummary(period, statement);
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
  const { totalEur } = statement.claim;
  assertCanMarkReady(statement);
  assertExpectedTotal(totalEur, expectedTotalEur);

  const { snapshotNumber } = await insertSnapshot(context, key, statement.claim);
  await upsertStatementStatus(context.database, key, 'ready');
  await appendStatementEvent(context, period, statement, {
    action: 'markedReady',
    newValues: { status: 'ready', snapshotNumber, totalEur },
  });
  const readyState = await requireState(context, period, key.orgId);
  return createOwnResponse(context, period, { ...statement, ...readyState });
}

export async function returnStatement(
  context: RequestContext,
  key: StatementKey,
  comment: string,
): Promise<StatementResponse> {
  const access = await requirePeriodRole(context, key.periodId, 'coordinator');
  const period = await acquireOpenPeriod(context, access.period);
  const state = await requireState(context, period, key.orgId);
  if (!canReturnStatement(state.status)) {
    throw new RuleError('INVALID_STATUS', 'Only a statement that is ready can be returned.');
  }

  await upsertStatementStatus(context.database, key, 'returned', comment);
  await appendStatementEvent(context, period, state, {
    action: 'returned',
    newValues: { status: 'returned', comment },
  });
  const address = { ...key, projectId: period.projectId, periodIndex: period.index };
  await notifyStatementReturned(context, address, comment);
  return getStatement(context, key);
}
