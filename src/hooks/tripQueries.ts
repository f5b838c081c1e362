import { queryOptions } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

type Trip = Schema<'Trip'>;

/** It holds whole trips with the user's own reports, so each of them opens offline. */
export function getTripListQuery(projectId: string) {
  return queryOptions({
    queryKey: ['trips', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/trips', { path: { projectId } })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export async function updateCachedTrips(projectId: string, update: (trips: Trip[]) => Trip[]) {
  const { queryKey } = getTripListQuery(projectId);
  if (queryClient.getQueryData(queryKey)) {
    // A read that began before the write would replace its answer with an older version.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (trips = []) => update(trips));
  }
}

export function cacheOwnReport(
  { projectId, tripId }: { projectId: string; tripId: string },
  ownReport: Trip['ownReport'],
): Promise<void> {
  return updateCachedTrips(projectId, (trips) =>
    trips.map((trip) => (trip.id === tripId ? { ...trip, ownReport } : trip)),
  );
}
