import { canUpdateDeliverableStatus, validateDueMonth } from '@consorta/domain/planRules';
import { addCalendarDays, getToday } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, NotFoundError, RuleError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import {
  assertLeadIsPartner,
  assertMonthInRange,
  requireProjectCalendar,
} from '../projects/planChecks';
import { findWorkPackage } from '../workPackages/queries';
import * as queries from './queries';
import type {
  Deliverable,
  DeliverableInput,
  DeliverableParams,
  DeliverableStatusUpdate,
  DeliverableUpdate,
} from './schemas';

async function requireDeliverable(
  database: Queryable,
  { projectId, deliverableId }: DeliverableParams,
): Promise<Deliverable> {
  const deliverable = await queries.findDeliverable(database, projectId, deliverableId);
  if (!deliverable) {
    throw new NotFoundError('deliverable');
  }
  return deliverable;
}

function auditDeliverable(
  context: RequestContext,
  { projectId, deliverableId }: DeliverableParams,
  event: { action: string; oldValues?: object; newValues?: object },
): Promise<void> {
  return appendAuditEvent(context, {
    entityType: 'deliverable',
    entityId: deliverableId,
    projectId,
    ...event,
  });
}

async function assertDueInWorkPackage(
  database: Queryable,
  projectId: string,
  workPackageId: string,
  dueMonth: number,
): Promise<void> {
  const workPackage = await findWorkPackage(database, projectId, workPackageId);
  if (!workPackage) {
    throw new RuleError('INVALID_INPUT', 'Choose a work package of this project.', 'workPackageId');
  }
  const message = validateDueMonth(dueMonth, workPackage);
  if (message) {
    throw new RuleError('INVALID_INPUT', message, 'dueMonth');
  }
}

async function assertValidInput(
  database: Queryable,
  projectId: string,
  input: DeliverableInput,
  deliverableId?: string,
): Promise<void> {
  if (input.kind === 'deliverable' && !input.type) {
    throw new RuleError('INVALID_INPUT', 'Choose a type.', 'type');
  }
  if (input.kind === 'deliverable' && !input.disseminationLevel) {
    throw new RuleError('INVALID_INPUT', 'Choose a dissemination level.', 'disseminationLevel');
  }
  const { durationMonths } = await requireProjectCalendar(database, projectId);
  assertMonthInRange(input.dueMonth, { startMonth: 1, endMonth: durationMonths }, 'dueMonth');
  if (input.workPackageId) {
    await assertDueInWorkPackage(database, projectId, input.workPackageId, input.dueMonth);
  }
  await assertLeadIsPartner(database, projectId, input.leadOrgId);
  const duplicate = await queries.findDeliverableByNumber(database, projectId, input.number);
  if (duplicate && duplicate.id !== deliverableId) {
    throw new RuleError('DUPLICATE_NUMBER', `${input.number} already exists.`, 'number');
  }
}

function resolveSubmissionDate(input: DeliverableStatusUpdate, now: Date): string | null {
  if (input.status !== 'submitted') {
    return null;
  }
  const today = getToday(now);
  const { submissionDate = today } = input;
  // The user's calendar day can be one ahead of the server's.
  if (submissionDate > addCalendarDays(today, 1)) {
    throw new RuleError('INVALID_INPUT', 'Choose today or an earlier date.', 'submissionDate');
  }
  return submissionDate;
}

export async function listDeliverables(
  context: RequestContext,
  projectId: string,
): Promise<Deliverable[]> {
  await requireProjectRole(context, projectId, 'staff');
  return queries.selectDeliverables(context.database, [projectId]);
}

export async function createDeliverable(
  context: RequestContext,
  projectId: string,
  input: DeliverableInput,
): Promise<Deliverable> {
  const { database } = context;
  await requireProjectRole(context, projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [projectId] });
  await assertValidInput(database, projectId, input);

  const { id: deliverableId } = await queries.insertDeliverable(database, projectId, input);
  const params = { projectId, deliverableId };
  await auditDeliverable(context, params, { action: 'created', newValues: input });
  return requireDeliverable(database, params);
}

export async function updateDeliverable(
  context: RequestContext,
  params: DeliverableParams,
  { version, ...input }: DeliverableUpdate,
): Promise<Deliverable> {
  const { database } = context;
  await requireProjectRole(context, params.projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [params.projectId] });
  const deliverable = await requireDeliverable(database, params);
  assertCurrentVersion(deliverable.kind, deliverable.version, version);
  await assertValidInput(database, params.projectId, input, deliverable.id);

  await queries.updateDeliverable(database, deliverable.id, input);
  await auditDeliverable(context, params, {
    action: 'updated',
    oldValues: deliverable,
    newValues: input,
  });
  return requireDeliverable(database, params);
}

export async function updateDeliverableStatus(
  context: RequestContext,
  params: DeliverableParams,
  input: DeliverableStatusUpdate,
): Promise<Deliverable> {
  const { database, now } = context;
  const membership = await requireProjectRole(context, params.projectId, 'partnerAdmin');
  await acquireLocks(database, { exclusiveProjectIds: [params.projectId] });
  const deliverable = await requireDeliverable(database, params);
  if (!canUpdateDeliverableStatus(membership, deliverable.leadOrgId)) {
    throw new ForbiddenError('Only the lead partner or the coordinator can update this.');
  }
  assertCurrentVersion(deliverable.kind, deliverable.version, input.version);
  const newValues = { status: input.status, submissionDate: resolveSubmissionDate(input, now) };

  await queries.updateDeliverableStatus(database, deliverable.id, newValues);
  await auditDeliverable(context, params, {
    action: 'updated',
    oldValues: { status: deliverable.status, submissionDate: deliverable.submissionDate },
    newValues,
  });
  return requireDeliverable(database, params);
}

export async function deleteDeliverable(
  context: RequestContext,
  params: DeliverableParams,
): Promise<void> {
  const { database } = context;
  await requireProjectRole(context, params.projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [params.projectId] });
  const deliverable = await requireDeliverable(database, params);

  await queries.deleteDeliverable(database, deliverable.id);
  await auditDeliverable(context, params, { action: 'deleted', oldValues: deliverable });
}
