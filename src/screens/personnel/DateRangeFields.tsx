import type { DateRange } from '@consorta/domain/dateRange';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormDateField } from '../../components/forms/FormDateField';

type Props<Values extends DateRange, Output> = {
  control: Control<Values, unknown, Output>;
  selectableDates?: DateRange;
};

export function DateRangeFields<Values extends DateRange, Output>({
  control,
  selectableDates,
}: Props<Values, Output>) {
  const startName = 'startDate' as FieldPath<Values>;
  const startDate: string = useWatch({ control, name: startName });
  return (
    <FieldRow>
      <FormDateField
        control={control}
        name={startName}
        label="First day"
        minimumDate={selectableDates?.startDate}
        maximumDate={selectableDates?.endDate}
      />
      <FormDateField
        control={control}
        name={'endDate' as FieldPath<Values>}
        label="Last day"
        minimumDate={startDate || selectableDates?.startDate}
        maximumDate={selectableDates?.endDate}
      />
    </FieldRow>
  );
}
