import { skipToken, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { queryClient } from '../lib/queryClient';
import { getTimesheetId, timesheetKind } from '../offline/kinds/timesheetKind';
import { getQueueBadge, useQueuedDrafts } from './offlineRecords';
import { useCurrentUser } from './session';
import {
  getOwnSummariesQuery,
  getOwnTimesheetQuery,
  getTimesheetQuery,
  type TimesheetPath,
} from './timesheetQueries';

export function useTimesheet(path: TimesheetPath) {
  const isOwn = useCurrentUser().id === path.userId;
  return useQuery(isOwn ? getOwnTimesheetQuery(path) : getTimesheetQuery(path));
}

/** The user's entries in `month`, or none while they are unknown. Unsent changes are included. */
export function useOwnEntries(projectId: string, month: string | undefined) {
  const userId = useCurrentUser().id;
  const query = getOwnTimesheetQuery({ projectId, userId, month: month ?? '' });
  const timesheet = useQuery({ ...query, queryFn: month ? query.queryFn : skipToken }).data;
  const queuedDraft = useQueuedDrafts(timesheetKind).find(
    ({ draft: { path } }) => path.projectId === projectId && path.month === month,
  );
  return queuedDraft?.draft.entries ?? timesheet?.entries ?? [];
}

/** The user's saved months in the project. */
export function useOwnTimesheetSummaries(projectId: string) {
  return useQuery(getOwnSummariesQuery(projectId, useCurrentUser().id));
}

/** The user's cached timesheets in all projects, the most recently fetched first. */
export function listCachedTimesheets(userId: string): Schema<'TimesheetMonth'>[] {
  const getUpdatedAt = (queryKey: readonly unknown[]) =>
    queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<Schema<'TimesheetMonth'>>({ queryKey: ['timesheets'] })
    .sort(([firstKey], [secondKey]) => getUpdatedAt(secondKey) - getUpdatedAt(firstKey))
    .flatMap(([, timesheet]) => (timesheet?.userId === userId ? [timesheet] : []));
}

/** Returns a look-up of the queue's badge for one of the signed-in user's months. */
export function useTimesheetQueueBadges() {
  const queuedDrafts = useQueuedDrafts(timesheetKind);
  return function getBadge(projectId: string, month: string) {
    const id = getTimesheetId({ projectId, month });
    return getQueueBadge(
      queuedDrafts.find(({ draft }) => timesheetKind.getId(draft) === id)?.status,
    );
  };
}
