import { calculateDailyRate, calculatePersonnelCost } from './personnelCost';

it('divides the annual cost by 215', () => {
  expect(calculateDailyRate('64500.00').toFixed(2)).toBe('300.00');
});

it('counts 8 hours as one day', () => {
  expect(calculatePersonnelCost('64500.00', '16').toFixed(2)).toBe('600.00');
});

it('multiplies the unrounded daily rate', () => {
  expect(calculatePersonnelCost('50000.01', '860').toFixed(2)).toBe('25000.01');
});
