import { executeStatement } from '../database/query';
import { TOKEN_LIFETIME_DAYS } from '../http/authentication';
import type { ScheduledJob } from './jobQueue';

// A phone can retry a queued write long after its token has expired.
const IDEMPOTENCY_KEY_LIFETIME_DAYS = 180;

export const deleteExpiredRecordsJob: ScheduledJob = {
  name: 'delete-expired-records',
  cron: '15 3 * * *',
  run: ({ pool, clock }) =>
    executeStatement(
      pool,
      `WITH
         codes AS (DELETE FROM sign_in_codes WHERE expires_at < $1),
         tokens AS (DELETE FROM access_tokens WHERE last_used_at < $1 - make_interval(days => $2)),
         keys AS (DELETE FROM idempotency_keys WHERE created_at < $1 - make_interval(days => $3))
       DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`,
      [clock.getTime(), TOKEN_LIFETIME_DAYS, IDEMPOTENCY_KEY_LIFETIME_DAYS],
    ),
};
