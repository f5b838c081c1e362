import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countQueries } from '../../../test/countQueries';
import { createAdministrator, type TestMember } from '../../../test/factories/accounts';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { createDeliverable } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import {
  getPeriodPath,
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';

/** The coordinator's statement is ready at 750.00, and the partner's is a draft of 1,250.00. */
async function setUpReport() {
  const { project, coordinator, workPackage } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  await setAnnualCost(coordinator, coordinator);
  const entries = createEntries(workPackage, '2026-03-02', 16);
  await createApprovedTimesheet({ project, member: coordinator, approver: coordinator, entries });
  await markStatementReady(project, coordinator);
  await createCostItem(partner, project);
  const sendSubmit = (body: object, periodIndex = 1) =>
    coordinator.client.post(`${getPeriodPath(project, periodIndex)}/submit`).send(body);
  return { project, coordinator, partner, workPackage, sendSubmit };
}

type ReportSetup = Awaited<ReturnType<typeof setUpReport>>;

function addDeliverable({ project, coordinator }: ReportSetup, number: string, dueMonth: number) {
  return createDeliverable(coordinator, project, { number, dueMonth });
}

async function listDeliverableNumbers({ project, coordinator }: ReportSetup) {
  return (await getPeriodReport(project, coordinator)).deliverables.map(({ number }) => number);
}

describe('the period report', () => {
  it("gives each partner's status and total, the ready total and the expected total", async () => {
    const { project, coordinator } = await setUpReport();
    expect(await getPeriodReport(project, coordinator)).toMatchObject({
      statements: [
        { orgShortName: 'Nordvik', status: 'ready', totalEur: '750.00' },
        { orgShortName: 'Brenholt', status: 'draft', totalEur: '1250.00' },
      ],
      readyTotalEur: '750.00',
      totalEur: '2000.00',
    });
  });

  it("counts each partner's unapproved timesheets", async () => {
    const { project, coordinator, partner, workPackage } = await setUpReport();
    const entries = createEntries(workPackage, '2026-04-01', 8);
    await createDraftTimesheet({ project, member: partner, entries });
    const { statements } = await getPeriodReport(project, coordinator);
    expect(statements.map((statement) => statement.unapprovedTimesheetCount)).toEqual([0, 1]);
  });

  it('lists only the deliverables that are due in the period', async () => {
    const setup = await setUpReport();
    await addDeliverable(setup, 'D1.1', 12);
    await addDeliverable(setup, 'D1.2', 13);
    expect(await listDeliverableNumbers(setup)).toEqual(['D1.1']);
  });

  it('takes no more queries with more partners', async () => {
    const { project, coordinator } = await setUpReport();
    const countReportQueries = () => countQueries(() => getPeriodReport(project, coordinator));
    const initialQueryCount = await countReportQueries();
    await createCostItem(await createPartnerAdministrator(project, 'Kymera'), project);
    expect(await countReportQueries()).toBe(initialQueryCount);
  });

  it.each<[string, (setup: ReportSetup) => TestMember | Promise<TestMember>]>([
    ['a partner', ({ partner }) => partner],
    [
      "the coordinator's supervisor",
      ({ project, coordinator }) => createStaffMember(project, coordinator, { canApprove: true }),
    ],
    ['an organisation outside the project', () => createAdministrator()],
  ])('cannot be read or submitted by %s', async (_name, createUser) => {
    const setup = await setUpReport();
    const { client } = await createUser(setup);
    const path = getPeriodPath(setup.project);
    const responses = [
      await client.get(`${path}/report`),
      await client.post(`${path}/submit`).send({ expectedTotalEur: '2000.00' }),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403]);
  });
});

