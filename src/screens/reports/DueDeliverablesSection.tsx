import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { DeliverableRow } from '../plan/DeliverableRow';

type Props = {
  report: Schema<'PeriodReport'>;
};

/** A submitted report keeps the deliverables as they were, so its rows do not open today's. */
export function DueDeliverablesSection({ report: { period, deliverables, submission } }: Props) {
  const navigation = useNavigation();
  const { projectId } = period;
  const isOpen = submission === null;
  const submittedCount = deliverables.filter(({ status }) => status === 'submitted').length;
  const addAction = {
    label: 'Add',
    onPress: () => navigation.navigate('EditDeliverable', { projectId }),
  };

  return (
    <Section
      title="Deliverables"
      summary={deliverables.length > 0 ? `${submittedCount} of ${deliverables.length} done` : ''}
      action={isOpen ? addAction : undefined}
    >
      <ListCard>
        {deliverables.map((deliverable) => {
          const params = { projectId, deliverableId: deliverable.id };
          return (
            <DeliverableRow
              key={deliverable.id}
              deliverable={deliverable}
              onPress={isOpen ? () => navigation.navigate('Deliverable', params) : undefined}
            />
          );
        })}
        {deliverables.length === 0 && (
          <ListRow
            title="None due in this period"
            subtitle={`Deliverables due in months ${period.startMonth} to ${period.endMonth} are listed here.`}
            leading={<IconTile icon="document-text" />}
          />
        )}
      </ListCard>
    </Section>
  );
}
