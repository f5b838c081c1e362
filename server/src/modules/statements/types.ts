import type { StatementFigures } from '@consorta/domain/statementFigures';
import type { StatementStatus } from '@consorta/domain/statementRules';
import type { RuleViolation } from '@consorta/domain/timesheetRules';
import type { Breakdown, Signature, UnapprovedItems } from './schemas';

/** What a partner claims for a period. A snapshot stores exactly this. */
export interface Claim {
  figures: StatementFigures;
  personMonths: string;
  breakdown: Breakdown;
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
export interface Statement extends StatementState {
  isExcluded: boolean;
  claim: Claim;
  unapproved: UnapprovedItems;
  /** Blocks "ready". Absent once the period is submitted. */
  personnelViolation?: RuleViolation;
}
