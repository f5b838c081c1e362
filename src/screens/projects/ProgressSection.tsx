import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { BudgetRow, useCanOpenBudget } from '../budget/BudgetRow';

type Props = {
  project: Schema<'Project'>;
};

export function ProgressSection({ project }: Props) {
  const navigation = useNavigation();
  const canOpenBudget = useCanOpenBudget(project);
  return (
    <Section title="Progress">
      <ListCard>
        <ListRow
          title="Timeline"
          subtitle="What is due, and what is late"
          leading={<IconTile icon="calendar" />}
          onPress={() => navigation.navigate('Timeline', { projectId: project.id })}
        />
        {canOpenBudget && <BudgetRow projectId={project.id} />}
      </ListCard>
    </Section>
  );
}
