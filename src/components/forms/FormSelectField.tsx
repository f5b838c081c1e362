import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type SelectOption } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';
import type { FormFieldProps } from './useAppForm';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly SelectOption[];
  placeholder?: string;
};

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder = 'Choose',
  ...frameProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: string) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerField
        {...frameProps}
        icon="chevron-down"
        placeholder={placeholder}
        valueText={options.find((option) => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          selectedValue={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
