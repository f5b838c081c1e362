import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LEGAL_NAME_LENGTH,
  MAX_SHORT_NAME_LENGTH,
} from '@consorta/domain/accountRules';
import { COUNTRY_NAMES, validateCountryCode } from '@consorta/domain/countries';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useCreateOrganisation } from '../../hooks/organisations';
import { useCurrentUser, useSignOut, useUpdateProfile } from '../../hooks/session';
import { applyRule, createTextSchema } from '../../lib/formSchemas';

const COUNTRY_OPTIONS = [...COUNTRY_NAMES].map(([value, label]) => ({ value, label }));

const accountSetupSchema = z.object({
  displayName: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
  legalName: createTextSchema({ maxLength: MAX_LEGAL_NAME_LENGTH }),
  shortName: createTextSchema({ maxLength: MAX_SHORT_NAME_LENGTH }),
  country: z.string().check(applyRule(validateCountryCode)),
});

export function AccountSetupScreen() {
  const user = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const organisationCreation = useCreateOrganisation();
  const signOut = useSignOut();
  const { control, ...form } = useAppForm({
    schema: accountSetupSchema,
    defaultValues: { displayName: user.displayName, legalName: '', shortName: '', country: '' },
    async onSubmit({ displayName, ...organisation }) {
      await profileUpdate.mutateAsync({ displayName });
      await organisationCreation.mutateAsync(organisation);
    },
  });

  return (
    <Screen
      header={<ScreenHeader variant="tab" title="Welcome" subtitle={user.email} />}
      footer={
        <ScreenFooter errorMessage={form.errorMessage}>
          <AppButton
            label="Continue"
            needsConnection
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView isForm>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          hint="As it should appear on your timesheets."
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="legalName"
          label="Legal name"
          hint="Your organisation's name in the grant agreement."
        />
        <FormTextField control={control} name="shortName" label="Short name" />
        <FormSelectField
          control={control}
          name="country"
          label="Country"
          options={COUNTRY_OPTIONS}
        />
        <AppButton label="Use another email" variant="text" onPress={() => signOut.mutate()} />
      </ScreenScrollView>
    </Screen>
  );
}
