import { Fraction } from '@consorta/domain/fraction';
import type { PersonnelClaim, PersonnelCostMethod } from '@consorta/domain/personnelCostMethods';
import type { RequestContext } from '../../http/context';
import { requireAdministrator, requireProjectRole } from '../access/service';
import type { PartnerKey } from '../partners/schemas';
import { selectPeriods } from '../projects/queries';
import { calculateApprovedClaim, loadPeriodHours } from './periodCosts';
import type { MethodComparison } from './schemas';

function summariseClaims(claims: readonly PersonnelClaim[]): MethodComparison['annual'] {
  return {
    personnelEur: Fraction.sum(claims.map((claim) => claim.totalEur)).toFixed(2),
    hasMissingRates: claims.some((claim) => claim.uncoveredHours.length > 0),
    entriesToSplitCount: claims.flatMap((claim) => claim.entriesToSplit).length,
  };
}

/** Line A under both methods, from today's records, for each period that has approved hours. */
export async function compareMethods(
  context: RequestContext,
  { projectId, orgId }: PartnerKey,
): Promise<MethodComparison[]> {
  await requireProjectRole(context, projectId, 'partnerAdmin');
  requireAdministrator(context, orgId);
  const periods = await selectPeriods(context.database, [projectId]);
  const people = await loadPeriodHours(context.database, projectId, periods, [orgId]);
  return periods.flatMap(({ id, index, startDate }) => {
    const periodPeople = people.filter(
      ({ period, hours }) =>
        period.startDate === startDate && hours.some((total) => total.isApproved),
    );
    const summariseMethod = (method: PersonnelCostMethod) =>
      summariseClaims(periodPeople.map((person) => calculateApprovedClaim(person, method)));
    return periodPeople.length === 0
      ? []
      : {
          periodId: id,
          periodIndex: index,
          annual: summariseMethod('annual'),
          reportingPeriod: summariseMethod('reportingPeriod'),
        };
  });
}
