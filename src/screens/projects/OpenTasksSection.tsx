import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SectionFallback } from '../../components/states/QueryFallback';
import { useOpenTasks } from '../../hooks/tasks';
import { TaskRow } from './TaskRow';

const COLLAPSED_TASK_COUNT = 4;

type Props = {
  projectId: string;
};

export function OpenTasksSection({ projectId }: Props) {
  const tasksQuery = useOpenTasks();
  const [isExpanded, setIsExpanded] = useState(false);
  const tasks = tasksQuery.data?.filter((task) => task.projectId === projectId);

  return (
    <Section title="Open tasks" summary={tasks?.length ? `${tasks.length} for you` : undefined}>
      {tasks ? (
        <ListCard>
          {tasks.length === 0 && (
            <ListRow
              title="Nothing to do right now"
              subtitle="Whatever falls due will appear here"
              leading={<IconTile icon="checkmark" tone="success" />}
            />
          )}
          {tasks.slice(0, isExpanded ? undefined : COLLAPSED_TASK_COUNT).map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
          {tasks.length > COLLAPSED_TASK_COUNT && (
            <AppButton
              label={isExpanded ? 'Show fewer' : `Show ${tasks.length - COLLAPSED_TASK_COUNT} more`}
              variant="text"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </ListCard>
      ) : (
        <SectionFallback queries={[tasksQuery]} />
      )}
    </Section>
  );
}
