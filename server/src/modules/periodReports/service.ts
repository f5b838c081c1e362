import { consolidateStatements } from '@consorta/domain/consolidation';
import { sumStatementTotals } from '@consorta/domain/statementFigures';
import { findEarlierOpenPeriod } from '@consorta/domain/statementRules';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { ConflictError, NotFoundError, RuleError } from '../../http/errors';
import { appendAuditEvent } from '../audit/auditLog';
import { selectDeliverablesDue } from '../deliverables/queries';
import { selectPartners } from '../partners/queries';
import { selectPeriods } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';
import {
  acquireOpenPeriod,
  assertExpectedTotal,
  requirePeriod,
  requirePeriodRole,
} from '../statements/guards';
import { calculateStatementSummaries } from '../statements/loadStatements';
import { toStatementSummary } from '../statements/responses';
import type { Submission } from '../statements/schemas';
import {
  listChangedStatements,
  loadSubmittedSummaries,
  selectSubmissions,
} from '../statements/snapshots';
import type { ClaimSummary, Statement } from '../statements/types';
import { loadStatementSummaries } from '../storedSummaries/service';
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
  statements: readonly Statement<ClaimSummary>[],
  excludedOrgIds: readonly string[],
): Statement<ClaimSummary>[] {
  const partnerOrgIds = new Set(statements.map((statement) => statement.orgId));
  if (!excludedOrgIds.every((orgId) => partnerOrgIds.has(orgId))) {
    const message = 'Only beneficiaries of this project can be left out.';
    throw new RuleError('INVALID_INPUT', message, 'excludedOrgIds');
  }
  return statements.map((statement) => ({
    ...statement,
    isExcluded: excludedOrgIds.includes(statement.orgId),
  }));
}

/** Each statement must be ready, and its recalculation must equal what was signed. */
async function assertStatementsSigned(
  { database }: RequestContext,
  periodId: string,
  statements: readonly Statement<ClaimSummary>[],
): Promise<void> {
  const unreadyStatement = statements.find(({ status }) => status !== 'ready');
  if (unreadyStatement) {
    const message = `The statement of ${unreadyStatement.orgShortName} is not ready. Wait for it, or leave this partner out.`;
    throw new RuleError('STATEMENT_NOT_READY', message);
  }
  const [changedStatement] = await listChangedStatements(database, periodId, statements);
  if (changedStatement) {
    const message = `The figures of ${changedStatement.orgShortName} have changed since they were marked ready. Return the statement so that they can check it.`;
    throw new ConflictError('STATEMENT_CHANGED', message);
  }
}

/** By default the latest submission of a submitted period, and none of an open one. */
function findShownSubmission(
  period: ReportingPeriod,
  submissions: readonly Submission[],
  submissionNumber: number | undefined,
): Submission | undefined {
  if (submissionNumber === undefined) {
    return period.status === 'submitted' ? submissions.at(-1) : undefined;
  }
  const submission = submissions.find(({ number }) => number === submissionNumber);
  if (!submission) {
    throw new NotFoundError('version of the report');
  }
  return submission;
}

async function loadReportContent(
  database: Queryable,
  period: ReportingPeriod,
  submissionNumber: number | undefined,
) {
  return submissionNumber === undefined
    ? {
        statements: await loadStatementSummaries(database, period),
        deliverables: await selectDeliverablesDue(database, period.projectId, period),
      }
    : {
        statements: await loadSubmittedSummaries(database, period.id, { submissionNumber }),
        deliverables: await queries.selectSubmittedDeliverables(
          database,
          period.id,
          submissionNumber,
        ),
      };
}

export async function getPeriodReport(
  context: RequestContext,
  periodId: string,
  submissionNumber?: number,
): Promise<PeriodReport> {
  const { database } = context;
  const { period } = await requirePeriodRole(context, periodId, 'coordinator');
  const submissions = await selectSubmissions(database, periodId);
  const submission = findShownSubmission(period, submissions, submissionNumber);
  const content = await loadReportContent(database, period, submission?.number);
  const statements = content.statements.map((statement) => toStatementSummary(period, statement));
  const associatedPartners = (await selectPartners(database, period.projectId))
    .filter(
      ({ kind, orgId }) =>
        kind === 'associated' && !statements.some((item) => item.orgId === orgId),
    )
    .map(({ orgId, number, shortName }) => ({
      orgId,
      partnerNumber: number,
      orgShortName: shortName,
    }));
  return {
    period,
    statements,
    associatedPartners,
    deliverables: content.deliverables,
    ...consolidateStatements(statements),
    submission: submission ?? null,
    submissions,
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

  const statements = applyExclusions(
    await calculateStatementSummaries(database, period),
    excludedOrgIds,
  );
  const includedStatements = statements.filter((statement) => !statement.isExcluded);
  await assertStatementsSigned(context, periodId, includedStatements);
  const totalEur = sumStatementTotals(includedStatements.map(({ claim }) => claim));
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
