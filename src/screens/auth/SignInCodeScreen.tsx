import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  validateSignInCode,
} from '@consorta/domain/accountRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/session';
import { applyRule } from '../../lib/formSchemas';
import { showFailure, showSuccess } from '../../store/snackbarStore';
import { TEXT_STYLES } from '../../theme/typography';
import { SignInLayout } from './SignInLayout';

const codeSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .check(applyRule(validateSignInCode)),
});

type Props = StaticScreenProps<{ email: string }>;

export function SignInCodeScreen({ route }: Props) {
  const { email } = route.params;
  const navigation = useNavigation();
  const codeRequest = useRequestSignInCode();
  const verification = useVerifySignInCode();
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verification.mutateAsync({ email, code }),
  });

  function resendCode() {
    form.reset();
    codeRequest.mutate(
      { email },
      { onSuccess: () => showSuccess('We sent you a new code'), onError: showFailure },
    );
  }

  return (
    <SignInLayout
      title="Check your email"
      titleVariant="display"
      message={`We sent an ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      {form.errorMessage ? <Notice tone="danger" title={form.errorMessage} /> : null}
      <AppButton label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
      <View style={styles.links}>
        <AppButton label="Change email" variant="text" onPress={() => navigation.goBack()} />
        <AppButton
          label="Send a new code"
          variant="text"
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
