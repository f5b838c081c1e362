import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, style }: Props) {
  const { surface, border } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}>
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. A list that can grow long uses ScreenList. */
export function ListCard({ children, style }: Props) {
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type SegmentProps = {
  index: number;
  count: number;
  children: ReactNode;
};

/** One row of a virtualised list. Together the segments look like a ListCard. */
export function ListCardSegment({ index, count, children }: SegmentProps) {
  const { surface, border } = usePalette();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: surface, borderColor: border },
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
    >
      {index > 0 && <RowDivider />}
      {children}
    </View>
  );
}

function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
  segment: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
