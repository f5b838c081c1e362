import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipOption } from '../ChipGroup';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './useAppForm';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly ChipOption<string>[];
};

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <ChipGroup<string>
        label={frameProps.label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </FieldFrame>
  );
}
