import { getToday } from '../../calendar';
import type { AuthenticatedUser, RequestContext } from '../../http/context';
import { listProjects } from '../projects/service';
import { listExpenseApprovalTasks, listTimesheetApprovalTasks } from './sources/approvals';
import { listDeliverableTasks } from './sources/deliverables';
import { listMissingRateTasks } from './sources/rates';
import { listReportingTasks } from './sources/reporting';
import { listSetUpTasks } from './sources/setUp';
import { listTimesheetTasks } from './sources/timesheets';
import { listTripTasks } from './sources/trips';
import { TASK_URGENCIES, type Task } from './schemas';
import type { DerivedTask, TaskSource } from './taskSource';

/** The digest job has a user, but no request. */
type TaskContext = Pick<RequestContext, 'database' | 'now'> & {
  user: Pick<AuthenticatedUser, 'id' | 'orgId'>;
};

/** Tasks of equal urgency are listed in this order. */
const TASK_SOURCES: TaskSource[] = [
  listSetUpTasks,
  listReportingTasks,
  listTimesheetTasks,
  listTimesheetApprovalTasks,
  listExpenseApprovalTasks,
  listMissingRateTasks,
  listTripTasks,
  listDeliverableTasks,
];

/** Tasks are derived from the records and never stored, so each ends when its work is done. */
export async function listTasks(context: TaskContext): Promise<Task[]> {
  const { database, user, now } = context;
  const projects = await listProjects(context);
  if (user.orgId === null || projects.length === 0) {
    return [];
  }
  const scope = { database, userId: user.id, orgId: user.orgId, today: getToday(now), projects };
  const tasks: DerivedTask[] = [];
  // One after another, so that a request holds one connection of the pool at a time.
  for (const listSourceTasks of TASK_SOURCES) {
    tasks.push(...(await listSourceTasks(scope)));
  }
  return TASK_URGENCIES.flatMap((urgency) => tasks.filter((task) => task.urgency === urgency)).map(
    (task) => ({
      ...task,
      id: [task.projectId, ...Object.values<string | number>(task.target)].join('/'),
    }),
  );
}
