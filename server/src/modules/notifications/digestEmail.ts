import { createDeepLink } from '@consorta/domain/deepLinks';
import { formatCount } from '@consorta/domain/numberFormat';
import type { Task } from '../tasks/schemas';
import type { Notification } from './delivery';

const MAX_LISTED_TASKS = 20;

/** Undefined for a new project's set-up steps, which are suggestions and never due. */
function createTaskLink({ projectId, target }: Task): string | undefined {
  switch (target.type) {
    case 'newWorkPackage':
    case 'newDeliverable':
    case 'invitePartner':
    case 'team':
      return undefined;
    case 'approvals':
      return createDeepLink('TimesheetApprovals', { projectId });
    case 'timesheet':
      return createDeepLink('Timesheet', { projectId, month: target.month });
    case 'personnelRates':
      return createDeepLink('PersonnelRates', { year: String(target.year) });
    case 'statement':
      return createDeepLink('Statement', {
        projectId,
        periodId: target.periodId,
        orgId: target.orgId,
      });
    case 'periodReport':
      return createDeepLink('PeriodReport', { projectId, periodId: target.periodId });
    case 'deliverable':
      return createDeepLink('Deliverable', { projectId, deliverableId: target.deliverableId });
    case 'expenseReport':
      return createDeepLink('ExpenseReport', { projectId, tripId: target.tripId });
    case 'expenseReview':
      return createDeepLink('ExpenseReview', { reportId: target.reportId });
    default:
      return createDeepLink('ProjectHome', { projectId });
  }
}

/** Undefined when none of `tasks` is due. */
export function createDigestEmail(
  tasks: readonly Task[],
  projects: readonly { id: string; acronym: string }[],
): Omit<Notification, 'userIds'> | undefined {
  const acronyms = new Map(projects.map(({ id, acronym }) => [id, acronym]));
  const paragraphs = tasks.flatMap((task) => {
    const link = createTaskLink(task);
    return link ? `${acronyms.get(task.projectId)}: ${task.title}\n${task.detail}\n${link}` : [];
  });
  if (paragraphs.length === 0) {
    return undefined;
  }
  const omittedCount = paragraphs.length - MAX_LISTED_TASKS;
  return {
    subject: `Your week in Consorta: ${formatCount(paragraphs.length, 'open task')}`,
    paragraphs: [
      'These are waiting for you, the most urgent first.',
      ...paragraphs.slice(0, MAX_LISTED_TASKS),
      omittedCount > 0 ? `And ${omittedCount} more in the app.` : '',
    ],
  };
}
