import { Fraction } from '@consorta/domain/fraction';
import { formatCount } from '@consorta/domain/numberFormat';
import { getDayLength, type TimesheetEntry } from '@consorta/domain/timesheetRules';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { AppSheet } from '../../components/sheets/AppSheet';
import { HoursField } from './HoursField';
import { formatHours } from './timesheetDays';
import {
  findMostCommonDay,
  listEmptyWeekdays,
  replaceDays,
  type DayHours,
} from './timesheetEntries';
import type { MonthEditor } from './useMonthEditor';
import { WeekdayPicker } from './WeekdayPicker';

type Props = {
  editor: MonthEditor;
  /** Only those on work packages that run in this month. */
  lastMonthEntries: readonly TimesheetEntry[];
  onClose(): void;
};

function suggestDayHours({ editor, lastMonthEntries }: Omit<Props, 'onClose'>): DayHours {
  const { entries, activeWorkPackages } = editor;
  const fullDayHours = getDayLength(editor.baseline.years, editor.month.startDate);
  const [firstWorkPackage, secondWorkPackage] = activeWorkPackages;
  const activeEntries = entries.filter(({ wpId }) =>
    activeWorkPackages.some(({ id }) => id === wpId),
  );
  return (
    findMostCommonDay(activeEntries) ??
    findMostCommonDay(lastMonthEntries) ??
    (firstWorkPackage && !secondWorkPackage ? { [firstWorkPackage.id]: fullDayHours } : {})
  );
}

export function FillWeekdaysSheet({ editor, lastMonthEntries, onClose }: Props) {
  const [dayHours, setDayHours] = useState(() => suggestDayHours({ editor, lastMonthEntries }));
  const emptyDates = listEmptyWeekdays(editor.entries, editor.month);
  const [selectedDates, setSelectedDates] = useState(emptyDates);
  const [isPickingDays, setIsPickingDays] = useState(false);
  const filledEntries = replaceDays(editor.entries, selectedDates, dayHours);
  const addedHours = Fraction.sum(Object.values(dayHours)).multiply(selectedDates.length);
  const violationMessage = editor.findViolation(filledEntries);

  function fillDays() {
    editor.saveEntries(filledEntries);
    onClose();
  }

  return (
    <AppSheet title="Fill weekdays" onClose={onClose}>
      <AppText variant="secondary" tone="secondary">
        Choose the hours of one day. Days that already have hours stay as they are.
      </AppText>
      {editor.activeWorkPackages.map((workPackage) => (
        <HoursField
          key={workPackage.id}
          workPackage={workPackage}
          hours={dayHours[workPackage.id] ?? '0'}
          onChange={(hours) => setDayHours({ ...dayHours, [workPackage.id]: hours })}
        />
      ))}
      {isPickingDays ? (
        <WeekdayPicker
          month={editor.month}
          availableDates={emptyDates}
          selectedDates={selectedDates}
          onChange={setSelectedDates}
        />
      ) : (
        <AppButton
          label="Leave out days off"
          icon="calendar"
          variant="outline"
          onPress={() => setIsPickingDays(true)}
        />
      )}
      {violationMessage ? <Notice tone="danger" title={violationMessage} /> : null}
      <AppButton
        label={`Fill ${formatCount(selectedDates.length, 'day')} · ${formatHours(addedHours)}`}
        isDisabled={addedHours.isZero() || violationMessage !== undefined}
        onPress={fillDays}
      />
    </AppSheet>
  );
}
