import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import type { FormStatus } from './useAppForm';

type SheetProps = {
  onDiscard(): void;
  onClose(): void;
};

export function DiscardSheet({ onDiscard, onClose }: SheetProps) {
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      variant="danger"
      needsConnection={false}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

type Props = {
  form: FormStatus;
};

/** Asks before the back button, the back gesture or a deep link leaves a form with unsaved changes. */
export function DiscardGuard({ form }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (form.isSaved()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
