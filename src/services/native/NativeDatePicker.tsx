import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppSheet } from '../../components/sheets/AppSheet';
import { parseCalendarDate, toCalendarDate } from '../../lib/calendar';
import { useAppTheme } from '../../theme/theme';
import type { DatePickerProps } from '../types';

function getRangeProps({ minimumDate, maximumDate }: DatePickerProps) {
  // The library throws on an inverted range. The form's validation refuses the date instead.
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return {};
  }
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

/** Android shows its own dialog. */
function AndroidDatePicker(props: DatePickerProps) {
  // The library reopens the dialog whenever a callback changes, so the first props are kept.
  const [pickerProps] = useState(() => ({
    ...getRangeProps(props),
    value: parseCalendarDate(props.value),
    onValueChange: (_event: unknown, date: Date) => props.onSelect(toCalendarDate(date)),
    onDismiss: props.onDismiss,
  }));
  return <DateTimePicker mode="date" firstDayOfWeek={1} {...pickerProps} />;
}

/** iOS reports every change of month as a new value, so the user confirms with Done. */
function IosDatePicker(props: DatePickerProps) {
  const { dark, palette } = useAppTheme();
  const [date, setDate] = useState(() => parseCalendarDate(props.value));
  return (
    <AppSheet title="Choose a date" isContentDragDisabled onClose={props.onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        accentColor={palette.accent}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
        {...getRangeProps(props)}
      />
      <AppButton label="Done" onPress={() => props.onSelect(toCalendarDate(date))} />
    </AppSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
