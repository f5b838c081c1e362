import { useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendWrite } from '../lib/httpClient';
import { getTripListQuery, updateCachedTrips } from './tripQueries';

type Trip = Schema<'Trip'>;

export function useTrips(projectId: string) {
  return useQuery(getTripListQuery(projectId));
}

/** Edits `trip`, or adds a trip when it is undefined. */
export function useSaveTrip(projectId: string, trip?: Trip) {
  return useMutation({
    mutationFn: (input: Schema<'TripInput'>) =>
      trip
        ? sendWrite('put', '/trips/{tripId}', {
            path: { tripId: trip.id },
            body: { ...input, version: trip.version },
          })
        : sendWrite('post', '/projects/{projectId}/trips', { path: { projectId }, body: input }),
    onSuccess: (saved) =>
      updateCachedTrips(projectId, (trips) =>
        trip ? trips.map((item) => (item.id === saved.id ? saved : item)) : [saved, ...trips],
      ),
  });
}

export function useDeleteTrip({ id: tripId }: Trip) {
  return useMutation({
    mutationFn: () => sendWrite('delete', '/trips/{tripId}', { path: { tripId } }),
  });
}
