import { calculateAdjustmentFigures } from '@consorta/domain/adjustmentRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDecimalField } from '../../components/forms/FormDecimalField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { formatSignedEuros } from '../reports/statementLabels';
import { STATEMENT_LINES } from '../reports/statementLines';
import {
  EMPTY_LINE,
  linesSchema,
  type AdjustmentFormOutput,
  type AdjustmentFormValues,
} from './adjustmentForm';

const CATEGORY_OPTIONS = STATEMENT_CATEGORIES.map((category) => ({
  value: category,
  label: `${STATEMENT_LINES[category].code} ${STATEMENT_LINES[category].title}`,
}));

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Claim more', icon: 'add-circle' },
  { value: 'deduct', label: 'Claim less', icon: 'remove-circle' },
] as const;

type Props = {
  control: Control<AdjustmentFormValues, unknown, AdjustmentFormOutput>;
};

export function AdjustmentLineFields({ control }: Props) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const amounts = linesSchema.safeParse(useWatch({ control, name: 'lines' })).data;
  const figures = amounts && calculateAdjustmentFigures(amounts);

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormSelectField
            control={control}
            name={`lines.${index}.category`}
            label="Statement line"
            options={CATEGORY_OPTIONS}
          />
          <FormChipField
            control={control}
            name={`lines.${index}.direction`}
            label="Correction"
            options={DIRECTION_OPTIONS}
          />
          <FormDecimalField
            control={control}
            name={`lines.${index}.amount`}
            label="Amount"
            suffix="EUR"
            hint="Without indirect costs"
            maxDecimalPlaces={2}
            describeValue={(amount) => `Read as ${formatEuros(amount)}`}
          />
          {fields.length > 1 && (
            <AppButton label="Remove line" variant="dangerText" onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      {fields.length < STATEMENT_CATEGORIES.length && (
        <AppButton
          label="Add another line"
          icon="add"
          variant="text"
          onPress={() => append(EMPTY_LINE, { shouldFocus: false })}
        />
      )}
      <ComputedValue
        label="Adjustment"
        caption={
          figures
            ? `${formatSignedEuros(figures.indirectEur)} of it is indirect`
            : 'With indirect costs'
        }
        value={figures && formatSignedEuros(figures.totalEur)}
      />
    </>
  );
}
