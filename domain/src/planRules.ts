import type { ProjectRole } from './projectRules';

export const MAX_WORK_PACKAGE_NUMBER = 99;
export const MAX_DELIVERABLE_NUMBER_LENGTH = 10;

export const DELIVERABLE_KINDS = ['deliverable', 'milestone'] as const;
export type DeliverableKind = (typeof DELIVERABLE_KINDS)[number];

/** A milestone that is `submitted` has been achieved. */
export const DELIVERABLE_STATUSES = ['planned', 'inProgress', 'submitted'] as const;
export type DeliverableStatus = (typeof DELIVERABLE_STATUSES)[number];

/** The codes of the grant agreement's Annex 1. */
export const DELIVERABLE_TYPES = [
  'R',
  'DEM',
  'DEC',
  'DATA',
  'DMP',
  'ETHICS',
  'SECURITY',
  'OTHER',
] as const;
export type DeliverableType = (typeof DELIVERABLE_TYPES)[number];

export const DISSEMINATION_LEVELS = ['PU', 'SEN', 'EUCL'] as const;
export type DisseminationLevel = (typeof DISSEMINATION_LEVELS)[number];

/** Project months, both ends included. */
export interface MonthRange {
  startMonth: number;
  endMonth: number;
}

export function formatMonthNumbers({ startMonth, endMonth }: MonthRange): string {
  return startMonth === endMonth ? `month ${startMonth}` : `months ${startMonth}–${endMonth}`;
}

export function isMonthInRange(month: number, { startMonth, endMonth }: MonthRange): boolean {
  return month >= startMonth && month <= endMonth;
}

export function validateWorkPackageNumber(number: number): string | undefined {
  const isValid = Number.isInteger(number) && number >= 1 && number <= MAX_WORK_PACKAGE_NUMBER;
  return isValid ? undefined : `Enter a number from 1 to ${MAX_WORK_PACKAGE_NUMBER}.`;
}

export function validateMonth(month: number, range: MonthRange): string | undefined {
  return isMonthInRange(month, range)
    ? undefined
    : `Choose a month from ${range.startMonth} to ${range.endMonth}.`;
}

export function validateDueMonth(
  dueMonth: number,
  workPackage: MonthRange & { number: number },
): string | undefined {
  return isMonthInRange(dueMonth, workPackage)
    ? undefined
    : `Choose a month in which WP${workPackage.number} runs: ${formatMonthNumbers(workPackage)}.`;
}

/** The coordinator reports on every deliverable, and a partner's administrator on those it leads. */
export function canUpdateDeliverableStatus(
  { role, orgId }: { role: ProjectRole; orgId: string | null },
  leadOrgId: string,
): boolean {
  return role === 'coordinator' || (role === 'partnerAdmin' && orgId === leadOrgId);
}
