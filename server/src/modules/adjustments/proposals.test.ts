import { describe, expect, it } from 'vitest';
import {
  acceptProposals,
  createAdjustment,
  listAdjustments,
  sendAcceptance,
  setUpSubmittedPeriod,
} from '../../../test/factories/adjustments';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import { setOutsideDays } from '../../../test/factories/personnel';
import { setUpProject } from '../../../test/factories/projects';
import {
  getStatement,
  markStatementReady,
  reopenPeriod,
  submitPeriod,
} from '../../../test/factories/reports';
import { createApprovedTimesheet, setUpTimesheet } from '../../../test/factories/timesheets';

/** The daily rate has risen from 300.00 to 310.00 since 2 days were submitted. */
async function setUpChangedRate() {
  const setup = await setUpSubmittedPeriod();
  const { project, coordinator, member } = setup;
  const setRate = (annualCostEur) => setAnnualCost(coordinator, member, { annualCostEur });
  const listProposals = async (periodIndex = 2) =>
    (await listAdjustments(project, coordinator, periodIndex)).proposals;
  await setRate('66650.00');
  return { ...setup, setRate, listProposals };
}

describe('a rate that changes after the submission', () => {
  it('leaves the submitted figures untouched', async () => {
    const { project, coordinator } = await setUpChangedRate();
    expect(await getStatement(project, coordinator)).toMatchObject({
      personnelEur: '600.00',
      totalEur: '750.00',
    });
  });

  it('proposes the exact difference', async () => {
    const { listProposals } = await setUpChangedRate();
    expect(await listProposals()).toMatchObject([
      {
        adjustedPeriodIndex: 1,
        claimed: { totalEur: '750.00' },
        recalculated: { totalEur: '775.00' },
        figures: { personnelEur: '20.00', indirectEur: '5.00', totalEur: '25.00' },
      },
    ]);
  });

  it('changes no total until the proposal is accepted', async () => {
    const { project, coordinator } = await setUpChangedRate();
    expect((await getStatement(project, coordinator, 2)).totalEur).toBe('0.00');
  });
});

