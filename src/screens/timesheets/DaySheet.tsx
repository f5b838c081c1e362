import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { calculateTimesheetCost, sumHours } from '@consorta/domain/timesheetRules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { AppSheet } from '../../components/sheets/AppSheet';
import { addCalendarDays } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import { HoursField } from './HoursField';
import { formatDayName, formatHours } from './timesheetDays';
import { getDayHours, replaceDays } from './timesheetEntries';
import type { MonthEditor } from './useMonthEditor';

type Props = {
  editor: MonthEditor;
  date: string;
  onSelectDate(date: string): void;
  onClose(): void;
};

function DayHeading({ editor, date, onSelectDate }: Omit<Props, 'onClose'>) {
  const dayEntries = editor.entries.filter((entry) => entry.date === date);
  const cost = calculateTimesheetCost(dayEntries, editor.baseline.rates);
  return (
    <View style={styles.heading}>
      <IconButton
        icon="caret-back"
        iconSize={16}
        label="Previous day"
        isDisabled={date === editor.month.startDate}
        onPress={() => onSelectDate(addCalendarDays(date, -1))}
      />
      <View aria-live="polite" style={styles.fill}>
        <AppText variant="heading" role="heading" align="center">
          {formatDayName(date)}
        </AppText>
        <AppText variant="secondary" tone="secondary" align="center">
          {formatHours(sumHours(dayEntries))}
          {cost && ` · ${formatEuros(cost)}`}
        </AppText>
      </View>
      <IconButton
        icon="caret-forward"
        iconSize={16}
        label="Next day"
        isDisabled={date === editor.month.endDate}
        onPress={() => onSelectDate(addCalendarDays(date, 1))}
      />
    </View>
  );
}

/** Each change is saved at once, so closing the sheet loses nothing. */
export function DaySheet({ editor, date, onSelectDate, onClose }: Props) {
  const { entries, visibleWorkPackages, isEditable, violationMessage, saveEntries } = editor;
  // Part of the fields' keys: clearing the day also clears the text typed into them.
  const [clearCount, setClearCount] = useState(0);
  const dayHours = getDayHours(entries, date);

  function clearDay() {
    saveEntries(replaceDays(entries, [date], {}));
    setClearCount(clearCount + 1);
  }

  return (
    <AppSheet title="Hours of the day" isTitleHidden onClose={onClose}>
      <DayHeading editor={editor} date={date} onSelectDate={onSelectDate} />
      {violationMessage ? <Notice tone="danger" title={violationMessage} /> : null}
      {isEditable ? (
        visibleWorkPackages.map((workPackage) => (
          <HoursField
            key={`${date}/${workPackage.id}/${clearCount}`}
            workPackage={workPackage}
            hours={dayHours[workPackage.id] ?? '0'}
            onChange={(hours) =>
              saveEntries(replaceDays(entries, [date], { ...dayHours, [workPackage.id]: hours }))
            }
          />
        ))
      ) : (
        <ListCard>
          {visibleWorkPackages.map(({ id, number, title }) => (
            <ListRow
              key={id}
              title={`WP${number} ${title}`}
              leading={<ColorDot colorIndex={number - 1} />}
              value={`${formatQuantity(dayHours[id] ?? 0)} h`}
            />
          ))}
        </ListCard>
      )}
      <View style={styles.buttons}>
        {isEditable && Object.keys(dayHours).length > 0 && (
          <AppButton label="Clear day" variant="text" onPress={clearDay} />
        )}
        <AppButton label="Done" onPress={onClose} style={styles.fill} />
      </View>
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
});
