import { formatMonthNumbers } from '@consorta/domain/planRules';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { preventLineBreaks } from '../../lib/lineBreaks';
import { SPACING } from '../../theme/metrics';
import { getDeliverableStatus, isLate } from '../plan/deliverableLabels';
import { LaneTrack } from './LaneTrack';
import { listKindCounts, type TimelineLane, type TimelineScale } from './timelineLanes';

type Props = {
  lane: TimelineLane;
  scale: TimelineScale;
  onPress(): void;
};

export function LaneRow({ lane, scale, onPress }: Props) {
  const { title, workPackage, deliverables } = lane;
  const details = [
    ...(workPackage ? [workPackage.leadShortName, formatMonthNumbers(workPackage)] : []),
    ...listKindCounts(deliverables),
  ];
  const lateDeliverables = deliverables.filter(isLate);
  const lateStatus = lateDeliverables[0] && {
    ...getDeliverableStatus(lateDeliverables[0]),
    label: `${lateDeliverables.length} late`,
  };
  const label = [title, ...details, lateStatus?.label].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {lateStatus && <StatusBadge status={lateStatus} isInline />}
        <AppIcon name="chevron-forward" size={16} tone="muted" />
      </View>
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {details.map(preventLineBreaks).join(' · ')}
      </AppText>
      <LaneTrack lane={lane} scale={scale} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
