import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { DAY_DECIMAL_PLACES } from '@consorta/domain/personnelCost';
import { calculateTimesheetPay } from '@consorta/domain/personnelRates';
import { calculateUsedDays, HOURS_DECIMAL_PLACES, sumHours } from '@consorta/domain/timesheetRules';
import { getYear } from '../../calendar';
import type { RequestContext } from '../../http/context';
import type { ProjectMembership } from '../access/queries';
import { isSoleApprover } from '../access/service';
import type { TimesheetWithLimits } from './records';
import type { TimesheetMonth, TimesheetWithCost, TimesheetWithoutCost } from './schemas';

async function canViewerApprove(
  context: RequestContext,
  viewer: ProjectMembership,
  record: TimesheetWithLimits,
): Promise<boolean> {
  if (!viewer.canApprove || record.isLocked || !isActionAllowed(record.status, 'approve')) {
    return false;
  }
  return record.userId !== viewer.userId || isSoleApprover(context, viewer);
}

function toTimesheetWithoutCost(
  record: TimesheetWithLimits,
  canApprove: boolean,
): TimesheetWithoutCost {
  return {
    id: record.id,
    projectId: record.projectId,
    userId: record.userId,
    displayName: record.displayName,
    year: getYear(record.startDate),
    month: Number(record.monthKey.slice(-2)),
    monthKey: record.monthKey,
    monthNumber: record.monthNumber,
    startDate: record.startDate,
    endDate: record.endDate,
    entries: record.entries,
    totalHours: sumHours(record.entries).toDecimalString(HOURS_DECIMAL_PLACES),
    status: record.status,
    comment: record.comment,
    version: record.version,
    submittedAt: record.submittedAt,
    reviewedAt: record.reviewedAt,
    reviewedBy: record.reviewedBy,
    reviewerName: record.reviewerName,
    isSelfApproved: record.status === 'approved' && record.reviewedBy === record.userId,
    canApprove,
    lockedByPeriodIndex: record.isLocked ? record.periodIndex : null,
    years: record.years.map((limit) => ({
      ...limit,
      usedDays: calculateUsedDays(record.entries, limit).toDecimalString(DAY_DECIMAL_PLACES),
    })),
    otherHoursByDate: record.otherHoursByDate,
  };
}

function addCost(timesheet: TimesheetWithoutCost, record: TimesheetWithLimits): TimesheetWithCost {
  const rateInput = { ...record.personnel, period: record.period };
  return { ...timesheet, ...calculateTimesheetPay(record, record.method, rateInput) };
}

/** Pay is visible to the person and their organisation's administrators only. */
export async function createTimesheetResponse(
  context: RequestContext,
  viewer: ProjectMembership,
  record: TimesheetWithLimits,
): Promise<TimesheetMonth> {
  const canApprove = await canViewerApprove(context, viewer, record);
  const timesheet = toTimesheetWithoutCost(record, canApprove);
  const canSeePay = record.userId === viewer.userId || context.user.isAdministrator;
  return canSeePay ? addCost(timesheet, record) : timesheet;
}
