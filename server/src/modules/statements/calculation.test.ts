import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { describe, expect, it } from 'vitest';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { setUpProject, type ProjectSetup } from '../../../test/factories/projects';
import { getStatement } from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createEntries,
  createSubmittedTimesheet,
} from '../../../test/factories/timesheets';
import {
  createApprovedReport,
  createDraftReport,
  createExpenseItem,
  createSubmittedReport,
  sendTripUpdate,
  setUpTrip,
} from '../../../test/factories/trips';

function approveHours(
  { project, coordinator, workPackage }: ProjectSetup,
  startDate: string,
  hours: number,
) {
  const entries = createEntries(workPackage, startDate, hours);
  return createApprovedTimesheet({ project, member: coordinator, approver: coordinator, entries });
}

describe('personnel', () => {
  it('costs 16 approved hours at the daily rate', async () => {
    const setup = await setUpProject();
    await setAnnualCost(setup.coordinator, setup.coordinator);
    await approveHours(setup, '2026-03-02', 16);
    expect(await getStatement(setup.project, setup.coordinator)).toMatchObject({
      personnelEur: '600.00',
      personMonths: '0.11',
      breakdown: {
        personnel: [{ year: 2026, hours: '16', dayEquivalents: '2', dailyRateEur: '300.00' }],
      },
    });
  });

  it("uses each calendar year's rate in a month that spans New Year", async () => {
    const setup = await setUpProject({ startDate: '2025-12-15' });
    const { project, coordinator } = setup;
    await setAnnualCost(coordinator, coordinator, { year: 2025, annualCostEur: '43000.00' });
    await setAnnualCost(coordinator, coordinator, { year: 2026 });
    await approveHours(setup, '2025-12-31', 16);
    expect((await getStatement(project, coordinator)).personnelEur).toBe('500.00');
  });

  it('reports approved hours without a rate as missing, not as zero', async () => {
    const setup = await setUpProject();
    await approveHours(setup, '2026-03-02', 16);
    expect(await getStatement(setup.project, setup.coordinator)).toMatchObject({
      hasMissingRates: true,
      breakdown: { personnel: [{ hours: '16', amountEur: null }] },
    });
  });

  it('values a submitted timesheet beside the figures, not in them', async () => {
    const { project, coordinator, workPackage } = await setUpProject();
    await setAnnualCost(coordinator, coordinator);
    const entries = createEntries(workPackage, '2026-03-02', 16);
    await createSubmittedTimesheet({ project, member: coordinator, entries });
    expect(await getStatement(project, coordinator)).toMatchObject({
      totalEur: '0.00',
      unapproved: { timesheets: { count: 1, hours: '16', valueEur: '600.00' } },
    });
  });

  it('counts an unapproved timesheet that spans New Year once', async () => {
    const { project, coordinator, workPackage } = await setUpProject({ startDate: '2025-12-15' });
    const entries = createEntries(workPackage, '2025-12-31', 16);
    await createSubmittedTimesheet({ project, member: coordinator, entries });
    expect((await getStatement(project, coordinator)).unapproved.timesheets.count).toBe(1);
  });
});

describe('cost items', () => {
  it('puts each category on its line', async () => {
    const { project, coordinator } = await setUpProject();
    const amounts = {
      subcontracting: '2000.00',
      travel: '100.00',
      equipment: '200.00',
      otherGoods: '500.00',
      otherCategory: '70.00',
    };
    for (const category of COST_CATEGORIES) {
      await createCostItem(coordinator, project, { category, amount: amounts[category] });
    }
    expect(await getStatement(project, coordinator)).toMatchObject({
      subcontractingEur: '2000.00',
      travelEur: '100.00',
      equipmentEur: '200.00',
      otherGoodsEur: '500.00',
      otherEur: '700.00',
      otherCategoryEur: '70.00',
      directEur: '2870.00',
      indirectEur: '200.00',
      totalEur: '3070.00',
    });
  });

  it("leaves out the next period's first day", async () => {
    const { project, coordinator } = await setUpProject();
    await createCostItem(coordinator, project, { date: '2026-12-31', amount: '10.00' });
    await createCostItem(coordinator, project, { date: '2027-01-01', amount: '500.00' });
    expect((await getStatement(project, coordinator)).directEur).toBe('10.00');
  });

  it('gives a rounding difference when the displayed rows exceed their total', async () => {
    const { project, coordinator } = await setUpProject();
    const item = { amount: '100.00', currency: 'SEK', fxRate: '0.08765' };
    await createCostItem(coordinator, project, item);
    await createCostItem(coordinator, project, item);
    expect(await getStatement(project, coordinator)).toMatchObject({
      otherGoodsEur: '17.53',
      breakdown: {
        costItems: [{ amountEur: '8.77' }, { amountEur: '8.77' }],
        roundingEur: { otherGoods: '-0.01' },
      },
    });
  });
});

describe('expense reports', () => {
  it("adds an approved report's rounded total to travel", async () => {
    const { project, coordinator, traveller, trip } = await setUpTrip();
    const item = { amount: '100.00', currency: 'SEK', fxRate: '0.08765' };
    await createApprovedReport(trip, traveller, coordinator, [createExpenseItem(item)]);
    await createCostItem(coordinator, project, { ...item, category: 'travel' });
    expect((await getStatement(project, coordinator)).travelEur).toBe('17.54');
  });

  it('counts a report in the period in which its trip ends', async () => {
    const dates = { startDate: '2026-12-30', endDate: '2027-01-02' };
    const { project, coordinator, traveller, trip } = await setUpTrip(dates);
    const items = [createExpenseItem({ date: '2026-12-30' })];
    await createApprovedReport(trip, traveller, coordinator, items);
    const statements = [
      await getStatement(project, coordinator, 1),
      await getStatement(project, coordinator, 2),
    ];
    expect(statements.map(({ travelEur }) => travelEur)).toEqual(['0.00', '100.00']);
  });

  it('values a submitted report beside the figures, not in them', async () => {
    const { project, coordinator, traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    expect(await getStatement(project, coordinator)).toMatchObject({
      travelEur: '0.00',
      unapproved: { expenseReports: { count: 1, valueEur: '100.00' } },
    });
  });

  it("ignores a removed traveller's draft", async () => {
    const { project, coordinator, traveller, trip } = await setUpTrip();
    await createDraftReport(trip, traveller);
    await sendTripUpdate(coordinator, trip, { travellerIds: [coordinator.id] }).expect(200);
    expect((await getStatement(project, coordinator)).unapproved.expenseReports.count).toBe(0);
  });
});
