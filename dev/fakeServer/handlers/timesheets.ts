import {
  STATUS_AFTER_ACTION,
  validateApprovalAction,
  type ApprovalAction,
} from '@consorta/domain/approvalStatus';
import { listYears } from '@consorta/domain/dateRange';
import { DAY_DECIMAL_PLACES } from '@consorta/domain/personnelCost';
import { calculateTimesheetPay } from '@consorta/domain/personnelRates';
import {
  calculateUsedDays,
  createYearLimit,
  EMPTY_TIMESHEET_MESSAGE,
  findLimitViolation,
  sumHours,
} from '@consorta/domain/timesheetRules';
import { convertHoursToDays } from '@consorta/domain/workingTime';
import type { Schema } from '../../../src/lib/apiContract';
import { formatCalendarDate, getYear, listDates } from '../../../src/lib/calendar';
import { Collection } from '../collection';
import { assertVersion, defineHandler, FakeHttpError } from '../handler';
import { users } from './accounts';
import { getPersonnelRecord } from './personnelRecords';
import { projects } from './projects';

type Timesheet = Schema<'TimesheetWithCost'>;
type TimesheetKey = Partial<Record<'projectId' | 'userId' | 'month', string>>;

const MONTH_PATH = '/projects/{projectId}/timesheets/{userId}/{month}';

const timesheets = new Collection<Timesheet>();

function getTimesheetId({ projectId, userId, month }: TimesheetKey): string {
  return `${projectId}/${userId}/${month}`;
}

function createRefusal(code: string, message: string): FakeHttpError {
  return new FakeHttpError(422, { code, message });
}

/** The stored month, or an empty draft, with its figures calculated afresh. */
export function readTimesheet(key: TimesheetKey): Timesheet {
  const project = projects.requireItem(key.projectId);
  const user = users.requireItem(key.userId);
  const month = project.months.find((item) => item.key === key.month);
  if (!month) {
    throw createRefusal('MONTH_OUTSIDE_PROJECT', 'This month is outside the project.');
  }
  const stored = timesheets.get(getTimesheetId(key));
  const entries = stored?.entries ?? [];
  const otherEntries = timesheets
    .listItems()
    .filter((item) => item.userId === user.id && item !== stored)
    .flatMap((item) => item.entries);
  const listOtherEntries = (datePrefix: string) =>
    otherEntries.filter(({ date }) => date.startsWith(datePrefix));
  const record = getPersonnelRecord(user.id);
  const period = project.periods.find(({ endMonth }) => endMonth >= month.number);
  const isLocked = period?.status === 'submitted';

  return {
    id: null,
    status: 'draft',
    comment: '',
    version: 0,
    submittedAt: null,
    reviewedAt: null,
    reviewedBy: null,
    reviewerName: null,
    ...stored,
    projectId: project.id,
    userId: user.id,
    displayName: user.displayName,
    year: getYear(month.startDate),
    month: Number(month.key.slice(-2)),
    monthKey: month.key,
    monthNumber: month.number,
    startDate: month.startDate,
    endDate: month.endDate,
    entries,
    totalHours: sumHours(entries).toDecimalString(2),
    isSelfApproved: stored?.status === 'approved' && stored.reviewedBy === user.id,
    canApprove: project.canApprove && !isLocked && stored?.status === 'submitted',
    lockedByPeriodIndex: isLocked ? period.index : null,
    years: listYears(month).map((year) => {
      const otherDays = convertHoursToDays(record.workingTime, listOtherEntries(`${year}`));
      const limit = createYearLimit(record.workingTime, year, otherDays);
      const usedDays = calculateUsedDays(entries, limit).toDecimalString(DAY_DECIMAL_PLACES);
      return { ...limit, usedDays };
    }),
    otherHoursByDate: Object.fromEntries(
      listDates(month)
        .filter((date) => otherEntries.some((entry) => entry.date === date))
        .map((date) => [date, sumHours(listOtherEntries(date)).toDecimalString(2)]),
    ),
    ...calculateTimesheetPay({ ...month, entries }, 'annual', {
      ...record,
      period: period ?? project,
    }),
  };
}

