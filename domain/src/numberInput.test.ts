import { parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['7,5', '7.5'],
    ['7.5', '7.5'],
    [',5', '0.5'],
    ['8.', '8'],
    ['007', '7'],
    ['64,500.00', '64500.00'],
    ['64.500,00', '64500.00'],
    ['64 500', '64500'],
    ['64\u202f500,10', '64500.10'],
    ["64'500.10", '64500.10'],
    ['1.234.567', '1234567'],
    ['64,500', '64500'],
  ])('reads %p as %p in a field with two decimals', (text, expected) => {
    expect(parseNumberInput(text, 2)).toBe(expected);
  });

  it('reads three digits after a lone separator as decimals where the field allows them', () => {
    expect(parseNumberInput('1,085', 10)).toBe('1.085');
  });

  it.each(['', '.', 'abc', '-5', '1,2,3', '0.125', '1.2345', '1,234.567', '12 34', '1e3'])(
    'rejects %p in a field with two decimals',
    (text) => {
      expect(parseNumberInput(text, 2)).toBeUndefined();
    },
  );
});
