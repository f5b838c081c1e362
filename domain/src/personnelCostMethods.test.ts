import fc from 'fast-check';
import { getYearRange, shiftDate } from './dateRange';
import { Fraction } from './fraction';
import { calculatePersonnelCost } from './personnelCost';
import { proposeCostEntrySplit, sumCostsInPeriod } from './personnelCostEntries';
import {
  calculatePersonnelClaim,
  PERSONNEL_COST_METHODS,
  type PersonnelClaimInput,
} from './personnelCostMethods';
import type { Employment, WorkingTime } from './workingTime';

const YEAR = getYearRange(2026);
const FIRST_HALF = { startDate: '2026-01-01', endDate: '2026-06-30' };
const SECOND_HALF = { startDate: '2026-07-01', endDate: '2026-12-31' };

function createWorkingTime(...employments: Employment[]): WorkingTime {
  return { employments, parentalLeaves: [] };
}

function createHours(hours: string, date = '2026-03-02') {
  return [{ date, hours }];
}

function createInput(overrides: Partial<PersonnelClaimInput> = {}): PersonnelClaimInput {
  return {
    period: YEAR,
    workingTime: createWorkingTime(),
    costEntries: [{ ...YEAR, costEur: '64500.00' }],
    approvedHours: createHours('16'),
    ...overrides,
  };
}

describe('the annual method', () => {
  const calculateClaim = (overrides?: Partial<PersonnelClaimInput>) =>
    calculatePersonnelClaim('annual', createInput(overrides));

  it('claims 600.00 for 16 hours at 64,500.00 a year', () => {
    expect(calculateClaim().totalEur.toFixed(2)).toBe('600.00');
  });

  it("divides a half-time person's costs by 107.5", () => {
    const claim = calculateClaim({
      workingTime: createWorkingTime({ ...YEAR, workingTimeFactor: '0.5' }),
      costEntries: [{ ...YEAR, costEur: '30000' }],
      approvedHours: createHours('800'),
    });
    expect(claim.totalEur.toFixed(2)).toBe('27906.98');
  });

  it('uses one rate per calendar year', () => {
    const claim = calculateClaim({
      period: { startDate: '2026-01-01', endDate: '2027-06-30' },
      costEntries: [
        { ...YEAR, costEur: '64500' },
        { ...getYearRange(2027), costEur: '86000' },
      ],
      approvedHours: [...createHours('8'), ...createHours('8', '2027-03-01')],
    });
    expect(claim.lines.map((line) => line.resultEur.toFixed(2))).toEqual(['300.00', '400.00']);
  });

  it('uses only the entries that overlap the period', () => {
    const costEntries = [
      { ...FIRST_HALF, costEur: '21500' },
      { ...SECOND_HALF, costEur: '99999' },
    ];
    const [line] = calculateClaim({ period: FIRST_HALF, costEntries }).lines;
    expect(line?.dailyRateEur.toFixed(2)).toBe('200.00');
  });

  it('never asks for a split', () => {
    expect(calculateClaim({ period: FIRST_HALF }).entriesToSplit).toEqual([]);
  });
});

describe('the reporting period method', () => {
  const calculateClaim = (overrides?: Partial<PersonnelClaimInput>) =>
    calculatePersonnelClaim('reportingPeriod', createInput(overrides));

  it('gives a rate of 278.81 for 75,000 over 269 days (AGA page 54)', () => {
    const [line] = calculateClaim({
      period: { startDate: '2026-01-01', endDate: '2027-06-30' },
      workingTime: createWorkingTime(
        { ...FIRST_HALF, workingTimeFactor: '0.5' },
        { startDate: '2026-07-01', workingTimeFactor: '1' },
      ),
      costEntries: [
        { ...YEAR, costEur: '45000' },
        { startDate: '2027-01-01', endDate: '2027-06-30', costEur: '30000' },
      ],
    }).lines;
    expect(line?.dailyRateEur.toFixed(2)).toBe('278.81');
  });

  it('multiplies the unrounded rate, unlike AGA page 63', () => {
    const claim = calculateClaim({
      period: FIRST_HALF,
      costEntries: [{ ...FIRST_HALF, costEur: '18000' }],
      approvedHours: createHours('480'),
    });
    expect(claim.totalEur.toFixed(2)).toBe('10046.51');
  });

  it('rounds the days once, over the period', () => {
    const approvedHours = [...createHours('2'), ...createHours('2', '2026-04-01')];
    expect(calculateClaim({ approvedHours }).lines[0]?.claimedDays.toFixed(2)).toBe('0.50');
  });

  it('prorates a month that crosses the boundary', () => {
    const claim = calculateClaim({
      period: { startDate: '2026-03-16', endDate: '2026-12-31' },
      costEntries: [{ startDate: '2026-03-01', endDate: '2026-03-31', costEur: '3000' }],
      approvedHours: createHours('8', '2026-03-16'),
    });
    expect(claim).toMatchObject({ lines: [{ costsEur: Fraction.from(1500) }], entriesToSplit: [] });
  });

  it('proposes a split of a longer entry by working time', () => {
    const workingTime = createWorkingTime(
      { ...FIRST_HALF, workingTimeFactor: '0.5' },
      { ...SECOND_HALF, workingTimeFactor: '1' },
    );
    const [split] = calculateClaim({ period: FIRST_HALF, workingTime }).entriesToSplit;
    expect(split?.proposedEntries).toEqual([
      { ...FIRST_HALF, costEur: '21500.00' },
      { ...SECOND_HALF, costEur: '43000.00' },
    ]);
  });

  it('asks for no split from a person without hours in the period', () => {
    expect(calculateClaim({ period: SECOND_HALF }).entriesToSplit).toEqual([]);
  });
});

