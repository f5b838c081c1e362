import type { CheckCode } from '@consorta/domain/complianceChecks';
import { describe, expect, it } from 'vitest';
import { createAttachment } from '../../../test/factories/attachments';
import { saveBudgetPlan } from '../../../test/factories/budgets';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import { setEmployments } from '../../../test/factories/personnel';
import { createPartnerAdministrator, createStaffMember } from '../../../test/factories/projects';
import {
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createEntries,
  createSubmittedTimesheet,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { createApprovedReport, createExpenseItem, createTrip } from '../../../test/factories/trips';

/** `member` has a daily rate of 300.00, and no hours yet. */
async function setUpChecks(projectOverrides = {}) {
  const setup = await setUpTimesheet(projectOverrides);
  const { project, coordinator, member, workPackage } = setup;
  await setAnnualCost(coordinator, member);
  return {
    ...setup,
    approveHours: (startDate = '2026-03-02', hours = 16) =>
      createApprovedTimesheet({ ...setup, entries: createEntries(workPackage, startDate, hours) }),
    addCost: (overrides = {}) => createCostItem(coordinator, project, overrides),
    findCheck: async (code: CheckCode, periodIndex = 1) =>
      (await getStatement(project, coordinator, periodIndex)).checks.find(
        (check) => check.code === code,
      ),
  };
}

async function setUpUncoveredHours() {
  const setup = await setUpChecks();
  await setup.approveHours();
  const items = [{ startDate: '2026-06-01', workingTimeFactor: '1' }];
  await setEmployments(setup.coordinator, setup.member, { items });
  return setup;
}

async function setUpEntryToSplit() {
  const setup = await setUpChecks({ periodEndMonths: [6, 36] });
  await setup.approveHours();
  await updatePartner(setup.project, setup.coordinator, { personnelCostMethod: 'reportingPeriod' });
  return setup;
}

async function setUpExceededCap() {
  const setup = await setUpChecks();
  await setup.approveHours('2026-03-01', 200);
  const items = [{ startDate: '2026-01-01', workingTimeFactor: '0.1' }];
  await setEmployments(setup.coordinator, setup.member, { items });
  return setup;
}

it('finds nothing in a clean statement', async () => {
  const { project, coordinator, approveHours } = await setUpChecks();
  await approveHours();
  expect((await getStatement(project, coordinator)).checks).toEqual([]);
});

describe('blocking checks', () => {
  it('find approved hours outside the employment', async () => {
    const { member, findCheck } = await setUpUncoveredHours();
    expect((await findCheck('uncoveredHours'))?.findings).toEqual([
      {
        title: 'Jonas Weber',
        detail: '16 h approved in 2026, outside their employment',
        target: { type: 'personCosts', userId: member.id, year: 2026 },
      },
    ]);
  });

  it('find a cost entry that crosses the period', async () => {
    const { findCheck } = await setUpEntryToSplit();
    expect((await findCheck('costEntryToSplit'))?.title).toBe('1 cost entry must be split');
  });

  it('find a person above their annual cap', async () => {
    const { findCheck } = await setUpExceededCap();
    expect((await findCheck('annualCapExceeded'))?.summary).toBe('Jonas Weber, 3.5 days too many');
  });

  it.each([
    ['PERSONNEL_RATE_MISSING', setUpUncoveredHours],
    ['COST_ENTRY_SPLIT_REQUIRED', setUpEntryToSplit],
    ['DAY_CAP_EXCEEDED', setUpExceededCap],
  ])('refuse Mark ready with %s', async (expectedCode, setUp) => {
    const { project, coordinator } = await setUp();
    const { totalEur } = await getStatement(project, coordinator);
    const response = await coordinator.client
      .post(`${getStatementPath(project, coordinator.orgId)}/mark-ready`)
      .send({ expectedTotalEur: totalEur });
    expect([response.status, response.body.code]).toEqual([422, expectedCode]);
  });
});

describe('warnings', () => {
  it('value a timesheet that is not approved', async () => {
    const setup = await setUpChecks();
    await createSubmittedTimesheet(setup);
    expect(await setup.findCheck('unapprovedItems'))?.toMatchObject({
      title: '1 timesheet is not approved',
      summary: '€600.00 not in the total',
      findings: [{ target: { type: 'timesheet', month: '2026-03' } }],
    });
  });

  it('find the months between two timesheets', async () => {
    const { approveHours, findCheck } = await setUpChecks();
    await approveHours('2026-01-05');
    await approveHours('2026-04-06');
    expect((await findCheck('missingMonths'))?.findings).toMatchObject([
      { detail: 'No timesheet for 2 months from February 2026' },
    ]);
  });

  it("find days above the period's maximum", async () => {
    const { approveHours, findCheck } = await setUpChecks({ periodEndMonths: [1, 36] });
    await approveHours('2026-01-01', 160);
    expect((await findCheck('periodDaysExceeded'))?.findings).toMatchObject([
      { detail: '20 days approved, and the maximum is 18' },
    ]);
  });

  it('find a self-approved timesheet', async () => {
    const setup = await setUpChecks();
    await createApprovedTimesheet({ ...setup, member: setup.coordinator });
    expect((await setup.findCheck('selfApproved'))?.title).toBe('1 timesheet is self-approved');
  });

  it('count the hours after the day of the signature', async () => {
    const { approveHours, findCheck } = await setUpChecks();
    await approveHours('2026-10-11', 32);
    expect((await findCheck('signedEarly'))?.findings).toMatchObject([
      { detail: 'Signed on 12 Oct 2026, with 16 h on later days' },
    ]);
  });

  it('accept a month that was signed on its last day with hours', async () => {
    const { approveHours, findCheck } = await setUpChecks();
    await approveHours('2026-10-11', 16);
    expect(await findCheck('signedEarly'))?.toBeUndefined();
  });

  it('find a missing receipt, unless the item is subsistence', async () => {
    const { project, coordinator, member, findCheck } = await setUpChecks();
    const receipt = await createAttachment(member);
    await createApprovedReport(await createTrip(project, member), member, coordinator, [
      createExpenseItem({ amount: '148.20' }),
      createExpenseItem({ amount: '60', category: 'subsistence' }),
      createExpenseItem({ amount: '200', attachmentId: receipt.id }),
    ]);
    expect((await findCheck('missingReceipts'))?.summary).toBe('€148.20 without evidence');
  });

  it('accept an accounting reference in place of an invoice', async () => {
    const { addCost, findCheck } = await setUpChecks();
    await addCost({ accountingReference: 'INV-1' });
    expect(await findCheck('missingReceipts'))?.toBeUndefined();
  });

  it('find an expense that is also a cost item', async () => {
    const { project, coordinator, member, addCost, findCheck } = await setUpChecks();
    await createApprovedReport(await createTrip(project, member), member, coordinator);
    await addCost({ category: 'travel', date: '2026-10-05', amount: '100' });
    expect((await findCheck('likelyDuplicates'))?.title).toBe('1 cost may be claimed twice');
  });

  it('accept the same fare from two colleagues', async () => {
    const { project, coordinator, member, findCheck } = await setUpChecks();
    const colleague = await createStaffMember(project, coordinator, { displayName: 'Elin Berg' });
    const trip = await createTrip(project, member, { travellerIds: [member.id, colleague.id] });
    await createApprovedReport(trip, member, coordinator);
    await createApprovedReport(trip, colleague, coordinator);
    expect(await findCheck('likelyDuplicates'))?.toBeUndefined();
  });
});

describe('notes', () => {
  it('list the largest purchases until the rest is within 15% of personnel', async () => {
    const { approveHours, addCost, findCheck } = await setUpChecks();
    await approveHours();
    await addCost({ description: 'Cables', amount: '90' });
    await addCost({ description: 'Sensors', amount: '500' });
    await addCost({ description: 'Survey', amount: '9000', category: 'subcontracting' });
    expect(await findCheck('purchaseCosts'))?.toMatchObject({
      summary: '€500.00 to explain in the report',
      findings: [{ title: 'Sensors' }],
    });
  });

  it('ask for a certificate when the contribution of all periods reaches 430,000', async () => {
    const { project, coordinator, addCost, findCheck } = await setUpChecks();
    await addCost({ category: 'subcontracting', amount: '429999.99' });
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await addCost({ category: 'subcontracting', amount: '0.01', date: '2027-02-01' });
    expect(await findCheck('certificateRequired', 1))?.toBeUndefined();
    expect((await findCheck('certificateRequired', 2))?.severity).toBe('note');
  });

  it('say how far the costs are above the budget', async () => {
    const { project, coordinator, addCost, findCheck } = await setUpChecks();
    await saveBudgetPlan(coordinator, project, { costsEur: { otherGoods: '800' } });
    await addCost();
    expect((await findCheck('overBudget'))?.summary).toBe('€250.00 more than planned');
  });
});

it('keeps the checks of the snapshot once the period is submitted', async () => {
  const { project, coordinator, addCost, findCheck } = await setUpChecks();
  await addCost();
  await markStatementReady(project, coordinator);
  await submitPeriod(project, coordinator);
  await saveBudgetPlan(coordinator, project, { costsEur: { otherGoods: '800' } });
  expect(await findCheck('overBudget'))?.toBeUndefined();
});

describe("the coordinator's view of another partner's checks", () => {
  /** Piet Smit approved his own hours, and has no rate. */
  async function setUpPartnerFindings() {
    const setup = await setUpChecks();
    const partner = await createPartnerAdministrator(setup.project);
    await createApprovedTimesheet({ ...setup, member: partner, approver: partner });
    return { ...setup, partner };
  }

  it('has the counts by severity', async () => {
    const { project, coordinator } = await setUpPartnerFindings();
    const { statements } = await getPeriodReport(project, coordinator);
    expect(statements[1]?.checkCounts).toEqual({ blocking: 1, warning: 1, note: 0 });
  });

  it('has no names', async () => {
    const { project, coordinator, partner } = await setUpPartnerFindings();
    const report = await getPeriodReport(project, coordinator);
    const statementPath = getStatementPath(project, partner.orgId);
    const statement = await coordinator.client.get(statementPath).expect(200);
    expect(JSON.stringify([report, statement.body])).not.toContain('Piet Smit');
  });
});
