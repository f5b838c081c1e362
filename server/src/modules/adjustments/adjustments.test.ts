import { describe, expect, it } from 'vitest';
import {
  createAdjustment,
  getAdjustmentsPath,
  listAdjustments,
  sendAdjustment,
  setUpSubmittedPeriod,
} from '../../../test/factories/adjustments';
import { createAttachment } from '../../../test/factories/attachments';
import { sendPartnerChanges } from '../../../test/factories/partners';
import { createPartnerAdministrator, setUpProject } from '../../../test/factories/projects';
import {
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import { pool } from '../../../test/testServer';

/** Period 1 is submitted with nothing claimed. */
async function setUpAdjustment() {
  const { project, coordinator } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  await submitPeriod(project, coordinator);
  return { project, coordinator, partner };
}

function sendUpdate({ client }, { id, version, explanation }, changes = {}) {
  return client.put(`/adjustments/${id}`).send({ version, explanation, ...changes });
}

describe('an adjustment', () => {
  it('carries its own indirect costs', async () => {
    const { project, partner } = await setUpAdjustment();
    const amounts = { personnel: '-200.02', travel: '100', subcontracting: '1000' };
    expect((await createAdjustment(project, partner, { amounts })).figures).toMatchObject({
      directEur: '899.98',
      indirectEur: '-25.01',
      totalEur: '874.97',
    });
  });

  it("counts in the statement's total, and not in the period's own lines", async () => {
    const { project, partner } = await setUpAdjustment();
    await createAdjustment(project, partner);
    expect(await getStatement(project, partner, 2)).toMatchObject({
      travelEur: '0.00',
      periodCostsEur: '0.00',
      adjustmentFigures: { travelEur: '100.00' },
      totalEur: '125.00',
      euContributionEur: '125.00',
    });
  });

  it('can make a submitted total negative', async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    await createAdjustment(project, partner, { amounts: { travel: '-100' } });
    await markStatementReady(project, partner, 2);
    await submitPeriod(project, coordinator, 2);
    expect(await getPeriodReport(project, coordinator, 2)).toMatchObject({
      totalEur: '-125.00',
      adjustmentsEur: '-125.00',
    });
  });

  it('puts a ready statement back to draft', async () => {
    const { project, partner } = await setUpAdjustment();
    await markStatementReady(project, partner, 2);
    await createAdjustment(project, partner);
    expect((await getStatement(project, partner, 2)).status).toBe('draft');
  });

  it('is recalculated when its amounts are edited', async () => {
    const { project, partner } = await setUpAdjustment();
    const adjustment = await createAdjustment(project, partner);
    const response = await sendUpdate(partner, adjustment, { amounts: { equipment: '40' } });
    expect(response.body.figures).toMatchObject({ travelEur: '0.00', totalEur: '50.00' });
  });

  it('answers 409 to an edit of an old version', async () => {
    const { project, partner } = await setUpAdjustment();
    const adjustment = await createAdjustment(project, partner);
    await sendUpdate(partner, adjustment, { explanation: 'First edit' }).expect(200);
    await sendUpdate(partner, adjustment, { explanation: 'Second edit' }).expect(409);
  });

  it('can be deleted', async () => {
    const { project, partner } = await setUpAdjustment();
    const { id } = await createAdjustment(project, partner);
    await partner.client.delete(`/adjustments/${id}`).expect(204);
    expect((await listAdjustments(project, partner)).items).toEqual([]);
  });

  it('refuses invalid input', async () => {
    const { project, partner } = await setUpAdjustment();
    const otherProject = (await setUpAdjustment()).project;
    for (const overrides of [
      { amounts: {} },
      { amounts: { travel: '-0.00' } },
      { amounts: { travel: '1.001' } },
      { amounts: { travel: 'ten' } },
      { amounts: { indirect: '10' } },
      { explanation: ' ' },
      { adjustedPeriodId: project.periods[1].id },
      { adjustedPeriodId: otherProject.periods[0].id },
    ]) {
      await sendAdjustment(project, partner, overrides).expect(422);
    }
  });

  it('keeps its period from being removed', async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    await createAdjustment(project, partner, {}, 3);
    const response = await coordinator.client
      .put(`/projects/${project.id}`)
      .send({ ...project, periodEndMonths: [12, 36] });
    expect([response.status, response.body.code]).toEqual([422, 'RECORDS_OUT_OF_RANGE']);
  });

  it('keeps its partner a beneficiary', async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    await createAdjustment(project, partner);
    const changes = { kind: 'associated' };
    await sendPartnerChanges(project, coordinator, changes, partner.orgId).expect(422);
  });
});

describe('an adjustment in a submitted period', () => {
  async function setUpLockedAdjustment() {
    const setup = await setUpAdjustment();
    const { project, coordinator, partner } = setup;
    const evidence = await createAttachment(partner);
    const adjustment = await createAdjustment(project, partner, { attachmentIds: [evidence.id] });
    await markStatementReady(project, partner, 2);
    await submitPeriod(project, coordinator, 2);
    return { ...setup, adjustment };
  }

  it('is in the snapshot, with its evidence', async () => {
    const { project, partner } = await setUpLockedAdjustment();
    expect((await getStatement(project, partner, 2)).breakdown.adjustments).toMatchObject([
      { adjustedPeriodIndex: 1, attachments: [{ fileName: 'receipt.jpg' }] },
    ]);
  });

  it('cannot be added, edited or deleted', async () => {
    const { project, partner, adjustment } = await setUpLockedAdjustment();
    await sendAdjustment(project, partner).expect(422);
    await sendUpdate(partner, adjustment, { explanation: 'Changed' }).expect(422);
    await partner.client.delete(`/adjustments/${adjustment.id}`).expect(422);
  });

  it.each([
    'DELETE FROM cost_adjustments WHERE id = $1',
    'DELETE FROM cost_adjustment_attachments WHERE adjustment_id = $1',
  ])('is locked by the database: %s', async (sql) => {
    const { adjustment } = await setUpLockedAdjustment();
    await expect(pool.query(sql, [adjustment.id])).rejects.toThrow('Reporting period is locked');
  });
});

describe('access to adjustments', () => {
  it("refuses the coordinator another partner's adjustment and its evidence", async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    const evidence = await createAttachment(partner);
    const adjustment = await createAdjustment(project, partner, { attachmentIds: [evidence.id] });
    await sendUpdate(coordinator, adjustment).expect(403);
    await coordinator.client.delete(`/adjustments/${adjustment.id}`).expect(403);
    await coordinator.client.get(`/attachments/${evidence.id}`).expect(403);
  });

  it('shows the coordinator no explanation', async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    await createAdjustment(project, partner);
    const statement = await coordinator.client.get(getStatementPath(project, partner.orgId, 2));
    const list = await listAdjustments(project, coordinator);
    expect(JSON.stringify([statement.body, list])).not.toContain('ferry');
  });

  it("refuses another person's file as evidence", async () => {
    const { project, coordinator, partner } = await setUpAdjustment();
    const { id } = await createAttachment(coordinator);
    await sendAdjustment(project, partner, { attachmentIds: [id] }).expect(403);
  });

  it('refuses staff', async () => {
    const { project, member } = await setUpSubmittedPeriod();
    await member.client.get(getAdjustmentsPath(project)).expect(403);
    await sendAdjustment(project, member).expect(403);
  });
});
