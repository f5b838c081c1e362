import type { RequestContext } from '../../http/context';
import { selectOptOuts, updateOptOuts } from './queries';
import type { EmailPreferences } from './schemas';

export async function getEmailPreferences({ database, user }: RequestContext) {
  const preferences: EmailPreferences = {
    returnedItems: true,
    reminders: true,
    weeklyDigest: true,
  };
  for (const { topic } of await selectOptOuts(database, user.id)) {
    preferences[topic] = false;
  }
  return preferences;
}

export async function updateEmailPreferences(
  context: RequestContext,
  changes: Partial<EmailPreferences>,
): Promise<EmailPreferences> {
  await updateOptOuts(context.database, context.user.id, changes);
  return getEmailPreferences(context);
}
