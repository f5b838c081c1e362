import { calculateAdjustmentFigures } from '@consorta/domain/adjustmentRules';
import { BLOCKING_ERROR_CODES } from '@consorta/domain/complianceChecks';
import { isDeepStrictEqual } from 'node:util';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ConflictError, NotFoundError, RuleError } from '../../http/errors';
import { requireAdministrator } from '../access/service';
import { assertAttachable } from '../attachments/service';
import { appendAuditEvent, appendAuditEvents, type AuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import { findPeriod, selectPeriods } from '../projects/queries';
import type { ReportingPeriod } from '../projects/schemas';
import {
  acquireOpenPeriod,
  assertBeneficiary,
  assertExpectedTotal,
  requirePeriod,
  requirePeriodRole,
} from '../statements/guards';
import { findProposal } from './proposals';
import * as queries from './queries';
import type {
  AcceptanceInput,
  AdjustmentInput,
  AdjustmentList,
  AdjustmentUpdate,
  CostAdjustment,
} from './schemas';

// Every write takes the project's exclusive lock, so that a proposal cannot be accepted twice.

const INVALIDATION_REASONS = {
  created: 'An adjustment was added.',
  updated: 'An adjustment was changed.',
  deleted: 'An adjustment was deleted.',
};

function getValues({ figures, explanation, attachmentIds }: CostAdjustment) {
  return { figures, explanation, attachmentIds };
}

function getAuditSubject({ id, projectId, periodId, orgId }: queries.AdjustmentKey) {
  return { entityType: 'adjustment', entityId: `${periodId}/${orgId}/${id}`, projectId, orgId };
}

async function recordChange(
  context: RequestContext,
  { projectId, startDate, endDate }: ReportingPeriod,
  adjustment: CostAdjustment,
  change: Pick<AuditEvent, 'oldValues' | 'newValues'> & {
    action: keyof typeof INVALIDATION_REASONS;
  },
): Promise<void> {
  await appendAuditEvent(context, { ...getAuditSubject(adjustment), ...change });
  const scope = { projectId, orgId: adjustment.orgId, startDate, endDate };
  await invalidateStatements(context, scope, INVALIDATION_REASONS[change.action]);
}

async function requireAdjustment(context: RequestContext, adjustmentId: string) {
  const adjustment = await queries.findAdjustment(context.database, adjustmentId);
  if (!adjustment) {
    throw new NotFoundError('adjustment');
  }
  requireAdministrator(context, adjustment.orgId);
  return adjustment;
}

/** Authorises the user, takes the lock, and returns the adjustment as it is under that lock. */
async function lockAdjustment(context: RequestContext, adjustmentId: string) {
  const { periodId } = await requireAdjustment(context, adjustmentId);
  const period = await acquireOpenPeriod(context, await requirePeriod(context, periodId));
  return { period, adjustment: await requireAdjustment(context, adjustmentId) };
}

/** Authorises the user, takes the lock, and returns both periods as they are under that lock. */
async function lockPeriods(context: RequestContext, periodId: string, adjustedPeriodId: string) {
  const { membership, ...access } = await requirePeriodRole(context, periodId, 'partnerAdmin');
  const period = await acquireOpenPeriod(context, access.period);
  await assertBeneficiary(context, membership);
  const adjustedPeriod = await findPeriod(context.database, adjustedPeriodId);
  // Periods are submitted in order, so a submitted one is earlier than any open one.
  if (adjustedPeriod?.projectId !== period.projectId || adjustedPeriod.status !== 'submitted') {
    const message = 'Choose a submitted period. An open period is corrected in its own records.';
    throw new RuleError('PERIOD_NOT_SUBMITTED', message, 'adjustedPeriodId');
  }
  return { period, adjustedPeriod, orgId: membership.orgId };
}

async function addAdjustment(
  context: RequestContext,
  period: ReportingPeriod,
  input: Omit<queries.NewAdjustment, 'projectId' | 'periodId'>,
): Promise<CostAdjustment> {
  const { database } = context;
  const { projectId, id: periodId } = period;
  await assertAttachable(context, input.attachmentIds);
  const { id } = await queries.insertAdjustment(database, { ...input, projectId, periodId });
  await queries.replaceEvidence(database, id, input.attachmentIds);
  const adjustment = await requireAdjustment(context, id);
  const { origin, adjustedPeriodIndex } = adjustment;
  const newValues = { ...getValues(adjustment), origin, adjustedPeriodIndex };
  await recordChange(context, period, adjustment, { action: 'created', newValues });
  return adjustment;
}

export async function listAdjustments(
  context: RequestContext,
  periodId: string,
): Promise<AdjustmentList> {
  const { database } = context;
  const { period, membership } = await requirePeriodRole(context, periodId, 'partnerAdmin');
  const periods = await selectPeriods(database, [period.projectId]);
  const isNextPeriod = periods.find(({ status }) => status !== 'submitted')?.id === periodId;
  const proposals = [];
  for (const earlierPeriod of isNextPeriod ? periods.slice(0, period.index - 1) : []) {
    proposals.push(await findProposal(database, earlierPeriod, membership.orgId));
  }
  return {
    items: await queries.selectAdjustments(database, periodId, [membership.orgId]),
    proposals: proposals.filter((proposal) => proposal !== undefined),
  };
}

export async function createAdjustment(
  context: RequestContext,
  periodId: string,
  { amounts, attachmentIds = [], ...input }: AdjustmentInput,
): Promise<CostAdjustment> {
  const { period, orgId } = await lockPeriods(context, periodId, input.adjustedPeriodId);
  const values = { ...input, attachmentIds, figures: calculateAdjustmentFigures(amounts) };
  return addAdjustment(context, period, { ...values, orgId, origin: 'manual' });
}

export async function acceptProposal(
  context: RequestContext,
  periodId: string,
  { expectedTotalEur, attachmentIds = [], ...input }: AcceptanceInput,
): Promise<CostAdjustment> {
  const locked = await lockPeriods(context, periodId, input.adjustedPeriodId);
  const { period, adjustedPeriod, orgId } = locked;
  const proposal = await findProposal(context.database, adjustedPeriod, orgId);
  if (!proposal) {
    const message = `Period ${adjustedPeriod.index} now agrees with today’s records, so there is nothing to adjust.`;
    throw new ConflictError('NO_PROPOSAL', message);
  }
  if (proposal.blockingCheck) {
    const { code, title, summary } = proposal.blockingCheck;
    const message = `${title} in period ${adjustedPeriod.index}: ${summary}. Fix this first.`;
    throw new RuleError(BLOCKING_ERROR_CODES[code] ?? 'CHECK_FAILED', message);
  }
  assertExpectedTotal(proposal.figures.totalEur, expectedTotalEur);
  const values = { ...input, attachmentIds, figures: proposal.figures };
  return addAdjustment(context, period, { ...values, orgId, origin: 'proposal' });
}

export async function updateAdjustment(
  context: RequestContext,
  adjustmentId: string,
  { amounts, explanation, attachmentIds = [], version }: AdjustmentUpdate,
): Promise<CostAdjustment> {
  const { period, adjustment } = await lockAdjustment(context, adjustmentId);
  assertCurrentVersion('adjustment', adjustment.version, version);
  if (adjustment.isVoid) {
    throw new RuleError('INVALID_STATUS', 'This adjustment is void, so it can only be deleted.');
  }
  if (amounts && adjustment.origin === 'proposal') {
    const message = 'The amounts of a proposed adjustment are calculated, and cannot be edited.';
    throw new RuleError('INVALID_INPUT', message, 'amounts');
  }
  const figures = amounts ? calculateAdjustmentFigures(amounts) : adjustment.figures;
  const oldValues = getValues(adjustment);
  const newValues = { figures, explanation, attachmentIds };
  if (isDeepStrictEqual(oldValues, newValues)) {
    return adjustment;
  }

  await assertAttachable(context, attachmentIds, adjustment.attachmentIds);
  await queries.updateAdjustment(context.database, adjustmentId, newValues);
  await queries.replaceEvidence(context.database, adjustmentId, attachmentIds);
  await recordChange(context, period, adjustment, { action: 'updated', oldValues, newValues });
  return requireAdjustment(context, adjustmentId);
}

export async function deleteAdjustment(
  context: RequestContext,
  adjustmentId: string,
): Promise<void> {
  const { period, adjustment } = await lockAdjustment(context, adjustmentId);
  await queries.deleteAdjustment(context.database, adjustmentId);
  const oldValues = getValues(adjustment);
  await recordChange(context, period, adjustment, { action: 'deleted', oldValues });
}

/** For a period that is reopened: its own records can be corrected again. */
export async function voidAdjustments(
  context: RequestContext,
  period: ReportingPeriod,
  submissionNumber: number,
): Promise<void> {
  const keys = await queries.voidAdjustments(context.database, period, submissionNumber);
  const newValues = { isVoid: true, reason: `Period ${period.index} was reopened.` };
  const change = { action: 'voided', oldValues: { isVoid: false }, newValues };
  await appendAuditEvents(
    context,
    keys.map((key) => ({ ...getAuditSubject(key), ...change })),
  );
}
