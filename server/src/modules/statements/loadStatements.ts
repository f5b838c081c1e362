import { setImmediate } from 'node:timers/promises';
import type { Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateStatement, type Calculation } from './calculation';
import { loadPeriodInputs, pickPartnerInputs } from './inputs';
import { selectStatementStates } from './queries';
import { loadSubmittedStatements } from './snapshots';
import type { ClaimSummary, PartnerTerms, Statement, StatementState } from './types';

/** The fields that tell a statement of today's records from one of a submission. */
export const UNSUBMITTED_FIELDS = {
  submissionNumber: null,
  isSuperseded: false,
  isExcluded: false,
};

export async function calculateStatements<Content extends ClaimSummary>(
  database: Queryable,
  period: ReportingPeriod,
  states: readonly (StatementState & { terms: PartnerTerms })[],
  getClaim: (calculation: Calculation) => Content,
): Promise<Statement<Content>[]> {
  const orgIds = states.map((state) => state.orgId);
  const inputs = await loadPeriodInputs(database, period, orgIds);
  const statements: Statement<Content>[] = [];
  for (const { terms, ...state } of states) {
    const calculation = calculateStatement(terms, pickPartnerInputs(inputs, state.orgId));
    const { unapproved } = calculation;
    statements.push({ ...state, ...UNSUBMITTED_FIELDS, claim: getClaim(calculation), unapproved });
    // Lets other requests run while a large consortium is calculated.
    await setImmediate();
  }
  return statements;
}

/** Of every beneficiary, or only of `orgId`. From today's records, even in a submitted period. */
export async function calculateStatementSummaries(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement<ClaimSummary>[]> {
  const states = await selectStatementStates(database, period.id, orgId);
  return calculateStatements(database, period, states, ({ summary }) => summary);
}

/** A submitted period reads from its snapshots, and any other from today's records. */
export async function loadStatements(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement[]> {
  if (period.status === 'submitted') {
    return loadSubmittedStatements(database, period.id, { orgId });
  }
  const states = await selectStatementStates(database, period.id, orgId);
  return calculateStatements(database, period, states, (calculation) => calculation.buildClaim());
}
