import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { getServices } from '../../services/registry';
import { PickerField } from './PickerField';
import type { FormFieldProps } from './useAppForm';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
};

/** iOS displays the nearest allowed date for a value outside the range, but reports no change. */
function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

/** The value is a calendar date, or "" while none is chosen. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  ...frameProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getServices();

  function selectDate(date: string) {
    setIsOpen(false);
    field.onChange(date);
  }

  return (
    <>
      <PickerField
        {...frameProps}
        icon="calendar"
        placeholder={placeholder}
        valueText={field.value ? formatCalendarDate(field.value) : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={clampDate(field.value || (minimumDate ?? getToday()), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
