import type { DateRange } from '@consorta/domain/dateRange';
import type { TimesheetEntry } from '@consorta/domain/timesheetRules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { DayCell, type DaySegment } from './DayCell';
import { listWeeks } from './timesheetDays';
import { useIsNarrowEditor } from './useIsNarrowEditor';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type Props = {
  month: DateRange;
  entries: readonly TimesheetEntry[];
  workPackages: readonly Pick<Schema<'WorkPackage'>, 'id' | 'number'>[];
  /** Invites hours on empty weekdays. Otherwise only days with hours can be selected. */
  isEditable?: boolean;
  selectedDate?: string;
  /** Must keep its identity between renders, or every day renders again. */
  onSelectDate?(date: string): void;
};

export function MonthGrid(props: Props) {
  const { month, entries, workPackages, isEditable = false, selectedDate, onSelectDate } = props;
  const isNarrow = useIsNarrowEditor();
  const spansTwoMonths = month.startDate.slice(0, 7) !== month.endDate.slice(0, 7);

  function listSegments(date: string): DaySegment[] {
    return entries
      .filter((entry) => entry.date === date)
      .map(({ wpId, hours }) => ({
        workPackageNumber: workPackages.find(({ id }) => id === wpId)?.number,
        hours,
      }))
      .sort((first, second) => (first.workPackageNumber ?? 0) - (second.workPackageNumber ?? 0));
  }

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((label) => (
          <View key={label} style={styles.column}>
            <AppText
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.15}
              style={styles.weekday}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View key={date ?? index} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  segments={listSegments(date)}
                  showsMonthName={spansTwoMonths && date.endsWith('-01')}
                  isEditable={isEditable}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6, paddingTop: SPACING.md },
  // Extends into the gutters, so that seven 44-point columns fit on a 320-point screen.
  wideCard: { marginHorizontal: -SPACING.md, paddingHorizontal: 1 },
  week: { flexDirection: 'row' },
  weekday: { paddingLeft: 6, paddingBottom: 2 },
  column: { flex: 1, minWidth: 0 },
});
