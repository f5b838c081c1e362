import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { cacheOwnReport } from './tripQueries';

type Report = Schema<'ExpenseReport'>;

function getReportQuery(reportId: string) {
  return queryOptions({
    queryKey: ['expenseReports', reportId],
    queryFn: () => sendApiRequest('get', '/expense-reports/{reportId}', { path: { reportId } }),
  });
}

function cacheReport(report: Schema<'ExpenseReportDetail'>): void {
  queryClient.setQueryData(getReportQuery(report.id).queryKey, report);
}

export function useExpenseReport(reportId: string) {
  return useQuery(getReportQuery(reportId));
}

/** The reports that wait for the user's approval. Fetches nothing for other users. */
export function usePendingReports({ id: projectId, canApprove }: Schema<'Project'>) {
  const path = { projectId };
  return useQuery({
    queryKey: ['pendingExpenseReports', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/pending-expense-reports', { path }))
        .items,
    enabled: canApprove,
  });
}

export function useApproveReport({ id: reportId, version }: Report) {
  return useMutation({
    mutationFn: () =>
      sendWrite('post', '/expense-reports/{reportId}/approve', {
        path: { reportId },
        body: { version },
      }),
    onSuccess: cacheReport,
  });
}

export function useReturnReport({ id: reportId, version }: Report) {
  return useMutation({
    mutationFn: (comment: string) =>
      sendWrite('post', '/expense-reports/{reportId}/return', {
        path: { reportId },
        body: { version, comment },
      }),
    onSuccess: cacheReport,
  });
}

export function useDeleteReport() {
  return useMutation({
    mutationFn: ({ id: reportId }: Report) =>
      sendWrite('delete', '/expense-reports/{reportId}', { path: { reportId } }),
    onSuccess: (_response, report) => cacheOwnReport(report, null),
  });
}
