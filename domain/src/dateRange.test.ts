import fc from 'fast-check';
import {
  containsDate,
  countMonths,
  shiftDate,
  splitRange,
  subtractRanges,
  type DateRange,
} from './dateRange';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2026-03-28', 2, '2026-03-30'],
])('shifts %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

describe('counting months', () => {
  it.each([
    ['2023-01-16', '2023-03-31', '2.5'],
    ['2023-02-01', '2023-02-28', '1'],
    ['2024-02-01', '2024-02-28', '0.9333'],
    ['2023-01-31', '2023-01-31', '0.0333'],
    ['2023-03-15', '2024-03-14', '12'],
  ])('counts %s to %s as %s', (startDate, endDate, expectedMonths) => {
    expect(countMonths({ startDate, endDate }).toDecimalString(4)).toBe(expectedMonths);
  });
});

describe('ranges around New Year and a leap day', () => {
  const dates = Array.from({ length: 90 }, (_, index) => shiftDate('2027-12-15', index));
  const rangeArbitrary = fc
    .tuple(fc.constantFrom(...dates), fc.constantFrom(...dates))
    .map((pair) => pair.sort())
    .map(([startDate, endDate]) => ({ startDate, endDate }));
  const listDates = (range: DateRange) => dates.filter((date) => containsDate(range, date));

  it('are split into parts that hold each date once, in order', () => {
    const property = fc.property(rangeArbitrary, rangeArbitrary, (range, boundaryRange) => {
      expect(splitRange(range, boundaryRange).flatMap(listDates)).toEqual(listDates(range));
    });
    fc.assert(property, { seed: 1 });
  });

  it('keep exactly the dates that no subtracted range contains', () => {
    const excludedArbitrary = fc.array(rangeArbitrary, { maxLength: 3 });
    const property = fc.property(rangeArbitrary, excludedArbitrary, (range, excludedRanges) => {
      const excludedDates = excludedRanges.flatMap(listDates);
      expect(subtractRanges(range, excludedRanges).flatMap(listDates)).toEqual(
        listDates(range).filter((date) => !excludedDates.includes(date)),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
