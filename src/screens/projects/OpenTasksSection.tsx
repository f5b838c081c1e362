import { CollapsibleListCard } from '../../components/CollapsibleListCard';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SectionFallback } from '../../components/states/QueryFallback';
import { useOpenTasks } from '../../hooks/tasks';
import { TaskRow } from './TaskRow';

const COLLAPSED_TASK_COUNT = 4;

function NoTasksRow() {
  return (
    <ListRow
      title="Nothing to do right now"
      subtitle="Whatever falls due will appear here"
      leading={<IconTile icon="checkmark" tone="success" />}
    />
  );
}

type Props = {
  projectId: string;
};

export function OpenTasksSection({ projectId }: Props) {
  const tasksQuery = useOpenTasks();
  const tasks = tasksQuery.data?.filter((task) => task.projectId === projectId);

  return (
    <Section title="Open tasks" summary={tasks?.length ? `${tasks.length} for you` : undefined}>
      {tasks ? (
        <CollapsibleListCard
          collapsedRowCount={COLLAPSED_TASK_COUNT}
          rows={
            tasks.length > 0
              ? tasks.map((task) => <TaskRow key={task.id} task={task} />)
              : [<NoTasksRow key="empty" />]
          }
        />
      ) : (
        <SectionFallback queries={[tasksQuery]} />
      )}
    </Section>
  );
}
