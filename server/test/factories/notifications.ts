import type { EmailPreferences } from '../../src/modules/notifications/schemas';
import type { TestUser } from './accounts';

export async function setEmailPreferences(user: TestUser, changes: Partial<EmailPreferences>) {
  const response = await user.client.patch('/me/email-preferences').send(changes).expect(200);
  return response.body as EmailPreferences;
}
