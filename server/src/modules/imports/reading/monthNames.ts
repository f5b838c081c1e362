import { MONTHS_PER_YEAR } from '@consorta/domain/dateRange';
import { normaliseText } from './sheet';

// Croatian is absent: its month names mean other months in Czech and Polish.
const LOCALES =
  'en-GB en-US bg cs da de de-AT el es et fi fr hu it lt lv nb nl pl pt ro sk sl sv'.split(' ');

// With a day, many languages inflect the name: "marzec", but "2 marca".
const FORMAT_OPTIONS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
];

const FORMATS = LOCALES.flatMap((locale) =>
  FORMAT_OPTIONS.map((options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })),
);

function listNames(monthIndex: number): Set<string> {
  const names = FORMATS.flatMap((format) => format.formatToParts(Date.UTC(2000, monthIndex)))
    .filter((part) => part.type === 'month')
    .map((part) => normaliseText(part.value));
  return new Set(names.filter((name) => /^\p{L}+$/u.test(name)));
}

const NAMES_BY_MONTH = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => listNames(index));
// Excel's German abbreviation, which Intl does not have.
NAMES_BY_MONTH[2]?.add('mrz');

/** From 1 to 12. Undefined for a word that names no month, or different ones in two languages. */
export function findMonthNumber(normalisedWord: string): number | undefined {
  const monthNumbers = NAMES_BY_MONTH.flatMap((names, index) =>
    names.has(normalisedWord) ? [index + 1] : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}
