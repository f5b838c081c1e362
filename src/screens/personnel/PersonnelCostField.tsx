import { AMOUNT_DECIMAL_PLACES, EURO } from '@consorta/domain/currency';
import { formatEuros } from '@consorta/domain/numberFormat';
import type { FieldValues } from 'react-hook-form';
import { FormDecimalField } from '../../components/forms/FormDecimalField';
import type { FormFieldProps } from '../../components/forms/useAppForm';

export function PersonnelCostField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return (
    <FormDecimalField
      {...props}
      hint="Gross salary plus the employer’s social security contributions."
      placeholder="0.00"
      suffix={EURO}
      maxDecimalPlaces={AMOUNT_DECIMAL_PLACES}
      describeValue={(costEur) => `Read as ${formatEuros(costEur)}`}
    />
  );
}
