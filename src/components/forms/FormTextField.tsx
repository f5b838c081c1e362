import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import type { FormFieldProps } from './useAppForm';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & TextFieldProps;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      inputRef={inputRef}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
