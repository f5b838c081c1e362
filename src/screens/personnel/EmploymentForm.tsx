import { getYearRange } from '@consorta/domain/dateRange';
import { DAYS_PER_YEAR, HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { convertToPercentage } from '@consorta/domain/ratio';
import { calculateAnnualDayCap } from '@consorta/domain/workingTime';
import { useWatch } from 'react-hook-form';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormPercentageField } from '../../components/forms/FormPercentageField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { useSaveWorkingTime } from '../../hooks/personnelYears';
import type { Schema } from '../../lib/apiContract';
import { addCalendarDays } from '../../lib/calendar';
import { createEmploymentSchema } from './personnelForms';
import { formatUnits } from './personnelLabels';
import {
  partitionRanges,
  RangeFormScreen,
  useLeaveAfterSaving,
  type RangeFormProps,
} from './RangeFormScreen';

const TERM_OPTIONS = [
  { value: 'openEnded', label: 'No end date' },
  { value: 'fixed', label: 'Ends on a date' },
];

/** A new contract follows the latest one, or starts with the year. */
function suggestEmployment({ employments, year }: Schema<'PersonnelYear'>): Schema<'Employment'> {
  const latest = employments[employments.length - 1];
  const followingDate = latest?.endDate ? addCalendarDays(latest.endDate, 1) : '';
  return {
    startDate: latest ? followingDate : getYearRange(year).startDate,
    endDate: null,
    workingTimeFactor: '1',
    hoursPerDay: latest?.hoursPerDay ?? String(HOURS_PER_DAY),
  };
}

export function EmploymentForm(props: RangeFormProps) {
  const { record } = props;
  const { editedRange, otherRanges } = partitionRanges(record.employments, props.startDate);
  const initial = editedRange ?? suggestEmployment(record);
  const save = useSaveWorkingTime(record);
  const schema = createEmploymentSchema(otherRanges);
  const form = useAppForm({
    schema,
    defaultValues: {
      ...initial,
      term: initial.endDate ? 'fixed' : 'openEnded',
      endDate: initial.endDate ?? '',
      workingTimeFactor: convertToPercentage(initial.workingTimeFactor),
    },
    onSubmit: (employment) => save.mutateAsync({ employments: [...otherRanges, employment] }),
    onSuccess: useLeaveAfterSaving('contract'),
  });
  const { control } = form;
  const values = useWatch({ control });
  const { data: employment } = schema.safeParse(values);
  const dayCap =
    employment &&
    calculateAnnualDayCap({ ...record, employments: [...otherRanges, employment] }, record.year);

  return (
    <RangeFormScreen
      {...props}
      form={form}
      noun="contract"
      deletionConsequence={
        otherRanges.length > 0
          ? 'Hours on its dates cannot be claimed until another contract covers them.'
          : 'Without any contract, this person counts as full time.'
      }
      onDelete={() => save.mutateAsync({ employments: otherRanges })}
    >
      {record.employments.length === 0 && (
        <Notice
          tone="info"
          title="Once there is a contract, only hours within contracts can be claimed."
        />
      )}
      <FormDateField control={control} name="startDate" label="First day" />
      <FormChipField control={control} name="term" label="Term" options={TERM_OPTIONS} />
      {values.term === 'fixed' && (
        <FormDateField
          control={control}
          name="endDate"
          label="Last day"
          minimumDate={values.startDate || undefined}
        />
      )}
      <FieldRow>
        <FormPercentageField
          control={control}
          name="workingTimeFactor"
          label="Working time"
          hint="Half time is 50%."
        />
        <FormTextField
          control={control}
          name="hoursPerDay"
          label="Full working day"
          hint="Of a full-time employee."
          inputMode="decimal"
          suffix="hours"
        />
      </FieldRow>
      <ComputedValue
        label={`Day cap in ${record.year}`}
        caption={`${DAYS_PER_YEAR} days, pro rata`}
        value={dayCap && formatUnits(dayCap.toDecimalString(1), 'day')}
      />
    </RangeFormScreen>
  );
}
