import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { getToday } from '../../../src/lib/calendar';
import { Collection } from '../collection';
import { assertVersion, defineHandler } from '../handler';
import { users } from './accounts';
import { projects } from './projects';

const workPackages = new Collection<Schema<'WorkPackage'>>();
export const deliverables = new Collection<Schema<'Deliverable'>>();

function getShortName(orgId: string): string {
  return users.listItems().find((user) => user.orgId === orgId)?.organisation?.shortName ?? '';
}

export function saveWorkPackage(
  projectId: string,
  input: Schema<'WorkPackageInput'>,
  id: string = randomUUID(),
) {
  return workPackages.saveItem(id, {
    ...input,
    id,
    projectId,
    leadShortName: getShortName(input.leadOrgId),
    version: (workPackages.get(id)?.version ?? 0) + 1,
  });
}

export function saveDeliverable(
  projectId: string,
  input: Schema<'DeliverableInput'>,
  id: string = randomUUID(),
) {
  const { months, endDate } = projects.requireItem(projectId);
  const { workPackageId = null, type = null, disseminationLevel = null } = input;
  const { status = 'planned', submissionDate = null, version = 0 } = deliverables.get(id) ?? {};
  return deliverables.saveItem(id, {
    ...input,
    id,
    projectId,
    workPackageId,
    workPackageNumber: workPackages.get(workPackageId ?? '')?.number ?? null,
    leadShortName: getShortName(input.leadOrgId),
    dueDate: months[input.dueMonth - 1]?.endDate ?? endDate,
    type,
    disseminationLevel,
    status,
    submissionDate,
    version: version + 1,
  });
}

const WORK_PACKAGE_PATH = '/projects/{projectId}/work-packages/{workPackageId}';
const DELIVERABLE_PATH = '/projects/{projectId}/deliverables/{deliverableId}';

export const planHandlers = [
  defineHandler('get', '/projects/{projectId}/work-packages', ({ params }) => ({
    items: workPackages
      .listItems()
      .filter(({ projectId }) => projectId === params.projectId)
      .sort((first, second) => first.number - second.number),
  })),
  defineHandler('post', '/projects/{projectId}/work-packages', ({ params, body }) =>
    saveWorkPackage(projects.requireItem(params.projectId).id, body),
  ),
  defineHandler('put', WORK_PACKAGE_PATH, ({ params, body }) => {
    const workPackage = workPackages.requireItem(params.workPackageId);
    assertVersion(workPackage, body.version);
    return saveWorkPackage(workPackage.projectId, body, workPackage.id);
  }),
  defineHandler('delete', WORK_PACKAGE_PATH, ({ params }) => {
    workPackages.delete(workPackages.requireItem(params.workPackageId).id);
  }),
  defineHandler('get', '/projects/{projectId}/deliverables', ({ params }) => ({
    items: deliverables
      .listItems()
      .filter(({ projectId }) => projectId === params.projectId)
      .sort((first, second) => first.dueMonth - second.dueMonth),
  })),
  defineHandler('post', '/projects/{projectId}/deliverables', ({ params, body }) =>
    saveDeliverable(projects.requireItem(params.projectId).id, body),
  ),
  defineHandler('put', DELIVERABLE_PATH, ({ params, body }) => {
    const deliverable = deliverables.requireItem(params.deliverableId);
    assertVersion(deliverable, body.version);
    return saveDeliverable(deliverable.projectId, body, deliverable.id);
  }),
  defineHandler('put', `${DELIVERABLE_PATH}/status`, ({ params, body }) => {
    const deliverable = deliverables.requireItem(params.deliverableId);
    assertVersion(deliverable, body.version);
    return deliverables.saveItem(deliverable.id, {
      ...deliverable,
      status: body.status,
      submissionDate: body.status === 'submitted' ? (body.submissionDate ?? getToday()) : null,
      version: deliverable.version + 1,
    });
  }),
  defineHandler('delete', DELIVERABLE_PATH, ({ params }) => {
    deliverables.delete(deliverables.requireItem(params.deliverableId).id);
  }),
];
