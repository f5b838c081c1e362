import { calculateEuContribution } from './euContribution';

it('funds the whole total by default', () => {
  expect(calculateEuContribution('157500.00')).toBe('157500.00');
});

it('applies the funding rate', () => {
  expect(calculateEuContribution('287263.50', '0.70')).toBe('201084.45');
});

it('rounds half a cent up', () => {
  expect(calculateEuContribution('0.05', '0.70')).toBe('0.04');
});
