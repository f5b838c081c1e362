import { formatDateRange, formatMonthRange, formatProjectMonth, listDates } from './calendar';

it.each([
  ['2026-10-05', '2026-10-05', '5 Oct 2026'],
  ['2026-10-05', '2026-10-07', '5–7 Oct 2026'],
  ['2026-09-30', '2026-10-02', '30 Sep – 2 Oct 2026'],
  ['2026-12-15', '2027-01-14', '15 Dec 2026 – 14 Jan 2027'],
])('formats %s to %s as %p', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it('names whole months without their days', () => {
  expect(formatMonthRange({ startDate: '2025-09-01', endDate: '2026-08-31' })).toBe(
    'Sep 2025 – Aug 2026',
  );
});

it('names the days of a project month that starts mid-month', () => {
  expect(formatProjectMonth({ startDate: '2022-03-15', endDate: '2022-04-14' })).toBe(
    '15 Mar – 14 Apr 2022',
  );
});

it('lists both ends of a range', () => {
  expect(listDates({ startDate: '2026-02-28', endDate: '2026-03-01' })).toEqual([
    '2026-02-28',
    '2026-03-01',
  ]);
});
