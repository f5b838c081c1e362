import { DELIVERABLE_STATUSES } from '@consorta/domain/planRules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { useUpdateDeliverableStatus } from '../../hooks/deliverables';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { showSuccess } from '../../store/snackbarStore';
import { STATUSES_BY_KIND } from './deliverableLabels';

const statusSchema = z.object({ status: z.enum(DELIVERABLE_STATUSES), submissionDate: z.string() });

type Deliverable = Schema<'Deliverable'>;

function toFormValues({ status, submissionDate }: Deliverable) {
  return { status, submissionDate: submissionDate ?? getToday() };
}

type Props = {
  deliverable: Deliverable;
  onClose(): void;
};

export function DeliverableStatusSheet({ deliverable, onClose }: Props) {
  const statuses = STATUSES_BY_KIND[deliverable.kind];
  const [edited, setEdited] = useState(deliverable);
  const statusUpdate = useUpdateDeliverableStatus(edited);
  const form = useAppForm({
    schema: statusSchema,
    defaultValues: toFormValues(edited),
    onSubmit: statusUpdate.mutateAsync,
    onSuccess({ number }) {
      showSuccess(`${number} was updated`);
      onClose();
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });

  function reloadForm(latest: Deliverable) {
    setEdited(latest);
    form.reset(toFormValues(latest));
  }

  return (
    <FormSheet
      form={form}
      title={`Update ${deliverable.number}`}
      submitLabel="Save status"
      onClose={onClose}
    >
      <OutdatedRecordNotice
        form={form}
        edited={edited}
        latest={deliverable}
        onReload={reloadForm}
      />
      <FormChipField
        control={form.control}
        name="status"
        label="Status"
        options={DELIVERABLE_STATUSES.map((value) => ({ value, label: statuses[value].label }))}
      />
      {status === 'submitted' && (
        <FormDateField
          control={form.control}
          name="submissionDate"
          label={`${statuses.submitted.label} on`}
          hint="The date that you report in the Funding & Tenders Portal."
          maximumDate={getToday()}
        />
      )}
    </FormSheet>
  );
}
