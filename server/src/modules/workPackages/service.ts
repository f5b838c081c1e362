import { formatMonthNumbers, isMonthInRange, type MonthRange } from '@consorta/domain/planRules';
import { getMonthNumberOfDate } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, NotFoundError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import {
  assertLeadIsPartner,
  assertMonthInRange,
  assertNoRecords,
  describeRecord,
  requireProjectCalendar,
} from '../projects/planChecks';
import * as queries from './queries';
import type {
  WorkPackage,
  WorkPackageInput,
  WorkPackageParams,
  WorkPackageUpdate,
} from './schemas';

async function requireWorkPackage(
  database: Queryable,
  { projectId, workPackageId }: WorkPackageParams,
): Promise<WorkPackage> {
  const workPackage = await queries.findWorkPackage(database, projectId, workPackageId);
  if (!workPackage) {
    throw new NotFoundError('work package');
  }
  return workPackage;
}

async function assertValidInput(
  database: Queryable,
  projectId: string,
  input: WorkPackageInput,
  workPackageId?: string,
): Promise<void> {
  const { durationMonths: endMonth } = await requireProjectCalendar(database, projectId);
  assertMonthInRange(input.startMonth, { startMonth: 1, endMonth }, 'startMonth');
  assertMonthInRange(input.endMonth, { startMonth: input.startMonth, endMonth }, 'endMonth');
  await assertLeadIsPartner(database, projectId, input.leadOrgId);
  const workPackages = await queries.selectWorkPackages(database, projectId);
  if (workPackages.some(({ id, number }) => number === input.number && id !== workPackageId)) {
    throw new RuleError('DUPLICATE_NUMBER', `WP${input.number} already exists.`, 'number');
  }
}

/** Costs and trips may lie outside their work package's months; hours and deliverables may not. */
async function assertRecordsStayInRange(
  database: Queryable,
  { projectId, orgId }: ProjectMembership,
  workPackageId: string,
  range: MonthRange,
): Promise<void> {
  const { startDate } = await requireProjectCalendar(database, projectId);
  const records = await queries.selectRecordsOfWorkPackage(database, workPackageId);
  const deliverables = await queries.selectDeliverablesOfWorkPackage(database, workPackageId);
  assertNoRecords(
    [
      ...records
        .filter(({ kind }) => kind === 'hours')
        .filter(({ date }) => !isMonthInRange(getMonthNumberOfDate(startDate, date), range))
        .map((record) => describeRecord(record, orgId)),
      ...deliverables
        .filter(({ dueMonth }) => !isMonthInRange(dueMonth, range))
        .map(({ number, dueMonth }) => `${number} (due in month ${dueMonth})`),
    ],
    'RECORDS_OUT_OF_RANGE',
    `These records would be outside ${formatMonthNumbers(range)}`,
  );
}

export async function listWorkPackages(
  context: RequestContext,
  projectId: string,
): Promise<WorkPackage[]> {
  await requireProjectRole(context, projectId, 'staff');
  return queries.selectWorkPackages(context.database, projectId);
}

export async function createWorkPackage(
  context: RequestContext,
  projectId: string,
  input: WorkPackageInput,
): Promise<WorkPackage> {
  const { database } = context;
  await requireProjectRole(context, projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [projectId] });
  await assertValidInput(database, projectId, input);

  const { id: workPackageId } = await queries.insertWorkPackage(database, projectId, input);
  await appendAuditEvent(context, {
    entityType: 'workPackage',
    entityId: workPackageId,
    action: 'created',
    projectId,
    newValues: input,
  });
  return requireWorkPackage(database, { projectId, workPackageId });
}

export async function updateWorkPackage(
  context: RequestContext,
  params: WorkPackageParams,
  { version, ...input }: WorkPackageUpdate,
): Promise<WorkPackage> {
  const { database } = context;
  const { projectId, workPackageId } = params;
  const membership = await requireProjectRole(context, projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [projectId] });
  const workPackage = await requireWorkPackage(database, params);
  assertCurrentVersion('work package', workPackage.version, version);
  await assertValidInput(database, projectId, input, workPackageId);
  await assertRecordsStayInRange(database, membership, workPackageId, input);

  await queries.updateWorkPackage(database, workPackageId, input);
  await appendAuditEvent(context, {
    entityType: 'workPackage',
    entityId: workPackageId,
    action: 'updated',
    projectId,
    oldValues: workPackage,
    newValues: input,
  });
  return requireWorkPackage(database, params);
}

export async function deleteWorkPackage(
  context: RequestContext,
  params: WorkPackageParams,
): Promise<void> {
  const { database } = context;
  const { projectId, workPackageId } = params;
  const { orgId } = await requireProjectRole(context, projectId, 'coordinator');
  await acquireLocks(database, { exclusiveProjectIds: [projectId] });
  const workPackage = await requireWorkPackage(database, params);
  const records = await queries.selectRecordsOfWorkPackage(database, workPackageId);
  const deliverables = await queries.selectDeliverablesOfWorkPackage(database, workPackageId);
  const partners = await queries.selectPartnersWithPersonMonths(database, workPackageId);
  assertNoRecords(
    [
      ...records.map((record) => describeRecord(record, orgId)),
      ...deliverables.map(({ number }) => number),
      ...partners.map(({ shortName }) => `person-months in the budget of ${shortName}`),
    ],
    'WORK_PACKAGE_IN_USE',
    `WP${workPackage.number} cannot be deleted while these belong to it`,
  );

  await queries.deleteWorkPackage(database, workPackageId);
  await appendAuditEvent(context, {
    entityType: 'workPackage',
    entityId: workPackageId,
    action: 'deleted',
    projectId,
    oldValues: workPackage,
  });
}
