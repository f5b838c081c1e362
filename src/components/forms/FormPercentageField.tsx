import type { FieldValues } from 'react-hook-form';
import { FormTextField } from './FormTextField';
import type { FormFieldProps } from './useAppForm';

/** Its schema is `percentageSchema`, which turns the text into a ratio. */
export function FormPercentageField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <FormTextField {...props} inputMode="decimal" suffix="%" />;
}
