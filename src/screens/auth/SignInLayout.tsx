import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { GRADIENTS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

type Props = {
  title: string;
  titleVariant: 'brand' | 'display';
  message: string;
  children: ReactNode;
};

export function SignInLayout({ title, titleVariant, message, children }: Props) {
  // Without the logo, the field and its button fit above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen background={GRADIENTS.signIn}>
      <ScreenScrollView isForm>
        <View style={styles.introduction}>
          {!isKeyboardVisible && <Logo size={112} />}
          <AppText variant={titleVariant} align="center" role="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        </View>
        <View style={styles.form}>{children}</View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 3, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.lg },
  form: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.sm },
});
