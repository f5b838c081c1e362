import { formatQuantity } from '@consorta/domain/numberFormat';
import { sumHours, type TimesheetEntry } from '@consorta/domain/timesheetRules';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import type { Schema } from '../../lib/apiContract';
import { RADII, SPACING } from '../../theme/metrics';

const MIN_TILE_WIDTH = 104;

type Props = {
  /** Those with hours come first. */
  workPackages: readonly Pick<Schema<'WorkPackage'>, 'id' | 'number' | 'title'>[];
  entries: readonly TimesheetEntry[];
};

export function WorkPackageTotals({ workPackages, entries }: Props) {
  const totals = workPackages.map((workPackage) => ({
    ...workPackage,
    hours: sumHours(entries.filter((entry) => entry.wpId === workPackage.id)),
  }));
  const orderedTotals = [
    ...totals.filter(({ hours }) => !hours.isZero()),
    ...totals.filter(({ hours }) => hours.isZero()),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {orderedTotals.map(({ id, number, title, hours }) => (
        <Card key={id} style={styles.tile}>
          <View accessible>
            <View style={styles.heading}>
              <ColorDot colorIndex={number - 1} />
              <AppText variant="label" style={styles.number}>
                WP{number}
              </AppText>
              <AppText variant="label" isFigure>
                {formatQuantity(hours)} h
              </AppText>
            </View>
            <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          </View>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  tiles: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { flexGrow: 1, minWidth: MIN_TILE_WIDTH, padding: SPACING.sm, borderRadius: RADII.input },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  number: { flexGrow: 1, marginRight: SPACING.xs },
  // Takes the tile's width without widening it.
  title: { width: 0, minWidth: '100%' },
});