describe.each(PERSONNEL_COST_METHODS)('uncovered hours under the %s method', (method) => {
  it.each<[string, Partial<PersonnelClaimInput>]>([
    ['noCostEntry', { costEntries: [{ ...SECOND_HALF, costEur: '100' }] }],
    [
      'noEmployment',
      { workingTime: createWorkingTime({ ...SECOND_HALF, workingTimeFactor: '1' }) },
    ],
    ['noDeclarableDays', { workingTime: { employments: [], parentalLeaves: [YEAR] } }],
  ])('are reported as %s, and not claimed', (reason, overrides) => {
    expect(calculatePersonnelClaim(method, createInput(overrides))).toMatchObject({
      lines: [],
      uncoveredHours: [{ date: '2026-03-02', hours: '16', reason }],
    });
  });
});

describe('properties', () => {
  const createHundredths = (min: number, max: number) =>
    fc.integer({ min, max }).map((count) => Fraction.from(count).divide(100).toFixed(2));
  const dates = fc.integer({ min: 0, max: 364 }).map((index) => shiftDate('2026-01-01', index));
  const ranges = fc
    .tuple(dates, dates)
    .map(([first, second]) =>
      first < second
        ? { startDate: first, endDate: second }
        : { startDate: second, endDate: first },
    );
  const costs = createHundredths(0, 20_000_000);
  const costEntries = fc.tuple(ranges, costs).map(([range, costEur]) => ({ ...range, costEur }));
  const employments = fc
    .tuple(ranges, createHundredths(1, 100))
    .map(([range, workingTimeFactor]) => ({ ...range, workingTimeFactor }));
  const workingTimes = fc.record({
    employments: fc.array(employments, { maxLength: 1 }),
    parentalLeaves: fc.array(ranges, { maxLength: 2 }),
  });

  it('gives a full-time person annual cost / 215 x hours / 8 in any period', () => {
    const property = fc.property(
      ranges,
      costs,
      createHundredths(1, 172_000),
      (period, costEur, hours) => {
        const input = createInput({
          period,
          costEntries: [{ ...YEAR, costEur }],
          approvedHours: createHours(hours, period.startDate),
        });
        const { totalEur } = calculatePersonnelClaim('annual', input);
        return totalEur.isEqualTo(calculatePersonnelCost(costEur, hours));
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it.each(PERSONNEL_COST_METHODS)('claims nobody above their cost under %s', (method) => {
    const inputs = fc.record({
      period: ranges,
      workingTime: workingTimes,
      costEntries: fc.tuple(costEntries),
      approvedHours: fc.array(fc.record({ date: dates, hours: createHundredths(1, 100_000) })),
    });
    const property = fc.property(inputs, (input) => {
      const { totalEur } = calculatePersonnelClaim(method, input);
      return !totalEur.isGreaterThan(input.costEntries[0].costEur);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('proposes entries that add up to the split entry', () => {
    const property = fc.property(
      costEntries,
      ranges,
      workingTimes,
      (entry, period, workingTime) => {
        const proposedEntries = proposeCostEntrySplit(entry, period, workingTime);
        return Fraction.sum(proposedEntries.map(({ costEur }) => costEur)).isEqualTo(entry.costEur);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it("shares an entry's whole cost between two adjacent periods", () => {
    const property = fc.property(costEntries, dates, workingTimes, (entry, date, workingTime) => {
      const shares = [
        { startDate: '2025-01-01', endDate: date },
        { startDate: shiftDate(date, 1), endDate: '2027-12-31' },
      ].map((period) => sumCostsInPeriod([entry], period, workingTime));
      return Fraction.sum(shares).isEqualTo(entry.costEur);
    });
    fc.assert(property, { seed: 1 });
  });
});
