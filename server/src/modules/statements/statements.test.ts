import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdministrator, type TestMember } from '../../../test/factories/accounts';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import {
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import { createApprovedTimesheet, createEntries } from '../../../test/factories/timesheets';
import { listEnqueuedEmails, pool } from '../../../test/testServer';

/** A partner whose administrator has 16 approved hours: 750.00 in total at the default rate. */
async function setUpStatement({ hasRate = true } = {}) {
  const { project, coordinator, workPackage } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  if (hasRate) {
    await setAnnualCost(partner, partner);
  }
  const entries = createEntries(workPackage, '2026-03-02', 16);
  await createApprovedTimesheet({ project, member: partner, approver: partner, entries });
  return { project, coordinator, partner, path: getStatementPath(project, partner.orgId) };
}

type StatementSetup = Awaited<ReturnType<typeof setUpStatement>>;

async function setUpReadyStatement() {
  const setup = await setUpStatement();
  await markStatementReady(setup.project, setup.partner);
  return setup;
}

describe('marking a statement ready', () => {
  it('records who signed it and when', async () => {
    const { project, partner } = await setUpStatement();
    expect(await markStatementReady(project, partner)).toMatchObject({
      status: 'ready',
      signature: {
        snapshotNumber: 1,
        signedAt: '2026-10-12T09:00:00.000Z',
        signedByName: 'Piet Smit',
      },
    });
  });

  it('puts the period in review', async () => {
    const { project, coordinator } = await setUpReadyStatement();
    expect((await getPeriodReport(project, coordinator)).period.status).toBe('inReview');
  });

  it('answers 409 to another total', async () => {
    const { partner, path } = await setUpStatement();
    const response = await partner.client
      .post(`${path}/mark-ready`)
      .send({ expectedTotalEur: '749.99' });
    expect([response.status, response.body.code]).toEqual([409, 'TOTAL_CHANGED']);
  });

  it('is blocked by approved hours without a rate', async () => {
    const { partner, path } = await setUpStatement({ hasRate: false });
    const response = await partner.client
      .post(`${path}/mark-ready`)
      .send({ expectedTotalEur: '0.00' });
    expect([response.status, response.body.code]).toEqual([422, 'PERSONNEL_RATE_MISSING']);
  });

  it('succeeds once among concurrent requests', async () => {
    const { partner, path } = await setUpStatement();
    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        partner.client.post(`${path}/mark-ready`).send({ expectedTotalEur: '750.00' }),
      ),
    );
    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals.map(({ status, body }) => [status, body.code])).toEqual([
      [422, 'INVALID_STATUS'],
      [422, 'INVALID_STATUS'],
    ]);
  });

  it('is undone by a later cost, with the reason', async () => {
    const { project, partner } = await setUpReadyStatement();
    await createCostItem(partner, project);
    expect(await getStatement(project, partner)).toMatchObject({
      status: 'draft',
      signature: null,
      invalidationReason: expect.stringContaining('cost'),
    });
  });

  it('stores the next snapshot number each time', async () => {
    const { project, partner } = await setUpReadyStatement();
    await createCostItem(partner, project);
    expect((await markStatementReady(project, partner)).signature?.snapshotNumber).toBe(2);
  });
});

describe('returning a statement', () => {
  const body = { comment: 'Check the travel costs.' };

  it('shows the comment to the partner', async () => {
    const { project, coordinator, partner, path } = await setUpReadyStatement();
    await coordinator.client.post(`${path}/return`).send(body).expect(200);
    expect(await getStatement(project, partner)).toMatchObject({ status: 'returned', ...body });
  });

  it("emails the comment to the partner's administrators", async () => {
    const { coordinator, partner, path } = await setUpReadyStatement();
    await coordinator.client.post(`${path}/return`).send(body).expect(200);
    expect(await listEnqueuedEmails(partner.email)).toMatchObject([
      {
        subject: 'GRIDX: your period 1 statement was returned',
        text: expect.stringContaining('Check the travel costs.'),
      },
    ]);
  });

  it('requires a comment', async () => {
    const { coordinator, path } = await setUpReadyStatement();
    const response = await coordinator.client.post(`${path}/return`).send({ comment: ' ' });
    expect(response.body.fieldErrors).toEqual({ comment: 'Fill in this field.' });
  });

  it('is refused for a draft', async () => {
    const { coordinator, path } = await setUpStatement();
    const response = await coordinator.client.post(`${path}/return`).send(body);
    expect([response.status, response.body.code]).toEqual([422, 'INVALID_STATUS']);
  });

  it('is refused once the period is submitted', async () => {
    const { project, coordinator, path } = await setUpReadyStatement();
    await submitPeriod(project, coordinator);
    const response = await coordinator.client.post(`${path}/return`).send(body);
    expect([response.status, response.body.code]).toEqual([422, 'PERIOD_LOCKED']);
  });
});

