import { afterEach, expect, it, vi } from 'vitest';
import { getMonthNumberOfDate, getProjectMonth } from './calendar';

afterEach(() => vi.unstubAllEnvs());

it('runs a month from mid-month to mid-month when the project starts mid-month', () => {
  expect(getProjectMonth('2022-03-15', 22)).toEqual({
    number: 22,
    key: '2023-12',
    startDate: '2023-12-15',
    endDate: '2024-01-14',
  });
});

it('leaves no gap after a short month when the project starts on the 31st', () => {
  expect([1, 2, 3].map((number) => getProjectMonth('2026-01-31', number))).toMatchObject([
    { startDate: '2026-01-31', endDate: '2026-02-27' },
    { startDate: '2026-02-28', endDate: '2026-03-30' },
    { startDate: '2026-03-31', endDate: '2026-04-29' },
  ]);
});

it.each([
  ['2022-03-14', 0],
  ['2022-03-15', 1],
  ['2022-04-14', 1],
  ['2022-04-15', 2],
])('finds %s in project month %d', (date, expected) => {
  expect(getMonthNumberOfDate('2022-03-15', date)).toBe(expected);
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('gives the same dates in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(getProjectMonth('2026-03-01', 1)).toMatchObject({
    startDate: '2026-03-01',
    endDate: '2026-03-31',
  });
});
