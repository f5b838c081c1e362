import { sumExpenseItems } from './expenseRules';

it('reports what the rounded items lack to add up to the total', () => {
  const item = { amount: '10.00', currency: 'SEK', fxRate: '0.0875' };
  expect(sumExpenseItems([item, item])).toEqual({ totalEur: '1.75', roundingEur: '-0.01' });
});
