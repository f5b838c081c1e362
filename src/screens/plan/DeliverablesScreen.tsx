import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useDeliverables } from '../../hooks/deliverables';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { describeProgress } from '../../lib/projectProgress';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { isLate } from './deliverableLabels';
import { DeliverableRow } from './DeliverableRow';

type Deliverable = Schema<'Deliverable'>;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'To do' },
  { value: 'own', label: 'Led by us' },
] as const;

type Filter = (typeof FILTER_OPTIONS)[number]['value'];

function matchesFilter(deliverable: Deliverable, filter: Filter, orgId: string | null): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'open':
      return deliverable.status !== 'submitted';
    case 'own':
      return deliverable.leadOrgId === orgId;
  }
}

function getStats(deliverables: readonly Deliverable[]) {
  const doneCount = deliverables.filter(({ status }) => status === 'submitted').length;
  const lateCount = deliverables.filter(isLate).length;
  return [
    { value: String(doneCount), label: 'Done' },
    { value: String(lateCount), label: 'Late' },
    { value: String(deliverables.length - doneCount - lateCount), label: 'To come' },
  ];
}

type Props = StaticScreenProps<{ projectId: string }>;

export function DeliverablesScreen({ route }: Props) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const { orgId } = useCurrentUser();
  const [filter, setFilter] = useState<Filter>('all');
  const projectQuery = useProject(projectId);
  const deliverablesQuery = useDeliverables(projectId);
  const project = projectQuery.data;
  const deliverables = deliverablesQuery.data;
  if (!project || !deliverables) {
    return <QueryFallbackScreen title="Deliverables" queries={[projectQuery, deliverablesQuery]} />;
  }

  const canEdit = project.role === 'coordinator';
  const hasDeliverables = deliverables.length > 0;
  const addAction = {
    label: 'Add deliverable',
    icon: 'add' as const,
    onPress: () => navigation.navigate('EditDeliverable', { projectId }),
  };

  const header = (
    <ScreenHeader
      title="Deliverables"
      subtitle={`${project.acronym} · ${describeProgress(project)}`}
      trailing={canEdit && hasDeliverables && <IconButton {...addAction} variant="header" />}
    >
      {hasDeliverables && <HeaderStats stats={getStats(deliverables)} />}
    </ScreenHeader>
  );
  const emptyState = hasDeliverables ? (
    <EmptyState icon="funnel" title="Nothing here" message="Choose All to see the whole plan." />
  ) : (
    <EmptyState
      icon="flag"
      title="No deliverables yet"
      message={
        canEdit
          ? 'Add the deliverables and milestones from Annex 1 of the grant agreement. Each lead partner then updates its own.'
          : 'The coordinator plans the deliverables and milestones. They will appear here.'
      }
      action={canEdit ? addAction : undefined}
    />
  );

  return (
    <Screen header={header}>
      <ScreenList
        items={deliverables.filter((deliverable) => matchesFilter(deliverable, filter, orgId))}
        getKey={(deliverable) => deliverable.id}
        renderItem={(deliverable) => (
          <DeliverableRow
            deliverable={deliverable}
            onPress={() =>
              navigation.navigate('Deliverable', { projectId, deliverableId: deliverable.id })
            }
          />
        )}
        header={
          hasDeliverables && (
            <>
              {canEdit && <ReminderNotice projectId={projectId} subject="deliverables" />}
              <ChipGroup<Filter>
                label="Show"
                options={FILTER_OPTIONS}
                selectedValue={filter}
                onSelect={setFilter}
              />
            </>
          )
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}
