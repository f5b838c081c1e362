import { useMutation, useQuery } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { getTimesheetQuery, TIMESHEET_PATH, type TimesheetPath } from './timesheetQueries';

export function useTimesheetOverview(projectId: string) {
  return useQuery({
    queryKey: ['timesheetOverview', projectId],
    queryFn: () =>
      sendApiRequest('get', '/projects/{projectId}/timesheets', { path: { projectId } }),
  });
}

export function useApproveTimesheet(path: TimesheetPath) {
  return useMutation({
    mutationFn: (version: number) =>
      sendWrite('post', `${TIMESHEET_PATH}/approve`, { path, body: { version } }),
    onSuccess: (timesheet) => queryClient.setQueryData(getTimesheetQuery(path).queryKey, timesheet),
  });
}

export function useReturnTimesheet(path: TimesheetPath) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', `${typeof TIMESHEET_PATH}/return`>) =>
      sendWrite('post', `${TIMESHEET_PATH}/return`, { path, body }),
    onSuccess: (timesheet) => queryClient.setQueryData(getTimesheetQuery(path).queryKey, timesheet),
  });
}

export function useApproveTimesheets(projectId: string) {
  return useMutation({
    mutationFn: (items: Schema<'TimesheetReference'>[]) =>
      sendWrite('post', '/projects/{projectId}/timesheets/approve', {
        path: { projectId },
        body: { items },
      }),
  });
}
