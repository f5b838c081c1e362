import { useNavigation } from '@react-navigation/native';
import { FormScreen } from '../../components/forms/FormScreen';
import { useAppForm } from '../../components/forms/useAppForm';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useUpdateOrganisation } from '../../hooks/organisations';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { OrganisationFields, organisationFormSchema } from './OrganisationFields';

const TITLE = 'Organisation';

type FormProps = {
  organisation: Schema<'Organisation'>;
};

function OrganisationForm({ organisation: { id, version, ...defaultValues } }: FormProps) {
  const navigation = useNavigation();
  const organisationUpdate = useUpdateOrganisation(id);
  const form = useAppForm({
    schema: organisationFormSchema,
    defaultValues,
    onSubmit: (values) => organisationUpdate.mutateAsync({ ...values, version }),
    onSuccess() {
      showSuccess('Your organisation was saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={TITLE} subtitle="Shown to your partners" submitLabel="Save">
      <OrganisationFields control={form.control} />
    </FormScreen>
  );
}

export function EditOrganisationScreen() {
  const { organisation, isAdministrator } = useCurrentUser();
  if (organisation && isAdministrator) {
    return <OrganisationForm organisation={organisation} />;
  }
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <EmptyState
        icon="lock-closed"
        title="For administrators"
        message="Ask an administrator of your organisation to change its name or country."
      />
    </Screen>
  );
}
