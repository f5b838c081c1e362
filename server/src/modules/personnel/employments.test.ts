import { describe, expect, it } from 'vitest';
import { createAdministrator, type TestMember } from '../../../test/factories/accounts';
import { setAnnualCost } from '../../../test/factories/costs';
import {
  getEmploymentsPath,
  getPersonnelYear,
  getPersonnelYearPath,
  HALF_TIME,
  setCostEntries,
  setEmployments,
  setOutsideDays,
} from '../../../test/factories/personnel';
import { createPartnerAdministrator, createStaffMember } from '../../../test/factories/projects';
import { getStatement, markStatementReady } from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  recordDays,
  sendTimesheet,
  setUpTimesheet,
} from '../../../test/factories/timesheets';

const FIRST_HALF = { startDate: '2026-01-01', endDate: '2026-06-30', costEur: '32250.00' };
const JULY = { startDate: '2026-07-01', endDate: '2026-07-31', costEur: '6000.00' };

describe('employments', () => {
  it('are returned in date order, with their defaults', async () => {
    const administrator = await createAdministrator();
    const earlier = { startDate: '1998-09-01', endDate: '2019-12-31', workingTimeFactor: '1.0' };
    await setEmployments(administrator, administrator, { items: [HALF_TIME, earlier] });
    const response = await administrator.client.get(getEmploymentsPath(administrator));
    expect(response.body.items).toEqual([
      { ...earlier, workingTimeFactor: '1', hoursPerDay: '8' },
      { ...HALF_TIME, endDate: null, hoursPerDay: '8' },
    ]);
  });

  it.each([
    ['overlapping contracts', [HALF_TIME, { ...HALF_TIME, startDate: '2026-01-01' }]],
    ['an end before the start', [{ ...HALF_TIME, endDate: '2019-12-31' }]],
    ['a factor of 0', [{ ...HALF_TIME, workingTimeFactor: '0' }]],
    ['a factor above 1', [{ ...HALF_TIME, workingTimeFactor: '1.1' }]],
    ['a day of 0 hours', [{ ...HALF_TIME, hoursPerDay: '0' }]],
    ['a start that is no date', [{ ...HALF_TIME, startDate: 'soon' }]],
  ])('reject %s', async (_, items) => {
    const administrator = await createAdministrator();
    await administrator.client.put(getEmploymentsPath(administrator)).send({ items }).expect(422);
  });

  it('keep the parental leaves when a request omits them', async () => {
    const administrator = await createAdministrator();
    const parentalLeaves = [{ startDate: '2026-01-01', endDate: '2026-06-30' }];
    await setEmployments(administrator, administrator, { items: [], parentalLeaves });
    await setEmployments(administrator, administrator, { items: [HALF_TIME] });
    expect((await getPersonnelYear(administrator, administrator)).dayCap).toBe('54');
  });

  it('answer 409 for a stale version', async () => {
    const administrator = await createAdministrator();
    await setAnnualCost(administrator, administrator);
    const body = { items: [HALF_TIME], version: 0 };
    await administrator.client.put(getEmploymentsPath(administrator)).send(body).expect(409);
  });
});

describe('days on other grants', () => {
  it('answer 409 for a stale version', async () => {
    const administrator = await createAdministrator();
    await setOutsideDays(administrator, administrator, '10');
    const path = `${getPersonnelYearPath(administrator)}/outside-days`;
    await administrator.client.put(path).send({ days: '5', version: 0 }).expect(409);
  });
});

describe('cost entries', () => {
  it('give a rate from the days of their own dates', async () => {
    const administrator = await createAdministrator();
    const { rate } = await setCostEntries(administrator, administrator, [FIRST_HALF]);
    expect(rate).toMatchObject({
      divisorDays: '107.5',
      dailyRateEur: '300.00',
      isSingleFigure: false,
    });
  });

  it('give no rate for a year without employment', async () => {
    const administrator = await createAdministrator();
    await setEmployments(administrator, administrator, {
      items: [{ ...HALF_TIME, endDate: '2025-12-31' }],
    });
    expect((await setAnnualCost(administrator, administrator)).dailyRateEur).toBeNull();
  });

  it.each([
    ['an overlap', [FIRST_HALF, { ...JULY, startDate: '2026-06-30' }]],
    ['dates in another year', [{ ...JULY, endDate: '2027-01-31' }]],
    ['an end before the start', [{ ...JULY, endDate: '2026-06-30' }]],
  ])('reject %s', async (_, items) => {
    const administrator = await createAdministrator();
    const path = `${getPersonnelYearPath(administrator)}/cost-entries`;
    await administrator.client.put(path).send({ items }).expect(422);
  });
});

