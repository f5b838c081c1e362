import { describe, expect, it } from 'vitest';
import { findUnconvertedDate, inferDateOrder, parseDate, parseMonth } from './dates';
import { createAmbiguousAmountTest, parseDuration, parseEuros } from './numbers';

describe('parseDate', () => {
  it.each([
    '2026-03-02',
    '2026/3/2',
    '2026. 03. 02.',
    '20260302',
    '2026-03-02T23:30:00+01:00',
    '02.03.2026',
    '2/3/26',
    '02/03/2026 9:15 AM',
    '2 Mar 2026',
    '02-MAR-26',
    'March 2, 2026',
    'Monday, 2nd March 2026',
    '2. März 2026',
    '2 de marzo de 2026',
    '2 marca 2026 r.',
    '2 Μαρτίου 2026',
    '46083',
    46083.75,
    new Date('2026-03-02T23:59:00Z'),
  ])('reads %s', (cell) => {
    expect(parseDate(cell, 'dayFirst')).toBe('2026-03-02');
  });

  it('reads the month first when told to', () => {
    expect(parseDate('02/03/2026', 'monthFirst')).toBe('2026-02-03');
  });

  it.each(['', '30/02/2026', '2026-13-01', '02/03', 'March 2026', '2–6 March 2026', 'soon', 7])(
    'rejects "%s"',
    (cell) => {
      expect(parseDate(cell, 'dayFirst')).toBeUndefined();
    },
  );
});

describe('inferDateOrder', () => {
  it('takes the order from a date that has only one reading', () => {
    expect(inferDateOrder(['02/03/2026', '02/13/2026'])).toBe('monthFirst');
  });

  it('asks when every date has two readings', () => {
    expect(inferDateOrder(['03/03/2026', '02/03/2026'])).toMatchObject({
      text: '02/03/2026',
      dayFirstDate: '2026-03-02',
      monthFirstDate: '2026-02-03',
    });
  });

  it('asks when the dates contradict each other', () => {
    const order = inferDateOrder(['13/02/2026', '02/13/2026', '02/03/2026']);

    expect(order).toMatchObject({ type: 'dateOrderQuestion' });
  });

  it('does not ask when both readings are the same', () => {
    expect(inferDateOrder(['03/03/2026', '2026-03-02'])).toBe('dayFirst');
  });
});

describe('findUnconvertedDate', () => {
  it('finds text among date cells', () => {
    expect(findUnconvertedDate([new Date('2026-02-03'), '03/13/2026'])).toBe('03/13/2026');
  });
});

describe('parseMonth', () => {
  it.each([
    '2026-03',
    '03/2026',
    '3.2026',
    202603,
    '2026M03',
    'March 2026',
    'Mrz 26',
    '31.03.2026',
  ])('reads %s', (cell) => {
    expect(parseMonth(cell, 'dayFirst')).toBe('2026-03-01');
  });

  it.each([3, '03', '3.0', 'March', 'marzec'])('completes %s with the year column', (cell) => {
    expect(parseMonth(cell, 'dayFirst', '2026')).toBe('2026-03-01');
  });

  it.each(['March', '03/04', 2026.1, '2026-13', 'Q1 2026', 'Jan-Mar 2026'])(
    'rejects %s',
    (cell) => {
      expect(parseMonth(cell, 'dayFirst')).toBeUndefined();
    },
  );
});

describe('parseDuration', () => {
  it.each([7.5, '7.5', '7,50', '7.500', '7,5 h', '7:30', '07:30:00', '7h 30m', '7h30', '450 min'])(
    'reads %s',
    (cell) => {
      expect(parseDuration(cell)?.toFixed(4)).toBe('7.5000');
    },
  );

  it('reads a time cell that is a millisecond short', () => {
    expect(parseDuration(new Date('1899-12-30T07:29:59.999Z'))?.toFixed(8)).toBe('7.50000000');
  });

  it.each(['-1', -1, '7:75', '7:30 AM', '9:00-17:00', '1 day', '7 30', '50%'])(
    'rejects %s',
    (cell) => {
      expect(parseDuration(cell)).toBeUndefined();
    },
  );
});

describe('parseEuros', () => {
  it.each(['64500', '64,500.00', '64.500,00', '64 500', '€64,500', '64.500,00 €', 'EUR 64500'])(
    'reads %s',
    (cell) => {
      expect(parseEuros(cell)?.toFixed(2)).toBe('64500.00');
    },
  );

  it('rounds a number cell to cents, and never reads its decimals as thousands', () => {
    expect(parseEuros(537.125)?.toFixed(3)).toBe('537.130');
  });

  it.each(['-500', '(500)', '500-', '$500', '500 SEK', '5375.125', '6.45E+04', 1e21])(
    'rejects %s',
    (cell) => {
      expect(parseEuros(cell)).toBeUndefined();
    },
  );
});

describe('createAmbiguousAmountTest', () => {
  it('flags three digits after the mark that the column uses for decimals', () => {
    expect(createAmbiguousAmountTest(['537.125', '600.5'])('537.125')).toBe(true);
  });

  it('accepts thousands beside the other decimal mark', () => {
    expect(createAmbiguousAmountTest(['5.375', '600,5'])('5.375')).toBe(false);
  });
});
