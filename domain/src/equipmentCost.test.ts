import fc from 'fast-check';
import { getYearRange, shiftDate } from './dateRange';
import { calculateDepreciation, type Equipment } from './equipmentCost';
import { Fraction } from './fraction';

const EQUIPMENT: Equipment = {
  priceEur: '300000',
  usefulLifeMonths: 36,
  usageShare: '0.5',
  startDate: '2026-07-01',
  endDate: '2031-12-31',
};

it('claims 25,000 for 6 months at 50% of 100,000 a year (AGA page 98)', () => {
  expect(calculateDepreciation(EQUIPMENT, getYearRange(2026)).costEur.toFixed(2)).toBe('25000.00');
});

it.each([
  ['before its use', 2025, '0'],
  ['in a whole period', 2027, '12'],
  ['where its useful life ends', 2029, '6'],
  ['after its useful life', 2030, '0'],
])('counts the months used %s', (_name, year, expectedMonths) => {
  const { monthsUsed } = calculateDepreciation(EQUIPMENT, getYearRange(year));
  expect(monthsUsed.toDecimalString(2)).toBe(expectedMonths);
});

it('stops counting when its use ends', () => {
  const equipment = { ...EQUIPMENT, endDate: '2027-02-15' };
  expect(calculateDepreciation(equipment, getYearRange(2027)).monthsUsed.toFixed(1)).toBe('1.5');
});

it("spreads exactly the project's share of the price over any two periods", () => {
  const property = fc.property(fc.integer({ min: 0, max: 2000 }), (dayCount) => {
    const boundaryDate = shiftDate('2026-01-01', dayCount);
    const costs = [
      { startDate: '2026-01-01', endDate: boundaryDate },
      { startDate: shiftDate(boundaryDate, 1), endDate: '2031-12-31' },
    ].map((period) => calculateDepreciation(EQUIPMENT, period).costEur);
    return Fraction.sum(costs).isEqualTo(150000);
  });
  fc.assert(property, { seed: 1 });
});
