import {
  getDefaultPeriodEndMonths,
  validateDurationMonths,
  validateGrantNumber,
  validatePeriodEndMonths,
} from './projectRules';

it.each(['12345678', '1234567890', '10123456a'])('rejects the grant number %p', (grantNumber) => {
  expect(validateGrantNumber(grantNumber)).toBe('The grant number must have exactly 9 digits.');
});

it.each([0, 85, 1.5, NaN])('rejects a duration of %p months', (durationMonths) => {
  expect(validateDurationMonths(durationMonths)).toBe('Enter a duration from 1 to 84 months.');
});

it('ends a default period every 18 months and with the project', () => {
  expect(getDefaultPeriodEndMonths(48)).toEqual([18, 36, 48]);
});

it('rejects period end months that do not rise', () => {
  expect(validatePeriodEndMonths([12, 12, 36], 36)).toMatch('later month');
});

it('rejects a last period that ends before the project', () => {
  expect(validatePeriodEndMonths([12, 24], 36)).toMatch('must end in month 36');
});
