import { sumStatementTotals } from '@consorta/domain/statementFigures';
import { findEarlierOpenPeriod } from '@consorta/domain/statementRules';
import { isDeepStrictEqual } from 'node:util';
import type { RequestContext } from '../../http/context';
import { ConflictError, RuleError } from '../../http/errors';
import { appendAuditEvent } from '../audit/auditLog';
import { selectDeliverablesDue } from '../deliverables/queries';
import { selectPeriods } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';
import {
  acquireOpenPeriod,
  assertExpectedTotal,
  requirePeriod,
  requirePeriodRole,
} from '../statements/guards';
import { calculateStatements, loadStatements } from '../statements/loadStatements';
import { toStatementSummary } from '../statements/responses';
import { loadSignedFigures } from '../statements/snapshots';
import type { Statement } from '../statements/types';
import * as queries from './queries';
import type { PeriodReport, SubmitInput } from './schemas';

async function assertEarlierPeriodsSubmitted(
  { database }: RequestContext,
  period: ReportingPeriod,
): Promise<void> {
  const periods = await selectPeriods(database, [period.projectId]);
  const earlierPeriod = findEarlierOpenPeriod(periods, period.index);
  if (earlierPeriod) {
    throw new RuleError('EARLIER_PERIOD_OPEN', `Submit period ${earlierPeriod.index} first.`);
  }
}

function applyExclusions(
  statements: readonly Statement[],
  excludedOrgIds: readonly string[],
): Statement[] {
  const partnerOrgIds = new Set(statements.map((statement) => statement.orgId));
  if (!excludedOrgIds.every((orgId) => partnerOrgIds.has(orgId))) {
    const message = 'Only partners of this project can be left out.';
    throw new RuleError('INVALID_INPUT', message, 'excludedOrgIds');
  }
  return statements.map((statement) => ({
    ...statement,
    isExcluded: excludedOrgIds.includes(statement.orgId),
  }));
}

/** Each statement must be ready, and its recalculation must equal the figures that were signed. */
async function assertStatementsSigned(
  { database }: RequestContext,
  periodId: string,
  statements: readonly Statement[],
): Promise<void> {
  const signedFigures = await loadSignedFigures(database, periodId);
  for (const { orgId, orgShortName, status, claim } of statements) {
    if (status !== 'ready') {
      const message = `The statement of ${orgShortName} is not ready. Wait for it, or leave this partner out.`;
      throw new RuleError('STATEMENT_NOT_READY', message);
    }
    if (!isDeepStrictEqual(claim.figures, signedFigures.get(orgId))) {
      const message = `The figures of ${orgShortName} have changed since they were marked ready. Return the statement so that they can check it.`;
      throw new ConflictError('STATEMENT_CHANGED', message);
    }
  }
}

export async function getPeriodReport(
  context: RequestContext,
  periodId: string,
): Promise<PeriodReport> {
  const { database } = context;
  const { period } = await requirePeriodRole(context, periodId, 'coordinator');
  const statements = await loadStatements(database, period);
  const summaries = statements.map((statement) => toStatementSummary(period, statement));
  const submission =
    period.status === 'submitted'
      ? await queries.findLatestSubmission(database, periodId)
      : undefined;
  return {
    period,
    statements: summaries,
    deliverables:
      submission?.deliverables ?? (await selectDeliverablesDue(database, period.projectId, period)),
    totalEur: sumStatementTotals(summaries),
    readyTotalEur: sumStatementTotals(summaries.filter(({ status }) => status === 'ready')),
    submission: submission ?? null,
  };
}

export async function submitPeriod(
  context: RequestContext,
  periodId: string,
  { expectedTotalEur, excludedOrgIds = [] }: SubmitInput,
): Promise<ReportingPeriod> {
  const { database } = context;
  const access = await requirePeriodRole(context, periodId, 'coordinator');
  const period = await acquireOpenPeriod(context, access.period);
  await assertEarlierPeriodsSubmitted(context, period);

  const statements = applyExclusions(await calculateStatements(database, period), excludedOrgIds);
  const includedStatements = statements.filter((statement) => !statement.isExcluded);
  await assertStatementsSigned(context, periodId, includedStatements);
  const totalEur = sumStatementTotals(includedStatements.map(({ claim }) => claim.figures));
  assertExpectedTotal(totalEur, expectedTotalEur);

  const deliverables = await selectDeliverablesDue(database, period.projectId, period);
  const { submissionNumber } = await queries.insertSubmission(context, periodId, deliverables);
  await queries.insertSubmissionStatements(database, periodId, submissionNumber, statements);
  await queries.markPeriodSubmitted(context, periodId);
  await appendAuditEvent(context, {
    entityType: 'period',
    entityId: periodId,
    action: 'submitted',
    projectId: period.projectId,
    orgId: access.membership.orgId,
    oldValues: { status: period.status },
    newValues: { status: 'submitted', submissionNumber, totalEur, excludedOrgIds },
  });
  return requirePeriod(context, periodId);
}
