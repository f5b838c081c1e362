import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import { useSaveTrip } from '../../hooks/trips';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { TripFields } from './TripFields';
import { createTripFormSchema, toTripFormValues } from './tripForm';
import { TripLoader } from './TripLoader';

type Trip = Schema<'Trip'>;

function TripFormScreen({ project, trip }: { project: Schema<'Project'>; trip?: Trip }) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const projectId = project.id;
  const [editedTrip, setEditedTrip] = useState(trip);
  const form = useAppForm({
    schema: createTripFormSchema(project),
    defaultValues: toTripFormValues(userId, editedTrip),
    onSubmit: useSaveTrip(projectId, editedTrip).mutateAsync,
    onSuccess({ id: tripId }) {
      showSuccess('Trip saved');
      navigation.dispatch(
        trip ? StackActions.pop() : StackActions.replace('Trip', { projectId, tripId }),
      );
    },
  });

  function reloadTrip(latestTrip: Trip) {
    setEditedTrip(latestTrip);
    form.reset(toTripFormValues(userId, latestTrip));
  }

  return (
    <FormScreen
      form={form}
      title={trip ? 'Edit trip' : 'Add trip'}
      subtitle={project.acronym}
      submitLabel="Save trip"
    >
      <OutdatedRecordNotice form={form} edited={editedTrip} latest={trip} onReload={reloadTrip} />
      <TripFields control={form.control} projectId={projectId} trip={trip} />
    </FormScreen>
  );
}

function NewTripScreen({ projectId }: { projectId: string }) {
  const projectQuery = useProject(projectId);
  return projectQuery.data ? (
    <TripFormScreen project={projectQuery.data} />
  ) : (
    <QueryFallbackScreen title="Add trip" queries={[projectQuery]} />
  );
}

type Props = StaticScreenProps<{ projectId: string; tripId?: string }>;

export function EditTripScreen({ route }: Props) {
  const { projectId, tripId } = route.params;
  if (tripId === undefined) {
    return <NewTripScreen projectId={projectId} />;
  }
  return (
    <TripLoader projectId={projectId} tripId={tripId} title="Edit trip">
      {(props) => <TripFormScreen {...props} />}
    </TripLoader>
  );
}
