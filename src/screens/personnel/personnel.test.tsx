import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { partnerDetails } from '../../../dev/fakeServer/handlers/people';
import {
  getPersonnelRecord,
  updatePersonnelRecord,
} from '../../../dev/fakeServer/handlers/personnelRecords';
import { createAdministrator, ORGANISATION } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { createStatement } from '../../../test/factories/reports';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  selectDate,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

const YEAR = { startDate: '2026-01-01', endDate: '2026-12-31' };
const YEAR_COSTS = { ...YEAR, costEur: '30000.00' };
const JANUARY = { startDate: '2026-01-01', endDate: '2026-01-31', costEur: '5000.00' };
const HALF_TIME = {
  startDate: '2025-01-01',
  endDate: null,
  workingTimeFactor: '0.5',
  hoursPerDay: '8',
};
const HALF_TIME_RECORD = { workingTime: { employments: [HALF_TIME], parentalLeaves: [] } };

describe('Contracts and costs', () => {
  async function openRecord(record: Parameters<typeof updatePersonnelRecord>[1], link?: string) {
    const user = createAdministrator();
    updatePersonnelRecord(user.id, record);
    await renderApp({ user, link: link ?? `personnel-details?userId=${user.id}&year=2026` });
    return user;
  }

  it("divides the one-field annual cost by a half-time person's days", async () => {
    await openRecord(HALF_TIME_RECORD, 'personnel-rates');
    await pressButton(/^Marta Lind/);
    await fillField('Annual personnel costs', '30 000');
    expect(screen.getByText('€279.07')).toBeOnTheScreen();
  });

  it('opens in place of the one-field form for costs by month', async () => {
    await openRecord({ costEntries: [JANUARY] }, 'personnel-rates');
    await pressButton(/^Marta Lind/);
    expect(await screen.findByRole('button', { name: 'Jan 2026, €5,000.00' })).toBeOnTheScreen();
  });

  it('shows the rate that a new contract gives', async () => {
    await openRecord({ costEntries: [YEAR_COSTS] });
    await pressButton('Add contract');
    await fillField('Working time', '50');
    await pressButton('Save contract');
    expect(await screen.findByText('€30,000.00 ÷ 107.5 days')).toBeOnTheScreen();
  });

  it('refuses a contract that overlaps another', async () => {
    await openRecord(HALF_TIME_RECORD);
    await pressButton('Add contract');
    await selectDate('First day', '2026-03-01');
    await pressButton('Save contract');
    expect(
      await screen.findByText(/^This overlaps the contract from 1 Jan 2025/),
    ).toBeOnTheScreen();
  });

  it('deletes a contract after a confirmation', async () => {
    await openRecord(HALF_TIME_RECORD);
    await pressButton(/^50% of full time/);
    await pressButton('Delete contract');
    await pressSheetButton('Delete contract');
    expect(await screen.findByText('0 of 215 days')).toBeOnTheScreen();
  });

  it('lowers the cap by a parental leave', async () => {
    await openRecord({});
    await pressButton('Add leave');
    await selectDate('First day', '2026-01-01');
    await selectDate('Last day', '2026-06-30');
    await pressButton('Save leave');
    expect(await screen.findByText('0 of 107.5 days')).toBeOnTheScreen();
  });

  it('adds costs for the first month without any', async () => {
    const user = await openRecord({ costEntries: [JANUARY] });
    await pressButton('Add costs');
    await fillField('Personnel costs', '5.100,50');
    await pressButton('Save cost entry');
    expect(getPersonnelRecord(user.id).costEntries).toEqual([
      JANUARY,
      { startDate: '2026-02-01', endDate: '2026-02-28', costEur: '5100.50' },
    ]);
  });

  it('saves the proposed split with one tap', async () => {
    const proposedEntries = [
      { ...YEAR, endDate: '2026-06-30', costEur: '15000.00' },
      { ...YEAR, startDate: '2026-07-01', costEur: '15000.00' },
    ];
    const split = { projectAcronym: 'GRIDX', periodIndex: 1, entry: YEAR_COSTS, proposedEntries };
    const user = await openRecord({ costEntries: [YEAR_COSTS], proposedSplits: [split] });
    await pressButton('Split as proposed');
    expect(getPersonnelRecord(user.id).costEntries).toEqual(proposedEntries);
  });

  it('does not overwrite days on other grants that were changed somewhere else', async () => {
    const user = await openRecord({});
    await pressButton(/^Days outside Consorta/);
    await fillField('Days declared in 2026', '5');
    updatePersonnelRecord(user.id, { outsideDaysByYear: { 2026: '20' } });
    await pressButton('Save days');
    await screen.findByText('Changed somewhere else');
    expect(getPersonnelRecord(user.id).outsideDaysByYear).toEqual({ 2026: '20' });
  });

  it('warns when days on other grants exceed the cap', async () => {
    await openRecord(HALF_TIME_RECORD);
    await pressButton(/^Days outside Consorta/);
    await fillField('Days declared in 2026', '110');
    await pressButton('Save days');
    expect(await screen.findByText('2.5 days above the cap')).toBeOnTheScreen();
  });
});

