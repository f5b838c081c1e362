import { queryOptions } from '@tanstack/react-query';
import { sendApiRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS } from '../lib/queryClient';

export const TIMESHEET_PATH = '/projects/{projectId}/timesheets/{userId}/{month}';

export type TimesheetPath = {
  projectId: string;
  userId: string;
  /** The project month's key: "2026-09". */
  month: string;
};

/** Not persisted: another person's timesheet can hold their pay. */
export function getTimesheetQuery({ projectId, userId, month }: TimesheetPath) {
  return queryOptions({
    queryKey: ['timesheets', projectId, userId, month],
    queryFn: () => sendApiRequest('get', TIMESHEET_PATH, { path: { projectId, userId, month } }),
  });
}

export function getOwnTimesheetQuery(path: TimesheetPath) {
  return queryOptions({ ...getTimesheetQuery(path), ...PERSISTED_QUERY_OPTIONS });
}

export function getOwnSummariesQuery(projectId: string, userId: string) {
  return queryOptions({
    queryKey: ['timesheetSummaries', projectId, userId],
    async queryFn() {
      const path = { projectId, userId };
      return (await sendApiRequest('get', '/projects/{projectId}/timesheets/{userId}', { path }))
        .items;
    },
    ...PERSISTED_QUERY_OPTIONS,
  });
}
