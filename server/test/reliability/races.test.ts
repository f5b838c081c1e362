import { describe, expect, it } from 'vitest';
import { createAdministrator, createEmailAddress } from '../factories/accounts';
import { setAnnualCost } from '../factories/costs';
import { acceptInvite, createPartnerInvite } from '../factories/invites';
import { createProject, createWorkPackage, setUpProject } from '../factories/projects';
import { getPeriodPath, getStatement, markStatementReady } from '../factories/reports';
import {
  createApprovedTimesheet,
  createEntries,
  createSubmittedTimesheet,
  sendTimesheet,
  sendTimesheetAction,
} from '../factories/timesheets';
import { countOutcomes, startCluster } from './cluster';
import { listStoredKeys, sendCostItem } from './costItemRequests';
import { blockAuditedWrites, waitForBlockedConnections } from './databaseFaults';
import type { ServerProcess } from './serverProcess';

const { sink, getProcess } = await startCluster(2);

/** The first request stops just before its commit, until the second one waits for it too. */
async function sendOverlapping<First, Second>(
  sendFirst: (server: ServerProcess) => PromiseLike<First>,
  sendSecond: (server: ServerProcess) => PromiseLike<Second>,
) {
  const unblockWrites = await blockAuditedWrites();
  const firstResponse = Promise.resolve(sendFirst(getProcess(0)));
  await waitForBlockedConnections(1);
  const secondResponse = Promise.resolve(sendSecond(getProcess(1)));
  await waitForBlockedConnections(2);
  await unblockWrites();
  return Promise.all([firstResponse, secondResponse]);
}

describe('the annual day cap', () => {
  it('admits exactly 215 days of 50 concurrent saves of 5 days', async () => {
    const member = await createAdministrator();
    const timesheets = [];
    for (let projectIndex = 0; projectIndex < 5; projectIndex++) {
      const project = await createProject(member, { grantNumber: `10123456${projectIndex}` });
      const workPackage = await createWorkPackage(project);
      for (const { startDate } of project.months.slice(0, 10)) {
        const firstDate = `${startDate.slice(0, 8)}${projectIndex * 4 + 10}`;
        timesheets.push({ project, entries: createEntries(workPackage, firstDate, 40, 20) });
      }
    }

    const responses = await Promise.all(
      timesheets.map((timesheet, index) =>
        sendTimesheet({ ...timesheet, member: getProcess(index).connectUser(member) }),
      ),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 43, DAY_CAP_EXCEEDED: 7 });
  });
});

describe('a period submit', () => {
  /** A statement that is ready at 750.00, and the requests that can race its submission. */
  async function setUpSubmission() {
    const { project, coordinator, workPackage } = await setUpProject();
    const buildTimesheet = (startDate: string, member = coordinator) => ({
      project,
      member,
      entries: createEntries(workPackage, startDate, 16),
    });
    await setAnnualCost(coordinator, coordinator);
    await createApprovedTimesheet({ ...buildTimesheet('2026-03-02'), approver: coordinator });
    const pendingTimesheet = await createSubmittedTimesheet(buildTimesheet('2026-04-01'));
    await markStatementReady(project, coordinator);

    const requests = {
      submit: (server: ServerProcess) =>
        server
          .connectUser(coordinator)
          .client.post(`${getPeriodPath(project)}/submit`)
          .send({ expectedTotalEur: '750.00' }),
      save: (server: ServerProcess) =>
        sendTimesheet(buildTimesheet('2026-05-04', server.connectUser(coordinator))),
      approval: (server: ServerProcess) =>
        sendTimesheetAction(server.connectUser(coordinator), pendingTimesheet, 'approve'),
      rateChange: (server: ServerProcess) =>
        server
          .connectUser(coordinator)
          .client.put(`/organisations/${coordinator.orgId}/personnel-rates/${coordinator.id}/2026`)
          .send({ annualCostEur: '86000.00' }),
    };
    return { requests, readStatement: () => getStatement(project, coordinator) };
  }

  it.each(['save', 'approval', 'rateChange'] as const)(
    'keeps its snapshot when the %s arrives before it commits',
    async (requestName) => {
      const { requests, readStatement } = await setUpSubmission();
      await sendOverlapping(requests.submit, requests[requestName]);
      expect(await readStatement()).toMatchObject({
        isLocked: true,
        totalEur: '750.00',
        unapproved: { timesheets: { count: 1 } },
      });
    },
  );

  it.each(['approval', 'rateChange'] as const)(
    'is refused when it arrives before the %s commits',
    async (requestName) => {
      const { requests } = await setUpSubmission();
      const [, submission] = await sendOverlapping(requests[requestName], requests.submit);
      expect(submission.body.code).toBe('STATEMENT_NOT_READY');
    },
  );
});

describe('an idempotency key', () => {
  it('creates one record when both processes receive it', async () => {
    const { project, coordinator } = await setUpProject();
    const sendApiRequest = (server: ServerProcess) =>
      sendCostItem(server.connectUser(coordinator), project, 'key');
    await sendOverlapping(sendApiRequest, sendApiRequest);
    expect(await listStoredKeys(coordinator, project)).toEqual(['key']);
  });

  it('gives 20 concurrent retries the same response', async () => {
    const { project, coordinator } = await setUpProject();
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        sendCostItem(getProcess(index).connectUser(coordinator), project, 'key'),
      ),
    );
    expect(responses).toMatchObject(Array(20).fill({ status: 201, body: responses[0]?.body }));
  });
});

describe('a single-use code', () => {
  it('admits one of two organisations that accept a partner invite together', async () => {
    const { project, coordinator } = await setUpProject();
    const invite = await createPartnerInvite(coordinator, project);
    const [first, second] = [await createAdministrator(), await createAdministrator()];

    const responses = await sendOverlapping(
      (server) => acceptInvite(server.connectUser(first), invite),
      (server) => acceptInvite(server.connectUser(second), invite),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 422]);
  });

  it('signs in one of four concurrent verifications', async () => {
    const email = createEmailAddress();
    await getProcess(0).anonymousClient.post('/auth/session').send({ email }).expect(204);
    const code = sink.getSignInCode(email);

    const responses = await Promise.all(
      [0, 1, 2, 3].map((index) =>
        getProcess(index).anonymousClient.post('/auth/verify').send({ email, code }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  });
});
