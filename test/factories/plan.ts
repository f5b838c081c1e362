import { saveDeliverable, saveWorkPackage } from '../../dev/fakeServer/handlers/plan';
import type { Schema } from '../../src/lib/apiContract';

type Project = Schema<'Project'>;

/** By default WP1, led by the coordinator, over the whole project. */
export function createWorkPackage(
  project: Project,
  overrides: Partial<Schema<'WorkPackageInput'>> = {},
) {
  return saveWorkPackage(project.id, {
    number: 1,
    title: 'Management',
    leadOrgId: project.coordinatorOrgId,
    startMonth: 1,
    endMonth: project.durationMonths,
    ...overrides,
  });
}

/** By default the public report D1.1, led by the coordinator and due in month 12. */
export function createDeliverable(
  project: Project,
  overrides: Partial<Schema<'DeliverableInput'>> = {},
) {
  return saveDeliverable(project.id, {
    kind: 'deliverable',
    number: 'D1.1',
    title: 'Project handbook',
    leadOrgId: project.coordinatorOrgId,
    dueMonth: 12,
    type: 'R',
    disseminationLevel: 'PU',
    ...overrides,
  });
}
