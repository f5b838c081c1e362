import { formatCount, formatEuros, formatQuantity } from './numberFormat';

it.each([
  ['12345678.9', '€12,345,678.90'],
  ['0', '€0.00'],
  ['-1200.005', '-€1,200.01'],
])('formats %s euros as %s', (amount, expected) => {
  expect(formatEuros(amount)).toBe(expected);
});

it('formats a quantity without trailing zeros', () => {
  expect(formatQuantity('1720.50')).toBe('1,720.5');
});

it.each([
  [1, '1 day'],
  [2, '2 days'],
])('formats a count of %d as %p', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
