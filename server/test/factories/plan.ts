import type { Deliverable, DeliverableInput } from '../../src/modules/deliverables/schemas';
import type { Project, ProjectUpdate } from '../../src/modules/projects/schemas';
import type { Task } from '../../src/modules/tasks/schemas';
import type { WorkPackageInput } from '../../src/modules/workPackages/schemas';
import type { TestMember, TestUser } from './accounts';

/** Sends the request without asserting its status. */
export function sendProjectUpdate(
  editor: TestMember,
  project: Project,
  changes: Partial<ProjectUpdate>,
) {
  return editor.client.put(`/projects/${project.id}`).send({ ...project, ...changes });
}

/** By default WP1, led by the coordinator, over the whole project. */
export function buildWorkPackageInput(
  project: Project,
  overrides: Partial<WorkPackageInput> = {},
): WorkPackageInput {
  return {
    number: 1,
    title: 'Management',
    leadOrgId: project.coordinatorOrgId,
    startMonth: 1,
    endMonth: project.durationMonths,
    ...overrides,
  };
}

/** By default the public report D1.1, led by the coordinator and due in month 18. */
export function sendDeliverable(
  author: TestMember,
  project: Project,
  overrides: Partial<DeliverableInput> = {},
) {
  return author.client.post(`/projects/${project.id}/deliverables`).send({
    kind: 'deliverable',
    number: 'D1.1',
    title: 'Data plan',
    leadOrgId: project.coordinatorOrgId,
    dueMonth: 18,
    type: 'R',
    disseminationLevel: 'PU',
    ...overrides,
  });
}

export async function createDeliverable(
  coordinator: TestMember,
  project: Project,
  overrides: Partial<DeliverableInput> = {},
): Promise<Deliverable> {
  const response = await sendDeliverable(coordinator, project, overrides).expect(201);
  return response.body as Deliverable;
}

export function getDeliverablePath({ projectId, id }: Deliverable): string {
  return `/projects/${projectId}/deliverables/${id}`;
}

/** Sends the request without asserting its status. */
export function sendDeliverableSubmission(
  actor: TestMember,
  deliverable: Deliverable,
  submissionDate?: string,
) {
  return actor.client
    .put(`${getDeliverablePath(deliverable)}/status`)
    .send({ status: 'submitted', submissionDate, version: deliverable.version });
}

/** The user's open tasks, or only those that open `targetType`. */
export async function listTasks(user: TestUser, targetType?: Task['target']['type']) {
  const response = await user.client.get('/tasks').expect(200);
  const { items } = response.body as { items: Task[] };
  return items.filter(({ target }) => targetType === undefined || target.type === targetType);
}
