import { formatCount } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Monogram } from '../../components/Monogram';
import type { Schema } from '../../lib/apiContract';
import { formatDateRange } from '../../lib/calendar';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

const MAX_MONOGRAM_COUNT = 3;

type Props = {
  trip: Schema<'Trip'>;
};

export function describeTrip(trip: Props['trip']): string {
  return `${formatDateRange(trip)} · ${formatCount(trip.travellers.length, 'traveller')}`;
}

/** The content of a trip's card. */
export function TripSummary({ trip }: Props) {
  const borderColor = usePalette().surface;
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {trip.destination}
          </AppText>
          <AppText variant="secondary" tone="secondary" numberOfLines={2}>
            {trip.purpose}
          </AppText>
        </View>
        <View style={styles.monograms}>
          {trip.travellers.slice(0, MAX_MONOGRAM_COUNT).map(({ userId, displayName }) => (
            <View key={userId} style={[styles.monogram, { borderColor }]}>
              <Monogram name={displayName} size={34} />
            </View>
          ))}
        </View>
      </View>
      <AppText variant="caption" tone="muted">
        {describeTrip(trip)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  monograms: { flexDirection: 'row' },
  monogram: { marginLeft: -6, borderWidth: 2, borderRadius: RADII.pill },
});
