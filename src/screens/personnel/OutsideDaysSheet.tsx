import { validateOutsideDays } from '@consorta/domain/employmentRules';
import { z } from 'zod';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { useSaveOutsideDays } from '../../hooks/personnelYears';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createDecimalSchema } from '../../lib/formSchemas';
import { showSuccess } from '../../store/snackbarStore';

const outsideDaysSchema = z.object({
  days: createDecimalSchema(2).check(applyRule(validateOutsideDays)),
});

type PersonnelYear = Schema<'PersonnelYear'>;

type Props = {
  /** The version that saving builds on. */
  record: PersonnelYear;
  latestRecord: PersonnelYear;
  onReload(record: PersonnelYear): void;
  onClose(): void;
};

export function OutsideDaysSheet({ record, latestRecord, onReload, onClose }: Props) {
  const save = useSaveOutsideDays(record);
  const form = useAppForm({
    schema: outsideDaysSchema,
    defaultValues: { days: record.outsideDays },
    onSubmit: ({ days }) => save.mutateAsync(days),
    onSuccess() {
      showSuccess('The days were saved');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Other EU grants" submitLabel="Save days" onClose={onClose}>
      <OutdatedRecordNotice form={form} edited={record} latest={latestRecord} onReload={onReload} />
      <FormTextField
        control={form.control}
        name="days"
        label={`Days declared in ${record.year}`}
        hint="On EU grants that are not in Consorta. They count towards the day cap."
        inputMode="decimal"
        suffix="days"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
