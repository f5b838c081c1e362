import {
  calculatePurchaseCostExcess,
  CERTIFICATE_THRESHOLD_EUR,
  isCertificateRequired,
  listItemsToExplain,
  PURCHASE_COST_PERCENTAGE,
} from '@consorta/domain/complianceChecks';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { INDIRECT_BASE_CATEGORIES, type StatementFigures } from '@consorta/domain/statementFigures';
import type { Breakdown } from '../statements/schemas';
import type { FailedCheck } from './failedCheck';
import type { EarlierClaim } from './queries';
import type { CheckTarget } from './schemas';

type ClaimTotals = Pick<EarlierClaim, 'totalEur' | 'euContributionEur'>;

function listPurchases({ expenseReports, costItems }: Breakdown) {
  const toPurchase = (title: string, amountEur: string, target: CheckTarget) => ({
    title,
    amountEur: Fraction.from(amountEur),
    target,
  });
  return [
    ...expenseReports.map(({ id, displayName, destination, amountEur }) =>
      toPurchase(`${displayName}, ${destination}`, amountEur, {
        type: 'expenseReport',
        reportId: id,
      }),
    ),
    ...costItems
      .filter(({ category }) => INDIRECT_BASE_CATEGORIES.includes(category))
      .map(({ id, description, amountEur }) =>
        toPurchase(description, amountEur, { type: 'costItem', costItemId: id }),
      ),
  ];
}

export function checkPurchaseCosts(
  figures: StatementFigures,
  buildBreakdown: () => Breakdown,
): FailedCheck[] {
  const excess = calculatePurchaseCostExcess(figures);
  const describeFailure = () => ({
    title: `Purchases are above ${PURCHASE_COST_PERCENTAGE}% of personnel`,
    summary: `${formatEuros(excess)} to explain in the report`,
    findings: listItemsToExplain(listPurchases(buildBreakdown()), excess).map(
      ({ amountEur, ...purchase }) => ({ ...purchase, detail: formatEuros(amountEur) }),
    ),
  });
  return excess.isGreaterThan(0) ? [{ code: 'purchaseCosts', describe: describeFailure }] : [];
}

export function checkCertificate(
  claim: ClaimTotals,
  earlierClaims: readonly EarlierClaim[],
): FailedCheck[] {
  const claims = [
    ...earlierClaims.map((item) => ({ ...item, title: `Period ${item.periodIndex}` })),
    { ...claim, title: 'This statement' },
  ];
  const contribution = Fraction.sum(claims.map((item) => item.euContributionEur));
  const describeFailure = () => ({
    title: 'An auditor’s certificate is needed',
    summary: `${formatEuros(contribution)} requested, and the threshold is ${formatEuros(CERTIFICATE_THRESHOLD_EUR, 0)}`,
    findings: claims.map(({ title, euContributionEur }) => ({
      title,
      detail: `EU contribution of ${formatEuros(euContributionEur)}`,
    })),
  });
  return isCertificateRequired(contribution)
    ? [{ code: 'certificateRequired', describe: describeFailure }]
    : [];
}

/** Passes when the partner has no budget. */
export function checkBudget(
  claim: ClaimTotals,
  earlierClaims: readonly EarlierClaim[],
  plannedTotalEur: string | undefined,
): FailedCheck[] {
  const total = Fraction.sum([claim, ...earlierClaims].map((item) => item.totalEur));
  if (plannedTotalEur === undefined || !total.isGreaterThan(plannedTotalEur)) {
    return [];
  }
  const describeFailure = () => ({
    title: 'Costs are above the budget',
    summary: `${formatEuros(total.subtract(plannedTotalEur))} more than planned`,
    findings: [
      {
        title: 'Budget for the whole project',
        detail: `${formatEuros(total)} claimed with this statement, ${formatEuros(plannedTotalEur)} planned`,
        target: { type: 'budget' } as const,
      },
    ],
  });
  return [{ code: 'overBudget', describe: describeFailure }];
}
