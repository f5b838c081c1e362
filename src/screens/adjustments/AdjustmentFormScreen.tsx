import { MAX_EVIDENCE_COUNT } from '@consorta/domain/adjustmentRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { useSaveAdjustment } from '../../hooks/adjustments';
import type { Schema } from '../../lib/apiContract';
import { formatMonthRange } from '../../lib/calendar';
import { showSuccess } from '../../store/snackbarStore';
import { AttachmentField } from '../attachments/AttachmentField';
import { getPeriodName } from '../reports/statementLabels';
import { AdjustmentFiguresCard } from './AdjustmentFiguresCard';
import {
  adjustmentFormSchema,
  getNewAdjustmentValues,
  toAdjustmentFormValues,
} from './adjustmentForm';
import { AdjustmentLineFields } from './AdjustmentLineFields';

type Props = {
  project: Schema<'Project'>;
  periodId: string;
  /** The latest version from the server, when one is edited. */
  adjustment: Schema<'CostAdjustment'> | undefined;
  proposal: Schema<'AdjustmentProposal'> | undefined;
};

export function AdjustmentFormScreen({ project, periodId, adjustment, proposal }: Props) {
  const navigation = useNavigation();
  // Saving sends the version that the fields came from, so that it overwrites no unseen change.
  const [edited, setEdited] = useState(adjustment);
  const save = useSaveAdjustment(periodId, { adjustment: edited, proposal });
  const submittedPeriods = project.periods.filter(({ status }) => status === 'submitted');
  const form = useAppForm({
    schema: adjustmentFormSchema,
    defaultValues: edited
      ? toAdjustmentFormValues(edited)
      : getNewAdjustmentValues(submittedPeriods, proposal),
    onSubmit: save.mutateAsync,
    onSuccess() {
      showSuccess(edited ? 'The adjustment was saved' : 'The adjustment was added');
      navigation.goBack();
    },
  });
  const { control } = form;
  const source = edited ?? proposal;
  const calculatedFigures = edited?.origin === 'manual' ? undefined : source?.figures;

  function loadVersion(latest: Schema<'CostAdjustment'>) {
    setEdited(latest);
    form.reset(toAdjustmentFormValues(latest));
  }

  return (
    <FormScreen
      form={form}
      title={source ? `Adjust period ${source.adjustedPeriodIndex}` : 'Add adjustment'}
      subtitle={`${project.acronym} · Claimed in ${getPeriodName(project, periodId).toLowerCase()}`}
      submitLabel={edited ? 'Save adjustment' : 'Add to statement'}
    >
      <OutdatedRecordNotice
        form={form}
        edited={edited}
        latest={adjustment}
        onReload={loadVersion}
      />
      {!source && (
        <FormSelectField
          control={control}
          name="adjustedPeriodId"
          label="Period to correct"
          hint="For a changed rate, accept the proposal instead."
          options={submittedPeriods.map((period) => ({
            value: period.id,
            label: `Period ${period.index}, ${formatMonthRange(period)}`,
          }))}
        />
      )}
      {calculatedFigures ? (
        <AdjustmentFiguresCard figures={calculatedFigures} />
      ) : (
        <AdjustmentLineFields control={control} />
      )}
      <FormTextField
        control={control}
        name="explanation"
        label="Explanation"
        hint="What changed and why, for an auditor. The coordinator does not see it."
        multiline
      />
      <Controller
        control={control}
        name="attachments"
        render={({ field }) => (
          <AttachmentField
            label="Evidence (optional)"
            addLabel="Add evidence"
            files={field.value}
            maxCount={MAX_EVIDENCE_COUNT}
            onChange={field.onChange}
            onRetry={form.submit}
          />
        )}
      />
    </FormScreen>
  );
}
