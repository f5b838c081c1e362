import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useProjects } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { countDaysBetween, getToday } from '../../lib/calendar';
import { EmptyProjects } from './EmptyProjects';
import { ProjectCard } from './ProjectCard';

function getNextReportStat(projects: readonly Schema<'Project'>[]) {
  const [dueDate] = projects
    .flatMap((project) => project.periods)
    .filter((period) => period.status !== 'submitted')
    .map((period) => period.dueDate)
    .sort();
  if (!dueDate) {
    return { value: 'None', label: 'Reports to come' };
  }
  const dayCount = countDaysBetween(getToday(), dueDate);
  const label = dayCount < 0 ? 'Report overdue' : 'To next report';
  return { value: formatCount(Math.abs(dayCount), 'day'), label };
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const projectsQuery = useProjects();
  const projects = projectsQuery.data;
  const hasProjects = projects !== undefined && projects.length > 0;

  const header = (
    <ScreenHeader
      variant="tab"
      title="Projects"
      subtitle={user.organisation?.legalName}
      trailing={
        hasProjects &&
        user.isAdministrator && (
          <IconButton
            icon="add"
            label="Add a project"
            variant="header"
            onPress={() => navigation.navigate('CreateProject')}
          />
        )
      }
    >
      {hasProjects && (
        <HeaderStats
          stats={[
            {
              value: String(projects.length),
              label: projects.length === 1 ? 'Project' : 'Projects',
            },
            getNextReportStat(projects),
          ]}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {projects ? (
        <ScreenList
          layout="cards"
          items={projects}
          getKey={(project) => project.id}
          renderItem={(project) => (
            <ProjectCard
              project={project}
              onPress={() => navigation.navigate('ProjectHome', { projectId: project.id })}
            />
          )}
          emptyState={<EmptyProjects />}
        />
      ) : (
        <QueryFallback queries={[projectsQuery]} />
      )}
    </Screen>
  );
}
