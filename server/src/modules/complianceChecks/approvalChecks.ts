import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import { countMonths } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { formatCalendarDate, formatCalendarMonth, getMonthKey } from '../../calendar';
import type { ExpenseReportInput } from '../statements/inputs';
import type { UnapprovedItems } from '../statements/schemas';
import { failOnItems, formatNames } from './failedCheck';
import type { FlaggedTimesheet, TimesheetGap } from './queries';
import type { Finding } from './schemas';

const STATUS_DESCRIPTIONS: Record<ApprovalStatus, string> = {
  draft: 'not submitted',
  submitted: 'waiting for approval',
  returned: 'returned',
  approved: 'approved by the same person',
};

function toTimesheetFinding(timesheet: FlaggedTimesheet, detail?: string): Finding {
  const { userId, displayName, startDate, hours, status } = timesheet;
  return {
    title: `${displayName}, ${formatCalendarMonth(startDate)}`,
    detail: detail ?? `${formatQuantity(hours)} h, ${STATUS_DESCRIPTIONS[status]}`,
    target: { type: 'timesheet', userId, month: getMonthKey(startDate) },
  };
}

function toReportFinding(report: ExpenseReportInput): Finding {
  const { id, tripId, displayName, destination, amountEur, status } = report;
  const isFiled = status === 'submitted' || status === 'approved';
  return {
    title: `${displayName}, ${destination}`,
    detail: `Expenses of ${formatEuros(amountEur)}, ${STATUS_DESCRIPTIONS[status]}`,
    target: isFiled ? { type: 'expenseReport', reportId: id } : { type: 'trip', tripId },
  };
}

/** "1 timesheet is", "2 expense reports are" or "3 items are". */
function formatSubject(timesheetCount: number, reportCount: number): string {
  const count = timesheetCount + reportCount;
  const singleKind = reportCount === 0 ? 'timesheet' : 'expense report';
  const noun = timesheetCount > 0 && reportCount > 0 ? 'item' : singleKind;
  return formatCount(count, `${noun} is`, `${noun}s are`);
}

export function checkUnapprovedItems(
  flaggedTimesheets: readonly FlaggedTimesheet[],
  expenseReports: readonly ExpenseReportInput[],
  unapproved: UnapprovedItems,
) {
  const timesheets = flaggedTimesheets.filter(({ status }) => status !== 'approved');
  const reports = expenseReports.filter(({ status }) => status !== 'approved');
  return failOnItems('unapprovedItems', [...timesheets, ...reports], () => {
    const value = Fraction.sum([
      unapproved.timesheets.valueEur,
      unapproved.expenseReports.valueEur,
    ]);
    const { hoursWithoutRate } = unapproved.timesheets;
    const hasUnvaluedHours = !Fraction.from(hoursWithoutRate).isZero();
    const amounts = [
      (!hasUnvaluedHours || !value.isZero()) && formatEuros(value),
      hasUnvaluedHours && `${formatQuantity(hoursWithoutRate)} h without a rate`,
    ];
    return {
      title: `${formatSubject(timesheets.length, reports.length)} not approved`,
      summary: `${amounts.filter(Boolean).join(' and ')} not in the total`,
      findings: [
        ...timesheets.map((timesheet) => toTimesheetFinding(timesheet)),
        ...reports.map(toReportFinding),
      ],
    };
  });
}

export function checkMissingMonths(gaps: readonly TimesheetGap[]) {
  return failOnItems('missingMonths', gaps, () => {
    const countGapMonths = (gap: TimesheetGap) => countMonths(gap).round(0).toNumber();
    const monthCount = gaps.reduce((sum, gap) => sum + countGapMonths(gap), 0);
    return {
      title: `${formatCount(monthCount, 'month has', 'months have')} no timesheet`,
      summary: formatNames(gaps),
      findings: gaps.map((gap) => ({
        title: gap.displayName,
        detail:
          countGapMonths(gap) === 1
            ? `No timesheet for ${formatCalendarMonth(gap.startDate)}`
            : `No timesheet for ${countGapMonths(gap)} months from ${formatCalendarMonth(gap.startDate)}`,
        target: { type: 'timesheets' },
      })),
    };
  });
}

export function checkSelfApprovals(
  flaggedTimesheets: readonly FlaggedTimesheet[],
  expenseReports: readonly ExpenseReportInput[],
) {
  const timesheets = flaggedTimesheets.filter(({ isSelfApproved }) => isSelfApproved);
  const reports = expenseReports.filter(({ isSelfApproved }) => isSelfApproved);
  const items = [...timesheets, ...reports];
  return failOnItems('selfApproved', items, () => ({
    title: `${formatSubject(timesheets.length, reports.length)} self-approved`,
    summary: formatNames(items),
    findings: [
      ...timesheets.map((timesheet) => toTimesheetFinding(timesheet)),
      ...reports.map(toReportFinding),
    ],
  }));
}

export function checkEarlySignatures(flaggedTimesheets: readonly FlaggedTimesheet[]) {
  const timesheets = flaggedTimesheets.flatMap(({ hoursAfterSignature, ...timesheet }) =>
    hoursAfterSignature === null ? [] : { ...timesheet, hoursAfterSignature },
  );
  return failOnItems('signedEarly', timesheets, () => {
    const hours = Fraction.sum(timesheets.map((timesheet) => timesheet.hoursAfterSignature));
    return {
      title: `${formatCount(timesheets.length, 'month was', 'months were')} signed in advance`,
      summary: `${formatQuantity(hours)} h after the signature`,
      findings: timesheets.map((timesheet) =>
        toTimesheetFinding(
          timesheet,
          `Signed on ${formatCalendarDate(timesheet.signedDate)}, with ${formatQuantity(timesheet.hoursAfterSignature)} h on later days`,
        ),
      ),
    };
  });
}