describe('access', () => {
  it("gives the coordinator another partner's totals and person-months", async () => {
    const { coordinator, path } = await setUpStatement();
    const response = await coordinator.client.get(path);
    expect(response.body).toMatchObject({ personnelEur: '600.00', personMonths: '0.11' });
  });

  it("keeps another partner's pay from the coordinator", async () => {
    const { project, coordinator, path } = await setUpReadyStatement();
    const bodies = [
      (await coordinator.client.get(path).expect(200)).body,
      await getPeriodReport(project, coordinator),
      (await coordinator.client.post(`${path}/return`).send({ comment: 'No' }).expect(200)).body,
    ];
    expect(JSON.stringify(bodies)).not.toMatch(/64500\.|300\.00|breakdown/);
  });

  it.each<[string, (setup: StatementSetup) => Promise<TestMember>]>([
    ['staff', ({ project, partner }) => createStaffMember(project, partner)],
    [
      'a supervisor',
      ({ project, partner }) => createStaffMember(project, partner, { canApprove: true }),
    ],
    ['another partner', ({ project }) => createPartnerAdministrator(project, 'Kymera')],
    ['an organisation outside the project', () => createAdministrator()],
  ])('refuses every operation to %s', async (_name, createUser) => {
    const setup = await setUpReadyStatement();
    const { client } = await createUser(setup);
    const responses = [
      await client.get(setup.path),
      await client.post(`${setup.path}/mark-ready`).send({ expectedTotalEur: '750.00' }),
      await client.post(`${setup.path}/return`).send({ comment: 'No' }),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('does not let the coordinator sign for a partner', async () => {
    const { coordinator, path } = await setUpStatement();
    const body = { expectedTotalEur: '750.00' };
    await coordinator.client.post(`${path}/mark-ready`).send(body).expect(403);
  });

  it('does not let a partner return its own statement', async () => {
    const { partner, path } = await setUpReadyStatement();
    await partner.client.post(`${path}/return`).send({ comment: 'No' }).expect(403);
  });

  it('answers 404 for an organisation that is not a partner', async () => {
    const { project, coordinator } = await setUpProject();
    await coordinator.client.get(getStatementPath(project, randomUUID())).expect(404);
  });
});

describe('the database', () => {
  it.each([
    `UPDATE statement_snapshots SET claim = '{}' WHERE org_id = $1`,
    'DELETE FROM statement_snapshots WHERE org_id = $1',
  ])('keeps snapshots append-only: %s', async (sql) => {
    const { partner } = await setUpReadyStatement();
    await expect(pool.query(sql, [partner.orgId])).rejects.toThrow('append-only');
  });

  it('deletes the snapshots of a deleted project', async () => {
    const { project, coordinator } = await setUpProject();
    await markStatementReady(project, coordinator);
    await pool.query('DELETE FROM projects WHERE id = $1', [project.id]);
    const sql = 'SELECT FROM statement_snapshots WHERE org_id = $1';
    expect((await pool.query(sql, [coordinator.orgId])).rowCount).toBe(0);
  });

  it.each([
    `UPDATE financial_statements SET status = 'draft' WHERE org_id = $1`,
    'DELETE FROM financial_statements WHERE org_id = $1',
  ])('locks the statements of a submitted period: %s', async (sql) => {
    const { project, coordinator, partner } = await setUpReadyStatement();
    await submitPeriod(project, coordinator);
    await expect(pool.query(sql, [partner.orgId])).rejects.toThrow('Reporting period is locked');
  });
});
