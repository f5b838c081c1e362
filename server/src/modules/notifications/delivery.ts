import { createDeepLink } from '@consorta/domain/deepLinks';
import type { RequestContext } from '../../http/context';
import { selectSubscribers } from './queries';
import type { EmailTopic } from './schemas';

const OPT_OUT_FOOTER = `You can turn these emails off in Settings: ${createDeepLink('Settings', {})}`;

export interface Notification {
  userIds: readonly string[];
  subject: string;
  /** Empty paragraphs are omitted. */
  paragraphs: readonly string[];
}

/**
 * Every email but the sign-in code goes through here. It is enqueued in the caller's transaction,
 * for those of the users who have not turned `topic` off.
 */
export async function enqueueNotifications(
  context: Pick<RequestContext, 'database' | 'enqueueEmails'>,
  topic: EmailTopic,
  notifications: readonly Notification[],
): Promise<void> {
  const allUserIds = notifications.flatMap(({ userIds }) => userIds);
  const subscribers = await selectSubscribers(context.database, topic, allUserIds);
  const footer = topic === 'support' ? '' : OPT_OUT_FOOTER;
  const emails = notifications.flatMap(({ userIds, subject, paragraphs }) =>
    subscribers
      .filter(({ userId }) => userIds.includes(userId))
      .map(({ email }) => ({
        to: email,
        subject: subject.replace(/\s+/g, ' '),
        text: [...paragraphs, footer].filter(Boolean).join('\n\n'),
      })),
  );
  await context.enqueueEmails(emails);
}
