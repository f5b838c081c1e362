import { getToday } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { requireProjectRole } from '../access/service';
import { getProject } from '../projects/service';
import { selectUser } from '../users/queries';
import { enqueueNotifications } from './delivery';
import { listLatePartners, listLateStaff, type LateParty } from './lateParties';
import { claimInterval, selectSubscribers, selectThrottledUsers } from './queries';
import type { Reminder, ReminderParams } from './schemas';

function toUserIds(rows: readonly { userId: string }[]): string[] {
  return rows.map(({ userId }) => userId);
}

/** A party keeps its late items of other subjects too, since it gets one reminder a day at most. */
async function loadLateParties(context: RequestContext, { projectId, subject }: ReminderParams) {
  const isForStaff = subject === 'timesheets';
  const minimumRole = isForStaff ? 'partnerAdmin' : 'coordinator';
  const sender = await requireProjectRole(context, projectId, minimumRole);
  const project = await getProject(context, projectId);
  const allParties = isForStaff
    ? await listLateStaff(context, project, sender)
    : await listLatePartners(context, project);
  const parties = allParties.filter(({ items }) => items.some((item) => item.subject === subject));
  const userIds = parties.flatMap((party) => party.userIds);
  const subscribers = await selectSubscribers(context.database, 'reminders', userIds);
  return { project, parties, subscriberIds: toUserIds(subscribers) };
}

function toReminder(
  { id, name, userIds, items }: LateParty,
  subscriberIds: readonly string[],
  due: { userIds: readonly string[]; status: 'notSent' | 'sent' },
): Reminder {
  const reminder = { id, name, lateItems: items.map((item) => item.name) };
  if (userIds.some((userId) => due.userIds.includes(userId))) {
    return { ...reminder, status: due.status };
  }
  const hasSubscriber = userIds.some((userId) => subscriberIds.includes(userId));
  return { ...reminder, status: hasSubscriber ? 'alreadySent' : 'emailsOff' };
}

export async function listReminders(
  context: RequestContext,
  params: ReminderParams,
): Promise<Reminder[]> {
  const { database, now } = context;
  const { parties, subscriberIds } = await loadLateParties(context, params);
  const throttledIds = toUserIds(
    await selectThrottledUsers(database, 'reminders', getToday(now), subscriberIds),
  );
  const userIds = subscriberIds.filter((userId) => !throttledIds.includes(userId));
  return parties.map((party) => toReminder(party, subscriberIds, { userIds, status: 'notSent' }));
}

export async function sendReminders(
  context: RequestContext,
  params: ReminderParams,
): Promise<Reminder[]> {
  const { database, user, now } = context;
  const { project, parties, subscriberIds } = await loadLateParties(context, params);
  const userIds = toUserIds(
    await claimInterval(database, 'reminders', getToday(now), subscriberIds),
  );
  const { displayName } = await selectUser(database, user.id);
  await enqueueNotifications(
    context,
    'reminders',
    parties.map((party) => ({
      userIds: party.userIds.filter((userId) => userIds.includes(userId)),
      subject: `${project.acronym}: a reminder from ${displayName}`,
      paragraphs: [
        `${displayName} is still waiting for:`,
        ...party.items.map(({ name, link }) => `${name}\n${link}`),
      ],
    })),
  );
  return parties.map((party) => toReminder(party, subscriberIds, { userIds, status: 'sent' }));
}
