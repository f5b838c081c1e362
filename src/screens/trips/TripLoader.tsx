import type { ReactNode } from 'react';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { useTrips } from '../../hooks/trips';
import type { Schema } from '../../lib/apiContract';

export type TripParams = { projectId: string; tripId: string };

export interface TripProps {
  project: Schema<'Project'>;
  trip: Schema<'Trip'>;
}

type Props = TripParams & {
  title: string;
  children(props: TripProps): ReactNode;
};

/** Shows the loading, offline, error and deleted states of a screen that belongs to one trip. */
export function TripLoader({ projectId, tripId, title, children }: Props) {
  const projectQuery = useProject(projectId);
  const tripsQuery = useTrips(projectId);
  const project = projectQuery.data;
  const trip = tripsQuery.data?.find(({ id }) => id === tripId);
  if (project && trip) {
    return children({ project, trip });
  }

  // A cached list can be older than the trip.
  const isListCurrent = tripsQuery.isSuccess && tripsQuery.fetchStatus === 'idle';
  if (!project || !isListCurrent) {
    const queries = [projectQuery, { ...tripsQuery, data: trip }];
    return <QueryFallbackScreen title={title} queries={queries} />;
  }
  return (
    <EmptyStateScreen
      screenTitle={title}
      icon="airplane"
      title="This trip no longer exists"
      message="It has been deleted. Go back to see your organisation’s trips."
    />
  );
}
