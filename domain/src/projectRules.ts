export const MAX_ACRONYM_LENGTH = 20;
export const MAX_TITLE_LENGTH = 300;
const GRANT_NUMBER_LENGTH = 9;
export const MAX_DURATION_MONTHS = 84;
export const DEFAULT_PERIOD_MONTHS = 18;
/** Model grant agreement, Article 21.2. */
export const REPORT_DUE_DAYS = 60;

/** In ascending order: each role includes the permissions of those before it. */
export const PROJECT_ROLES = ['staff', 'partnerAdmin', 'coordinator'] as const;
export type ProjectRole = (typeof PROJECT_ROLES)[number];

export function hasProjectRole(role: ProjectRole, minimumRole: ProjectRole): boolean {
  return PROJECT_ROLES.indexOf(role) >= PROJECT_ROLES.indexOf(minimumRole);
}

export function validateGrantNumber(grantNumber: string): string | undefined {
  const isValid = /^\d+$/.test(grantNumber) && grantNumber.length === GRANT_NUMBER_LENGTH;
  return isValid ? undefined : `The grant number must have exactly ${GRANT_NUMBER_LENGTH} digits.`;
}

export function validateDurationMonths(durationMonths: number): string | undefined {
  const isValid =
    Number.isInteger(durationMonths) &&
    durationMonths >= 1 &&
    durationMonths <= MAX_DURATION_MONTHS;
  return isValid ? undefined : `Enter a duration from 1 to ${MAX_DURATION_MONTHS} months.`;
}

export function validatePeriodEndMonths(
  periodEndMonths: readonly number[],
  durationMonths: number,
): string | undefined {
  const isAscending = periodEndMonths.every(
    (endMonth, index) => Number.isInteger(endMonth) && endMonth > (periodEndMonths[index - 1] ?? 0),
  );
  if (!isAscending) {
    return 'Each period must end in a later month than the one before it.';
  }
  if (periodEndMonths.at(-1) !== durationMonths) {
    return `The last period must end in month ${durationMonths}, with the project.`;
  }
  return undefined;
}

export function getDefaultPeriodEndMonths(durationMonths: number): number[] {
  const periodCount = Math.ceil(durationMonths / DEFAULT_PERIOD_MONTHS);
  return Array.from({ length: periodCount }, (_, index) =>
    Math.min((index + 1) * DEFAULT_PERIOD_MONTHS, durationMonths),
  );
}
