import { canUpdateDeliverableStatus } from '@consorta/domain/planRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { StatusBadge } from '../../components/StatusBadge';
import { useDeleteDeliverable, useDeliverables } from '../../hooks/deliverables';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { DeleteButton } from './DeleteButton';
import {
  DISSEMINATION_LEVEL_LABELS,
  getDeliverableStatus,
  KIND_LABELS,
  STATUSES_BY_KIND,
  TYPE_LABELS,
} from './deliverableLabels';
import { DeliverableStatusSheet } from './DeliverableStatusSheet';
import { UnavailableScreen } from './UnavailableScreen';

type Deliverable = Schema<'Deliverable'>;

/** Label and value. A fact that the deliverable does not have is null. */
function listFacts(deliverable: Deliverable): [string, string | null][] {
  const { kind, dueMonth, dueDate, submissionDate, workPackageNumber, type } = deliverable;
  const level = deliverable.disseminationLevel;
  return [
    ['Due', `${formatCalendarDate(dueDate)} (M${dueMonth})`],
    [STATUSES_BY_KIND[kind].submitted.label, submissionDate && formatCalendarDate(submissionDate)],
    ['Lead partner', deliverable.leadShortName],
    ['Work package', workPackageNumber === null ? null : `WP${workPackageNumber}`],
    ['Type', type && TYPE_LABELS[type]],
    ['Dissemination', level && DISSEMINATION_LEVEL_LABELS[level]],
  ];
}

type DetailsProps = {
  project: Schema<'Project'>;
  deliverable: Deliverable;
};

function DeliverableDetails({ project, deliverable }: DetailsProps) {
  const navigation = useNavigation();
  const { orgId } = useCurrentUser();
  const deletion = useDeleteDeliverable(deliverable);
  const [isUpdatingStatus, setIsUpdatingStatus] = useState(false);
  const { id: deliverableId, projectId, kind, number } = deliverable;
  const canEdit = project.role === 'coordinator';

  const header = (
    <ScreenHeader
      title={`${KIND_LABELS[kind]} ${number}`}
      subtitle={project.acronym}
      trailing={
        canEdit && (
          <IconButton
            icon="pencil"
            label={`Edit ${number}`}
            variant="header"
            onPress={() => navigation.navigate('EditDeliverable', { projectId, deliverableId })}
          />
        )
      }
    />
  );
  const footer = canUpdateDeliverableStatus(
    { role: project.role, orgId },
    deliverable.leadOrgId,
  ) && (
    <ScreenFooter>
      <AppButton label="Update status" needsConnection onPress={() => setIsUpdatingStatus(true)} />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <Card style={styles.summary}>
          <AppText variant="heading">{deliverable.title}</AppText>
          <StatusBadge status={getDeliverableStatus(deliverable)} />
        </Card>
        <ListCard>
          {listFacts(deliverable).map(
            ([label, value]) =>
              value !== null && (
                <ListRow key={label} title={label} titleTone="muted" value={value} />
              ),
          )}
        </ListCard>
        {canEdit && (
          <DeleteButton
            name={number}
            message="It is removed from the plan for every partner. Period reports that were already submitted keep it."
            onDelete={deletion.mutateAsync}
          />
        )}
      </ScreenScrollView>
      {isUpdatingStatus && (
        <DeliverableStatusSheet
          deliverable={deliverable}
          onClose={() => setIsUpdatingStatus(false)}
        />
      )}
    </Screen>
  );
}

type Props = StaticScreenProps<{ projectId: string; deliverableId: string }>;

export function DeliverableScreen({ route }: Props) {
  const { projectId, deliverableId } = route.params;
  const projectQuery = useProject(projectId);
  const deliverablesQuery = useDeliverables(projectId);
  if (!projectQuery.data || !deliverablesQuery.data) {
    return <QueryFallbackScreen title="Deliverable" queries={[projectQuery, deliverablesQuery]} />;
  }
  const deliverable = deliverablesQuery.data.find(({ id }) => id === deliverableId);
  return deliverable ? (
    <DeliverableDetails project={projectQuery.data} deliverable={deliverable} />
  ) : (
    <UnavailableScreen title="Deliverable" reason="deleted" />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
});
