import {
  isActionAllowed,
  validateApprovalAction,
  type ApprovalAction,
} from '@consorta/domain/approvalStatus';
import { NOT_TRAVELLER_MESSAGE } from '@consorta/domain/expenseRules';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, NotFoundError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { isSoleApprover } from '../access/service';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { isTraveller, lockOpenTrip, requireTripAccess, type TripAccess } from '../trips/tripAccess';
import { findReport } from './queries';
import type { ExpenseReport, ExpenseReportDetail } from './schemas';

const RECORD_NAME = 'expense report';

export interface ReportAccess extends TripAccess {
  report: ExpenseReport;
}

async function requireReport({ database }: RequestContext, reportId: string) {
  const report = await findReport(database, reportId);
  if (!report) {
    throw new NotFoundError(RECORD_NAME);
  }
  return report;
}

export function assertTraveller({ trip, membership }: TripAccess): void {
  if (!isTraveller(trip, membership.userId)) {
    throw new ForbiddenError(NOT_TRAVELLER_MESSAGE, 'NOT_TRAVELLER');
  }
}

function assertMayAct(access: ReportAccess, action: ApprovalAction): void {
  const { report, membership } = access;
  if (action === 'approve' || action === 'return') {
    if (!membership.canApprove) {
      throw new ForbiddenError('Only an administrator or a supervisor can do this.');
    }
  } else if (report.filedBy !== membership.userId) {
    throw new ForbiddenError('Only the traveller who filed this report can change it.');
  } else if (action !== 'delete') {
    assertTraveller(access);
  }
}

/** Takes the locks and checks that the user can apply `action` to the report as it is now. */
export async function lockReport(
  context: RequestContext,
  reportId: string,
  action: ApprovalAction,
  version?: number,
): Promise<ReportAccess> {
  const { tripId } = await requireReport(context, reportId);
  const tripAccess = await lockOpenTrip(context, tripId);
  const report = await requireReport(context, reportId);
  assertMayAct({ ...tripAccess, report }, action);
  if (version !== undefined) {
    assertCurrentVersion(RECORD_NAME, report.version, version);
  }
  const message = validateApprovalAction(RECORD_NAME, report.status, action);
  if (message) {
    throw new RuleError('INVALID_STATUS', message);
  }
  return { ...tripAccess, report };
}

export async function mayApproveFiler(
  context: RequestContext,
  membership: ProjectMembership,
  filerId: string,
): Promise<boolean> {
  return filerId === membership.userId
    ? isSoleApprover(context, membership)
    : membership.canApprove;
}

export async function getReport(
  context: RequestContext,
  reportId: string,
): Promise<ExpenseReportDetail> {
  const report = await requireReport(context, reportId);
  const { trip, membership } = await requireTripAccess(context, report.tripId);
  if (report.filedBy !== membership.userId && !membership.canApprove) {
    throw new ForbiddenError('Only the traveller and their approvers can see this report.');
  }
  const canApprove =
    !trip.isLocked &&
    isActionAllowed(report.status, 'approve') &&
    (await mayApproveFiler(context, membership, report.filedBy));
  return { ...report, canApprove };
}

export function appendReportEvent(
  context: RequestContext,
  { projectId, orgId }: ProjectMembership,
  reportId: string,
  change: Pick<AuditEvent, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  const event = { entityType: 'expenseReport', entityId: reportId, projectId, orgId, ...change };
  return appendAuditEvent(context, event);
}
