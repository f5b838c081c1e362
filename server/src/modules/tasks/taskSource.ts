import { hasProjectRole } from '@consorta/domain/projectRules';
import { countDaysBetween, formatCalendarDate } from '../../calendar';
import type { Queryable } from '../../database/query';
import type { Project } from '../projects/schemas';
import type { Task } from './schemas';

const MAX_DAYS_WITHOUT_YEAR = 270;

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

/** Derives one kind of task for all of the user's projects, in a fixed number of queries. */
export type TaskSource = (scope: TaskScope) => Promise<DerivedTask[]>;

export function listAdministeredProjects({ projects }: TaskScope): Project[] {
  return projects.filter(({ role }) => hasProjectRole(role, 'partnerAdmin'));
}

/** Adds the year to `pattern` only where the date is far enough from today to need it. */
export function formatTaskDate(date: string, pattern: string, today: string): string {
  const isNear = Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR;
  return formatCalendarDate(date, isNear ? pattern : `${pattern} yyyy`);
}

export function describeDeadline(dueDate: string, today: string) {
  const isOverdue = dueDate < today;
  const dateText = formatTaskDate(dueDate, 'd MMM', today);
  return {
    text: `${isOverdue ? 'Was due' : 'Due'} ${dateText}`,
    urgency: isOverdue ? ('overdue' as const) : ('attention' as const),
  };
}
