import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schema } from '../lib/apiContract';
import { countStartedMonths } from '../lib/projectProgress';
import { queryClient } from '../lib/queryClient';
import { useConnectionStatus } from '../store/connectionStore';
import { projectListQuery } from './projects';
import { getOwnSummariesQuery, getOwnTimesheetQuery } from './timesheetQueries';
import { getTripListQuery } from './tripQueries';
import { getWorkPackagesQuery } from './workPackages';

/** The screen that the user is looking at loads first. */
const PREFETCH_DELAY_MS = 2000;
const RECENT_MONTH_COUNT = 2;

async function prefetchProject(project: Schema<'Project'>, userId: string): Promise<void> {
  const recentMonths = project.months
    .slice(0, countStartedMonths(project))
    .slice(-RECENT_MONTH_COUNT);
  await Promise.all([
    queryClient.prefetchQuery(getWorkPackagesQuery(project.id)),
    queryClient.prefetchQuery(getTripListQuery(project.id)),
    queryClient.prefetchQuery(getOwnSummariesQuery(project.id, userId)),
    ...recentMonths.map(({ key }) =>
      queryClient.prefetchQuery(
        getOwnTimesheetQuery({ projectId: project.id, userId, month: key }),
      ),
    ),
  ]);
}

/** Caches what timesheets and expense reports need: at the start, on reconnect and on foreground. */
export function useOfflinePrefetch(userId: string | undefined): void {
  const isOnline = useConnectionStatus() === 'online';
  // The Projects tab fetches the list.
  const projects = useQuery({ ...projectListQuery, enabled: false }).data;

  useEffect(() => {
    if (!userId || !projects || !isOnline) {
      return;
    }
    const openProjects = projects.filter(({ periods }) =>
      periods.some((period) => period.status !== 'submitted'),
    );
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const prefetchProjects = async () => {
      for (const project of openProjects) {
        if (!isCancelled) {
          await prefetchProject(project, userId);
        }
      }
    };
    const schedulePrefetch = () => {
      clearTimeout(timer);
      timer = setTimeout(() => void prefetchProjects(), PREFETCH_DELAY_MS);
    };

    schedulePrefetch();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && schedulePrefetch());
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [userId, projects, isOnline]);
}
