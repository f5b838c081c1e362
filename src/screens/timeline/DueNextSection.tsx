import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { DeliverableRow } from '../plan/DeliverableRow';

const MAX_ROW_COUNT = 5;

type Props = {
  projectId: string;
  /** In the order in which they are due. */
  deliverables: readonly Schema<'Deliverable'>[];
};

export function DueNextSection({ projectId, deliverables }: Props) {
  const navigation = useNavigation();
  const openDeliverables = deliverables.filter(({ status }) => status !== 'submitted');
  if (openDeliverables.length === 0) {
    return null;
  }
  return (
    <Section
      title="Due next"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('Deliverables', { projectId }),
      }}
    >
      <ListCard>
        {openDeliverables.slice(0, MAX_ROW_COUNT).map((deliverable) => (
          <DeliverableRow
            key={deliverable.id}
            deliverable={deliverable}
            onPress={() =>
              navigation.navigate('Deliverable', { projectId, deliverableId: deliverable.id })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
