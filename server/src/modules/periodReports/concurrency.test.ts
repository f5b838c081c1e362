import type { Test } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildCostItemInput, setAnnualCost } from '../../../test/factories/costs';
import { setUpProject } from '../../../test/factories/projects';
import { getPeriodPath, getStatement, markStatementReady } from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createEntries,
  createSubmittedTimesheet,
  sendTimesheet,
  sendTimesheetAction,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';
import { waitUntil } from '../../../test/waitUntil';
import { acquireLocks } from '../../database/locks';
import type { Project } from '../projects/schemas';

/** A statement that is ready at 750.00, and the writes that can race its period's submission. */
async function setUpRace() {
  const { project, coordinator, workPackage } = await setUpProject();
  const { client } = coordinator;
  const getTimesheetOptions = (startDate: string) => ({
    project,
    member: coordinator,
    entries: createEntries(workPackage, startDate, 16),
  });
  await setAnnualCost(coordinator, coordinator);
  await createApprovedTimesheet({ ...getTimesheetOptions('2026-03-02'), approver: coordinator });
  const submittedTimesheet = await createSubmittedTimesheet(getTimesheetOptions('2026-04-01'));
  await markStatementReady(project, coordinator);

  const requests = {
    submit: () => client.post(`${getPeriodPath(project)}/submit`).send({ expectedTotalEur: '750' }),
    saveTimesheet: () => sendTimesheet(getTimesheetOptions('2026-05-04')),
    approveTimesheet: () => sendTimesheetAction(coordinator, submittedTimesheet, 'approve'),
    saveCostItem: () =>
      client.post(`/projects/${project.id}/cost-items`).send(buildCostItemInput()),
    changeRate: () =>
      client
        .put(`/organisations/${coordinator.orgId}/personnel-rates/${coordinator.id}/2026`)
        .send({ annualCostEur: '86000.00' }),
  };
  return { project, coordinator, requests };
}

async function countLockWaiters(projectId: string) {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_locks WHERE locktype = 'advisory' AND NOT granted
       AND (classid::bigint << 32 | objid::bigint) = uuid_hash_extended($1, 0)`,
    [projectId],
  );
  return rowCount;
}

/** Holds the project's lock until every request waits for it, so that all are in flight at once. */
async function sendConcurrently(project: Project, sendRequests: (() => Test)[]) {
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN');
  await acquireLocks(lockHolder, { exclusiveProjectIds: [project.id] });
  const responses = [];
  for (const sendApiRequest of sendRequests) {
    responses.push(Promise.resolve(sendApiRequest()));
    await waitUntil(async () => (await countLockWaiters(project.id)) === responses.length);
  }
  await lockHolder.query('COMMIT');
  return Promise.all(responses);
}

describe('when the submission gets the lock first', () => {
  it.each(['saveTimesheet', 'approveTimesheet', 'saveCostItem'] as const)(
    'refuses %s',
    async (name) => {
      const { project, requests } = await setUpRace();
      const [submission, write] = await sendConcurrently(project, [
        requests.submit,
        requests[name],
      ]);
      expect([submission?.status, write?.body.code]).toEqual([200, 'PERIOD_LOCKED']);
    },
  );

  it('keeps the submitted figures through changeRate', async () => {
    const { project, coordinator, requests } = await setUpRace();
    await sendConcurrently(project, [requests.submit, requests.changeRate]);
    expect(await getStatement(project, coordinator)).toMatchObject({
      status: 'ready',
      isLocked: true,
      totalEur: '750.00',
    });
  });
});

describe('when the write gets the lock first', () => {
  it.each(['approveTimesheet', 'saveCostItem', 'changeRate'] as const)(
    'refuses the submission after %s',
    async (name) => {
      const { project, requests } = await setUpRace();
      const [, submission] = await sendConcurrently(project, [requests[name], requests.submit]);
      expect(submission?.body.code).toBe('STATEMENT_NOT_READY');
    },
  );

  it('records the saved timesheet as unapproved in the submission', async () => {
    const { project, coordinator, requests } = await setUpRace();
    await sendConcurrently(project, [requests.saveTimesheet, requests.submit]);
    expect(await getStatement(project, coordinator)).toMatchObject({
      isLocked: true,
      unapproved: { timesheets: { count: 2 } },
    });
  });
});
