import countryNames from './countryNames.json';

/** ISO 3166-1 alpha-2 plus XK, with Unicode CLDR's English names. Hermes has no Intl.DisplayNames. */
export const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(Object.entries(countryNames));

const COMMISSION_COUNTRY_CODES = new Map([
  ['EL', 'GR'],
  ['UK', 'GB'],
]);

export function getCountryName(code: string): string {
  return COUNTRY_NAMES.get(code) ?? code;
}

export function normaliseCountryCode(code: string): string {
  const upperCaseCode = code.toUpperCase();
  return COMMISSION_COUNTRY_CODES.get(upperCaseCode) ?? upperCaseCode;
}

export function validateCountryCode(code: string): string | undefined {
  return COUNTRY_NAMES.has(normaliseCountryCode(code)) ? undefined : 'Choose a country.';
}
