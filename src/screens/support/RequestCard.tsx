import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

type Props = {
  subject: string;
  status: StatusAppearance;
  time: string;
  /** The latest message. An empty `text` stands for files alone. */
  excerpt: { author: string; text: string };
  caption: string;
  /** Draws the border in the status's colour. */
  isHighlighted?: boolean;
  onPress(): void;
};

export function RequestCard(props: Props) {
  const { subject, status, time, excerpt, caption, isHighlighted = false, onPress } = props;
  const borderColor = usePalette().status[status.tone].text;
  const excerptText = `${excerpt.author}: ${excerpt.text.replace(/\s+/g, ' ') || 'Sent a file'}`;

  return (
    <Touchable
      label={[subject, status.label, time, caption, excerptText].join(', ')}
      onPress={() => onPress()}
    >
      <Card style={[styles.card, isHighlighted && { borderColor }]}>
        <View style={[styles.row, styles.statusRow]}>
          <StatusBadge status={status} />
          <AppText variant="caption" tone="muted">
            {time}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText variant="strong" numberOfLines={2} style={styles.subject}>
            {subject}
          </AppText>
          <AppIcon name="chevron-forward" size={16} tone="muted" />
        </View>
        <AppText variant="secondary" tone="secondary" numberOfLines={2}>
          {excerptText}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {caption}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusRow: { flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: SPACING.sm },
  subject: { flex: 1 },
});
