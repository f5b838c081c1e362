import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { useWorkPackages } from '../../hooks/workPackages';
import { describeProgress } from '../../lib/projectProgress';
import { MonthSpanBar } from './MonthSpanBar';
import { WorkPackageRow } from './WorkPackageRow';

type Props = StaticScreenProps<{ projectId: string }>;

export function WorkPackagesScreen({ route }: Props) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const projectQuery = useProject(projectId);
  const workPackagesQuery = useWorkPackages(projectId);
  const project = projectQuery.data;
  if (!project || !workPackagesQuery.data) {
    return (
      <QueryFallbackScreen title="Work packages" queries={[projectQuery, workPackagesQuery]} />
    );
  }

  const canEdit = project.role === 'coordinator';
  const addAction = {
    label: 'Add work package',
    icon: 'add' as const,
    onPress: () => navigation.navigate('EditWorkPackage', { projectId }),
  };
  const editWorkPackage = (workPackageId: string) =>
    navigation.navigate('EditWorkPackage', { projectId, workPackageId });

  const header = (
    <ScreenHeader
      title="Work packages"
      subtitle={`${project.acronym} · ${describeProgress(project)}`}
      trailing={
        canEdit &&
        workPackagesQuery.data.length > 0 && <IconButton {...addAction} variant="header" />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScreenList
        items={workPackagesQuery.data}
        getKey={(workPackage) => workPackage.id}
        renderItem={(workPackage) => (
          <WorkPackageRow
            workPackage={workPackage}
            detail={
              <MonthSpanBar workPackage={workPackage} durationMonths={project.durationMonths} />
            }
            onPress={canEdit ? () => editWorkPackage(workPackage.id) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="layers"
            title="No work packages yet"
            message={
              canEdit
                ? 'Add them from Annex 1 of the grant agreement. Everyone logs their hours on them.'
                : 'The coordinator adds them. You can log hours once there is one.'
            }
            action={canEdit ? addAction : undefined}
          />
        }
      />
    </Screen>
  );
}
