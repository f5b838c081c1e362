import { addCalendarDays } from '../../../calendar';
import { selectDeliverables } from '../../deliverables/queries';
import type { Deliverable } from '../../deliverables/schemas';
import {
  describeDeadline,
  listAdministeredProjects,
  type DerivedTask,
  type TaskScope,
} from '../taskSource';

const NOTICE_DAYS = 30;

function toTask(deliverable: Deliverable, { orgId, today }: TaskScope): DerivedTask {
  const { id, projectId, kind, number, title, leadOrgId, leadShortName, dueDate } = deliverable;
  const deadline = describeDeadline(dueDate, today);
  const leadVerb = kind === 'milestone' ? 'Confirm' : 'Submit';
  return {
    projectId,
    title: `${leadOrgId === orgId ? leadVerb : 'Follow up'} ${number} ${title}`,
    detail: leadOrgId === orgId ? deadline.text : `${deadline.text} · led by ${leadShortName}`,
    urgency: deadline.urgency,
    target: { type: 'deliverable', deliverableId: id },
  };
}

/** The lead partner's administrators get notice; the coordinator also follows up what is late. */
export async function listDeliverableTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const { database, orgId, today } = scope;
  const projects = listAdministeredProjects(scope);
  const coordinatedIds = projects.filter(({ role }) => role === 'coordinator').map(({ id }) => id);
  const noticeEndDate = addCalendarDays(today, NOTICE_DAYS);
  const deliverables = await selectDeliverables(
    database,
    projects.map(({ id }) => id),
  );
  return deliverables
    .filter(({ status }) => status !== 'submitted')
    .filter(({ projectId, leadOrgId, dueDate }) =>
      leadOrgId === orgId
        ? dueDate <= noticeEndDate
        : dueDate < today && coordinatedIds.includes(projectId),
    )
    .map((deliverable) => toTask(deliverable, scope));
}
