import {
  calculateRoundingDifferences,
  calculateStatementFigures,
  sumStatementTotals,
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
    isLocked: period.status === 'submitted',
    isExcluded: false,
    signature: null,
    ...calculateStatementFigures(amounts),
    personMonths: '0.00',
    hasMissingRates: false,
    breakdown: {
      personnel: [],
      expenseReports: [],
      costItems: [],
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
    return {
      period,
      statements: summaries,
      deliverables: [],
      totalEur: sumStatementTotals(summaries),
      readyTotalEur: sumStatementTotals(summaries.filter(({ status }) => status === 'ready')),
      submission: submittedAt
        ? { number: 1, submittedAt, submittedByName: request.user.displayName }
        : null,
    };
  }),
  defineHandler('post', '/periods/{periodId}/submit', (request) => {
    const submittedAt = new Date().toISOString();
    const period: Period = { ...requirePeriod(request), status: 'submitted', submittedAt };
    const project = projects.requireItem(period.projectId);
    const periods = project.periods.map((item) => (item.id === period.id ? period : item));
    projects.set(project.id, { ...project, periods });
    for (const statement of listStatements(period)) {
      const isExcluded = request.body.excludedOrgIds?.includes(statement.orgId) ?? false;
      const figures = isExcluded ? calculateStatementFigures({}) : {};
      saveStatement({ ...statement, ...figures, isLocked: true, isExcluded });
    }
    return period;
  }),
];
