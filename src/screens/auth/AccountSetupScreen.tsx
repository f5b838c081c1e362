import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { PromptCard } from '../../components/PromptCard';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { useCurrentUser, useSignOut } from '../../hooks/session';
import { InviteCodeCard } from '../people/InviteCodeCard';
import { useLinkedInviteCode } from '../people/inviteLink';
import { DisplayNameField, useDisplayNameForm } from '../settings/DisplayNameField';
import { SignOutButton } from '../settings/SignOutButton';

function SetupHeader() {
  const { email } = useCurrentUser();
  return <ScreenHeader variant="tab" title="Welcome" subtitle={email} />;
}

function SwitchAccountButton() {
  const signOut = useSignOut();
  return <AppButton label="Use another email" variant="text" onPress={() => signOut.mutate()} />;
}

function NameStep() {
  const form = useDisplayNameForm();
  return (
    <Screen
      header={<SetupHeader />}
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
        <AppText variant="title" role="heading">
          What is your name?
        </AppText>
        <DisplayNameField form={form} />
        <SwitchAccountButton />
      </ScreenScrollView>
    </Screen>
  );
}

type OrganisationStepProps = {
  isReturningUser: boolean;
  linkedCode: string | undefined;
};

function OrganisationStep({ isReturningUser, linkedCode }: OrganisationStepProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<SetupHeader />}>
      <ScreenScrollView>
        {isReturningUser && (
          <Notice
            tone="info"
            title="You are not in an organisation"
            message="If you were deactivated, your records are kept, and an administrator there can reactivate you."
          />
        )}
        <Section title="Where do you work?">
          <InviteCodeCard key={linkedCode} initialCode={linkedCode} />
          <PromptCard
            icon="business"
            title="Create organisation"
            message="For the first person from a workplace. You become its administrator."
          >
            <AppButton
              label="Create organisation"
              icon="add"
              onPress={() => navigation.navigate('CreateOrganisation')}
            />
          </PromptCard>
        </Section>
        {/* A deactivated person may have unsent work, which SignOutButton warns about. */}
        {isReturningUser ? <SignOutButton /> : <SwitchAccountButton />}
      </ScreenScrollView>
    </Screen>
  );
}

/** The navigator leaves this screen as soon as the profile is complete. */
export function AccountSetupScreen() {
  const hasName = useCurrentUser().displayName !== '';
  const [isReturningUser] = useState(hasName);
  const linkedCode = useLinkedInviteCode();
  return hasName ? (
    <OrganisationStep isReturningUser={isReturningUser} linkedCode={linkedCode} />
  ) : (
    <NameStep />
  );
}
