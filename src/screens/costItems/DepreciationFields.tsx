import { calculateEurValue } from '@consorta/domain/currency';
import { useWatch } from 'react-hook-form';
import { currencyAmountFormSchema } from '../../components/forms/currencyAmountForm';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormPercentageField } from '../../components/forms/FormPercentageField';
import { FormTextField } from '../../components/forms/FormTextField';
import type { Schema } from '../../lib/apiContract';
import type { CostItemFormControl } from './costItemForm';
import { depreciationFormSchema } from './depreciationForm';
import { DepreciationSchedule } from './DepreciationSchedule';
import { EndOfUseFields } from './EndOfUseFields';

const CLAIM_OPTIONS = [
  { value: 'fullAmount', label: 'The full amount' },
  { value: 'depreciation', label: 'Depreciation' },
];

const CLAIM_HINTS = {
  fullAmount: 'For rent, low-value items, or a depreciation that you have already calculated.',
  depreciation: 'The amount is the purchase price. Each period claims its months of use.',
};

type Props = {
  control: CostItemFormControl;
  project: Schema<'Project'>;
};

export function DepreciationFields({ control, project }: Props) {
  const values = useWatch({ control });
  const { equipmentClaim = 'fullAmount', date } = values;
  const price = currencyAmountFormSchema.safeParse(values).data;
  const depreciation = depreciationFormSchema.safeParse(values).data?.depreciation;

  return (
    <>
      <FormChipField
        control={control}
        name="equipmentClaim"
        label="Claim"
        options={CLAIM_OPTIONS}
        hint={CLAIM_HINTS[equipmentClaim]}
      />
      {equipmentClaim === 'depreciation' && (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="depreciation.usefulLifeMonths"
              label="Useful life"
              hint="As in your accounts."
              inputMode="numeric"
              suffix="months"
            />
            <FormPercentageField
              control={control}
              name="depreciation.usageShare"
              label="Share of use"
              hint="For this project."
            />
          </FieldRow>
          <FormDateField
            control={control}
            name="depreciation.startDate"
            label="Start of use"
            placeholder="The date of the cost"
            minimumDate={date || project.startDate}
            maximumDate={project.endDate}
          />
          <EndOfUseFields control={control} project={project} />
        </>
      )}
      {price && depreciation?.startDate ? (
        <DepreciationSchedule
          project={project}
          equipment={{ ...depreciation, priceEur: calculateEurValue(price) }}
        />
      ) : null}
    </>
  );
}
