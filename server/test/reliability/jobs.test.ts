import { describe, expect, it } from 'vitest';
import type { ScheduledJob } from '../../src/jobs/jobQueue';
import { sendWeeklyDigestsJob } from '../../src/modules/notifications/digestJob';
import { createEmailAddress } from '../factories/accounts';
import {
  createSubmittedTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../factories/timesheets';
import { dependencies, listEnqueuedEmails, pool } from '../testServer';
import { waitUntil } from '../waitUntil';
import { startCluster } from './cluster';
import { blockTable, waitForBlockedConnections } from './databaseFaults';

const { sink, getProcess } = await startCluster(2);

async function waitForEmailJobs(address: string, state: 'retry' | 'completed') {
  await waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT bool_and(state = $2) AS "isReached" FROM pgboss.job WHERE data ->> 'to' = $1`,
      [address, state],
    );
    return rows[0].isReached;
  });
}

async function enqueueScheduledJob({ name }: ScheduledJob) {
  await pool.query('INSERT INTO pgboss.job (name) VALUES ($1)', [name]);
}

async function waitForScheduledJobs({ name }: ScheduledJob) {
  await waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pgboss.job WHERE name = $1 AND state <> 'completed'`,
      [name],
    );
    return rowCount === 0;
  });
}

describe('jobs in two processes', () => {
  it('deliver each email of a burst of 200 once', async () => {
    const to = createEmailAddress();
    const subjects = Array.from({ length: 200 }, (_, index) => `Reminder ${index}`);
    const emails = subjects.map((subject) => ({ to, subject, text: 'Log hours.' }));
    await dependencies.emailQueue.enqueueEmails(pool, emails);

    await waitForEmailJobs(to, 'completed');

    expect(sink.listSubjects(to).toSorted()).toEqual(subjects.toSorted());
  });

  it('send one weekly digest when both processes run the job at once', async () => {
    const timesheet = await setUpTimesheet();
    await createSubmittedTimesheet(timesheet);
    const unblockClaims = await blockTable('email_throttles');
    await enqueueScheduledJob(sendWeeklyDigestsJob);
    await enqueueScheduledJob(sendWeeklyDigestsJob);
    await waitForBlockedConnections(2);

    await unblockClaims();
    await waitForScheduledJobs(sendWeeklyDigestsJob);

    expect(await listEnqueuedEmails(timesheet.coordinator.email)).toHaveLength(1);
  });
});

describe('during an SMTP outage', () => {
  const requestCode = (email: string) =>
    getProcess(0).anonymousClient.post('/auth/session').send({ email });

  async function returnTimesheet() {
    const options = await setUpTimesheet();
    const timesheet = await createSubmittedTimesheet(options);
    const approver = getProcess(0).connectUser(options.coordinator);
    await sendTimesheetAction(approver, timesheet, 'return').expect(200);
    await waitForEmailJobs(options.member.email, 'retry');
    return options.member;
  }

  it('sign-in says that the email could not be sent', async () => {
    sink.isAvailable = false;
    expect(await requestCode(createEmailAddress())).toMatchObject({
      status: 503,
      body: { code: 'EMAIL_UNAVAILABLE' },
    });
  });

  it('sign-in works again once the outage ends', async () => {
    const email = createEmailAddress();
    sink.isAvailable = false;
    await requestCode(email).expect(503);

    sink.isAvailable = true;
    await requestCode(email).expect(204);

    expect(sink.getSignInCode(email)).toMatch(/^\d{8}$/);
  });

  it('a write succeeds, and its email is delivered once afterwards', async () => {
    sink.isAvailable = false;
    const { email } = await returnTimesheet();

    sink.isAvailable = true;
    // Skips the retry delay.
    await pool.query(`UPDATE pgboss.job SET start_after = now() WHERE data ->> 'to' = $1`, [email]);
    await waitForEmailJobs(email, 'completed');

    expect(sink.listSubjects(email)).toHaveLength(1);
  });

  it('the log reports each failed delivery', async () => {
    sink.isAvailable = false;
    await returnTimesheet();
    await expect
      .poll(() => getProcess(0).getLog() + getProcess(1).getLog())
      .toContain('"queueName":"send-email","msg":"Job failed"');
  });
});
