import {
  CERTIFICATE_THRESHOLD_EUR,
  PURCHASE_COST_PERCENTAGE,
} from '@consorta/domain/complianceChecks';
import { formatEuros } from '@consorta/domain/numberFormat';
import { DAYS_PER_YEAR } from '@consorta/domain/personnelCost';
import { REPORT_DUE_DAYS } from '@consorta/domain/projectRules';
import { INDIRECT_COST_PERCENTAGE } from '@consorta/domain/statementFigures';
import type { IconName } from '../../components/AppIcon';

export const RULE_KEYS = [
  'dailyRate',
  'dayCap',
  'timeRecords',
  'evidence',
  'indirectCosts',
  'purchaseCosts',
  'budget',
  'certificate',
  'corrections',
] as const;
export type RuleKey = (typeof RULE_KEYS)[number];

interface Rule {
  title: string;
  icon: IconName;
  /** Of the Horizon Europe model grant agreement. */
  articles?: string;
  text: string;
}

export const RULES: Record<RuleKey, Rule> = {
  dailyRate: {
    title: 'Daily rate',
    icon: 'calculator',
    articles: 'Article 6.2.A.1',
    text: `A person costs their daily rate times their days on the project. The rate is their costs divided by the days they can declare for the same dates: ${DAYS_PER_YEAR} for a full year at full time. Hours that no costs or employment cover have no rate, so they cannot be claimed.`,
  },
  dayCap: {
    title: 'Limit on days',
    icon: 'speedometer',
    articles: 'Article 6.2.A.1',
    text: `Nobody can declare more than ${DAYS_PER_YEAR} days a year across all EU grants. The limit is lower for part time, part of a year or parental leave, and applies pro rata to each reporting period. Nobody is claimed above what they cost.`,
  },
  timeRecords: {
    title: 'Two signatures',
    icon: 'create',
    articles: 'Article 20',
    text: 'Each month is signed by the person and by a supervisor, after the work is done. In Consorta, submitting and approving are those signatures. Only approved timesheets and expense reports are claimed.',
  },
  evidence: {
    title: 'Actual costs, with evidence',
    icon: 'receipt',
    articles: 'Articles 6.1 and 20',
    text: 'A cost must have been incurred for the project, be in your accounts, and be claimed only once. Keep its receipt or invoice for the years that your grant agreement states, usually five after the final payment. A per diem needs no receipt.',
  },
  indirectCosts: {
    title: 'Indirect costs',
    icon: 'business',
    articles: 'Article 6.2.E',
    text: `Overheads are a flat ${INDIRECT_COST_PERCENTAGE}% of personnel, travel, equipment, and goods and services. They need no evidence. Subcontracting and other categories add none.`,
  },
  purchaseCosts: {
    title: 'Large purchases',
    icon: 'cart',
    text: `When travel, equipment, and goods and services together exceed ${PURCHASE_COST_PERCENTAGE}% of personnel costs, the periodic report asks you to explain them, from the largest down, until the rest is within that share.`,
  },
  budget: {
    title: 'Budget',
    icon: 'pie-chart',
    articles: 'Articles 5.2 and 5.5',
    text: 'Declare your actual costs, even above your budget. Budget can move between partners and categories if the work stays as agreed, but the EU never pays more than the maximum grant amount.',
  },
  certificate: {
    title: 'Auditor’s certificate',
    icon: 'ribbon',
    articles: 'Article 24.2',
    text: `A partner that requests ${formatEuros(CERTIFICATE_THRESHOLD_EUR, 0)} or more over the whole project needs a certificate on its financial statements from an independent auditor, with the final report.`,
  },
  corrections: {
    title: 'Deadline and corrections',
    icon: 'swap-vertical',
    articles: 'Article 21.2',
    text: `A report is due ${REPORT_DUE_DAYS} days after its period ends, and is final once submitted. If the Commission sends it back, the coordinator reopens it. Any other error or late cost is claimed as an adjustment in a later period.`,
  },
};
