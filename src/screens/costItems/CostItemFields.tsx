import type { DateRange } from '@consorta/domain/dateRange';
import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { useWatch } from 'react-hook-form';
import { CurrencyAmountFields } from '../../components/forms/CurrencyAmountFields';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useCostItems } from '../../hooks/costItems';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { FormAttachmentField } from '../attachments/FormAttachmentField';
import { COST_CATEGORY_APPEARANCES } from './costCategories';
import { findPeriodOfDate, type CostItemFormControl } from './costItemForm';
import { DepreciationFields } from './DepreciationFields';

const CATEGORY_OPTIONS = COST_CATEGORIES.map((value) => ({
  value,
  ...COST_CATEGORY_APPEARANCES[value],
}));

type Props = {
  control: CostItemFormControl;
  project: Schema<'Project'>;
  periodId: string;
  selectableDates: DateRange;
  onRetryUpload(): void;
};

export function CostItemFields({
  control,
  project,
  periodId,
  selectableDates,
  onRetryUpload,
}: Props) {
  const [category, date, equipmentClaim] = useWatch({
    control,
    name: ['category', 'date', 'equipmentClaim'],
  });
  const isDepreciated = category === 'equipment' && equipmentClaim === 'depreciation';
  const workPackages = useWorkPackages(project.id).data ?? [];
  const periodItems = useCostItems(project.id, periodId).data?.items ?? [];
  const periodOfDate = findPeriodOfDate(project, date);

  return (
    <>
      <FormChipField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        hint={CATEGORY_OPTIONS.find(({ value }) => value === category)?.description}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What was bought"
      />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        hint={
          periodOfDate && `Counts ${isDepreciated ? 'from' : 'in'} period ${periodOfDate.index}.`
        }
        minimumDate={selectableDates.startDate}
        maximumDate={selectableDates.endDate}
      />
      <CurrencyAmountFields
        control={control}
        getSuggestedFxRate={(currency) =>
          periodItems.find((item) => item.currency === currency)?.fxRate
        }
      />
      {category === 'equipment' && <DepreciationFields control={control} project={project} />}
      <FormAttachmentField
        control={control}
        name="attachment"
        label="Invoice (optional)"
        addLabel="Add invoice"
        onRetry={onRetryUpload}
      />
      <FormTextField
        control={control}
        name="supplier"
        label="Supplier (optional)"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="accountingReference"
        label="Accounting reference (optional)"
        hint="The invoice or voucher number, so that an auditor can find it in your books."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {workPackages.length > 0 && (
        <FormSelectField
          control={control}
          name="workPackageId"
          label="Work package (optional)"
          options={[
            { value: '', label: 'None' },
            ...workPackages.map(({ id, number, title }) => ({
              value: id,
              label: `WP${number} ${title}`,
            })),
          ]}
        />
      )}
    </>
  );
}
