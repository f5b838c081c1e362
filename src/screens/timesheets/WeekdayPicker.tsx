import type { DateRange } from '@consorta/domain/dateRange';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatCalendarDate } from '../../lib/calendar';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { formatDayName, listWeeks, WORKING_DAY_COUNT } from './timesheetDays';

type Props = {
  month: DateRange;
  availableDates: readonly string[];
  selectedDates: readonly string[];
  onChange(selectedDates: string[]): void;
};

export function WeekdayPicker({ month, availableDates, selectedDates, onChange }: Props) {
  const palette = usePalette();
  const weeks = listWeeks(month)
    .map((week) => week.slice(0, WORKING_DAY_COUNT))
    .filter((week) => week.some((date) => date && availableDates.includes(date)));

  function renderDay(date: string) {
    const isSelected = selectedDates.includes(date);
    const colors = isSelected
      ? { backgroundColor: palette.surfaceSelected, borderColor: palette.surfaceSelected }
      : { borderColor: palette.borderInput };
    return (
      <Touchable
        role="checkbox"
        label={formatDayName(date)}
        aria-checked={isSelected}
        onPress={() =>
          onChange(
            isSelected ? selectedDates.filter((item) => item !== date) : [...selectedDates, date],
          )
        }
        style={[styles.day, colors]}
      >
        <AppText
          variant="caption"
          tone={isSelected ? 'default' : 'muted'}
          align="center"
          style={!isSelected && styles.dayOff}
        >
          {formatCalendarDate(date, 'EEE d')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.picker, { borderColor: palette.divider }]}>
      <AppText variant="label" style={styles.label}>
        Tap your days off to leave them out
      </AppText>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View key={date ?? index} style={styles.column}>
              {date && availableDates.includes(date) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
  label: { paddingBottom: SPACING.xs },
  week: { flexDirection: 'row', gap: SPACING.xs },
  column: { flex: 1 },
  day: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 1,
  },
  dayOff: { textDecorationLine: 'line-through' },
});
