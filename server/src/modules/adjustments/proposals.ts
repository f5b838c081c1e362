import { proposeAdjustment } from '@consorta/domain/adjustmentRules';
import type { Queryable } from '../../database/query';
import { describeCheck } from '../complianceChecks/failedCheck';
import {
  checkAnnualCaps,
  checkEntriesToSplit,
  checkUncoveredHours,
} from '../complianceChecks/personnelChecks';
import { loadPersonnelCosts } from '../personnel/periodCosts';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateStatementSummaries } from '../statements/loadStatements';
import { loadSubmittedSummaries } from '../statements/snapshots';
import { selectAcceptedProposals } from './queries';
import type { AdjustmentProposal } from './schemas';

async function findBlockingCheck(database: Queryable, period: ReportingPeriod, orgId: string) {
  const people = await loadPersonnelCosts(database, period, [orgId]);
  const [check] = [
    ...checkUncoveredHours(people),
    ...checkEntriesToSplit(people),
    ...checkAnnualCaps(people),
  ];
  return check ? describeCheck(check) : null;
}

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
  if (!proposal) {
    return undefined;
  }
  const isBlocked = current.claim.checkCounts.blocking > 0;
  return {
    ...proposal,
    adjustedPeriodId: period.id,
    adjustedPeriodIndex: period.index,
    recalculated: current.claim.figures,
    blockingCheck: isBlocked ? await findBlockingCheck(database, period, orgId) : null,
  };
}
