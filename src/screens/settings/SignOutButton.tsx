import { formatCount } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSignOut } from '../../hooks/session';
import { useRecordStore } from '../../offline/recordStore';

export function SignOutButton() {
  const signOut = useSignOut();
  const unsentCount = useRecordStore((state) => state.records.length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppButton
        label="Sign out"
        icon="log-out"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          message="You will need a new code by email to sign in again."
          confirmLabel={unsentCount > 0 ? 'Delete and sign out' : 'Sign out'}
          variant="danger"
          needsConnection={false}
          onConfirm={() => signOut.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Notice
              tone="warning"
              title={`${formatCount(unsentCount, 'item has', 'items have')} not been sent`}
              message="Signing out deletes unsent work from this phone. To keep it, stay signed in until Unsent changes is empty."
            />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
