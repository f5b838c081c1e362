import type { Queryable } from '../../database/query';
import { findPeriod } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';
import { calculateStatements, UNSUBMITTED_FIELDS } from '../statements/loadStatements';
import { loadSubmittedSummaries } from '../statements/snapshots';
import type { ClaimSummary, Statement } from '../statements/types';
import { selectStoredStates, upsertSummaries, type StoredState } from './queries';

/**
 * Reads the period again, because every input must be read after the revisions of `states`. A
 * change that commits meanwhile then leaves the stored summary outdated, never wrong.
 */
async function recalculateSummaries(
  database: Queryable,
  periodId: string,
  states: readonly StoredState[],
): Promise<Statement<ClaimSummary>[]> {
  const period = await findPeriod(database, periodId);
  if (!period) {
    return [];
  }
  const statements = await calculateStatements(database, period, states, ({ summary }) => summary);
  const revisions = new Map(states.map((state) => [state.orgId, state.inputRevision]));
  await upsertSummaries(database, periodId, statements, revisions);
  return statements;
}

/** Of every beneficiary, or only of `orgId`. Calculates and stores those that are outdated. */
export async function loadOpenSummaries(
  database: Queryable,
  periodId: string,
  orgId?: string,
): Promise<Statement<ClaimSummary>[]> {
  const states = await selectStoredStates(database, periodId, orgId);
  const statements: Statement<ClaimSummary>[] = states.flatMap(({ summary, ...state }) =>
    summary ? { ...state, ...UNSUBMITTED_FIELDS, ...summary } : [],
  );
  const outdatedStates = states.filter((state) => state.summary === null);
  if (outdatedStates.length > 0) {
    statements.push(...(await recalculateSummaries(database, periodId, outdatedStates)));
  }
  return statements.toSorted((first, second) => first.partnerNumber - second.partnerNumber);
}

/** For display only: whatever is signed or submitted is calculated anew, under the project's lock. */
export function loadStatementSummaries(
  database: Queryable,
  period: ReportingPeriod,
  orgId?: string,
): Promise<Statement<ClaimSummary>[]> {
  return period.status === 'submitted'
    ? loadSubmittedSummaries(database, period.id, { orgId })
    : loadOpenSummaries(database, period.id, orgId);
}
