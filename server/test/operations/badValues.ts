import fc from 'fast-check';
import { z } from 'zod';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const RANDOM_VALUE_COUNT = 2;

// Each list has values that no schema may accept, and extreme ones that a schema can let through.
const ID_VALUES = [UNKNOWN_ID, 'not-an-id', '\0'];
const DATE_VALUES = ['2026-02-30', '0000-01-01', '9999-12-31', '2000-01-01', '2099-12-31'];
const MONTH_VALUES = ['2026-13', '0000-01', '2000-01', '2099-12'];
const DECIMAL_VALUES = ['0', '-1', '1e9', 'NaN', '0.0000000001', '999999999.99', '9'.repeat(40)];
const NUMBER_VALUES = [0, -1, 1.5, 2099, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 1e308];
const TEXT_VALUES = ['', 'a\0b', '\ud800', `%_\\'"; --`, 'constructor', 'é'.repeat(1500)];
const ANY_TYPE_VALUES = [null, true, 7, 'text', [], [[]], {}];

export function isId(value: unknown): value is string {
  return z.uuid().safeParse(value).success;
}

function listTextValues(text: string): unknown[] {
  if (isId(text)) {
    return ID_VALUES;
  }
  if (/^\d{4}-\d\d(-\d\d)?$/.test(text)) {
    return z.iso.date().safeParse(text).success ? DATE_VALUES : MONTH_VALUES;
  }
  return /^-?[\d.]+$/.test(text) ? DECIMAL_VALUES : TEXT_VALUES;
}

/** Values that are wrong or extreme in the place of `validValue`, and have its type. */
export function listBadValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') {
    return NUMBER_VALUES;
  }
  if (Array.isArray(validValue)) {
    const items: unknown[] = validValue;
    return [[], [...items, ...items], Array(500).fill(items[0])];
  }
  if (typeof validValue === 'string') {
    return listTextValues(validValue);
  }
  // An optional field that the sample leaves undefined is text.
  return validValue === undefined ? TEXT_VALUES : [];
}

/** Values of other types, the same ones for the same `seed`. */
export function listRandomValues(seed: number): unknown[] {
  const arbitrary = fc.oneof(fc.constantFrom(...ANY_TYPE_VALUES), fc.jsonValue({ maxDepth: 2 }));
  return fc.sample(arbitrary, { seed, numRuns: RANDOM_VALUE_COUNT });
}
