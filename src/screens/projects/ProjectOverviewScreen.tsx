import type { StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { PeriodRow } from './PeriodRow';
import { ProjectHeader } from './ProjectHeader';

type Props = StaticScreenProps<{ projectId: string }>;

export function ProjectOverviewScreen({ route }: Props) {
  const projectQuery = useProject(route.params.projectId);
  const project = projectQuery.data;
  if (!project) {
    return <QueryFallbackScreen title="Project" queries={[projectQuery]} />;
  }

  return (
    <Screen header={<ProjectHeader project={project} />}>
      <ScreenScrollView>
        <Section title="Periods">
          <ListCard>
            {project.periods.map((period) => (
              <PeriodRow key={period.id} period={period} />
            ))}
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