describe('Partner details', () => {
  async function openPartner(details: Partial<Schema<'Partner'>> = {}) {
    const user = createAdministrator();
    const project = createProject(user);
    partnerDetails.set(ORGANISATION.id, details);
    await renderApp({ user, link: `partners?projectId=${project.id}` });
    await pressButton(/^1. Nordvik Energy/);
  }

  it('sends a typed percentage as a ratio', async () => {
    await openPartner();
    await pressButton('Funding rate, 100%');
    await fillField('Funding rate', '70');
    await pressButton('Save details');
    expect(partnerDetails.get(ORGANISATION.id)?.fundingRate).toBe('0.7');
  });

  it('names the length of a PIC', async () => {
    await openPartner();
    await pressButton('PIC, Not entered');
    await fillField('PIC', '12345678');
    await pressButton('Save PIC');
    expect(await screen.findByText('A PIC has exactly 9 digits.')).toBeOnTheScreen();
  });

  it("shows the other method's result", async () => {
    const result = { hasMissingRates: false, entriesToSplitCount: 0 };
    fakeServer.setResponse('get', '/projects/{projectId}/partners/{orgId}/method-comparison', {
      items: [
        {
          periodId: 'period-1',
          periodIndex: 1,
          annual: { ...result, personnelEur: '5337.00' },
          reportingPeriod: { ...result, personnelEur: '5400.00' },
        },
      ],
    });
    await openPartner();
    expect(await screen.findByLabelText('Per reporting period, €5,400.00')).toBeOnTheScreen();
  });

  it('changes the method after a confirmation', async () => {
    await openPartner();
    await pressControl('radio', /^Per reporting period/);
    await pressSheetButton('Change method');
    expect(await screen.findByRole('radio', { name: /^Per reporting period/ })).toBeChecked();
  });

  it('disables the other method once a period is submitted', async () => {
    await openPartner({ isMethodFixed: true });
    expect(await screen.findByRole('radio', { name: /^Per reporting period/ })).toBeDisabled();
  });
});

describe('How this is calculated', () => {
  const ROW: Schema<'StatementPersonnelRow'> = {
    userId: 'user-2',
    displayName: 'Jonas Weber',
    year: 2026,
    hours: '800',
    dayEquivalents: '100',
    dailyRateEur: '279.07',
    amountEur: '27906.98',
    uncoveredReason: null,
    calculation: {
      ...YEAR,
      method: 'annual',
      costEntries: [{ ...YEAR_COSTS, countedEur: '30000.00' }],
      costsEur: '30000.00',
      workingTime: [{ ...YEAR, months: '12', workingTimeFactor: '0.5' }],
      parentalLeaves: [],
      divisorDays: '107.5',
      dayLengths: [{ hours: '800', hoursPerDay: '8' }],
      claimedDays: '100',
    },
  };

  async function openCalculation(row: Schema<'StatementPersonnelRow'>) {
    const user = createAdministrator();
    const project = createProject(user);
    for (const period of project.periods) {
      const { breakdown } = createStatement(period);
      createStatement(period, { breakdown: { ...breakdown, personnel: [row] } });
    }
    const query = `projectId=${project.id}&periodId=${project.periods[0]?.id}&orgId=${ORGANISATION.id}`;
    await renderApp({ user, link: `statement-breakdown?${query}&line=personnel` });
    await pressButton(/^Jonas Weber/);
  }

  it('puts the calculation into words', async () => {
    await openCalculation(ROW);
    const sentence =
      'Jonas Weber cost €30,000.00 for a maximum of 107.5 days, which is €279.07 a day. We claim 100 days from approved timesheets, so the cost is €27,906.98.';
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  });

  it('says why hours have no rate', async () => {
    const missingFigures = { dailyRateEur: null, amountEur: null, calculation: null };
    await openCalculation({ ...ROW, ...missingFigures, uncoveredReason: 'noEmployment' });
    expect(await screen.findByText('No contract covers their dates.')).toBeOnTheScreen();
  });
});
