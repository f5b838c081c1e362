import { MAX_DISPLAY_NAME_LENGTH } from '@consorta/domain/accountRules';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useCurrentUser, useUpdateProfile } from '../../hooks/session';
import { createTextSchema } from '../../lib/formSchemas';

const profileSchema = z.object({
  displayName: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
});

export function useDisplayNameForm(onSuccess?: () => void) {
  const { displayName } = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  return useAppForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: profileUpdate.mutateAsync,
    onSuccess,
  });
}

type Props = {
  form: ReturnType<typeof useDisplayNameForm>;
};

export function DisplayNameField({ form }: Props) {
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label="Your name"
      hint="As it should appear on your timesheets."
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}
