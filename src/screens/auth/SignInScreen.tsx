import { INVALID_EMAIL_MESSAGE } from '@consorta/domain/accountRules';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { useRequestSignInCode } from '../../hooks/session';
import { useSessionStore } from '../../store/sessionStore';
import { SignInLayout } from './SignInLayout';

const signInSchema = z.object({ email: z.string().trim().check(z.email(INVALID_EMAIL_MESSAGE)) });

export function SignInScreen() {
  const navigation = useNavigation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const codeRequest = useRequestSignInCode();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await codeRequest.mutateAsync({ email });
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <SignInLayout
      title="Consorta"
      titleVariant="brand"
      message="EU project reporting that adds up."
    >
      {hasExpired && <Notice tone="info" title="You were signed out. Sign in again to continue." />}
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        icon="mail"
        placeholder="name@organisation.eu"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.errorMessage ? <Notice tone="danger" title={form.errorMessage} /> : null}
      <AppButton label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <AppText variant="secondary" tone="secondary" align="center">
        We email you a one-time code. No password.
      </AppText>
    </SignInLayout>
  );
}
