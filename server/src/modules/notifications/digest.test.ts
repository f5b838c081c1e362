import { beforeEach, expect, it } from 'vitest';
import type { TestMember } from '../../../test/factories/accounts';
import { setEmailPreferences } from '../../../test/factories/notifications';
import { setUpProject } from '../../../test/factories/projects';
import {
  createDraftTimesheet,
  createEntries,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { dependencies, pool, setTime } from '../../../test/testServer';
import type { Email, EmailQueue } from '../../dependencies';
import { createLogger } from '../../logger';
import { sendWeeklyDigestsJob } from './digestJob';

// All test files share one database. The job skips the earlier users, and its emails stay in memory
// so that they never reach the job table, where other files count theirs.
let emails: Email[];

beforeEach(async () => {
  emails = [];
  await pool.query(
    `INSERT INTO email_throttles SELECT id, 'weeklyDigest', 'infinity' FROM users
     ON CONFLICT (user_id, topic) DO UPDATE SET interval_start = 'infinity'`,
  );
});

const recordingQueue: EmailQueue = {
  enqueueEmails(_database, newEmails) {
    emails.push(...newEmails);
    return Promise.resolve();
  },
};

function runJob(emailQueue = recordingQueue): Promise<void> {
  return sendWeeklyDigestsJob.run({ ...dependencies, emailQueue, logger: createLogger('silent') });
}

function listEmails({ email }: TestMember): Email[] {
  return emails.filter(({ to }) => to === email);
}

async function setUpDueTask() {
  const scenario = await setUpTimesheet();
  const entries = createEntries(scenario.workPackage, '2026-09-01', 8);
  await createDraftTimesheet({ ...scenario, entries });
  return scenario;
}

it('lists the due tasks with their deep links', async () => {
  const { project, member } = await setUpDueTask();
  await runJob();
  expect(listEmails(member)).toMatchObject([
    {
      subject: 'Your week in Consorta: 1 open task',
      text: expect.stringContaining(
        `GRIDX: Submit your September timesheet\nDraft · 8 h logged\nconsorta://timesheet?projectId=${project.id}&month=2026-09`,
      ),
    },
  ]);
});

it('skips a user who has only set-up steps', async () => {
  const { coordinator } = await setUpProject();
  await runJob();
  expect(listEmails(coordinator)).toEqual([]);
});

it('skips a user who turned it off', async () => {
  const { member } = await setUpDueTask();
  await setEmailPreferences(member, { weeklyDigest: false });
  await runJob();
  expect(listEmails(member)).toEqual([]);
});

it('is sent once by concurrent runs', async () => {
  const { member } = await setUpDueTask();
  await Promise.all([runJob(), runJob(), runJob()]);
  expect(listEmails(member)).toHaveLength(1);
});

it.each([
  ['2026-10-18T23:00:00.000Z', 1],
  ['2026-10-19T06:00:00.000Z', 2],
])('after a second run at %s has been sent %i times', async (time, expectedCount) => {
  const { member } = await setUpDueTask();
  await runJob();
  setTime(time);
  await runJob();
  expect(listEmails(member)).toHaveLength(expectedCount);
});

it('is sent by the next run after enqueuing failed', async () => {
  const { member } = await setUpDueTask();
  await runJob({ enqueueEmails: () => Promise.reject(new Error('Queue unavailable')) });
  await runJob();
  expect(listEmails(member)).toHaveLength(1);
});
