import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject, useUpdateProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { UnavailableScreen } from '../plan/UnavailableScreen';
import { ProjectFields } from './ProjectFields';
import { getProjectValues, projectFormSchema } from './projectForm';

type Project = Schema<'Project'>;

function ProjectForm({ latest }: { latest: Project }) {
  const navigation = useNavigation();
  const [edited, setEdited] = useState(latest);
  const projectUpdate = useUpdateProject(edited);
  const form = useAppForm({
    schema: projectFormSchema,
    defaultValues: getProjectValues(edited),
    onSubmit: projectUpdate.mutateAsync,
    onSuccess({ acronym }) {
      showSuccess(`${acronym} was saved`);
      navigation.goBack();
    },
  });
  const lockedPeriod = latest.periods.filter(({ status }) => status === 'submitted').at(-1);
  const periodInReview = latest.periods.find(({ status }) => status === 'inReview');

  function reloadForm(project: Project) {
    setEdited(project);
    form.reset(getProjectValues(project));
  }

  return (
    <FormScreen
      form={form}
      title="Edit project"
      subtitle={edited.acronym}
      submitLabel="Save project"
    >
      <OutdatedRecordNotice form={form} edited={edited} latest={latest} onReload={reloadForm} />
      {lockedPeriod && (
        <Notice
          tone="neutral"
          title={`Period ${lockedPeriod.index} has been submitted`}
          message={`The start date and the periods up to month ${lockedPeriod.endMonth} are fixed. You can still extend the project.`}
        />
      )}
      {periodInReview && (
        <Notice
          tone="info"
          title={`Period ${periodInReview.index} is in review`}
          message="If its dates change, its ready statements go back to draft."
        />
      )}
      <ProjectFields control={form.control} />
    </FormScreen>
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function EditProjectScreen({ route }: Props) {
  const projectQuery = useProject(route.params.projectId);
  if (!projectQuery.data) {
    return <QueryFallbackScreen title="Edit project" queries={[projectQuery]} />;
  }
  if (projectQuery.data.role !== 'coordinator') {
    return <UnavailableScreen title="Edit project" reason="coordinatorOnly" />;
  }
  return <ProjectForm latest={projectQuery.data} />;
}
