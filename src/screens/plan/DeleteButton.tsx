import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { showSuccess } from '../../store/snackbarStore';

type Props = {
  /** Such as "WP2" or "D2.1". */
  name: string;
  /** The consequence. */
  message: string;
  onDelete(): Promise<unknown>;
};

/** Confirms, deletes the screen's record and leaves the screen. */
export function DeleteButton({ name, message, onDelete }: Props) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRecord() {
    await onDelete();
    showSuccess(`${name} was deleted`);
    navigation.goBack();
  }

  return (
    <>
      <AppButton
        label={`Delete ${name}`}
        icon="trash"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Delete ${name}?`}
          message={message}
          confirmLabel="Delete"
          variant="danger"
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
