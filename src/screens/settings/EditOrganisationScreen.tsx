import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { useUpdateOrganisation } from '../../hooks/organisations';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { OrganisationFields, organisationFormSchema } from './OrganisationFields';

const TITLE = 'Organisation';

type Organisation = Schema<'Organisation'>;

function toFormValues({ legalName, shortName, country }: Organisation) {
  return { legalName, shortName, country };
}

function OrganisationForm({ latest }: { latest: Organisation }) {
  const navigation = useNavigation();
  const [edited, setEdited] = useState(latest);
  const organisationUpdate = useUpdateOrganisation(edited.id);
  const form = useAppForm({
    schema: organisationFormSchema,
    defaultValues: toFormValues(edited),
    onSubmit: (values) => organisationUpdate.mutateAsync({ ...values, version: edited.version }),
    onSuccess() {
      showSuccess('Your organisation was saved');
      navigation.goBack();
    },
  });

  function reloadForm(organisation: Organisation) {
    setEdited(organisation);
    form.reset(toFormValues(organisation));
  }

  return (
    <FormScreen form={form} title={TITLE} subtitle="Shown to your partners" submitLabel="Save">
      <OutdatedRecordNotice form={form} edited={edited} latest={latest} onReload={reloadForm} />
      <OrganisationFields control={form.control} />
    </FormScreen>
  );
}

export function EditOrganisationScreen() {
  const { organisation, isAdministrator } = useCurrentUser();
  if (organisation && isAdministrator) {
    return <OrganisationForm latest={organisation} />;
  }
  return (
    <EmptyStateScreen
      screenTitle={TITLE}
      tone="neutral"
      icon="lock-closed"
      title="For administrators"
      message="Ask an administrator of your organisation to change its name or country."
    />
  );
}
