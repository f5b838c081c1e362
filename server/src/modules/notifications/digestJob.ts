import { getToday, getWeekStart } from '../../calendar';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies, Email } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/jobQueue';
import { selectProjectsOfUser } from '../projects/queries';
import { listTasks } from '../tasks/service';
import { enqueueNotifications } from './delivery';
import { createDigestEmail } from './digestEmail';
import { claimInterval, selectDigestCandidates } from './queries';

const BATCH_SIZE = 200;

/** The claim and the email commit together, so a retry neither repeats nor loses a digest. */
function sendDigest(
  { pool, clock, emailQueue }: Dependencies,
  user: { id: string; orgId: string },
  weekStart: string,
): Promise<void> {
  return runInTransaction(pool, async (database) => {
    const userIds = [user.id];
    if ((await claimInterval(database, 'weeklyDigest', weekStart, userIds)).length === 0) {
      return;
    }
    const tasks = await listTasks({ database, user, now: clock.getTime() });
    const digest = createDigestEmail(tasks, await selectProjectsOfUser(database, user.id));
    if (digest) {
      const enqueueEmails = (emails: readonly Email[]) =>
        emailQueue.enqueueEmails(database, emails);
      await enqueueNotifications({ database, enqueueEmails }, 'weeklyDigest', [
        { ...digest, userIds },
      ]);
    }
  });
}

async function sendDigests(dependencies: Dependencies): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const weekStart = getWeekStart(getToday(clock.getTime()));
  let users = await selectDigestCandidates(pool, weekStart, undefined, BATCH_SIZE);
  while (users.length > 0) {
    for (const user of users) {
      await sendDigest(dependencies, user, weekStart).catch((error: unknown) =>
        logger.error({ err: error, userId: user.id }, 'Enqueuing a digest failed'),
      );
    }
    users = await selectDigestCandidates(pool, weekStart, users.at(-1)?.id, BATCH_SIZE);
  }
}

export const sendWeeklyDigestsJob: ScheduledJob = {
  name: 'send-weekly-digests',
  // Mondays, hourly: the later runs handle only the users that a failure or an outage skipped.
  cron: '0 6-18 * * 1',
  run: sendDigests,
};
