import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useDeleteWorkPackage, useSaveWorkPackage } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { DeleteButton } from './DeleteButton';
import { LeadPartnerField, ProjectMonthField } from './PlanFields';
import { createWorkPackageSchema, getNewWorkPackage, getWorkPackageValues } from './planForms';
import { UnavailableScreen } from './UnavailableScreen';
import { usePlan, type Plan } from './usePlan';

type WorkPackage = Schema<'WorkPackage'>;

function DeleteWorkPackageButton({ workPackage }: { workPackage: WorkPackage }) {
  const deletion = useDeleteWorkPackage(workPackage);
  return (
    <DeleteButton
      name={`WP${workPackage.number}`}
      message="It is removed from the plan for every partner. This is possible only while no hours, costs, trips, deliverables or planned person-months belong to it."
      onDelete={deletion.mutateAsync}
    />
  );
}

type FormProps = Plan & {
  /** Undefined for a new work package. */
  latest: WorkPackage | undefined;
};

function WorkPackageForm({ project, partners, workPackages, latest }: FormProps) {
  const navigation = useNavigation();
  const [edited, setEdited] = useState(latest);
  const saving = useSaveWorkPackage(project.id, edited);
  const form = useAppForm({
    schema: createWorkPackageSchema(project),
    defaultValues: getWorkPackageValues(edited ?? getNewWorkPackage(project, workPackages)),
    onSubmit: saving.mutateAsync,
    onSuccess({ number }) {
      showSuccess(`WP${number} was saved`);
      navigation.goBack();
    },
  });
  const { control } = form;

  function reloadForm(workPackage: WorkPackage) {
    setEdited(workPackage);
    form.reset(getWorkPackageValues(workPackage));
  }

  return (
    <FormScreen
      form={form}
      title={edited ? `Edit WP${edited.number}` : 'Add work package'}
      subtitle={project.acronym}
      submitLabel="Save work package"
    >
      <OutdatedRecordNotice form={form} edited={edited} latest={latest} onReload={reloadForm} />
      <FormTextField control={control} name="number" label="Number" inputMode="numeric" />
      <FormTextField control={control} name="title" label="Title" multiline />
      <LeadPartnerField control={control} name="leadOrgId" partners={partners} />
      <FieldRow>
        <ProjectMonthField
          control={control}
          name="startMonth"
          label="Start month"
          project={project}
        />
        <ProjectMonthField control={control} name="endMonth" label="End month" project={project} />
      </FieldRow>
      {edited && !form.isDirty && <DeleteWorkPackageButton workPackage={edited} />}
    </FormScreen>
  );
}

type Props = StaticScreenProps<{ projectId: string; workPackageId?: string }>;

export function EditWorkPackageScreen({ route }: Props) {
  const { projectId, workPackageId } = route.params;
  const { plan, queries } = usePlan(projectId);
  if (!plan) {
    return <QueryFallbackScreen title="Work package" queries={queries} />;
  }
  if (plan.project.role !== 'coordinator') {
    return <UnavailableScreen title="Work package" reason="coordinatorOnly" />;
  }
  const workPackage = plan.workPackages.find(({ id }) => id === workPackageId);
  if (workPackageId && !workPackage) {
    return <UnavailableScreen title="Work package" reason="deleted" />;
  }
  return <WorkPackageForm {...plan} latest={workPackage} />;
}
