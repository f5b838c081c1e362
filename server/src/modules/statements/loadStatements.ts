import type { Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateClaim, summariseUnapprovedItems } from './calculation';
import { loadPeriodInputs, pickPartnerInputs } from './inputs';
import { findPersonnelViolation } from './personnel';
import { selectStatementStates } from './queries';
import { loadSubmittedStatements } from './snapshots';
import type { Statement } from './types';

/** From today's records, in the same number of queries for one partner (`orgId`) or for all. */
export async function calculateStatements(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement[]> {
  const states = await selectStatementStates(database, period.id, orgId);
  const orgIds = states.map((state) => state.orgId);
  const periodInputs = await loadPeriodInputs(database, period, orgIds);
  return states.map((state) => {
    const inputs = pickPartnerInputs(periodInputs, state.orgId);
    return {
      ...state,
      isExcluded: false,
      claim: calculateClaim(inputs),
      unapproved: summariseUnapprovedItems(inputs),
      personnelViolation: findPersonnelViolation(inputs.personnel),
    };
  });
}

/** A submitted period reads from its snapshots, and any other from today's records. */
export function loadStatements(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement[]> {
  return period.status === 'submitted'
    ? loadSubmittedStatements(database, period.id, orgId)
    : calculateStatements(database, period, orgId);
}
