import { groupThousands } from '@consorta/domain/numberFormat';
import { parseNumberInput } from '@consorta/domain/numberInput';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormTextField } from './FormTextField';
import type { FormFieldProps } from './useAppForm';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  /** The same number as in the field's createDecimalSchema(). */
  maxDecimalPlaces: number;
  suffix?: string;
  placeholder?: string;
  /** Words for the parsed value: "Read as €64,500.00". */
  describeValue?(decimal: string): string;
};

/** Accepts a decimal comma or point, and shows how the text was read. */
export function FormDecimalField<Values extends FieldValues, Output>({
  maxDecimalPlaces,
  describeValue = (decimal) => `Read as ${groupThousands(decimal)}`,
  hint,
  ...fieldProps
}: Props<Values, Output>) {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const decimal = parseNumberInput(text, maxDecimalPlaces);
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      hint={decimal === undefined ? hint : describeValue(decimal)}
    />
  );
}
