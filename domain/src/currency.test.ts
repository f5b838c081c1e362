import { sumCostItems } from './costItemRules';
import { calculateEurValue, formatCurrencyAmount, invertFxRate } from './currency';

it('leaves the EUR value unrounded', () => {
  expect(calculateEurValue({ amount: '10.10', fxRate: '0.0875' }).toDecimalString(10)).toBe(
    '0.88375',
  );
});

it("inverts a bank's quote to 10 decimals", () => {
  expect(invertFxRate('11.4325')).toBe('0.0874699322');
});

it('formats an amount with its currency code', () => {
  expect(formatCurrencyAmount({ amount: '6450', currency: 'CZK' })).toBe('CZK 6,450.00');
});

it('rounds the total of each cost category separately', () => {
  const item = { amount: '1.00', currency: 'SEK', fxRate: '0.085' };
  const totals = sumCostItems([
    { ...item, category: 'travel' },
    { ...item, category: 'equipment' },
  ]);
  expect(totals).toEqual({ totalEur: '0.18', roundingEur: '0.00' });
});
