import { STATUS_AFTER_ACTION } from '@consorta/domain/approvalStatus';
import { EMPTY_REPORT_MESSAGE } from '@consorta/domain/expenseRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, RuleError } from '../../http/errors';
import { requireApprover } from '../access/service';
import { notifyExpenseReportReturned } from '../notifications/returnEmails';
import { invalidateTripStatement } from '../trips/tripAccess';
import { selectPendingReports, updateSignatures, type ReportSignatures } from './queries';
import {
  appendReportEvent,
  getReport,
  lockReport,
  mayApproveFiler,
  type ReportAccess,
} from './reportAccess';
import type { ExpenseReportDetail, PendingReport, ReportReturn } from './schemas';

async function signReport(
  context: RequestContext,
  { report, membership }: ReportAccess,
  changes: Partial<ReportSignatures>,
): Promise<ExpenseReportDetail> {
  const { status, comment, submittedAt, reviewedAt, reviewedBy, totalEur } = report;
  const oldValues = { status, comment, submittedAt, reviewedAt, reviewedBy };
  const newValues = { ...oldValues, ...changes };
  await updateSignatures(context.database, report.id, newValues);
  await appendReportEvent(context, membership, report.id, {
    action: newValues.status,
    oldValues,
    newValues: { ...newValues, totalEur },
  });
  return getReport(context, report.id);
}

function reviewReport(
  context: RequestContext,
  access: ReportAccess,
  action: 'approve' | 'return',
  comment = '',
): Promise<ExpenseReportDetail> {
  return signReport(context, access, {
    status: STATUS_AFTER_ACTION[action],
    comment,
    reviewedAt: context.now.toISOString(),
    reviewedBy: context.user.id,
  });
}

export async function listPendingReports(
  context: RequestContext,
  projectId: string,
): Promise<PendingReport[]> {
  const approver = await requireApprover(context, projectId);
  const reports = await selectPendingReports(context.database, approver);
  const mayApproveOwn = await mayApproveFiler(context, approver, approver.userId);
  return reports.filter((report) => mayApproveOwn || report.filedBy !== approver.userId);
}

export async function submitReport(
  context: RequestContext,
  reportId: string,
  version: number,
): Promise<ExpenseReportDetail> {
  const access = await lockReport(context, reportId, 'submit', version);
  if (access.report.items.length === 0) {
    throw new RuleError('EXPENSE_REPORT_EMPTY', EMPTY_REPORT_MESSAGE);
  }
  return signReport(context, access, {
    status: STATUS_AFTER_ACTION.submit,
    comment: '',
    submittedAt: context.now.toISOString(),
    reviewedAt: null,
    reviewedBy: null,
  });
}

export async function approveReport(
  context: RequestContext,
  reportId: string,
  version: number,
): Promise<ExpenseReportDetail> {
  const access = await lockReport(context, reportId, 'approve', version);
  if (!(await mayApproveFiler(context, access.membership, access.report.filedBy))) {
    throw new ForbiddenError(
      'Another approver in your organisation has to approve your own expense report.',
      'SELF_APPROVAL',
    );
  }
  await invalidateTripStatement(context, access.trip, 'An expense report was approved.');
  return reviewReport(context, access, 'approve');
}

export async function returnReport(
  context: RequestContext,
  reportId: string,
  { version, comment }: ReportReturn,
): Promise<ExpenseReportDetail> {
  const access = await lockReport(context, reportId, 'return', version);
  if (access.report.status === 'approved') {
    await invalidateTripStatement(context, access.trip, 'An approved expense report was returned.');
  }
  await notifyExpenseReportReturned(context, access.trip, access.report.filedBy, comment);
  return reviewReport(context, access, 'return', comment);
}
