import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { AppSheet } from '../../components/sheets/AppSheet';
import type { Schema } from '../../lib/apiContract';
import { DeliverableRow } from '../plan/DeliverableRow';
import { WorkPackageRow } from '../plan/WorkPackageRow';
import { formatRangeDates, type TimelineLane } from './timelineLanes';

type Props = {
  project: Schema<'Project'>;
  lane: TimelineLane;
  onClose(): void;
};

/** A lane as text: its work package, and what is due in the visible months. */
export function LaneSheet({ project, lane, onClose }: Props) {
  const navigation = useNavigation();
  const { id: projectId, role } = project;
  const { workPackage, deliverables } = lane;

  function openDeliverable(deliverableId: string) {
    onClose();
    navigation.navigate('Deliverable', { projectId, deliverableId });
  }

  function editWorkPackage(workPackageId: string) {
    onClose();
    navigation.navigate('EditWorkPackage', { projectId, workPackageId });
  }

  return (
    <AppSheet title={workPackage ? 'Work package' : lane.title} onClose={onClose}>
      <ListCard>
        {workPackage && (
          <WorkPackageRow
            workPackage={workPackage}
            detail={
              <AppText variant="caption" tone="muted">
                {formatRangeDates(project, workPackage)}
              </AppText>
            }
          />
        )}
        {deliverables.map((deliverable) => (
          <DeliverableRow
            key={deliverable.id}
            deliverable={deliverable}
            onPress={() => openDeliverable(deliverable.id)}
          />
        ))}
      </ListCard>
      {deliverables.length === 0 && (
        <AppText variant="secondary" tone="muted" align="center">
          Nothing is due in these months.
        </AppText>
      )}
      {workPackage && role === 'coordinator' && (
        <AppButton
          label="Edit work package"
          variant="outline"
          icon="create"
          onPress={() => editWorkPackage(workPackage.id)}
        />
      )}
    </AppSheet>
  );
}
