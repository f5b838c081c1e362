import type { DateRange } from './dateRange';
import {
  calculateAnnualDayCap,
  calculateMaxDeclarableDays,
  convertHoursToDays,
  roundToHalfDay,
  type Employment,
} from './workingTime';

const FULL_TIME: Employment = { startDate: '2020-01-01', workingTimeFactor: '1' };
const HALF_TIME: Employment = { ...FULL_TIME, workingTimeFactor: '0.5' };

function createWorkingTime(employments: Employment[] = [], parentalLeaves: DateRange[] = []) {
  return { employments, parentalLeaves };
}

describe('maximum declarable days from January 2023', () => {
  const springLeave = { startDate: '2023-03-01', endDate: '2023-06-30' };

  it.each([
    ['6 months full time (AGA page 53)', createWorkingTime([FULL_TIME]), '2023-06-30', '107.5'],
    ['6 months at 0.5 (AGA page 53)', createWorkingTime([HALF_TIME]), '2023-06-30', '54'],
    [
      'a person hired on 16 January (AGA page 53)',
      createWorkingTime([{ ...FULL_TIME, startDate: '2023-01-16' }]),
      '2023-03-31',
      '45',
    ],
    [
      '6 months at 0.5, then 12 full time (AGA page 54)',
      createWorkingTime([
        { ...HALF_TIME, endDate: '2023-06-30' },
        { ...FULL_TIME, startDate: '2023-07-01' },
      ]),
      '2024-06-30',
      '269',
    ],
    [
      '14 months with 4 on parental leave (AGA page 55)',
      createWorkingTime([FULL_TIME], [springLeave]),
      '2024-02-29',
      '179',
    ],
    [
      'overlapping leaves, each day deducted once',
      createWorkingTime([FULL_TIME], [springLeave, { ...springLeave, startDate: '2023-05-01' }]),
      '2024-02-29',
      '179',
    ],
    [
      'a person who left earlier',
      createWorkingTime([{ ...FULL_TIME, endDate: '2022-12-31' }]),
      '2023-12-31',
      '0',
    ],
  ])('of %s', (_name, workingTime, endDate, expectedDays) => {
    const days = calculateMaxDeclarableDays(workingTime, [{ startDate: '2023-01-01', endDate }]);
    expect(days.toDecimalString(4)).toBe(expectedDays);
  });
});

describe('the annual day cap', () => {
  it('is 215 without any employment', () => {
    expect(calculateAnnualDayCap(createWorkingTime(), 2026).toFixed(1)).toBe('215.0');
  });

  it('is 107.5 at half time', () => {
    expect(calculateAnnualDayCap(createWorkingTime([HALF_TIME]), 2026).toFixed(1)).toBe('107.5');
  });

  it('stays 215 when a new contract starts on a 31st', () => {
    const workingTime = createWorkingTime([
      { ...FULL_TIME, endDate: '2026-01-30' },
      { ...FULL_TIME, startDate: '2026-01-31' },
    ]);
    expect(calculateAnnualDayCap(workingTime, 2026).toFixed(1)).toBe('215.0');
  });
});

describe('days from hours', () => {
  it.each([
    ['17.79', '18'],
    ['17.64', '17.5'],
    ['17.25', '17.5'],
  ])('rounds %s days to %s (AGA page 210)', (days, expectedDays) => {
    expect(roundToHalfDay(days).toDecimalString(2)).toBe(expectedDays);
  });

  it('leaves 2 hours as 0.25 days (AGA page 209)', () => {
    const days = convertHoursToDays(createWorkingTime(), [{ date: '2026-03-02', hours: '2' }]);
    expect(days.toDecimalString(4)).toBe('0.25');
  });

  it("uses each date's hours per day (AGA page 211)", () => {
    const workingTime = createWorkingTime([
      { ...FULL_TIME, endDate: '2026-06-30' },
      { ...FULL_TIME, startDate: '2026-07-01', hoursPerDay: '7' },
    ]);
    const days = convertHoursToDays(workingTime, [
      { date: '2026-06-30', hours: '800' },
      { date: '2026-07-01', hours: '280' },
    ]);
    expect(days.toDecimalString(4)).toBe('140');
  });
});
