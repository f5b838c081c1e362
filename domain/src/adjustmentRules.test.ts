import fc from 'fast-check';
import { proposeAdjustment } from './adjustmentRules';
import { Fraction } from './fraction';
import { calculateStatementFigures, mapCategories, sumStatementFigures } from './statementFigures';

const PROPERTY_OPTIONS = { seed: 215, numRuns: 100 };

const amountArbitrary = fc
  .integer({ min: 0, max: 2_000_000_000 })
  .map((numerator) => Fraction.from(numerator).divide(215));
const figuresArbitrary = fc
  .record(mapCategories(() => fc.array(amountArbitrary, { maxLength: 3 })))
  .map(calculateStatementFigures);

it('proposes nothing when the recalculation equals the claim', () => {
  const figures = calculateStatementFigures({ personnel: ['600'] });
  expect(proposeAdjustment(figures, [figures])).toBeUndefined();
});

it('proposes the cent of indirect costs that 25% of the difference would lose', () => {
  const submitted = calculateStatementFigures({ personnel: ['100.01'] });
  const recalculated = calculateStatementFigures({ personnel: ['100.02'] });
  expect(proposeAdjustment(recalculated, [submitted])?.figures).toMatchObject({
    personnelEur: '0.01',
    indirectEur: '0.01',
  });
});

it("makes claims plus the proposal equal today's recalculation, on every line", () => {
  const changesArbitrary = fc.array(
    fc.record({ recalculated: figuresArbitrary, isAccepted: fc.boolean() }),
    { minLength: 1, maxLength: 5 },
  );
  fc.assert(
    fc.property(figuresArbitrary, changesArbitrary, (submitted, changes) => {
      const claims = [submitted];
      for (const { recalculated, isAccepted } of changes) {
        const proposal = proposeAdjustment(recalculated, claims);
        const proposed = proposal ? [proposal.figures] : [];
        expect(sumStatementFigures([...claims, ...proposed])).toEqual(recalculated);
        claims.push(...(isAccepted ? proposed : []));
      }
    }),
    PROPERTY_OPTIONS,
  );
});
