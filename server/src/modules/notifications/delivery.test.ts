import { expect, it, vi } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import { dependencies, listEnqueuedEmails, pool } from '../../../test/testServer';
import type { Queryable } from '../../database/query';
import type { Email } from '../../dependencies';
import { enqueueNotifications } from './delivery';

async function enqueueReminders(database: Queryable, userIds: string[]) {
  const enqueueEmails = (emails: readonly Email[]) =>
    dependencies.emailQueue.enqueueEmails(database, emails);
  await enqueueNotifications({ database, enqueueEmails }, 'reminders', [
    { userIds, subject: 'A\r\nreminder', paragraphs: ['Log hours.'] },
  ]);
}

it('enqueues for three recipients in two queries', async () => {
  const users = await Promise.all([1, 2, 3].map(() => createAdministrator()));
  const query = vi.fn(pool.query.bind(pool));
  await enqueueReminders(
    { query } as Queryable,
    users.map(({ id }) => id),
  );
  expect(query).toHaveBeenCalledTimes(2);
});

it('puts the subject on one line', async () => {
  const user = await createAdministrator();
  await enqueueReminders(pool, [user.id]);
  expect(await listEnqueuedEmails(user.email)).toMatchObject([{ subject: 'A reminder' }]);
});
