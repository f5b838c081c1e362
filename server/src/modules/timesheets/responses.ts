import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { calculateDailyRate } from '@consorta/domain/personnelCost';
import {
  calculateTimesheetCost,
  calculateUsedDays,
  HOURS_DECIMAL_PLACES,
  sumHours,
} from '@consorta/domain/timesheetRules';
import { getYear } from '../../calendar';
import type { RequestContext } from '../../http/context';
import type { ProjectMembership } from '../access/queries';
import { isSoleApprover } from '../access/service';
import type { TimesheetRecord } from './records';
import type { TimesheetMonth, TimesheetWithCost, TimesheetWithoutCost } from './schemas';

// Hours with two decimals, divided by 8, are exact at five.
const DAYS_DECIMAL_PLACES = 5;

async function canViewerApprove(
  context: RequestContext,
  viewer: ProjectMembership,
  record: TimesheetRecord,
): Promise<boolean> {
  if (!viewer.canApprove || record.isLocked || !isActionAllowed(record.status, 'approve')) {
    return false;
  }
  return record.userId !== viewer.userId || isSoleApprover(context, viewer);
}

function toTimesheetWithoutCost(
  record: TimesheetRecord,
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
      usedDays: calculateUsedDays(record.entries, limit).toDecimalString(DAYS_DECIMAL_PLACES),
    })),
    otherHoursByDate: record.otherHoursByDate,
  };
}

function addCost(timesheet: TimesheetWithoutCost, record: TimesheetRecord): TimesheetWithCost {
  const rates = record.years.flatMap(({ year }) => {
    const annualCostEur = record.annualCostsByYear[year];
    return annualCostEur === undefined ? [] : [{ year, annualCostEur }];
  });
  const startRate = rates.find((rate) => rate.year === timesheet.year);
  return {
    ...timesheet,
    rates,
    dailyRateEur: startRate ? calculateDailyRate(startRate.annualCostEur).toFixed(2) : null,
    personnelCostEur: calculateTimesheetCost(record.entries, rates)?.toFixed(2) ?? null,
  };
}

/** Pay is visible to the person and their organisation's administrators only. */
export async function createTimesheetResponse(
  context: RequestContext,
  viewer: ProjectMembership,
  record: TimesheetRecord,
): Promise<TimesheetMonth> {
  const canApprove = await canViewerApprove(context, viewer, record);
  const timesheet = toTimesheetWithoutCost(record, canApprove);
  const canSeePay = record.userId === viewer.userId || context.user.isAdministrator;
  return canSeePay ? addCost(timesheet, record) : timesheet;
}
