import fc from 'fast-check';
import {
  calculateTimesheetCost,
  findLimitViolation,
  findWorkPackageViolation,
  type TimesheetEntry,
} from './timesheetRules';

const DATE = '2026-03-16';
const YEAR = { startDate: '2026-01-01', endDate: '2026-12-31' };

function createEntry(hours: string | number, date = DATE, wpId = 'wp-1'): TimesheetEntry {
  return { date, wpId, hours: String(hours) };
}

function findViolation(
  entries: TimesheetEntry[],
  {
    previousEntries = [] as TimesheetEntry[],
    dayCap = '215',
    yearHours = 0,
    dateHours = 0,
    hoursPerDay = '8',
  } = {},
) {
  const dayLengths = [{ ...YEAR, hoursPerDay }];
  const previous = {
    entries: previousEntries,
    years: [{ year: 2026, dayCap, otherDays: String(yearHours / 8), dayLengths }],
    otherHoursByDate: { [DATE]: String(dateHours) },
  };
  return findLimitViolation(entries, previous, (date) => date);
}

describe('findLimitViolation', () => {
  it('accepts exactly 24 hours in a day', () => {
    expect(findViolation([createEntry(16)], { dateHours: 8 })).toBeUndefined();
  });

  it("sums a day's work packages", () => {
    const entries = [createEntry(12), createEntry('12.01', DATE, 'wp-2')];
    expect(findViolation(entries)?.code).toBe('DAILY_LIMIT_EXCEEDED');
  });

  it('applies the given day cap', () => {
    expect(findViolation([createEntry(8)], { dayCap: '107.5', yearHours: 856 })?.message).toBe(
      'The 107.5-day cap for 2026 is exceeded. You have 0.5 days (4 hours) left, counting all your projects.',
    );
  });

  it("counts days at the employment's hours per day", () => {
    expect(
      findViolation([createEntry(8)], { yearHours: 1712, hoursPerDay: '7.5' })?.message,
    ).toContain('1 day (7.5 hours) left');
  });

  it("counts the timesheet's previous hours as used", () => {
    const options = { previousEntries: [createEntry(8)], yearHours: 1712 };
    expect(findViolation([createEntry('8.01')], options)?.message).toContain(
      '0 days (0 hours) left',
    );
  });

  it('never rejects an edit that lowers the hours', () => {
    const hours = fc.integer({ min: 0, max: 2000 });
    fc.assert(
      fc.property(hours, hours, hours, hours, (newHours, removedHours, yearHours, dateHours) => {
        const previousEntries = [createEntry(newHours + removedHours)];
        const options = { previousEntries, yearHours, dateHours };
        expect(findViolation([createEntry(newHours)], options)).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});

describe('findWorkPackageViolation', () => {
  it.each([
    [3, 'OUTSIDE_WORK_PACKAGE_MONTHS'],
    [4, undefined],
    [6, undefined],
    [7, 'OUTSIDE_WORK_PACKAGE_MONTHS'],
  ])('in month %i of a work package for months 4 to 6 gives %s', (monthNumber, expectedCode) => {
    const workPackages = [{ id: 'wp-1', number: 1, startMonth: 4, endMonth: 6 }];
    const violation = findWorkPackageViolation([createEntry(8)], monthNumber, workPackages);
    expect(violation?.code).toBe(expectedCode);
  });
});

describe('calculateTimesheetCost', () => {
  const rates = [{ ...YEAR, costsEur: '64500.00', divisorDays: '215', hoursPerDay: '8' }];

  it('values 16 hours at 64,500 a year as 600', () => {
    expect(calculateTimesheetCost([createEntry(16)], rates)?.toFixed(2)).toBe('600.00');
  });

  it('is undefined when a year with hours has no rate', () => {
    const entries = [createEntry(8, '2026-12-31'), createEntry(8, '2027-01-04')];
    expect(calculateTimesheetCost(entries, rates)).toBeUndefined();
  });
});
