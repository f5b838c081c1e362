import { createDeepLink } from '@consorta/domain/deepLinks';
import { formatCalendarMonth, getToday } from '../../calendar';
import type { RequestContext } from '../../http/context';
import type { ProjectMembership } from '../access/queries';
import { selectDeliverables } from '../deliverables/queries';
import type { Project } from '../projects/schemas';
import { listLateTeamMonths } from '../tasks/sources/timesheets';
import { selectColleagues, selectOtherPartners } from './queries';
import type { ReminderParams } from './schemas';

interface LateItem {
  subject: ReminderParams['subject'];
  name: string;
  link: string;
}

/** A person who is late, or a partner, whose administrators receive the reminder. */
export interface LateParty {
  id: string;
  name: string;
  userIds: string[];
  items: LateItem[];
}

/** The sender's colleagues who have an open task for a month that has ended. */
export async function listLateStaff(
  { database, now }: RequestContext,
  project: Project,
  sender: ProjectMembership,
): Promise<LateParty[]> {
  const projectId = project.id;
  const lateMonths = await listLateTeamMonths(database, project, sender.orgId, getToday(now));
  const colleagues = await selectColleagues(database, sender);
  return colleagues.map((colleague) => ({
    ...colleague,
    userIds: [colleague.id],
    items: (lateMonths.get(colleague.id) ?? []).map(({ key, startDate }) => ({
      subject: 'timesheets',
      name: `${formatCalendarMonth(startDate)} timesheet`,
      link: createDeepLink('Timesheet', { projectId, month: key }),
    })),
  }));
}

/** Each other partner, with its unready statement for the next report and its overdue deliverables. */
export async function listLatePartners(
  context: RequestContext,
  project: Project,
): Promise<LateParty[]> {
  const projectId = project.id;
  const today = getToday(context.now);
  // Periods are submitted in order, so only the first open one can be waiting for statements.
  const endedPeriods = project.periods
    .filter(({ status, endDate }) => status !== 'submitted' && endDate < today)
    .slice(0, 1);
  const overdueDeliverables = (await selectDeliverables(context.database, [projectId])).filter(
    ({ status, dueDate }) => status !== 'submitted' && dueDate < today,
  );
  const partners = await selectOtherPartners(context.database, project);

  return partners.map(({ isAssociated, readyPeriodIds, ...partner }) => {
    const statementItems = endedPeriods
      .filter(({ id }) => !isAssociated && !readyPeriodIds.includes(id))
      .map(({ id: periodId, index }): LateItem => {
        const link = createDeepLink('Statement', { projectId, periodId, orgId: partner.id });
        return { subject: 'statements', name: `Period ${index} statement`, link };
      });
    const deliverableItems = overdueDeliverables
      .filter(({ leadOrgId }) => leadOrgId === partner.id)
      .map(({ id: deliverableId, number, title }): LateItem => {
        const link = createDeepLink('Deliverable', { projectId, deliverableId });
        return { subject: 'deliverables', name: `${number} ${title}`, link };
      });
    return { ...partner, items: [...statementItems, ...deliverableItems] };
  });
}
