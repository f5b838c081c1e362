import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FormScreen } from '../../components/forms/FormScreen';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { useAcceptInvite } from '../../hooks/invites';
import { useCreateOrganisation } from '../../hooks/organisations';
import { useCurrentUser } from '../../hooks/session';
import { showFailure, showSuccess } from '../../store/snackbarStore';
import { OrganisationFields, organisationFormSchema } from '../settings/OrganisationFields';

/** The parameters are those of the partner invite that the new organisation accepts. */
type Props = StaticScreenProps<{ code: string; acronym: string } | undefined>;

export function CreateOrganisationScreen({ route: { params: invite } }: Props) {
  const navigation = useNavigation();
  const { isSupportAgent } = useCurrentUser();
  const inviteAcceptance = useAcceptInvite();
  const organisationCreation = useCreateOrganisation(async ({ shortName }) => {
    if (!invite) {
      showSuccess(`${shortName} was created`);
      return;
    }
    // The organisation exists even if the code is refused, so a refusal must not fail the form.
    await inviteAcceptance
      .mutateAsync(invite.code)
      .then(() => showSuccess(`${shortName} joined ${invite.acronym}`), showFailure);
  });
  const form = useAppForm({
    schema: organisationFormSchema,
    defaultValues: { legalName: '', shortName: '', country: '' },
    onSubmit: organisationCreation.mutateAsync,
    onSuccess() {
      // Other users are in Onboarding, which the navigator leaves by itself.
      if (isSupportAgent) {
        navigation.dispatch(StackActions.popToTop());
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title="Create organisation"
      subtitle="You become its administrator"
      submitLabel={invite ? 'Create and join' : 'Continue'}
    >
      {invite && (
        <Notice
          tone="info"
          title={`You are invited to ${invite.acronym}`}
          message="Your organisation joins the project as a partner once you have created it."
        />
      )}
      <OrganisationFields control={form.control} />
    </FormScreen>
  );
}
