import { Fraction } from './fraction';
import type { StatementFigures } from './statementFigures';

export const CHECK_SEVERITIES = ['blocking', 'warning', 'note'] as const;
export type CheckSeverity = (typeof CHECK_SEVERITIES)[number];

/** In the order in which a statement lists them: the most severe first. */
export const CHECK_CODES = [
  'uncoveredHours',
  'costEntryToSplit',
  'annualCapExceeded',
  'unapprovedItems',
  'missingMonths',
  'periodDaysExceeded',
  'selfApproved',
  'signedEarly',
  'missingReceipts',
  'likelyDuplicates',
  'purchaseCosts',
  'certificateRequired',
  'overBudget',
] as const;
export type CheckCode = (typeof CHECK_CODES)[number];

export const SEVERITY_BY_CHECK: Record<CheckCode, CheckSeverity> = {
  uncoveredHours: 'blocking',
  costEntryToSplit: 'blocking',
  annualCapExceeded: 'blocking',
  unapprovedItems: 'warning',
  missingMonths: 'warning',
  periodDaysExceeded: 'warning',
  selfApproved: 'warning',
  signedEarly: 'warning',
  missingReceipts: 'warning',
  likelyDuplicates: 'warning',
  purchaseCosts: 'note',
  certificateRequired: 'note',
  overBudget: 'note',
};

/** The API's error code when a blocking check refuses a write. */
export const BLOCKING_ERROR_CODES: Partial<Record<CheckCode, string>> = {
  uncoveredHours: 'PERSONNEL_RATE_MISSING',
  costEntryToSplit: 'COST_ENTRY_SPLIT_REQUIRED',
  annualCapExceeded: 'DAY_CAP_EXCEEDED',
};

/** The periodic report explains purchase costs above this share of personnel costs. */
export const PURCHASE_COST_PERCENTAGE = 15;

/** Model grant agreement, Article 24.2. */
export const CERTIFICATE_THRESHOLD_EUR = '430000';

export function countChecksBySeverity(
  failedChecks: readonly { code: CheckCode }[],
): Record<CheckSeverity, number> {
  const countChecks = (severity: CheckSeverity) =>
    failedChecks.filter(({ code }) => SEVERITY_BY_CHECK[code] === severity).length;
  return {
    blocking: countChecks('blocking'),
    warning: countChecks('warning'),
    note: countChecks('note'),
  };
}

/** How far C.1 + C.2 + C.3 lie above their limit. Zero or negative when they are within it. */
export function calculatePurchaseCostExcess(figures: StatementFigures): Fraction {
  const limit = Fraction.from(figures.personnelEur).multiply(PURCHASE_COST_PERCENTAGE).divide(100);
  return Fraction.sum([figures.travelEur, figures.otherEur]).subtract(limit.round(2));
}

/** The largest items, until the remaining ones lie within the limit that `excessEur` exceeds. */
export function listItemsToExplain<Item extends { amountEur: Fraction }>(
  items: readonly Item[],
  excessEur: Fraction,
): Item[] {
  const sortedItems = [...items].sort((first, second) =>
    second.amountEur.subtract(first.amountEur).toNumber(),
  );
  const itemsToExplain: Item[] = [];
  let remainingEur = excessEur;
  for (const item of sortedItems) {
    if (!remainingEur.isGreaterThan(0)) {
      break;
    }
    itemsToExplain.push(item);
    remainingEur = remainingEur.subtract(item.amountEur);
  }
  return itemsToExplain;
}

export function isCertificateRequired(cumulativeContributionEur: Fraction): boolean {
  return !cumulativeContributionEur.isLessThan(CERTIFICATE_THRESHOLD_EUR);
}