describe('submitting a period', () => {
  it('succeeds when every statement is ready', async () => {
    const { project, partner, sendSubmit } = await setUpReport();
    await markStatementReady(project, partner);
    const response = await sendSubmit({ expectedTotalEur: '2000.00' });
    expect(response.body).toMatchObject({ index: 1, status: 'submitted' });
  });

  it('is refused while a partner is neither ready nor left out', async () => {
    const { sendSubmit } = await setUpReport();
    const response = await sendSubmit({ expectedTotalEur: '2000.00' });
    expect([response.status, response.body.code]).toEqual([422, 'STATEMENT_NOT_READY']);
  });

  it('answers 409 to another total', async () => {
    const { partner, sendSubmit } = await setUpReport();
    const response = await sendSubmit({
      expectedTotalEur: '2000',
      excludedOrgIds: [partner.orgId],
    });
    expect([response.status, response.body.code]).toEqual([409, 'TOTAL_CHANGED']);
  });

  it('answers 409 when a recalculation differs from the signed figures', async () => {
    const { coordinator, partner, sendSubmit } = await setUpReport();
    const sql = 'UPDATE personnel_cost_entries SET cost_eur = 43000 WHERE org_id = $1';
    await pool.query(sql, [coordinator.orgId]);
    const response = await sendSubmit({ expectedTotalEur: '500', excludedOrgIds: [partner.orgId] });
    expect([response.status, response.body.code]).toEqual([409, 'STATEMENT_CHANGED']);
  });

  it('refuses to leave out an organisation that is not a partner', async () => {
    const { sendSubmit } = await setUpReport();
    const response = await sendSubmit({ expectedTotalEur: '750', excludedOrgIds: [randomUUID()] });
    expect(response.body.fieldErrors).toHaveProperty('excludedOrgIds');
  });

  it('is refused before the earlier period', async () => {
    const { sendSubmit } = await setUpReport();
    const response = await sendSubmit({ expectedTotalEur: '0' }, 2);
    expect([response.status, response.body.message]).toEqual([422, 'Submit period 1 first.']);
  });

  it('is refused a second time', async () => {
    const { project, coordinator, sendSubmit } = await setUpReport();
    await submitPeriod(project, coordinator);
    const response = await sendSubmit({ expectedTotalEur: '750' });
    expect([response.status, response.body.code]).toEqual([422, 'PERIOD_LOCKED']);
  });
});

describe('a submitted period', () => {
  it('counts a partner that was left out as zero', async () => {
    const { project, coordinator } = await setUpReport();
    await submitPeriod(project, coordinator);
    expect(await getPeriodReport(project, coordinator)).toMatchObject({
      statements: [{ isExcluded: false }, { isExcluded: true, totalEur: '0.00' }],
      totalEur: '750.00',
    });
  });

  it('keeps its statement when a rate and names change', async () => {
    const { project, coordinator } = await setUpReport();
    await submitPeriod(project, coordinator);
    const submittedStatement = await getStatement(project, coordinator);
    await setAnnualCost(coordinator, coordinator, { annualCostEur: '86000.00' });
    await coordinator.client.patch('/me').send({ displayName: 'Marta Berg' }).expect(200);
    const sql = `UPDATE organisations SET short_name = 'Renamed' WHERE id = $1`;
    await pool.query(sql, [coordinator.orgId]);
    expect(await getStatement(project, coordinator)).toEqual(submittedStatement);
  });

  it('keeps the deliverables that it was submitted with', async () => {
    const setup = await setUpReport();
    await addDeliverable(setup, 'D1.1', 6);
    await submitPeriod(setup.project, setup.coordinator);
    await addDeliverable(setup, 'D1.2', 7);
    expect(await listDeliverableNumbers(setup)).toEqual(['D1.1']);
  });

  it('has no statement for a partner that joins later', async () => {
    const { project, coordinator } = await setUpReport();
    await submitPeriod(project, coordinator);
    const { client, orgId } = await createPartnerAdministrator(project, 'Kymera');
    const response = await client.get(getStatementPath(project, orgId));
    expect([response.status, response.body.code]).toEqual([404, 'NOT_IN_SUBMISSION']);
  });

  it.each(['period_submissions', 'period_submission_statements'])(
    'cannot be removed from %s',
    async (tableName) => {
      const sql = `DELETE FROM ${tableName} WHERE period_id = $1`;
      await expect(pool.query(sql, [randomUUID()])).rejects.toThrow('append-only');
    },
  );
});
