import { STATUS_AFTER_ACTION } from '@consorta/domain/approvalStatus';
import { EMPTY_TIMESHEET_MESSAGE } from '@consorta/domain/timesheetRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { isSoleApprover, requireApprover } from '../access/service';
import { appendAuditEvents } from '../audit/auditLog';
import { notifyTimesheetReturned } from '../notifications/returnEmails';
import { invalidateStatements } from '../periodLock/service';
import { updateSignatures, type Signatures } from './queries';
import {
  createAuditEvent,
  lockRecord,
  lockRecords,
  readRecord,
  type TimesheetRecord,
} from './records';
import { createTimesheetResponse } from './responses';
import type { ReturnInput, TimesheetMonth, TimesheetParams, TimesheetReference } from './schemas';
import { requireOwner } from './service';

function getSignatures(record: TimesheetRecord): Signatures {
  const { status, comment, submittedAt, reviewedAt, reviewedBy } = record;
  return { status, comment, submittedAt, reviewedAt, reviewedBy };
}

function createReviewSignature({ user, now }: RequestContext) {
  return { reviewedAt: now.toISOString(), reviewedBy: user.id };
}

async function signRecords(
  context: RequestContext,
  signer: ProjectMembership,
  records: readonly TimesheetRecord[],
  changes: Partial<Signatures> & Pick<Signatures, 'status'>,
): Promise<void> {
  await updateSignatures(
    context.database,
    records.map((record) => ({ id: record.id, ...getSignatures(record), ...changes })),
  );
  await appendAuditEvents(
    context,
    records.map((record) =>
      createAuditEvent(signer, record, {
        action: changes.status,
        oldValues: getSignatures(record),
        newValues: { ...getSignatures(record), ...changes },
      }),
    ),
  );
}

async function invalidateStatementsOfRecords(
  context: RequestContext,
  { projectId, orgId }: ProjectMembership,
  records: readonly TimesheetRecord[],
  reason: string,
): Promise<void> {
  const recordsByPeriod = new Map(records.map((record) => [record.periodIndex, record]));
  for (const { startDate, endDate } of recordsByPeriod.values()) {
    await invalidateStatements(context, { projectId, orgId, startDate, endDate }, reason);
  }
}

export async function submitTimesheet(
  context: RequestContext,
  params: TimesheetParams,
  version: number,
): Promise<TimesheetMonth> {
  const owner = await requireOwner(context, params);
  const record = await lockRecord(context, owner, { ...params, version }, 'submit');
  if (record.entries.length === 0) {
    throw new RuleError('TIMESHEET_EMPTY', EMPTY_TIMESHEET_MESSAGE);
  }
  await signRecords(context, owner, [record], {
    status: STATUS_AFTER_ACTION.submit,
    comment: '',
    submittedAt: context.now.toISOString(),
    reviewedAt: null,
    reviewedBy: null,
  });
  return createTimesheetResponse(context, owner, await readRecord(context, owner, params));
}

async function approveReferences(
  context: RequestContext,
  approver: ProjectMembership,
  references: readonly TimesheetReference[],
): Promise<void> {
  const records = await lockRecords(context, approver, references, 'approve');
  const isSelfApproval = records.some((record) => record.userId === approver.userId);
  if (isSelfApproval && !(await isSoleApprover(context, approver))) {
    throw new ForbiddenError(
      'Another approver in your organisation has to approve your own timesheet.',
      'SELF_APPROVAL',
    );
  }
  await signRecords(context, approver, records, {
    status: STATUS_AFTER_ACTION.approve,
    ...createReviewSignature(context),
  });
  await invalidateStatementsOfRecords(context, approver, records, 'A timesheet was approved.');
}

export async function approveTimesheet(
  context: RequestContext,
  params: TimesheetParams,
  version: number,
): Promise<TimesheetMonth> {
  const approver = await requireApprover(context, params.projectId);
  await approveReferences(context, approver, [{ ...params, version }]);
  return createTimesheetResponse(context, approver, await readRecord(context, approver, params));
}

export async function approveTimesheets(
  context: RequestContext,
  projectId: string,
  references: readonly TimesheetReference[],
): Promise<void> {
  await approveReferences(context, await requireApprover(context, projectId), references);
}

export async function returnTimesheet(
  context: RequestContext,
  params: TimesheetParams,
  { version, comment }: ReturnInput,
): Promise<TimesheetMonth> {
  const approver = await requireApprover(context, params.projectId);
  const record = await lockRecord(context, approver, { ...params, version }, 'return');
  await signRecords(context, approver, [record], {
    status: STATUS_AFTER_ACTION.return,
    comment,
    ...createReviewSignature(context),
  });
  await notifyTimesheetReturned(context, params, comment);
  if (record.status === 'approved') {
    const reason = 'An approved timesheet was returned.';
    await invalidateStatementsOfRecords(context, approver, [record], reason);
  }
  return createTimesheetResponse(context, approver, await readRecord(context, approver, params));
}
