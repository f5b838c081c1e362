import {
  CHECK_SEVERITIES,
  PURCHASE_COST_PERCENTAGE,
  type CheckCode,
  type CheckSeverity,
} from '@consorta/domain/complianceChecks';
import { formatCount } from '@consorta/domain/numberFormat';
import type { StatusAppearance } from '../../components/statuses';
import type { RuleKey } from '../rules/rules';

export const SEVERITY_APPEARANCES: Record<CheckSeverity, StatusAppearance> = {
  blocking: { label: 'Blocking', icon: 'close-circle', tone: 'danger' },
  warning: { label: 'Warning', icon: 'warning', tone: 'warning' },
  note: { label: 'Note', icon: 'information-circle', tone: 'info' },
};

export const SEVERITY_NAMES: Record<CheckSeverity, string> = {
  blocking: 'Blocking check',
  warning: 'Warning',
  note: 'Note',
};

interface CheckLabels {
  /** The check's title when it passes. The server words a failure. */
  passedTitle: string;
  rule: RuleKey;
  /** What to do about a failure. */
  advice: string;
}

export const CHECK_LABELS: Record<CheckCode, CheckLabels> = {
  uncoveredHours: {
    passedTitle: 'All approved hours have a rate',
    rule: 'dailyRate',
    advice: 'Enter the person’s costs and employment for these dates, or return the timesheet.',
  },
  costEntryToSplit: {
    passedTitle: 'Personnel costs fit the period',
    rule: 'dailyRate',
    advice: 'Split each entry where the period starts or ends. Consorta proposes the amounts.',
  },
  annualCapExceeded: {
    passedTitle: 'Nobody is above their annual cap',
    rule: 'dayCap',
    advice: 'Correct the person’s employment, or return timesheets so that they lower their hours.',
  },
  unapprovedItems: {
    passedTitle: 'Everything is approved',
    rule: 'timeRecords',
    advice: 'Get these approved before the period is submitted, or they will not be claimed.',
  },
  missingMonths: {
    passedTitle: 'No timesheet is missing',
    rule: 'timeRecords',
    advice: 'Ask whether they worked on the project then. If they did not, there is nothing to do.',
  },
  periodDaysExceeded: {
    passedTitle: 'Days are within the period’s maximum',
    rule: 'dayCap',
    advice: 'Check the hours and the person’s employment. An auditor can reject the extra days.',
  },
  selfApproved: {
    passedTitle: 'Nobody approved their own records',
    rule: 'timeRecords',
    advice: 'Make a colleague a supervisor on the project, and have them approve these again.',
  },
  signedEarly: {
    passedTitle: 'No month was signed in advance',
    rule: 'timeRecords',
    advice: 'Return each month, so that it is submitted and approved after the work is done.',
  },
  missingReceipts: {
    passedTitle: 'No receipt is missing',
    rule: 'evidence',
    advice: 'Attach the receipt or invoice. For a cost item, an accounting reference is enough.',
  },
  likelyDuplicates: {
    passedTitle: 'No cost looks like a duplicate',
    rule: 'evidence',
    advice: 'If the same cost was recorded twice, delete one. If not, there is nothing to do.',
  },
  purchaseCosts: {
    passedTitle: `Purchases are within ${PURCHASE_COST_PERCENTAGE}% of personnel`,
    rule: 'purchaseCosts',
    advice: 'These are the largest items. Describe each of them in the periodic report.',
  },
  certificateRequired: {
    passedTitle: 'No auditor’s certificate is needed yet',
    rule: 'certificate',
    advice: 'Appoint an independent auditor in time for the final report.',
  },
  overBudget: {
    passedTitle: 'Costs are not above a budget',
    rule: 'budget',
    advice: 'Tell the coordinator, who may agree a transfer from another partner’s budget.',
  },
};

export function formatCheckCount(severity: CheckSeverity, count: number): string {
  return formatCount(count, SEVERITY_NAMES[severity].toLowerCase());
}

/** "1 blocking check, 2 warnings", or an empty string when every check passes. */
export function describeCheckCounts(counts: Record<CheckSeverity, number>): string {
  return CHECK_SEVERITIES.filter((severity) => counts[severity] > 0)
    .map((severity) => formatCheckCount(severity, counts[severity]))
    .join(', ');
}

/** "2 warnings", without the less severe counts. An empty string when every check passes. */
export function describeMostSevereChecks(counts: Record<CheckSeverity, number>): string {
  const severity = CHECK_SEVERITIES.find((key) => counts[key] > 0);
  return severity ? formatCheckCount(severity, counts[severity]) : '';
}
