import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** The button or field that takes the step. */
  children: ReactNode;
};

/** One of the ways to get started, on a screen that has no content yet. */
export function PromptCard({ icon, title, message, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={44} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary" tone="secondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
