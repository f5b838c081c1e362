import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { useDeliverables } from '../../hooks/deliverables';
import { usePartners } from '../../hooks/partners';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { DeliverableRow } from '../plan/DeliverableRow';
import { WorkPackageRow } from '../plan/WorkPackageRow';
import { PreviewSection } from './PreviewSection';

type Props = {
  project: Schema<'Project'>;
};

export function WorkPackagesSection({ project: { id: projectId, role } }: Props) {
  const navigation = useNavigation();
  const query = useWorkPackages(projectId);
  const canEdit = role === 'coordinator';
  const editWorkPackage = (workPackageId?: string) =>
    navigation.navigate('EditWorkPackage', { projectId, workPackageId });

  return (
    <PreviewSection
      title="Work packages"
      query={query}
      renderRows={(workPackages) =>
        workPackages.map((workPackage) => (
          <WorkPackageRow
            key={workPackage.id}
            workPackage={workPackage}
            onPress={canEdit ? () => editWorkPackage(workPackage.id) : undefined}
          />
        ))
      }
      emptyRow={
        <ListRow
          title={canEdit ? 'Add work package' : 'No work packages yet'}
          subtitle={canEdit ? 'None yet' : 'The coordinator adds them'}
          leading={<IconTile icon={canEdit ? 'add' : 'layers'} />}
          onPress={canEdit ? () => editWorkPackage() : undefined}
        />
      }
      onOpenList={() => navigation.navigate('WorkPackages', { projectId })}
    />
  );
}

export function DeliverablesSection({ project: { id: projectId, role } }: Props) {
  const navigation = useNavigation();
  const query = useDeliverables(projectId);
  const canEdit = role === 'coordinator';
  const deliverables = query.data ?? [];
  const openDeliverables = deliverables.filter(({ status }) => status !== 'submitted');
  const doneDeliverables = deliverables.filter(({ status }) => status === 'submitted');

  return (
    <PreviewSection
      title="Deliverables"
      query={query}
      summary={`${doneDeliverables.length} of ${deliverables.length} done`}
      renderRows={() =>
        [...openDeliverables, ...doneDeliverables].map((deliverable) => (
          <DeliverableRow
            key={deliverable.id}
            deliverable={deliverable}
            onPress={() =>
              navigation.navigate('Deliverable', { projectId, deliverableId: deliverable.id })
            }
          />
        ))
      }
      emptyRow={
        <ListRow
          title={canEdit ? 'Add deliverable or milestone' : 'No deliverables yet'}
          subtitle={canEdit ? 'None yet' : 'The coordinator plans them'}
          leading={<IconTile icon={canEdit ? 'add' : 'flag'} />}
          onPress={
            canEdit ? () => navigation.navigate('EditDeliverable', { projectId }) : undefined
          }
        />
      }
      onOpenList={() => navigation.navigate('Deliverables', { projectId })}
    />
  );
}

export function PartnersSection({ project: { id: projectId } }: Props) {
  const navigation = useNavigation();
  const query = usePartners(projectId);
  return (
    <PreviewSection
      title="Partners"
      query={query}
      renderRows={(partners) =>
        partners.map(({ orgId, shortName, legalName, isCoordinator }) => (
          <ListRow
            key={orgId}
            title={shortName}
            subtitle={isCoordinator ? `Coordinator · ${legalName}` : legalName}
            leading={<Monogram name={shortName} />}
            onPress={() => navigation.navigate('PartnerDetails', { projectId, orgId })}
          />
        ))
      }
      onOpenList={() => navigation.navigate('Partners', { projectId })}
    />
  );
}
