import { SEVERITY_BY_CHECK, type CheckCode } from '@consorta/domain/complianceChecks';
import type { ComplianceCheck } from './schemas';

type CheckDescription = Pick<ComplianceCheck, 'title' | 'summary' | 'findings'>;

/** The words are built on demand, because the period report only counts failed checks. */
export interface FailedCheck {
  code: CheckCode;
  describe(): CheckDescription;
}

/** A list of one failed check, or an empty list when there are no `offendingItems`. */
export function failOnItems(
  code: CheckCode,
  offendingItems: readonly unknown[],
  describe: () => CheckDescription,
): FailedCheck[] {
  return offendingItems.length > 0 ? [{ code, describe }] : [];
}

export function describeCheck(check: FailedCheck): ComplianceCheck {
  return { code: check.code, severity: SEVERITY_BY_CHECK[check.code], ...check.describe() };
}

/** "Jonas Weber", "Jonas Weber and Elin Berg", or "Jonas Weber and 2 others". */
export function formatNames(items: readonly { displayName: string }[]): string {
  const names = [...new Set(items.map((item) => item.displayName))];
  return names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(' and ');
}
