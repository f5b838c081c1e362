import type { ProjectRole } from '@consorta/domain/projectRules';
import type { Schema } from './apiContract';
import { formatCalendarDate, getToday } from './calendar';

type Project = Schema<'Project'>;

const PROJECT_ROLE_LABELS: Record<ProjectRole, string> = {
  coordinator: 'Coordinator',
  partnerAdmin: 'Partner admin',
  staff: 'Staff',
};

export function getRoleLabel({ role, canApprove }: Pick<Project, 'role' | 'canApprove'>): string {
  return role === 'staff' && canApprove ? 'Supervisor' : PROJECT_ROLE_LABELS[role];
}

/** The months that have begun: 0 before the project, and its duration after it. */
export function countStartedMonths(project: Project): number {
  const today = getToday();
  return project.months.filter((month) => month.startDate <= today).length;
}

/** The period that contains `monthNumber`, or the first period for month 0. */
export function findPeriodOfMonth(project: Project, monthNumber: number) {
  return project.periods.find((period) => monthNumber <= period.endMonth);
}

export function describeProgress(project: Project): string {
  const today = getToday();
  if (today < project.startDate) {
    return `Starts ${formatCalendarDate(project.startDate)}`;
  }
  if (today > project.endDate) {
    return `Ended ${formatCalendarDate(project.endDate)}`;
  }
  return `Month ${countStartedMonths(project)} of ${project.durationMonths}`;
}