describe('a proposal', () => {
  it('is absent while the records agree with the claim', async () => {
    const { project, coordinator } = await setUpSubmittedPeriod();
    expect((await listAdjustments(project, coordinator)).proposals).toEqual([]);
  });

  it('is offered only in the next period to be submitted', async () => {
    const { listProposals } = await setUpChangedRate();
    expect(await listProposals(3)).toEqual([]);
  });

  it('covers everything of a partner that was left out', async () => {
    const { project, coordinator } = await setUpProject();
    await createCostItem(coordinator, project);
    await submitPeriod(project, coordinator);
    expect((await listAdjustments(project, coordinator)).proposals).toMatchObject([
      { figures: { otherGoodsEur: '1000.00', totalEur: '1250.00' } },
    ]);
  });

  it('counts the proposals already accepted', async () => {
    const { project, coordinator, setRate, listProposals } = await setUpChangedRate();
    await acceptProposals(project, coordinator);
    await setRate('65575.00');
    expect(await listProposals()).toMatchObject([{ figures: { totalEur: '-12.50' } }]);
  });

  it('ignores manual adjustments', async () => {
    const { project, coordinator, listProposals } = await setUpChangedRate();
    await createAdjustment(project, coordinator);
    expect(await listProposals()).toMatchObject([{ figures: { totalEur: '25.00' } }]);
  });

  it('does not return once the statement that claims it is submitted', async () => {
    const { project, coordinator, listProposals } = await setUpChangedRate();
    await acceptProposals(project, coordinator);
    await markStatementReady(project, coordinator, 2);
    await submitPeriod(project, coordinator, 2);
    expect(await listProposals(3)).toEqual([]);
  });

  it('returns when the statement that accepted it is left out', async () => {
    const { project, coordinator, listProposals } = await setUpChangedRate();
    await acceptProposals(project, coordinator);
    await submitPeriod(project, coordinator, 2);
    expect(await listProposals(3)).toMatchObject([{ figures: { totalEur: '25.00' } }]);
  });

  it('is claimed once when the period that left it out is reopened', async () => {
    const { project, coordinator } = await setUpChangedRate();
    await acceptProposals(project, coordinator);
    await submitPeriod(project, coordinator, 2);
    await acceptProposals(project, coordinator, 3);
    await reopenPeriod(project, coordinator, 2);
    expect([
      (await getStatement(project, coordinator, 2)).totalEur,
      (await getStatement(project, coordinator, 3)).totalEur,
    ]).toEqual(['25.00', '0.00']);
  });

  it('stays when the period that claimed an earlier difference is reopened', async () => {
    const { project, coordinator, setRate } = await setUpChangedRate();
    await acceptProposals(project, coordinator);
    await markStatementReady(project, coordinator, 2);
    await submitPeriod(project, coordinator, 2);
    await setRate('65575.00');
    await acceptProposals(project, coordinator, 3);
    await reopenPeriod(project, coordinator, 2);
    expect((await getStatement(project, coordinator, 3)).totalEur).toBe('-12.50');
  });

  it('is accepted once among concurrent requests', async () => {
    const { project, coordinator, listProposals } = await setUpChangedRate();
    const [proposal] = await listProposals();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendAcceptance(project, coordinator, proposal)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('answers 409 when its amount changed after it was shown', async () => {
    const { project, coordinator, setRate, listProposals } = await setUpChangedRate();
    const [proposal] = await listProposals();
    await setRate('70000.00');
    await sendAcceptance(project, coordinator, proposal).expect(409);
  });

  it('cannot be accepted while hours have no rate', async () => {
    const { project, coordinator, member, listProposals } = await setUpChangedRate();
    const ratePath = `/organisations/${member.orgId}/personnel-rates/${member.id}/2026`;
    await coordinator.client.delete(ratePath).expect(204);
    const [proposal] = await listProposals();
    const response = await sendAcceptance(project, coordinator, proposal);
    expect([response.status, response.body.code]).toEqual([422, 'PERSONNEL_RATE_MISSING']);
  });

  it('cannot be accepted while a cost entry must be split', async () => {
    const setup = await setUpTimesheet({ periodEndMonths: [6, 36] });
    const { project, coordinator, member } = setup;
    await updatePartner(project, coordinator, { personnelCostMethod: 'reportingPeriod' });
    await setAnnualCost(coordinator, member);
    await createApprovedTimesheet(setup);
    await submitPeriod(project, coordinator);
    const [proposal] = (await listAdjustments(project, coordinator)).proposals;
    const response = await sendAcceptance(project, coordinator, proposal);
    expect([response.status, response.body.code]).toEqual([422, 'COST_ENTRY_SPLIT_REQUIRED']);
  });

  it('names the person who is above their annual cap', async () => {
    const { coordinator, member, listProposals } = await setUpChangedRate();
    await setOutsideDays(coordinator, member, '214');
    expect(await listProposals()).toMatchObject([
      { blockingCheck: { code: 'annualCapExceeded', findings: [{ title: 'Jonas Weber' }] } },
    ]);
  });

  it('cannot be accepted while a person is above their annual cap', async () => {
    const { project, coordinator, member, listProposals } = await setUpChangedRate();
    await setOutsideDays(coordinator, member, '214');
    const [proposal] = await listProposals();
    const response = await sendAcceptance(project, coordinator, proposal);
    expect([response.status, response.body.code]).toEqual([422, 'DAY_CAP_EXCEEDED']);
  });

  it('keeps its amounts once accepted', async () => {
    const { project, coordinator } = await setUpChangedRate();
    const [{ id, version }] = await acceptProposals(project, coordinator);
    const response = await coordinator.client
      .put(`/adjustments/${id}`)
      .send({ version, explanation: 'Back pay.', amounts: { personnel: '1' } });
    expect([response.status, response.body.code]).toEqual([422, 'INVALID_INPUT']);
  });
});
