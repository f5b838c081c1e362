import { expect, it } from 'vitest';
import { signInUser } from '../../test/factories/accounts';
import { dependencies, pool, setTime } from '../../test/testServer';
import { deleteExpiredRecordsJob } from './deleteExpiredRecords';

// Years before the other tests' clock, so that the job deletes none of their records.
it.each([
  ['keeps', '2020-03-30T00:00:00Z', 1],
  ['deletes', '2020-04-01T00:00:00Z', 0],
])('%s a token from 2020-01-01 at %s', async (_action, time, expectedCount) => {
  setTime('2020-01-01T00:00:00Z');
  const user = await signInUser();
  setTime(time);
  await deleteExpiredRecordsJob.run(dependencies);
  const { rowCount } = await pool.query('SELECT FROM access_tokens WHERE user_id = $1', [user.id]);
  expect(rowCount).toBe(expectedCount);
});

it.each([
  ['keeps', '2020-06-28T00:00:00Z', 1],
  ['deletes', '2020-06-30T00:00:00Z', 0],
])('%s an idempotency key from 2020-01-01 at %s', async (_action, time, expectedCount) => {
  setTime('2020-01-01T00:00:00Z');
  const { id, client } = await signInUser();
  await client.patch('/me').set('Idempotency-Key', 'key').send({ displayName: 'Ana' }).expect(200);
  setTime(time);
  await deleteExpiredRecordsJob.run(dependencies);
  const { rowCount } = await pool.query('SELECT FROM idempotency_keys WHERE user_id = $1', [id]);
  expect(rowCount).toBe(expectedCount);
});