describe('the timesheet', () => {
  it('refuses hours above the pro-rata cap', async () => {
    const setup = await setUpTimesheet();
    await setEmployments(setup.coordinator, setup.member, { items: [HALF_TIME] });
    await recordDays(setup, 107);
    expect((await sendTimesheet(setup)).body.message).toBe(
      'The 107.5-day cap for 2026 is exceeded. You have 0.5 days (4 hours) left, counting all your projects.',
    );
  });

  it('counts days on grants outside the app as used', async () => {
    const setup = await setUpTimesheet();
    await setOutsideDays(setup.coordinator, setup.member, '214');
    expect((await sendTimesheet(setup)).body.code).toBe('DAY_CAP_EXCEEDED');
  });

  it("values hours at the employment's rate and hours per day", async () => {
    const setup = await setUpTimesheet();
    await setEmployments(setup.coordinator, setup.member, {
      items: [{ ...HALF_TIME, hoursPerDay: '4' }],
    });
    await setAnnualCost(setup.coordinator, setup.member, { annualCostEur: '32250' });
    expect(await createDraftTimesheet(setup)).toMatchObject({
      personnelCostEur: '1200.00',
      years: [{ usedDays: '4' }],
    });
  });

  it('converts another month date by date when a contract changes in it', async () => {
    const setup = await setUpTimesheet();
    const items = [
      { ...HALF_TIME, endDate: '2026-03-16' },
      { ...HALF_TIME, startDate: '2026-03-17', hoursPerDay: '4' },
    ];
    await setEmployments(setup.coordinator, setup.member, { items });
    await createDraftTimesheet(setup);
    const entries = createEntries(setup.workPackage, '2026-04-01', 4);
    const april = await createDraftTimesheet({ ...setup, entries });
    expect(april.years).toMatchObject([{ otherDays: '3', usedDays: '4' }]);
  });
});

describe('a ready statement', () => {
  async function setUpReadyStatement() {
    const setup = await setUpTimesheet({ periodEndMonths: [6, 36] });
    await setCostEntries(setup.coordinator, setup.member, [FIRST_HALF]);
    await createApprovedTimesheet(setup);
    await markStatementReady(setup.project, setup.coordinator);
    return setup;
  }

  it('returns to draft when the working time of its year changes', async () => {
    const { project, coordinator, member } = await setUpReadyStatement();
    await setEmployments(coordinator, member, { items: [HALF_TIME] });
    expect((await getStatement(project, coordinator)).status).toBe('draft');
  });

  it('stays ready after a parental leave in a later year', async () => {
    const { project, coordinator, member } = await setUpReadyStatement();
    const parentalLeaves = [{ startDate: '2027-01-01', endDate: '2027-03-31' }];
    await setEmployments(coordinator, member, { items: [], parentalLeaves });
    expect((await getStatement(project, coordinator)).status).toBe('ready');
  });

  it('stays ready after a payroll month outside its period', async () => {
    const { project, coordinator, member } = await setUpReadyStatement();
    await setCostEntries(coordinator, member, [FIRST_HALF, JULY]);
    expect((await getStatement(project, coordinator)).status).toBe('ready');
  });
});

describe('confidentiality', () => {
  async function requestStatuses({ client }: TestMember, person: TestMember) {
    const yearPath = getPersonnelYearPath(person);
    const getStatuses = (responses: { status: number }[]) => responses.map(({ status }) => status);
    return {
      reads: getStatuses([
        await client.get(getEmploymentsPath(person)),
        await client.get(yearPath),
      ]),
      writes: getStatuses([
        await client.put(getEmploymentsPath(person)).send({ items: [] }),
        await client.put(`${yearPath}/cost-entries`).send({ items: [] }),
        await client.put(`${yearPath}/outside-days`).send({ days: '1' }),
      ]),
    };
  }
  const ALL_FORBIDDEN = { reads: [403, 403], writes: [403, 403, 403] };

  it('lets a person read their own record but not change it', async () => {
    const { member } = await setUpTimesheet();
    expect(await requestStatuses(member, member)).toEqual({ ...ALL_FORBIDDEN, reads: [200, 200] });
  });

  it('hides a record from a supervisor', async () => {
    const { project, coordinator, member } = await setUpTimesheet();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    expect(await requestStatuses(supervisor, member)).toEqual(ALL_FORBIDDEN);
  });

  it("hides a partner's record from the coordinator", async () => {
    const { project, coordinator } = await setUpTimesheet();
    const partner = await createPartnerAdministrator(project);
    expect(await requestStatuses(coordinator, partner)).toEqual(ALL_FORBIDDEN);
  });

  it("answers 404 for another organisation's member under one's own organisation", async () => {
    const administrator = await createAdministrator();
    const outsider = { ...(await createAdministrator()), orgId: administrator.orgId };
    expect(await requestStatuses(administrator, outsider)).toEqual({
      reads: [404, 404],
      writes: [404, 404, 404],
    });
  });
});
