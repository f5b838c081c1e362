import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { Card } from '../Card';

const LINE_WIDTHS = ['40%', '85%', '60%'] as const;

type Props = {
  cardCount?: number;
};

export function Skeleton({ cardCount = 3 }: Props) {
  const backgroundColor = usePalette().divider;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (cardCount + 1) }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  line: { height: 14, borderRadius: RADII.pill },
});
