import fc from 'fast-check';
import { Fraction } from './fraction';

const amountArbitrary = fc
  .bigInt({ min: -(10n ** 14n), max: 10n ** 14n })
  .map((cents) => Fraction.from(cents.toString()).divide(100));

describe('Fraction', () => {
  it('adds decimals without a float error', () => {
    expect(Fraction.from('0.1').add('0.2').toFixed(20)).toBe('0.30000000000000000000');
  });

  it.each([
    ['1.005', '1.01'],
    ['1.004', '1.00'],
    ['-1.005', '-1.01'],
    ['-0.004', '0.00'],
    ['0.05', '0.05'],
  ])('rounds %s half-up to %s', (value, expected) => {
    expect(Fraction.from(value).toFixed(2)).toBe(expected);
  });

  it.each([
    ['7.50', '7.5'],
    ['100.00', '100'],
    ['0', '0'],
  ])('drops the trailing zeros of %s', (value, expected) => {
    expect(Fraction.from(value).toDecimalString(2)).toBe(expected);
  });

  it.each(['', '1,5', '1e3', ' 1', '.5', 1.5])('rejects the input %p', (value) => {
    expect(() => Fraction.from(value)).toThrow(RangeError);
  });

  it('rejects division by zero', () => {
    expect(() => Fraction.from(1).divide(0)).toThrow('Division by zero');
  });

  it('sums terms with different denominators exactly', () => {
    const terms = [Fraction.from(1).divide(3), Fraction.from(1).divide(6), '0.25', -2];
    expect(Fraction.sum(terms).toDecimalString(20)).toBe('-1.25');
  });

  it('keeps the sign when dividing by a negative number', () => {
    expect(Fraction.from(1).divide(-4).isLessThan(0)).toBe(true);
  });

  it('restores an amount after dividing and multiplying by the same integer', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.integer({ min: 1, max: 10_000 }), (amount, divisor) => {
        expect(amount.divide(divisor).multiply(divisor).toFixed(12)).toBe(amount.toFixed(12));
      }),
      { seed: 1 },
    );
  });
});
