import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';

/** By default WP1, led by the coordinator, over the whole project. */
export function createWorkPackage(
  coordinator: ApiAccount,
  project: Schema<'Project'>,
  overrides: Partial<Schema<'WorkPackageInput'>> = {},
) {
  return coordinator.sendApiRequest('post', '/projects/{projectId}/work-packages', {
    path: { projectId: project.id },
    body: {
      number: 1,
      title: 'Management',
      leadOrgId: project.coordinatorOrgId,
      startMonth: 1,
      endMonth: project.durationMonths,
      ...overrides,
    },
  });
}

/** By default the public report D1.1, led by the coordinator and due in month 6. */
export function createDeliverable(
  coordinator: ApiAccount,
  project: Schema<'Project'>,
  overrides: Partial<Schema<'DeliverableInput'>> = {},
) {
  return coordinator.sendApiRequest('post', '/projects/{projectId}/deliverables', {
    path: { projectId: project.id },
    body: {
      kind: 'deliverable',
      number: 'D1.1',
      title: 'Project handbook',
      leadOrgId: project.coordinatorOrgId,
      dueMonth: 6,
      type: 'R',
      disseminationLevel: 'PU',
      ...overrides,
    },
  });
}
