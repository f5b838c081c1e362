import { proposeAdjustment } from '@consorta/domain/adjustmentRules';
import type { Queryable } from '../../database/query';
import { RuleError } from '../../http/errors';
import { loadPersonnelCosts } from '../personnel/periodCosts';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateStatementSummaries } from '../statements/loadStatements';
import { loadSubmittedSummaries } from '../statements/snapshots';
import { selectAcceptedProposals } from './queries';
import type { AdjustmentProposal } from './schemas';

/** Undefined when today's records of the submitted `period` agree with what the partner claimed. */
export async function findProposal(
  database: Queryable,
  period: ReportingPeriod,
  orgId: string,
): Promise<AdjustmentProposal | undefined> {
  const [current] = await calculateStatementSummaries(database, period, orgId);
  if (!current) {
    return undefined;
  }
  const submittedStatements = await loadSubmittedSummaries(database, period.id, { orgId });
  const acceptedProposals = await selectAcceptedProposals(database, period.id, orgId);
  const claims = [...submittedStatements.map(({ claim }) => claim), ...acceptedProposals];
  const proposal = proposeAdjustment(
    current.claim.figures,
    claims.map(({ figures }) => figures),
  );
  return (
    proposal && {
      ...proposal,
      adjustedPeriodId: period.id,
      adjustedPeriodIndex: period.index,
      recalculated: current.claim.figures,
      hasMissingRates: current.claim.hasMissingRates,
    }
  );
}

/** The recalculation prorates such an entry, which is an estimate and cannot be claimed. */
export async function assertNoEntriesToSplit(
  database: Queryable,
  period: ReportingPeriod,
  orgId: string,
): Promise<void> {
  const people = await loadPersonnelCosts(database, period, [orgId]);
  const person = people.find(({ claim }) => claim.entriesToSplit.length > 0);
  if (person) {
    const message = `A cost entry of ${person.displayName} is partly outside period ${period.index}. Split it first.`;
    throw new RuleError('COST_ENTRY_SPLIT_REQUIRED', message);
  }
}