/** Stores `changes` as the next version without any check, so tests can set up a month with it. */
export function writeTimesheet(key: TimesheetKey, changes: Partial<Timesheet>): Timesheet {
  const id = getTimesheetId(key);
  const timesheet = readTimesheet(key);
  timesheets.set(id, { ...timesheet, id, version: timesheet.version + 1, ...changes });
  return readTimesheet(key);
}

function requireAction(key: TimesheetKey, version: number, action: ApprovalAction): Timesheet {
  const timesheet = readTimesheet(key);
  if (timesheet.lockedByPeriodIndex !== null) {
    const message = `Period ${timesheet.lockedByPeriodIndex} has been submitted.`;
    throw createRefusal('PERIOD_LOCKED', message);
  }
  assertVersion(timesheet, version);
  const message = validateApprovalAction('timesheet', timesheet.status, action);
  if (message) {
    throw createRefusal('INVALID_STATUS', message);
  }
  return timesheet;
}

function createReview(action: 'approve' | 'return', { id, displayName }: Schema<'User'>) {
  const reviewedAt = new Date().toISOString();
  return {
    status: STATUS_AFTER_ACTION[action],
    reviewedAt,
    reviewedBy: id,
    reviewerName: displayName,
  };
}

function listSummaries({ projectId, userId }: TimesheetKey): Schema<'TimesheetSummary'>[] {
  return timesheets
    .listItems()
    .filter((item) => item.projectId === projectId && (!userId || item.userId === userId))
    .sort((first, second) => first.monthNumber - second.monthNumber)
    .map((item) => {
      const { monthKey, status, version } = item;
      const { totalHours, lockedByPeriodIndex } = readTimesheet({ ...item, month: monthKey });
      const isLocked = lockedByPeriodIndex !== null;
      return { userId: item.userId, monthKey, status, version, totalHours, isLocked };
    });
}

export const timesheetHandlers = [
  defineHandler('get', '/projects/{projectId}/timesheets', ({ params }) => ({
    people: users
      .listItems()
      .map(({ id, displayName }) => ({ userId: id, displayName, isOnProject: true })),
    items: listSummaries(params),
    isSoleApprover: users.listItems().filter((user) => user.isAdministrator).length === 1,
  })),
  defineHandler('post', '/projects/{projectId}/timesheets/approve', ({ params, body, user }) => {
    body.items.forEach((item) => requireAction({ ...params, ...item }, item.version, 'approve'));
    body.items.forEach((item) =>
      writeTimesheet({ ...params, ...item }, createReview('approve', user)),
    );
  }),
  defineHandler('get', '/projects/{projectId}/timesheets/{userId}', ({ params }) => ({
    items: listSummaries(params),
  })),
  defineHandler('get', MONTH_PATH, ({ params }) => readTimesheet(params)),
  defineHandler('put', MONTH_PATH, ({ params, body: { entries, version } }) => {
    const timesheet = requireAction(params, version, 'edit');
    const violation = findLimitViolation(entries, timesheet, formatCalendarDate);
    if (violation) {
      throw createRefusal(violation.code, violation.message);
    }
    return writeTimesheet(params, { entries });
  }),
  defineHandler('delete', MONTH_PATH, ({ params }) => {
    requireAction(params, Number(params.version), 'delete');
    timesheets.delete(getTimesheetId(params));
    return readTimesheet(params);
  }),
  defineHandler('post', `${MONTH_PATH}/submit`, ({ params, body }) => {
    if (requireAction(params, body.version, 'submit').entries.length === 0) {
      throw createRefusal('TIMESHEET_EMPTY', EMPTY_TIMESHEET_MESSAGE);
    }
    return writeTimesheet(params, {
      status: STATUS_AFTER_ACTION.submit,
      comment: '',
      submittedAt: new Date().toISOString(),
      reviewedAt: null,
      reviewedBy: null,
      reviewerName: null,
    });
  }),
  defineHandler('post', `${MONTH_PATH}/approve`, ({ params, body, user }) => {
    requireAction(params, body.version, 'approve');
    return writeTimesheet(params, createReview('approve', user));
  }),
  defineHandler('post', `${MONTH_PATH}/return`, ({ params, body, user }) => {
    requireAction(params, body.version, 'return');
    return writeTimesheet(params, { ...createReview('return', user), comment: body.comment });
  }),
];
