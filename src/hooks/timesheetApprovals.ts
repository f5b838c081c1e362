import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../lib/apiContract';
import { sendRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

const MONTH_PATH = '/projects/{projectId}/timesheets/{userId}/{month}';

export type TimesheetPath = { projectId: string; userId: string; month: string };

function getOverviewQuery(projectId: string) {
  return queryOptions({
    queryKey: ['timesheetOverview', projectId],
    queryFn: () => sendRequest('get', '/projects/{projectId}/timesheets', { path: { projectId } }),
  });
}

// Never persisted: an administrator's response holds another person's pay.
function getReviewQuery({ projectId, userId, month }: TimesheetPath) {
  return queryOptions({
    queryKey: ['timesheetReview', projectId, userId, month],
    queryFn: () => sendRequest('get', MONTH_PATH, { path: { projectId, userId, month } }),
  });
}

export function useTimesheetOverview(projectId: string) {
  return useQuery(getOverviewQuery(projectId));
}

export function useTimesheetForReview(path: TimesheetPath) {
  return useQuery(getReviewQuery(path));
}

export function useApproveTimesheet(path: TimesheetPath) {
  return useMutation({
    mutationFn: (version: number) =>
      sendWrite('post', `${MONTH_PATH}/approve`, { path, body: { version } }),
    onSuccess: (timesheet) => queryClient.setQueryData(getReviewQuery(path).queryKey, timesheet),
  });
}

export function useReturnTimesheet(path: TimesheetPath) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', `${typeof MONTH_PATH}/return`>) =>
      sendWrite('post', `${MONTH_PATH}/return`, { path, body }),
    onSuccess: (timesheet) => queryClient.setQueryData(getReviewQuery(path).queryKey, timesheet),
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
