import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { RequestBody } from '../lib/apiContract';
import { sendRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

function getPeriodReportQuery(periodId: string) {
  return queryOptions({
    queryKey: ['periodReports', periodId],
    queryFn: () => sendRequest('get', '/periods/{periodId}/report', { path: { periodId } }),
  });
}

export function usePeriodReport(periodId: string) {
  return useQuery(getPeriodReportQuery(periodId));
}

export function useSubmitPeriod(periodId: string) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/periods/{periodId}/submit'>) =>
      sendWrite('post', '/periods/{periodId}/submit', { path: { periodId }, body }),
    // The response holds only the period, so the mutation waits for the submitted report.
    onSuccess: () => queryClient.invalidateQueries(getPeriodReportQuery(periodId)),
  });
}
