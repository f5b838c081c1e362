import { useRef, type ReactNode } from 'react';
import { showFailure } from '../../store/snackbarStore';
import { AppButton, type ButtonVariant } from '../AppButton';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { useAsyncAction } from '../useAsyncAction';
import { AppSheet } from './AppSheet';

type Props = {
  title: string;
  /** The consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  needsConnection?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
  children?: ReactNode;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'primary',
  needsConnection = true,
  onConfirm,
  onClose,
  children,
}: Props) {
  const isDismissedRef = useRef(false);
  const confirmation = useAsyncAction(async () => {
    try {
      await onConfirm();
    } catch (error) {
      // The user may have closed the sheet that would show the error.
      if (isDismissedRef.current) {
        showFailure(error);
      }
      throw error;
    }
    onClose();
  });

  function dismissSheet() {
    isDismissedRef.current = true;
    onClose();
  }

  return (
    <AppSheet title={title} onClose={dismissSheet}>
      <AppText tone="secondary">{message}</AppText>
      {children}
      {confirmation.errorMessage ? (
        <Notice tone="danger" title={confirmation.errorMessage} />
      ) : null}
      <AppButton
        label={confirmLabel}
        variant={variant}
        needsConnection={needsConnection}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <AppButton label={cancelLabel} variant="text" onPress={dismissSheet} />
    </AppSheet>
  );
}
