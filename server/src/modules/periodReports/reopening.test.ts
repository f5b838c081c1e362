import { describe, expect, it } from 'vitest';
import {
  createAdjustment,
  listAdjustments,
  setUpSubmittedPeriod,
} from '../../../test/factories/adjustments';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { createPartnerAdministrator } from '../../../test/factories/projects';
import {
  getPeriodPath,
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  reopenPeriod,
  sendReopening,
  submitPeriod,
} from '../../../test/factories/reports';

/** Version 1 has a total of 750.00, and version 2 of 2,000.00. */
async function setUpResubmission() {
  const setup = await setUpSubmittedPeriod();
  const { project, coordinator } = setup;
  await reopenPeriod(project, coordinator);
  await createCostItem(coordinator, project);
  await markStatementReady(project, coordinator);
  await submitPeriod(project, coordinator);
  return setup;
}

describe('reopening a period', () => {
  it('keeps an unchanged statement ready', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await reopenPeriod(project, coordinator);
    expect(await getStatement(project, coordinator)).toMatchObject({
      status: 'ready',
      isLocked: false,
    });
  });

  it('puts a statement whose rate has changed back to draft', async () => {
    const { project, coordinator, member } = await setUpSubmittedPeriod();
    await setAnnualCost(coordinator, member, { annualCostEur: '66650.00' });
    await reopenPeriod(project, coordinator);
    expect(await getStatement(project, coordinator)).toMatchObject({
      status: 'draft',
      totalEur: '775.00',
    });
  });

  it('puts later ready statements back to draft', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await markStatementReady(project, coordinator, 3);
    await reopenPeriod(project, coordinator);
    expect(await getStatement(project, coordinator, 3)).toMatchObject({
      status: 'draft',
      invalidationReason: 'Period 1 was reopened.',
    });
  });

  it('voids the adjustments to it', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await createAdjustment(project, coordinator);
    await reopenPeriod(project, coordinator);
    expect((await listAdjustments(project, coordinator)).items).toMatchObject([{ isVoid: true }]);
  });

  it("takes the adjustments to it out of the later statement's total", async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await createAdjustment(project, coordinator);
    await reopenPeriod(project, coordinator);
    expect((await getStatement(project, coordinator, 2)).totalEur).toBe('0.00');
  });

  it('keeps the adjustments that are claimed in it', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await createAdjustment(project, coordinator);
    await markStatementReady(project, coordinator, 2);
    await submitPeriod(project, coordinator, 2);
    await reopenPeriod(project, coordinator, 2);
    expect((await getStatement(project, coordinator, 2)).totalEur).toBe('125.00');
  });

  it('requires a reason', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    const path = `${getPeriodPath(project)}/reopen`;
    await coordinator.client.post(path).send({ reason: ' ' }).expect(422);
  });

  it('is refused for an open period', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    const response = await sendReopening(project, coordinator, 2);
    expect([response.status, response.body.code]).toEqual([422, 'INVALID_STATUS']);
  });

  it('is refused when a later period is submitted', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await submitPeriod(project, coordinator, 2);
    const response = await sendReopening(project, coordinator);
    expect([response.status, response.body.code]).toEqual([422, 'LATER_PERIOD_SUBMITTED']);
  });

  it('is refused to a partner', async () => {
    const { project } = await setUpSubmittedPeriod();
    await sendReopening(project, await createPartnerAdministrator(project)).expect(403);
  });
});

describe('a period that was submitted twice', () => {
  it('lists both versions, and the reason', async () => {
    const { project, coordinator } = await setUpResubmission();
    expect(await getPeriodReport(project, coordinator)).toMatchObject({
      submission: { number: 2 },
      submissions: [
        { totalEur: '750.00', reopening: { reason: 'The Commission rejected a cost.' } },
        { totalEur: '2000.00', reopening: null },
      ],
    });
  });

  it('shows the first report as it was', async () => {
    const { project, coordinator } = await setUpResubmission();
    const response = await coordinator.client.get(`${getPeriodPath(project)}/report?submission=1`);
    expect(response.body).toMatchObject({ totalEur: '750.00', submission: { number: 1 } });
  });

  it('shows the first statement as it was', async () => {
    const { project, coordinator } = await setUpResubmission();
    const path = `${getStatementPath(project, coordinator.orgId)}?submission=1`;
    expect((await coordinator.client.get(path)).body).toMatchObject({
      totalEur: '750.00',
      isSuperseded: true,
      breakdown: { costItems: [] },
    });
  });

  it('answers 404 for a version that does not exist', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    await coordinator.client.get(`${getPeriodPath(project)}/report?submission=2`).expect(404);
  });

  it('proposes nothing against the first version', async () => {
    const { project, coordinator } = await setUpResubmission();
    expect((await listAdjustments(project, coordinator)).proposals).toEqual([]);
  });
});
