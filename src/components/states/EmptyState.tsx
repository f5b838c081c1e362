import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppButton } from '../AppButton';
import type { IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

type Props = {
  icon: IconName;
  tone?: StatusTone;
  title: string;
  /** What this is, and the next step. */
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
};

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary" tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  text: { gap: SPACING.xs },
  button: { minWidth: 200, paddingHorizontal: SPACING.xxl },
});
