import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeleteTrip } from '../../hooks/trips';
import { showSuccess } from '../../store/snackbarStore';
import type { TripProps } from './TripLoader';

export function DeleteTripButton({ trip }: Pick<TripProps, 'trip'>) {
  const navigation = useNavigation();
  const deletion = useDeleteTrip(trip);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteTrip() {
    await deletion.mutateAsync();
    showSuccess('Trip deleted');
    navigation.goBack();
  }

  return (
    <>
      <AppButton
        label="Delete trip"
        icon="trash"
        variant="dangerText"
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this trip?"
          message={`Nobody will be able to claim costs for ${trip.destination}. This cannot be undone.`}
          confirmLabel="Delete"
          variant="danger"
          onConfirm={deleteTrip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
