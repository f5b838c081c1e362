import { useNavigation } from '@react-navigation/native';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import type { Schema } from '../../lib/apiContract';

type Props = {
  project: Schema<'Project'>;
  /** True when the project has work packages, but none that runs in this month. */
  hasWorkPackages: boolean;
};

export function NoWorkPackages({ project, hasWorkPackages }: Props) {
  const navigation = useNavigation();
  const isCoordinator = project.role === 'coordinator';
  const nextStep = isCoordinator ? 'Add one to start.' : 'Ask the coordinator to add one.';

  return (
    <ScreenScrollView>
      <EmptyState
        icon="layers"
        title={hasWorkPackages ? 'No work package runs in this month' : 'No work packages yet'}
        message={`Hours are logged on a work package. ${nextStep}`}
        action={
          isCoordinator
            ? {
                label: 'Add work package',
                icon: 'add',
                onPress: () => navigation.navigate('EditWorkPackage', { projectId: project.id }),
              }
            : undefined
        }
      />
    </ScreenScrollView>
  );
}
