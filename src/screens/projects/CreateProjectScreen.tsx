import { StackActions, useNavigation } from '@react-navigation/native';
import { FormScreen } from '../../components/forms/FormScreen';
import { useAppForm } from '../../components/forms/useAppForm';
import { useCreateProject } from '../../hooks/projects';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { showSuccess } from '../../store/snackbarStore';
import { ProjectFields } from './ProjectFields';
import { projectFormSchema } from './projectForm';

export function CreateProjectScreen() {
  const navigation = useNavigation();
  const projectCreation = useCreateProject();
  const form = useAppForm({
    schema: projectFormSchema,
    defaultValues: {
      acronym: '',
      title: '',
      grantNumber: '',
      startDate: formatCalendarDate(getToday(), 'yyyy-MM-01'),
      durationMonths: '',
      periodEndMonths: '',
    },
    onSubmit: projectCreation.mutateAsync,
    onSuccess(project) {
      showSuccess(`${project.acronym} was created`);
      navigation.dispatch(StackActions.replace('ProjectHome', { projectId: project.id }));
    },
  });

  return (
    <FormScreen
      form={form}
      title="Create project"
      subtitle="From your grant agreement"
      submitLabel="Save project"
    >
      <ProjectFields control={form.control} />
    </FormScreen>
  );
}
