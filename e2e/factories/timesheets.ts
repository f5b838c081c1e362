import type { DateRange } from '@consorta/domain/dateRange';
import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';
import { getWeekday, listDates } from '../../src/lib/calendar';

const MONTH_PATH = '/projects/{projectId}/timesheets/{userId}/{month}';
const FRIDAY = 5;

interface TimesheetOptions {
  project: { id: string };
  member: ApiAccount;
  /** The month's key: "2025-03". */
  month: string;
  entries: Schema<'TimesheetEntry'>[];
}

function getPathParams({ project, member, month }: TimesheetOptions) {
  return { projectId: project.id, userId: member.id, month };
}

export function createWeekdayEntries(
  workPackage: { id: string },
  range: DateRange,
  hours = '8',
): Schema<'TimesheetEntry'>[] {
  return listDates(range)
    .filter((date) => getWeekday(date) <= FRIDAY)
    .map((date) => ({ date, wpId: workPackage.id, hours }));
}

export function createDraftTimesheet(options: TimesheetOptions) {
  return options.member.sendApiRequest('put', MONTH_PATH, {
    path: getPathParams(options),
    body: { entries: options.entries, version: 0 },
  });
}

export async function createSubmittedTimesheet(options: TimesheetOptions) {
  const { version } = await createDraftTimesheet(options);
  return options.member.sendApiRequest('post', `${MONTH_PATH}/submit`, {
    path: getPathParams(options),
    body: { version },
  });
}

export async function createApprovedTimesheet(
  options: TimesheetOptions & { approver: ApiAccount },
) {
  const { version } = await createSubmittedTimesheet(options);
  return options.approver.sendApiRequest('post', `${MONTH_PATH}/approve`, {
    path: getPathParams(options),
    body: { version },
  });
}

export async function createReturnedTimesheet(
  options: TimesheetOptions & { approver: ApiAccount; comment: string },
) {
  const { version } = await createSubmittedTimesheet(options);
  return options.approver.sendApiRequest('post', `${MONTH_PATH}/return`, {
    path: getPathParams(options),
    body: { version, comment: options.comment },
  });
}
