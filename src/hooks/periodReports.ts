import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { RequestBody } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

function getPeriodReportQuery(periodId: string, submission?: string) {
  return queryOptions({
    queryKey: ['periodReports', periodId, submission],
    queryFn: () =>
      sendApiRequest('get', '/periods/{periodId}/report', {
        path: { periodId },
        query: { submission: submission ? Number(submission) : undefined },
      }),
  });
}

/** `submission` is the number of a submission that was reopened. */
export function usePeriodReport(periodId: string, submission?: string) {
  return useQuery(getPeriodReportQuery(periodId, submission));
}

export function useSubmitPeriod(periodId: string) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/periods/{periodId}/submit'>) =>
      sendWrite('post', '/periods/{periodId}/submit', { path: { periodId }, body }),
    // The response holds only the period, so the mutation waits for the submitted report.
    onSuccess: () => queryClient.invalidateQueries(getPeriodReportQuery(periodId)),
  });
}

export function useReopenPeriod(periodId: string) {
  return useMutation({
    mutationFn: (reason: string) =>
      sendWrite('post', '/periods/{periodId}/reopen', { path: { periodId }, body: { reason } }),
    onSuccess: () => queryClient.invalidateQueries(getPeriodReportQuery(periodId)),
  });
}
