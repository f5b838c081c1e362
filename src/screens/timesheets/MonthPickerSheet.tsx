import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { AppSheet } from '../../components/sheets/AppSheet';
import type { StatusAppearance } from '../../components/statuses';
import { Touchable } from '../../components/Touchable';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, formatProjectMonth, getYear } from '../../lib/calendar';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { StatusLegend } from './StatusLegend';
import type { ProjectMonth } from './useMonthEditor';

type TileProps = {
  month: ProjectMonth;
  status: StatusAppearance | undefined;
  isSelected: boolean;
  onPress(): void;
};

function MonthTile({ month, status, isSelected, onPress }: TileProps) {
  const palette = usePalette();
  const colors = {
    backgroundColor: status ? palette.status[status.tone].fill : palette.surfaceInput,
    borderColor: isSelected ? palette.accentText : 'transparent',
  };
  return (
    <Touchable
      role="radio"
      label={`${formatProjectMonth(month)}, ${status?.label ?? 'no hours'}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, colors]}>
        {status && <AppIcon name={status.icon} size={14} tone={status.tone} />}
        <AppText variant="caption" tone={status?.tone} numberOfLines={1} adjustsFontSizeToFit>
          {formatCalendarDate(month.startDate, 'MMM')}
        </AppText>
      </View>
    </Touchable>
  );
}

type Props = {
  project: Schema<'Project'>;
  selectedKey: string;
  /** Undefined for a month without a timesheet. */
  getStatus(monthKey: string): StatusAppearance | undefined;
  onSelect(monthKey: string): void;
  onClose(): void;
};

export function MonthPickerSheet({ project, selectedKey, getStatus, onSelect, onClose }: Props) {
  const years = new Set(project.months.map((month) => getYear(month.startDate)));
  return (
    <AppSheet title="Choose a month" onClose={onClose}>
      {[...years].map((year) => (
        <View key={year} role="radiogroup" aria-label={String(year)} style={styles.year}>
          <AppText variant="label">{year}</AppText>
          <View style={styles.months}>
            {project.months
              .filter((month) => getYear(month.startDate) === year)
              .map((month) => (
                <MonthTile
                  key={month.key}
                  month={month}
                  status={getStatus(month.key)}
                  isSelected={month.key === selectedKey}
                  onPress={() => onSelect(month.key)}
                />
              ))}
          </View>
        </View>
      ))}
      <StatusLegend />
    </AppSheet>
  );
}

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  year: { gap: SPACING.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  // Six to a row.
  cell: { width: '16.6%', padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 2,
  },
});
