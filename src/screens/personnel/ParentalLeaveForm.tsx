import { AppText } from '../../components/AppText';
import { useAppForm } from '../../components/forms/useAppForm';
import { useSaveWorkingTime } from '../../hooks/personnelYears';
import { DateRangeFields } from './DateRangeFields';
import { createParentalLeaveSchema } from './personnelForms';
import {
  partitionRanges,
  RangeFormScreen,
  useLeaveAfterSaving,
  type RangeFormProps,
} from './RangeFormScreen';

export function ParentalLeaveForm(props: RangeFormProps) {
  const { editedRange, otherRanges } = partitionRanges(
    props.record.parentalLeaves,
    props.startDate,
  );
  const save = useSaveWorkingTime(props.record);
  const form = useAppForm({
    schema: createParentalLeaveSchema(otherRanges),
    defaultValues: editedRange ?? { startDate: '', endDate: '' },
    onSubmit: (leave) => save.mutateAsync({ parentalLeaves: [...otherRanges, leave] }),
    onSuccess: useLeaveAfterSaving('leave'),
  });

  return (
    <RangeFormScreen
      {...props}
      form={form}
      noun="leave"
      deletionConsequence="Its dates count as working time again, which changes the day cap and the daily rate."
      onDelete={() => save.mutateAsync({ parentalLeaves: otherRanges })}
    >
      <DateRangeFields control={form.control} />
      <AppText variant="secondary" tone="secondary">
        Parental leave lowers the days that can be declared. Holidays and sick leave do not, so
        leave them out.
      </AppText>
    </RangeFormScreen>
  );
}
