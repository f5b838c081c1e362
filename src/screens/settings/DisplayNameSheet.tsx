import { MAX_DISPLAY_NAME_LENGTH } from '@consorta/domain/accountRules';
import { z } from 'zod';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useCurrentUser, useUpdateProfile } from '../../hooks/session';
import { createTextSchema } from '../../lib/formSchemas';
import { showSuccess } from '../../store/snackbarStore';

const profileSchema = z.object({
  displayName: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
});

type Props = {
  onClose(): void;
};

export function DisplayNameSheet({ onClose }: Props) {
  const { displayName } = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: profileUpdate.mutateAsync,
    onSuccess() {
      showSuccess('Your name was saved');
      onClose();
    },
  });

  return (
    <FormSheet form={form} title="Your profile" submitLabel="Save" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="As it should appear on your timesheets."
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
