import { calculateElapsedShare, calculateProjectedTotal, getBudgetPace } from './budgetPace';

const PROJECT = { startDate: '2026-01-01', endDate: '2028-12-31' };

describe('calculateElapsedShare', () => {
  it.each([
    ['2025-12-31', '0.0000'],
    ['2026-09-30', '0.2500'],
    ['2027-02-15', '0.3750'],
    ['2028-12-31', '1.0000'],
    ['2030-01-01', '1.0000'],
  ])('on %s is %s', (date, expectedShare) => {
    expect(calculateElapsedShare(PROJECT, date).toFixed(4)).toBe(expectedShare);
  });

  it('counts whole months for a project that starts mid-month', () => {
    const project = { startDate: '2026-03-15', endDate: '2027-03-14' };
    expect(calculateElapsedShare(project, '2026-09-14').toFixed(4)).toBe('0.5000');
  });
});

describe('calculateProjectedTotal', () => {
  it('extends the average so far to the whole duration', () => {
    expect(calculateProjectedTotal('1000.01', PROJECT, '2026-12-31')?.toFixed(2)).toBe('3000.03');
  });

  it('is undefined in the first three months', () => {
    expect(calculateProjectedTotal('1000.00', PROJECT, '2026-03-29')).toBeUndefined();
  });

  it('is the actual total after a project of two months', () => {
    const project = { startDate: '2026-01-01', endDate: '2026-02-28' };
    expect(calculateProjectedTotal('1000.00', project, '2026-06-01')?.toFixed(2)).toBe('1000.00');
  });
});

describe('getBudgetPace', () => {
  it.each([
    ['449.99', 'belowPlan'],
    ['450.00', 'onPlan'],
    ['550.00', 'onPlan'],
    ['550.01', 'abovePlan'],
    ['1000.01', 'overBudget'],
  ])('with %s of 1,000 spent at half time is %s', (actualEur, expectedPace) => {
    expect(getBudgetPace({ plannedEur: '1000', actualEur }, PROJECT, '2027-06-30')).toBe(
      expectedPace,
    );
  });

  it('is tooEarly before the project starts', () => {
    expect(getBudgetPace({ plannedEur: '1000', actualEur: '0' }, PROJECT, '2025-06-30')).toBe(
      'tooEarly',
    );
  });
});
