import { useState, type ReactNode } from 'react';
import { AppButton } from '../AppButton';
import { Notice } from '../Notice';
import { AppSheet } from '../sheets/AppSheet';
import { DiscardGuard, DiscardSheet } from './DiscardGuard';
import type { FormStatus } from './useAppForm';

type Props = {
  form: FormStatus;
  title: string;
  submitLabel: string;
  /** False for forms that save on the phone. */
  needsConnection?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A form of one or two fields in a bottom sheet. It asks before unsaved changes are discarded. */
export function FormSheet({
  form,
  title,
  submitLabel,
  needsConnection = true,
  onClose,
  children,
}: Props) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      {isConfirmingDiscard ? (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      ) : (
        <AppSheet
          title={title}
          onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        >
          {children}
          {form.errorMessage ? <Notice tone="danger" title={form.errorMessage} /> : null}
          <AppButton
            label={submitLabel}
            needsConnection={needsConnection}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </AppSheet>
      )}
      <DiscardGuard form={form} />
    </>
  );
}
