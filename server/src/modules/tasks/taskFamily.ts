import { hasProjectRole } from '@consorta/domain/projectRules';
import { formatCalendarDate } from '../../calendar';
import type { Queryable } from '../../database/query';
import type { Project } from '../projects/schemas';
import type { Task } from './schemas';

/** Whose tasks to derive, and on which day. */
export interface TaskScope {
  database: Queryable;
  userId: string;
  orgId: string;
  today: string;
  projects: readonly Project[];
}

/** Without its ID, which follows from the project and the target. */
export type DerivedTask = Omit<Task, 'id'>;

/** Derives one family of tasks for all of the user's projects, in a fixed number of queries. */
export type TaskFamily = (scope: TaskScope) => Promise<DerivedTask[]>;

export function listAdministeredProjects({ projects }: TaskScope): Project[] {
  return projects.filter(({ role }) => hasProjectRole(role, 'partnerAdmin'));
}

export function describeDeadline(dueDate: string, today: string) {
  const isOverdue = dueDate < today;
  const isThisYear = dueDate.startsWith(today.slice(0, 4));
  const dateText = formatCalendarDate(dueDate, isThisYear ? 'd MMM' : undefined);
  return {
    text: `${isOverdue ? 'Was due' : 'Due'} ${dateText}`,
    urgency: isOverdue ? ('overdue' as const) : ('attention' as const),
  };
}
