import { formatMonthNumbers } from '@consorta/domain/planRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useDeliverables, useSaveDeliverable } from '../../hooks/deliverables';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { DISSEMINATION_LEVEL_LABELS, KIND_LABELS, TYPE_LABELS } from './deliverableLabels';
import { LeadPartnerField, ProjectMonthField } from './PlanFields';
import { createDeliverableSchema, getDeliverableValues } from './planForms';
import { UnavailableScreen } from './UnavailableScreen';
import { usePlan, type Plan } from './usePlan';

type Deliverable = Schema<'Deliverable'>;

function toOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function listWorkPackageOptions(workPackages: Plan['workPackages']) {
  const options = workPackages.map((workPackage) => ({
    value: workPackage.id,
    label: `WP${workPackage.number} ${workPackage.title}`,
    description: `Runs in ${formatMonthNumbers(workPackage)}`,
  }));
  return [...options, { value: '', label: 'None' }];
}

type FormProps = Plan & {
  /** Undefined for a new deliverable or milestone. */
  latest: Deliverable | undefined;
};

function DeliverableForm({ project, partners, workPackages, latest }: FormProps) {
  const navigation = useNavigation();
  const [edited, setEdited] = useState(latest);
  const saving = useSaveDeliverable(project.id, edited);
  const form = useAppForm({
    schema: createDeliverableSchema(project, workPackages),
    defaultValues: getDeliverableValues(project, edited),
    onSubmit: saving.mutateAsync,
    onSuccess({ number }) {
      showSuccess(`${number} was saved`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  function reloadForm(deliverable: Deliverable) {
    setEdited(deliverable);
    form.reset(getDeliverableValues(project, deliverable));
  }

  return (
    <FormScreen
      form={form}
      title={edited ? `Edit ${edited.number}` : `Add ${kind}`}
      subtitle={project.acronym}
      submitLabel={`Save ${kind}`}
    >
      <OutdatedRecordNotice form={form} edited={edited} latest={latest} onReload={reloadForm} />
      <FormChipField control={control} name="kind" label="Kind" options={toOptions(KIND_LABELS)} />
      <FieldRow>
        <FormTextField
          control={control}
          name="number"
          label="Number"
          hint={kind === 'milestone' ? 'Such as MS1' : 'Such as D2.1'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ProjectMonthField control={control} name="dueMonth" label="Due month" project={project} />
      </FieldRow>
      <FormTextField control={control} name="title" label="Title" multiline />
      <FormSelectField
        control={control}
        name="workPackageId"
        label="Work package"
        options={listWorkPackageOptions(workPackages)}
      />
      <LeadPartnerField control={control} name="leadOrgId" partners={partners} />
      {kind === 'deliverable' && (
        <>
          <FormSelectField
            control={control}
            name="type"
            label="Type"
            options={toOptions(TYPE_LABELS)}
          />
          <FormChipField
            control={control}
            name="disseminationLevel"
            label="Dissemination level"
            options={toOptions(DISSEMINATION_LEVEL_LABELS)}
          />
        </>
      )}
    </FormScreen>
  );
}

type Props = StaticScreenProps<{ projectId: string; deliverableId?: string }>;

export function EditDeliverableScreen({ route }: Props) {
  const { projectId, deliverableId } = route.params;
  const { plan, queries } = usePlan(projectId);
  const deliverablesQuery = useDeliverables(projectId);
  if (!plan || !deliverablesQuery.data) {
    return <QueryFallbackScreen title="Deliverable" queries={[...queries, deliverablesQuery]} />;
  }
  if (plan.project.role !== 'coordinator') {
    return <UnavailableScreen title="Deliverable" reason="coordinatorOnly" />;
  }
  const deliverable = deliverablesQuery.data.find(({ id }) => id === deliverableId);
  if (deliverableId && !deliverable) {
    return <UnavailableScreen title="Deliverable" reason="deleted" />;
  }
  return <DeliverableForm {...plan} latest={deliverable} />;
}
