import type { Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateStatement, type Calculation } from './calculation';
import { loadPeriodInputs, pickPartnerInputs } from './inputs';
import { selectStatementStates } from './queries';
import { loadSubmittedStatements, loadSubmittedSummaries } from './snapshots';
import type { ClaimSummary, Statement } from './types';

// Each function returns every beneficiary's statement, or only that of `orgId` when it is given.

async function calculateStatements<Content extends ClaimSummary>(
  database: Queryable,
  period: ReportingPeriod,
  orgId: string | undefined,
  getClaim: (calculation: Calculation) => Content,
): Promise<Statement<Content>[]> {
  const states = await selectStatementStates(database, period.id, orgId);
  const orgIds = states.map((state) => state.orgId);
  const inputs = await loadPeriodInputs(database, period, orgIds);
  return states.map(({ terms, ...state }) => {
    const calculation = calculateStatement(terms, pickPartnerInputs(inputs, state.orgId));
    return {
      ...state,
      submissionNumber: null,
      isSuperseded: false,
      isExcluded: false,
      claim: getClaim(calculation),
      unapproved: calculation.unapproved,
    };
  });
}

/** From today's records, even when the period is submitted. */
export function calculateStatementSummaries(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement<ClaimSummary>[]> {
  return calculateStatements(database, period, orgId, ({ summary }) => summary);
}

/** A submitted period reads from its snapshots, and any other from today's records. */
export function loadStatements(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement[]> {
  return period.status === 'submitted'
    ? loadSubmittedStatements(database, period.id, { orgId })
    : calculateStatements(database, period, orgId, (calculation) => calculation.buildClaim());
}

/** As `loadStatements`, without the breakdown and the checks' words. */
export function loadStatementSummaries(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement<ClaimSummary>[]> {
  return period.status === 'submitted'
    ? loadSubmittedSummaries(database, period.id, { orgId })
    : calculateStatementSummaries(database, period, orgId);
}
