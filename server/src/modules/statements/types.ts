import type { StatementFigures } from '@consorta/domain/statementFigures';
import type { StatementStatus } from '@consorta/domain/statementRules';
import type { CheckCounts, ComplianceCheck } from '../complianceChecks/schemas';
import type { Partner } from '../partners/schemas';
import type { Breakdown, Signature, UnapprovedItems, WorkPackageEffort } from './schemas';

export type PartnerTerms = Pick<Partner, 'pic' | 'fundingRate' | 'personnelCostMethod'>;

/** The part of a claim that names no person and no single cost. */
export interface ClaimSummary extends PartnerTerms {
  /** The period's own costs. */
  figures: StatementFigures;
  /** The corrections of earlier periods that are claimed in this one. */
  adjustmentFigures: StatementFigures;
  /** Of both. */
  totalEur: string;
  euContributionEur: string;
  personMonths: string;
  workPackages: WorkPackageEffort[];
  hasMissingRates: boolean;
  checkCounts: CheckCounts;
}

/** What a partner claims for a period. A snapshot stores exactly this. */
export interface Claim extends ClaimSummary {
  breakdown: Breakdown;
  checks: ComplianceCheck[];
}

export interface StatementState {
  orgId: string;
  partnerNumber: number;
  orgShortName: string;
  orgLegalName: string;
  status: StatementStatus;
  comment: string;
  invalidationReason: string | null;
  signature: Signature | null;
}

/** Everything that is known about a statement. `responses.ts` selects what each audience sees. */
export interface Statement<Content extends ClaimSummary = Claim> extends StatementState {
  /** Null when the claim is calculated from today's records. */
  submissionNumber: number | null;
  isSuperseded: boolean;
  isExcluded: boolean;
  claim: Content;
  unapproved: UnapprovedItems;
}

export interface StatementFilter {
  /** Every partner when omitted. */
  orgId?: string;
  /** The period as it is now when omitted. */
  submissionNumber?: number;
}
