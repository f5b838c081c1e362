import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSignOut } from '../../hooks/session';

export function SignOutButton() {
  const signOut = useSignOut();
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
          confirmLabel="Sign out"
          variant="danger"
          needsConnection={false}
          onConfirm={() => signOut.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
