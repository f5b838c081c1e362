import { describe, expect, it } from 'vitest';
import { countQueries } from '../../../test/countQueries';
import { createAdministrator } from '../../../test/factories/accounts';
import { createAdjustment } from '../../../test/factories/adjustments';
import { getBudget, saveBudgetPlan } from '../../../test/factories/budgets';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { getStatement, markStatementReady, submitPeriod } from '../../../test/factories/reports';
import { createApprovedTimesheet, createEntries } from '../../../test/factories/timesheets';

/** The coordinator has 43 approved days, which are 2.4 person-months and cost 12,900.00. */
async function setUpApprovedHours({ hasRate = true } = {}) {
  const { coordinator, project, workPackage } = await setUpProject();
  if (hasRate) {
    await setAnnualCost(coordinator, coordinator);
  }
  const entries = createEntries(workPackage, '2026-03-01', 43 * 8, 12);
  await createApprovedTimesheet({ project, member: coordinator, approver: coordinator, entries });
  return { coordinator, project, workPackage };
}

describe("a partner's budget", () => {
  it("has each statement's total as that period's actual", async () => {
    const { coordinator, project } = await setUpApprovedHours();
    const foreignCost = { amount: '6450.00', currency: 'CZK', fxRate: '0.041237' };
    await createCostItem(coordinator, project, { ...foreignCost, date: '2027-02-01' });
    const statements = await Promise.all(
      [1, 2, 3].map((periodIndex) => getStatement(project, coordinator, periodIndex)),
    );
    const { periods } = await getBudget(coordinator, project, coordinator.orgId);
    const expectedTotals = ['16125.00', '332.48', '0.00'];
    expect(statements.map(({ totalEur }) => totalEur)).toEqual(expectedTotals);
    expect(periods.map(({ actualEur }) => actualEur)).toEqual(expectedTotals);
  });

  it("adds up the statements' rounded indirect costs", async () => {
    const { coordinator, project } = await setUpProject();
    await createCostItem(coordinator, project, { amount: '100.02', date: '2026-02-01' });
    await createCostItem(coordinator, project, { amount: '100.02', date: '2027-02-01' });
    const { actual } = await getBudget(coordinator, project, coordinator.orgId);
    expect(actual).toMatchObject({ indirectEur: '50.02', totalEur: '250.06' });
  });

  it("keeps a submitted period's figures when a rate changes", async () => {
    const { coordinator, project } = await setUpApprovedHours();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await setAnnualCost(coordinator, coordinator, { annualCostEur: '86000.00' });
    const { actual } = await getBudget(coordinator, project, coordinator.orgId);
    expect(actual.personnelEur).toBe('12900.00');
  });

  it('counts an adjustment in the period that claims it', async () => {
    const { coordinator, project } = await setUpApprovedHours();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await createAdjustment(project, coordinator, { amounts: { personnel: '-900.00' } });
    expect(await getBudget(coordinator, project, coordinator.orgId)).toMatchObject({
      actual: { personnelEur: '12000.00', totalEur: '15000.00' },
      periods: [{ actualEur: '16125.00' }, { actualEur: '-1125.00' }, { actualEur: '0.00' }],
    });
  });

  it('gives a statement above it a note', async () => {
    const { coordinator, project } = await setUpApprovedHours();
    await saveBudgetPlan(coordinator, project, { costsEur: { personnel: '12000' } });
    const { checks } = await getStatement(project, coordinator);
    expect(checks.find(({ code }) => code === 'overBudget')).toMatchObject({
      severity: 'note',
      summary: '€1,125.00 more than planned',
    });
  });

  it('compares person-months per work package', async () => {
    const { coordinator, project, workPackage } = await setUpApprovedHours();
    const workPackages = [{ workPackageId: workPackage.id, personMonths: '10' }];
    await saveBudgetPlan(coordinator, project, { workPackages });
    const budget = await getBudget(coordinator, project, coordinator.orgId);
    expect(budget.workPackages).toMatchObject([
      { number: 1, plannedPersonMonths: '10.00', actualPersonMonths: '2.40' },
    ]);
  });

  it('reports approved hours without a rate', async () => {
    const { coordinator, project } = await setUpApprovedHours({ hasRate: false });
    expect((await getBudget(coordinator, project, coordinator.orgId)).hasMissingRates).toBe(true);
  });

  it("has none of another partner's costs", async () => {
    const { project } = await setUpApprovedHours();
    const partner = await createPartnerAdministrator(project);
    expect((await getBudget(partner, project, partner.orgId)).actual.totalEur).toBe('0.00');
  });

  it('names no person and no date', async () => {
    const { coordinator, project } = await setUpApprovedHours();
    const budget = await getBudget(coordinator, project, coordinator.orgId);
    expect(JSON.stringify(budget)).not.toMatch(new RegExp(`${coordinator.id}|64500|2026-03`));
  });
});

describe("the consortium's budget", () => {
  it("adds up the partners' plans and statements", async () => {
    const { coordinator, project } = await setUpApprovedHours();
    const partner = await createPartnerAdministrator(project);
    await createCostItem(partner, project, { category: 'subcontracting', amount: '500.00' });
    await saveBudgetPlan(coordinator, project, { costsEur: { personnel: '80000' } });
    await saveBudgetPlan(partner, project, { costsEur: { subcontracting: '2000' } });
    expect(await getBudget(coordinator, project)).toMatchObject({
      planned: { totalEur: '102000.00' },
      actual: { totalEur: '16625.00' },
      partners: [
        { orgShortName: 'Nordvik', plannedEur: '100000.00', actualEur: '16125.00' },
        { orgShortName: 'Brenholt', plannedEur: '2000.00', actualEur: '500.00' },
      ],
    });
  });

  it('counts a partner that was left out of a submitted period as zero', async () => {
    const { coordinator, project } = await setUpProject();
    await createCostItem(await createPartnerAdministrator(project), project);
    await submitPeriod(project, coordinator);
    expect((await getBudget(coordinator, project)).actual.totalEur).toBe('0.00');
  });

  it('leaves out the plan of a partner that became associated', async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    await saveBudgetPlan(partner, project, { costsEur: { travel: '1000' } });
    await updatePartner(project, coordinator, { kind: 'associated' }, partner.orgId);
    expect((await getBudget(coordinator, project)).planned.totalEur).toBe('0.00');
  });

  it('takes as many queries for six partners as for one', async () => {
    const { coordinator, project } = await setUpApprovedHours();
    const countBudgetQueries = () => countQueries(() => getBudget(coordinator, project));
    const expectedCount = await countBudgetQueries();
    for (const shortName of ['A', 'B', 'C', 'D', 'E']) {
      await createCostItem(await createPartnerAdministrator(project, shortName), project);
    }
    expect(await countBudgetQueries()).toBe(expectedCount);
  });
});

describe("the consortium's and the coordinator's budgets", () => {
  it('are refused to staff, other partners and outsiders', async () => {
    const { coordinator, project } = await setUpProject();
    const users = [
      await createStaffMember(project, coordinator, { canApprove: true }),
      await createPartnerAdministrator(project),
      await createAdministrator(),
    ];
    for (const { client } of users) {
      await client.get(`/projects/${project.id}/budget`).expect(403);
      await client.get(`/projects/${project.id}/budget/${coordinator.orgId}`).expect(403);
    }
  });
});
