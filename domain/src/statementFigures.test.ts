import fc from 'fast-check';
import { Fraction } from './fraction';
import {
  calculatePersonMonths,
  calculateRoundingDifferences,
  calculateStatementFigures,
  mapCategories,
  STATEMENT_CATEGORIES,
} from './statementFigures';

const PROPERTY_OPTIONS = { seed: 215, numRuns: 100 };

const amountArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 2_000_000_000 }), fc.integer({ min: 1, max: 10_000 }))
  .map(([numerator, denominator]) => Fraction.from(numerator).divide(denominator));
const amountsArbitrary = fc.record(
  mapCategories(() => fc.array(amountArbitrary, { maxLength: 6 })),
);

it('gives the indirect costs and total of the Annotated Grant Agreement, page 137', () => {
  const amounts = { personnel: ['100000'], subcontracting: ['20000'], otherGoods: ['10000'] };
  expect(calculateStatementFigures(amounts)).toMatchObject({
    directEur: '130000.00',
    indirectEur: '27500.00',
    totalEur: '157500.00',
  });
});

it('leaves category D out of the indirect cost base', () => {
  const figures = calculateStatementFigures({ travel: ['400'], otherCategory: ['1000'] });
  expect(figures.indirectEur).toBe('100.00');
});

it('rounds a category once, after adding its amounts', () => {
  const figures = calculateStatementFigures({ travel: ['0.004', '0.004', '0.004'] });
  expect(figures.travelEur).toBe('0.01');
});

it('takes indirect costs from the rounded categories', () => {
  expect(calculateStatementFigures({ personnel: ['0.015'] }).indirectEur).toBe('0.01');
});

it('counts 215 days as 12 person-months', () => {
  expect(calculatePersonMonths(215).toFixed(2)).toBe('12.00');
});

it('makes the total equal the sum of the lines', () => {
  fc.assert(
    fc.property(amountsArbitrary, (amounts) => {
      const figures = calculateStatementFigures(amounts);
      const lines = STATEMENT_CATEGORIES.map((category) => figures[`${category}Eur`]);
      expect(Fraction.sum([...lines, figures.indirectEur]).toFixed(2)).toBe(figures.totalEur);
    }),
    PROPERTY_OPTIONS,
  );
});

it('makes each line equal its displayed rows plus the rounding difference', () => {
  fc.assert(
    fc.property(amountsArbitrary, (amounts) => {
      const figures = calculateStatementFigures(amounts);
      const differences = calculateRoundingDifferences(amounts);
      for (const category of STATEMENT_CATEGORIES) {
        const rows = amounts[category].map((amount) => amount.toFixed(2));
        const sum = Fraction.sum([...rows, differences[category]]);
        expect(sum.toFixed(2)).toBe(figures[`${category}Eur`]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
