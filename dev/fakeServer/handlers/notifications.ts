import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { defineHandler } from '../handler';

const emailPreferences = new Collection<Schema<'EmailPreferences'>>();

function readEmailPreferences(userId: string): Schema<'EmailPreferences'> {
  return (
    emailPreferences.get(userId) ?? { returnedItems: true, reminders: true, weeklyDigest: true }
  );
}

export const notificationHandlers = [
  defineHandler('get', '/me/email-preferences', ({ user }) => readEmailPreferences(user.id)),
  defineHandler('patch', '/me/email-preferences', ({ user, body }) =>
    emailPreferences.saveItem(user.id, { ...readEmailPreferences(user.id), ...body }),
  ),
  // Deciding who is late is the real server's logic. A test that needs someone calls setResponse.
  defineHandler('get', '/projects/{projectId}/reminders/{subject}', () => ({ items: [] })),
];
