import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import type { ProjectRole } from '@consorta/domain/projectRules';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { ConflictError, HttpError, NotFoundError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { selectPartners } from '../partners/queries';
import type { PartnerKey } from '../partners/schemas';
import { assertPeriodOpen } from '../periodLock/service';
import { findPeriod } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';

// The checks that statements, period reports and adjustments share.

export async function requirePeriod(
  { database }: RequestContext,
  periodId: string,
): Promise<ReportingPeriod> {
  const period = await findPeriod(database, periodId);
  if (!period) {
    throw new NotFoundError('period');
  }
  return period;
}

export async function requirePeriodRole(
  context: RequestContext,
  periodId: string,
  minimumRole: ProjectRole,
) {
  const period = await requirePeriod(context, periodId);
  const membership = await requireProjectRole(context, period.projectId, minimumRole);
  return { period, membership };
}

/** Takes the project's exclusive lock, and returns the period as it is under that lock. */
export async function acquireOpenPeriod(
  context: RequestContext,
  { id, projectId }: ReportingPeriod,
): Promise<ReportingPeriod> {
  await acquireLocks(context.database, { exclusiveProjectIds: [projectId] });
  const period = await requirePeriod(context, id);
  await assertPeriodOpen(context, projectId, period.startDate);
  return period;
}

export async function assertBeneficiary(
  { database }: RequestContext,
  { projectId, orgId }: PartnerKey,
): Promise<void> {
  const partner = (await selectPartners(database, projectId)).find((item) => item.orgId === orgId);
  if (!partner) {
    throw new NotFoundError('partner');
  }
  if (partner.kind === 'associated') {
    const message = `${partner.shortName} is an associated partner, so it claims no costs and files no statement.`;
    throw new HttpError(404, 'ASSOCIATED_PARTNER', message);
  }
}

/** Nobody signs a figure that they have not seen. */
export function assertExpectedTotal(totalEur: string, expectedTotalEur: string): void {
  if (!Fraction.from(totalEur).isEqualTo(expectedTotalEur)) {
    throw new ConflictError(
      'TOTAL_CHANGED',
      `The total has changed from ${formatEuros(expectedTotalEur)} to ${formatEuros(totalEur)}. Check the new figures and try again.`,
    );
  }
}
