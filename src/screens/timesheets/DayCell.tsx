import { Fraction } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { sumHours } from '@consorta/domain/timesheetRules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatCalendarDate } from '../../lib/calendar';
import { getChartColor } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { formatDayName, formatHours, isWorkingDay } from './timesheetDays';

const TILE_HEIGHT = 52;
const MAX_FONT_SCALE = 1.15;
/** "7.5" fits the narrowest cell in the large type; "7.25" does not. */
const MAX_LARGE_FIGURE_LENGTH = 3;

export interface DaySegment {
  /** Undefined for a work package that was deleted while the draft was on the phone. */
  workPackageNumber: number | undefined;
  hours: string;
}

type Props = {
  date: string;
  segments: readonly DaySegment[];
  showsMonthName: boolean;
  isEditable: boolean;
  isSelected: boolean;
  onSelect?(date: string): void;
};

function describeDay(date: string, segments: readonly DaySegment[]): string {
  const parts = segments.map(
    ({ workPackageNumber, hours }) => `${formatHours(hours)} on WP${workPackageNumber ?? '?'}`,
  );
  return `${formatDayName(date)}, ${parts.join(', ') || 'no hours'}`;
}

/** A full working day fills the cell's width. */
function HoursBar({ segments }: Pick<Props, 'segments'>) {
  const palette = usePalette();
  const unusedHours = HOURS_PER_DAY - sumHours(segments).toNumber();
  return (
    <View style={styles.bar}>
      {segments.map(({ workPackageNumber = 0, hours }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              flex: Fraction.from(hours).toNumber(),
              backgroundColor: getChartColor(palette, workPackageNumber - 1),
            },
          ]}
        />
      ))}
      {unusedHours > 0 && <View style={{ flex: unusedHours }} />}
    </View>
  );
}

function DayCellContent({
  date,
  segments,
  showsMonthName,
  isEditable,
  isSelected,
  onSelect,
}: Props) {
  const palette = usePalette();
  const hasHours = segments.length > 0;
  const invitesHours = isEditable && !hasHours && isWorkingDay(date);
  const figure = formatQuantity(sumHours(segments));
  const label = describeDay(date, segments);
  const tileStyle = [
    styles.tile,
    hasHours && { backgroundColor: palette.surfaceInput },
    invitesHours && [styles.emptyTile, { borderColor: palette.borderInput }],
    isSelected && { backgroundColor: palette.surfaceSelected, borderColor: palette.accentText },
  ];

  const tile = (
    <View style={tileStyle}>
      <AppText
        variant="caption"
        tone={showsMonthName ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, showsMonthName ? 'MMM' : 'd')}
      </AppText>
      {hasHours && (
        <>
          <AppText
            variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'caption' : 'strong'}
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {figure}
          </AppText>
          <HoursBar segments={segments} />
        </>
      )}
      {invitesHours && (
        <View style={styles.addIcon}>
          <AppIcon name="add" size={16} />
        </View>
      )}
    </View>
  );

  return onSelect && (isEditable || hasHours) ? (
    <Touchable label={label} onPress={() => onSelect(date)} style={styles.cell}>
      {tile}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.cell}>
      {tile}
    </View>
  );
}

/** The grid builds `segments` on each render, so the props are compared by value. */
export const DayCell = memo(
  DayCellContent,
  (previous, next) =>
    previous.onSelect === next.onSelect && JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  // The gaps between tiles lie inside the cells, so that they are part of the touch targets.
  cell: { paddingHorizontal: 1.5, paddingVertical: 2 },
  tile: {
    minHeight: TILE_HEIGHT,
    justifyContent: 'space-between',
    padding: 3,
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  emptyTile: { borderStyle: 'dashed' },
  addIcon: { flex: 1, alignItems: 'center', paddingTop: SPACING.xs },
  bar: { flexDirection: 'row', gap: 1, height: 4 },
  segment: { minWidth: 2, borderRadius: RADII.pill },
});
