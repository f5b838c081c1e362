import { sumExpenseItems } from './expenseRules';

it('reports the difference between the total and the sum of the rounded items', () => {
  const item = { amount: '10.00', currency: 'SEK', fxRate: '0.0875' };
  expect(sumExpenseItems([item, item])).toEqual({ totalEur: '1.75', roundingEur: '-0.01' });
});
