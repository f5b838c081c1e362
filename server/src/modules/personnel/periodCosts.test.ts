import { describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/factories/accounts';
import { setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import {
  getPersonnelYear,
  HALF_TIME,
  setCostEntries,
  setEmployments,
  setOutsideDays,
} from '../../../test/factories/personnel';
import { createPartnerAdministrator, createWorkPackage } from '../../../test/factories/projects';
import {
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createEntries,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';
import { loadPersonnelCosts } from './periodCosts';

type Setup = Awaited<ReturnType<typeof setUpTimesheet>>;

/** Spreads the hours over one month, at 20 hours a day. */
function approveHours(setup: Setup, startDate: string, hours: number) {
  const entries = createEntries(setup.workPackage, startDate, hours, 20);
  return createApprovedTimesheet({ ...setup, entries });
}

async function sendMarkReady({ project, coordinator }: Setup) {
  const { totalEur } = await getStatement(project, coordinator);
  return coordinator.client
    .post(`${getStatementPath(project, coordinator.orgId)}/mark-ready`)
    .send({ expectedTotalEur: totalEur });
}

describe('the annual method', () => {
  it('gives 27,906.98 to a half-time person who costs 30,000 and works 100 days', async () => {
    const setup = await setUpTimesheet();
    await setEmployments(setup.coordinator, setup.member, { items: [HALF_TIME] });
    await setAnnualCost(setup.coordinator, setup.member, { annualCostEur: '30000' });
    await approveHours(setup, '2026-01-01', 400);
    await approveHours(setup, '2026-02-01', 400);
    expect((await getStatement(setup.project, setup.coordinator)).personnelEur).toBe('27906.98');
  });

  it('keeps every step of the calculation in the submitted statement', async () => {
    const setup = await setUpTimesheet();
    const { project, coordinator, member } = setup;
    await setEmployments(coordinator, member, { items: [HALF_TIME] });
    await setAnnualCost(coordinator, member, { annualCostEur: '30000' });
    await createApprovedTimesheet(setup);
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await setEmployments(coordinator, member, { items: [] });
    const [row] = (await getStatement(project, coordinator)).breakdown.personnel;
    expect(row?.calculation).toMatchObject({
      costsEur: '30000.00',
      workingTime: [{ months: '12', workingTimeFactor: '0.5' }],
      divisorDays: '107.5',
      dayLengths: [{ hours: '16', hoursPerDay: '8' }],
      claimedDays: '2',
    });
  });

  it('values only the dates of a month that a cost entry covers', async () => {
    const setup = await setUpTimesheet();
    const entry = { startDate: '2026-01-01', endDate: '2026-03-16', costEur: '13650' };
    await setCostEntries(setup.coordinator, setup.member, [entry]);
    await createApprovedTimesheet(setup);
    expect(
      (await getStatement(setup.project, setup.coordinator)).breakdown.personnel,
    ).toMatchObject([
      { hours: '8', amountEur: '300.00' },
      { hours: '8', amountEur: null, uncoveredReason: 'noCostEntry' },
    ]);
  });

  it("shares a person's days and cost among the work packages", async () => {
    const setup = await setUpTimesheet();
    const { project, coordinator, member } = setup;
    const secondWorkPackage = await createWorkPackage(project, { number: 2 });
    await setAnnualCost(coordinator, member);
    const entries = [...setup.entries, ...createEntries(secondWorkPackage, '2026-03-02', 4)];
    await createApprovedTimesheet({ ...setup, entries });
    const period = { projectId: project.id, startDate: '2026-01-01', endDate: '2026-12-31' };
    const [person] = await loadPersonnelCosts(pool, period, [member.orgId]);
    const share = person?.workPackages.find((item) => item.workPackageId === secondWorkPackage.id);
    expect([share?.days.toFixed(2), share?.costEur.toFixed(2)]).toEqual(['0.50', '150.00']);
  });
});

describe('marking ready', () => {
  it('is blocked by hours outside any employment', async () => {
    const setup = await setUpTimesheet();
    await setAnnualCost(setup.coordinator, setup.member);
    await createApprovedTimesheet(setup);
    await setEmployments(setup.coordinator, setup.member, {
      items: [{ ...HALF_TIME, startDate: '2026-03-17' }],
    });
    expect((await sendMarkReady(setup)).status).toBe(422);
  });

  it('is blocked by a person above their annual cap', async () => {
    const setup = await setUpTimesheet();
    await setAnnualCost(setup.coordinator, setup.member);
    await createApprovedTimesheet(setup);
    await setOutsideDays(setup.coordinator, setup.member, '213.5');
    expect((await sendMarkReady(setup)).status).toBe(422);
  });
});

describe('the reporting period method', () => {
  /** 17.79 days in a period of six months, with one cost figure for the whole year. */
  async function setUpPeriodMethod() {
    const setup = await setUpTimesheet({ periodEndMonths: [6, 36] });
    await updatePartner(setup.project, setup.coordinator, {
      personnelCostMethod: 'reportingPeriod',
    });
    await setAnnualCost(setup.coordinator, setup.member);
    const entries = [
      ...createEntries(setup.workPackage, '2026-03-01', 136),
      { date: '2026-03-20', wpId: setup.workPackage.id, hours: '6.32' },
    ];
    await createApprovedTimesheet({ ...setup, entries });
    return setup;
  }

  function requestComparison({ project, coordinator }: Setup, viewer: TestMember) {
    return viewer.client.get(
      `/projects/${project.id}/partners/${coordinator.orgId}/method-comparison`,
    );
  }

  it("blocks ready while a cost entry crosses the period's end", async () => {
    expect((await sendMarkReady(await setUpPeriodMethod())).status).toBe(422);
  });

  it('claims days rounded to the half day once the proposed split is saved', async () => {
    const { project, coordinator, member } = await setUpPeriodMethod();
    const { proposedSplits } = await getPersonnelYear(coordinator, member);
    await setCostEntries(
      coordinator,
      member,
      proposedSplits.flatMap((split) => split.proposedEntries),
    );
    expect((await markStatementReady(project, coordinator)).personnelEur).toBe('5400.00');
  });

  it("is compared with the annual method for the partner's administrators", async () => {
    const setup = await setUpPeriodMethod();
    expect((await requestComparison(setup, setup.coordinator)).body.items).toMatchObject([
      {
        periodIndex: 1,
        annual: { personnelEur: '5337.00', entriesToSplitCount: 0 },
        reportingPeriod: { personnelEur: '5400.00', entriesToSplitCount: 1 },
      },
    ]);
  });

  it('is not compared for staff', async () => {
    const setup = await setUpTimesheet();
    await requestComparison(setup, setup.member).expect(403);
  });

  it("is not compared for another partner's administrator", async () => {
    const setup = await setUpTimesheet();
    await requestComparison(setup, await createPartnerAdministrator(setup.project)).expect(403);
  });
});
