import type { DeliverableKind } from '@consorta/domain/planRules';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText, type ContentTone } from '../../components/AppText';
import type { Schema } from '../../lib/apiContract';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { isLate } from '../plan/deliverableLabels';

export const MARKER_SIZE = 20;

export interface MarkerAppearance {
  label: string;
  icon: IconName;
  tone: ContentTone;
  /** Where markers overlap, the higher one is drawn on top. */
  zIndex: number;
}

const LATE: MarkerAppearance = { label: 'Late', icon: 'alert-circle', tone: 'danger', zIndex: 3 };

const MARKERS: Record<DeliverableKind, Record<'open' | 'done', MarkerAppearance>> = {
  deliverable: {
    open: { label: 'Deliverable', icon: 'ellipse-outline', tone: 'default', zIndex: 2 },
    done: { label: 'Submitted', icon: 'checkmark-circle', tone: 'success', zIndex: 1 },
  },
  milestone: {
    open: { label: 'Milestone', icon: 'flag-outline', tone: 'default', zIndex: 2 },
    done: { label: 'Achieved', icon: 'flag', tone: 'success', zIndex: 1 },
  },
};

export function getMarkerAppearance(deliverable: Schema<'Deliverable'>): MarkerAppearance {
  const { kind, status } = deliverable;
  return isLate(deliverable) ? LATE : MARKERS[kind][status === 'submitted' ? 'done' : 'open'];
}

export function DueMarker({ appearance: { icon, tone } }: { appearance: MarkerAppearance }) {
  const backgroundColor = usePalette().surface;
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <AppIcon name={icon} tone={tone} size={MARKER_SIZE - 4} />
    </View>
  );
}

export function MarkerLegend() {
  const { deliverable, milestone } = MARKERS;
  return (
    <View aria-hidden style={styles.legend}>
      {[deliverable.open, deliverable.done, milestone.open, milestone.done, LATE].map((marker) => (
        <View key={marker.label} style={styles.legendItem}>
          <AppIcon name={marker.icon} tone={marker.tone} size={14} />
          <AppText variant="caption" tone="muted">
            {marker.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
