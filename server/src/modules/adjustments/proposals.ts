import { proposeAdjustment } from '@consorta/domain/adjustmentRules';
import type { Queryable } from '../../database/query';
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
