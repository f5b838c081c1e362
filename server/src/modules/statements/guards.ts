import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import type { ProjectRole } from '@consorta/domain/projectRules';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { assertPeriodOpen } from '../periodLock/service';
import { findPeriod } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';

// The checks that statements and period reports share.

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

/** Nobody signs a figure that they have not seen. */
export function assertExpectedTotal(totalEur: string, expectedTotalEur: string): void {
  if (!Fraction.from(totalEur).isEqualTo(expectedTotalEur)) {
    throw new ConflictError(
      'TOTAL_CHANGED',
      `The total has changed from ${formatEuros(expectedTotalEur)} to ${formatEuros(totalEur)}. Check the new figures and try again.`,
    );
  }
}
