import { createDeepLink } from '@consorta/domain/deepLinks';
import { formatCalendarMonth } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { findProjectMembership, selectAdministrators } from '../access/queries';
import { enqueueNotifications } from './delivery';
import { selectEmailNames } from './queries';

interface ReturnedItem {
  projectId: string;
  ownerId: string;
  /** Follows "your": "March 2026 timesheet". */
  name: string;
  link: string;
}

interface StatementAddress {
  projectId: string;
  periodId: string;
  periodIndex: number;
  orgId: string;
}

/** No email goes to an owner who returned the item themselves, or who can no longer open it. */
async function notifyOwner(
  context: RequestContext,
  { projectId, ownerId, name, link }: ReturnedItem,
  comment: string,
): Promise<void> {
  const owner = await findProjectMembership(context.database, projectId, ownerId);
  if (ownerId === context.user.id || owner?.membership?.orgId !== context.user.orgId) {
    return;
  }
  const { acronym, actorName } = await selectEmailNames(
    context.database,
    projectId,
    context.user.id,
  );
  await enqueueNotifications(context, 'returnedItems', [
    {
      userIds: [ownerId],
      subject: `${acronym}: your ${name} was returned`,
      paragraphs: [`${actorName} wrote:`, comment, `Correct it and submit it again:\n${link}`],
    },
  ]);
}

export function notifyTimesheetReturned(
  context: RequestContext,
  { projectId, userId, month }: { projectId: string; userId: string; month: string },
  comment: string,
): Promise<void> {
  const name = `${formatCalendarMonth(month)} timesheet`;
  const link = createDeepLink('Timesheet', { projectId, month });
  return notifyOwner(context, { projectId, ownerId: userId, name, link }, comment);
}

export function notifyExpenseReportReturned(
  context: RequestContext,
  { id: tripId, projectId, destination }: { id: string; projectId: string; destination: string },
  filerId: string,
  comment: string,
): Promise<void> {
  const name = `expense report for ${destination}`;
  const link = createDeepLink('ExpenseReport', { projectId, tripId });
  return notifyOwner(context, { projectId, ownerId: filerId, name, link }, comment);
}

async function notifyAdministrators(
  context: RequestContext,
  { projectId, periodId, periodIndex, orgId }: StatementAddress,
  outcome: string,
  paragraphs: readonly string[],
): Promise<void> {
  const { acronym } = await selectEmailNames(context.database, projectId, context.user.id);
  const administrators = await selectAdministrators(context.database, orgId);
  const link = createDeepLink('Statement', { projectId, periodId, orgId });
  await enqueueNotifications(context, 'returnedItems', [
    {
      userIds: administrators.map(({ userId }) => userId),
      subject: `${acronym}: your period ${periodIndex} statement ${outcome}`,
      paragraphs: [...paragraphs, `Check the statement and mark it ready again:\n${link}`],
    },
  ]);
}

export function notifyStatementReturned(
  context: RequestContext,
  statement: StatementAddress,
  comment: string,
): Promise<void> {
  const paragraphs = ['The coordinator wrote:', comment];
  return notifyAdministrators(context, statement, 'was returned', paragraphs);
}

export function notifyStatementInvalidated(
  context: RequestContext,
  statement: StatementAddress,
  reason: string,
): Promise<void> {
  return notifyAdministrators(context, statement, 'is a draft again', [reason]);
}
