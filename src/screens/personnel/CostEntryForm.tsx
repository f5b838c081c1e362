import { getYearRange, subtractRanges } from '@consorta/domain/dateRange';
import { findOverlappingRange } from '@consorta/domain/employmentRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { calculateYearRate } from '@consorta/domain/personnelRates';
import { useWatch } from 'react-hook-form';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useSaveCostEntries } from '../../hooks/personnelYears';
import type { Schema } from '../../lib/apiContract';
import { DateRangeFields } from './DateRangeFields';
import { PersonnelCostField } from './PersonnelCostField';
import { createCostEntrySchema, CUSTOM_DATES, listDatePresets } from './personnelForms';
import { describeRate } from './personnelLabels';
import {
  partitionRanges,
  RangeFormScreen,
  useLeaveAfterSaving,
  type RangeFormProps,
} from './RangeFormScreen';

type CostEntry = Schema<'PersonnelCostEntry'>;

/** A new entry takes the first month without costs, or else the first gap. */
function suggestEntry({ year, costEntries }: Schema<'PersonnelYear'>): CostEntry {
  const freeMonth = listDatePresets(year).find(
    ({ range }) => !findOverlappingRange(range, costEntries),
  );
  const [gap = getYearRange(year)] = subtractRanges(getYearRange(year), costEntries);
  return { ...(freeMonth?.range ?? gap), costEur: '' };
}

export function CostEntryForm(props: RangeFormProps) {
  const { record } = props;
  const { year } = record;
  const { editedRange, otherRanges } = partitionRanges(record.costEntries, props.startDate);
  const initial = editedRange ?? suggestEntry(record);
  const presets = listDatePresets(year);
  const initialPreset = presets.find(
    ({ range }) => range.startDate === initial.startDate && range.endDate === initial.endDate,
  );
  const save = useSaveCostEntries(record);
  const schema = createCostEntrySchema(year, otherRanges);
  const form = useAppForm({
    schema,
    defaultValues: { ...initial, preset: initialPreset?.value ?? CUSTOM_DATES },
    onSubmit: (entry) => save.mutateAsync([...otherRanges, entry]),
    onSuccess: useLeaveAfterSaving('cost entry'),
  });
  const { control } = form;
  const values = useWatch({ control });
  const { data: entry } = schema.safeParse(values);
  const rate =
    entry && calculateYearRate({ workingTime: record, costEntries: [...otherRanges, entry] }, year);

  return (
    <RangeFormScreen
      {...props}
      form={form}
      noun="cost entry"
      deletionConsequence="Hours on its dates cannot be claimed until other costs cover them."
      onDelete={() => save.mutateAsync(otherRanges)}
    >
      <FormSelectField
        control={control}
        name="preset"
        label={`Part of ${year}`}
        options={[{ value: CUSTOM_DATES, label: 'Other dates' }, ...presets]}
      />
      {values.preset === CUSTOM_DATES && (
        <DateRangeFields control={control} selectableDates={getYearRange(year)} />
      )}
      <PersonnelCostField control={control} name="costEur" label="Personnel costs" />
      <ComputedValue
        label={`Daily rate in ${year}`}
        caption={rate ? describeRate(rate) : 'Costs ÷ declarable days'}
        value={rate?.dailyRateEur ? formatEuros(rate.dailyRateEur) : undefined}
      />
    </RangeFormScreen>
  );
}
