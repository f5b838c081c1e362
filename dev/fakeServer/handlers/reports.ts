import { consolidateStatements } from '@consorta/domain/consolidation';
import {
  calculateRoundingDifferences,
  calculateStatementFigures,
  type CategoryAmounts,
} from '@consorta/domain/statementFigures';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { defineHandler, FakeHttpError, type FakeRequest } from '../handler';
import { projects } from './projects';

type Statement = Schema<'FinancialStatement'>;
type Period = Schema<'ReportingPeriod'>;

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

/** By "periodId/orgId". */
const statements = new Collection<Statement>();

export function saveStatement(statement: Statement): Statement {
  return statements.saveItem(`${statement.periodId}/${statement.orgId}`, statement);
}

function buildTotals(amounts: CategoryAmounts) {
  const figures = calculateStatementFigures(amounts);
  return {
    ...figures,
    periodCostsEur: figures.totalEur,
    adjustmentFigures: calculateStatementFigures({}),
    euContributionEur: figures.totalEur,
  };
}

export function buildStatement(
  period: Period,
  organisation: Pick<Schema<'Organisation'>, 'id' | 'shortName' | 'legalName'>,
  amounts: CategoryAmounts,
): Statement {
  return {
    audience: 'partner',
    projectId: period.projectId,
    periodId: period.id,
    orgId: organisation.id,
    partnerNumber: statements.size + 1,
    orgShortName: organisation.shortName,
    orgLegalName: organisation.legalName,
    status: 'draft',
    comment: '',
    invalidationReason: null,
    submissionNumber: period.status === 'submitted' ? 1 : null,
    isLocked: period.status === 'submitted',
    isSuperseded: false,
    isExcluded: false,
    signature: null,
    ...buildTotals(amounts),
    pic: null,
    fundingRate: '1.00',
    personnelCostMethod: 'annual',
    personMonths: '0.00',
    workPackages: [],
    checkCounts: { blocking: 0, warning: 0, note: 0 },
    checks: [],
    submissions: [],
    hasMissingRates: false,
    breakdown: {
      personnel: [],
      expenseReports: [],
      costItems: [],
      adjustments: [],
      roundingEur: calculateRoundingDifferences(amounts),
    },
    unapproved: {
      timesheets: { count: 0, hours: '0', valueEur: '0.00', hoursWithoutRate: '0' },
      expenseReports: { count: 0, valueEur: '0.00' },
    },
  };
}

function toSummary(statement: Statement): Schema<'StatementSummary'> {
  return {
    ...statement,
    audience: 'coordinator',
    unapprovedTimesheetCount: statement.unapproved.timesheets.count,
    unapprovedExpenseReportCount: statement.unapproved.expenseReports.count,
  };
}

function requireStatement({ params }: FakeRequest): Statement {
  return statements.requireItem(`${params.periodId}/${params.orgId}`);
}

function requirePeriod({ params }: FakeRequest): Period {
  const periods = projects.listItems().flatMap((project) => project.periods);
  const period = periods.find(({ id }) => id === params.periodId);
  if (!period) {
    throw new FakeHttpError(404, { code: 'NOT_FOUND', message: 'This period does not exist.' });
  }
  return period;
}

function listStatements(period: Period): Statement[] {
  return statements.listItems().filter(({ periodId }) => periodId === period.id);
}

export function savePeriod(period: Period): Period {
  const project = projects.requireItem(period.projectId);
  const periods = project.periods.map((item) => (item.id === period.id ? period : item));
  projects.set(project.id, { ...project, periods });
  return period;
}

export const reportHandlers = [
  defineHandler('get', STATEMENT_PATH, (request) => {
    const statement = requireStatement(request);
    return statement.orgId === request.user.orgId ? statement : toSummary(statement);
  }),
  defineHandler('post', `${STATEMENT_PATH}/mark-ready`, (request) => {
    const statement = requireStatement(request);
    if (statement.totalEur !== request.body.expectedTotalEur) {
      throw new FakeHttpError(409, { code: 'TOTAL_CHANGED', message: 'The total has changed.' });
    }
    const signedAt = new Date().toISOString();
    const signature = { snapshotNumber: 1, signedAt, signedByName: request.user.displayName };
    return saveStatement({ ...statement, status: 'ready', comment: '', signature });
  }),
  defineHandler('post', `${STATEMENT_PATH}/return`, (request) => {
    const changes = { ...request.body, status: 'returned' as const, signature: null };
    return toSummary(saveStatement({ ...requireStatement(request), ...changes }));
  }),
  defineHandler('get', '/periods/{periodId}/report', (request) => {
    const period = requirePeriod(request);
    const { submittedAt } = period;
    const summaries = listStatements(period).map(toSummary);
    const totals = consolidateStatements(summaries);
    const submittedByName = request.user.displayName;
    const submission = submittedAt
      ? { number: 1, submittedAt, submittedByName, totalEur: totals.totalEur, reopening: null }
      : null;
    return {
      period,
      statements: summaries,
      associatedPartners: [],
      deliverables: [],
      ...totals,
      submission,
      submissions: submission ? [submission] : [],
    };
  }),
  defineHandler('post', '/periods/{periodId}/submit', (request) => {
    const submittedAt = new Date().toISOString();
    const period = savePeriod({ ...requirePeriod(request), status: 'submitted', submittedAt });
    for (const statement of listStatements(period)) {
      const isExcluded = request.body.excludedOrgIds?.includes(statement.orgId) ?? false;
      const figures = isExcluded ? buildTotals({}) : {};
      saveStatement({ ...statement, ...figures, submissionNumber: 1, isLocked: true, isExcluded });
    }
    return period;
  }),
  defineHandler('post', '/periods/{periodId}/reopen', (request) =>
    savePeriod({ ...requirePeriod(request), status: 'inReview', submittedAt: null }),
  ),
  defineHandler('get', '/periods/{periodId}/adjustments', () => ({ items: [], proposals: [] })),
];
