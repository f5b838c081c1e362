import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useProjects } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import { useOpenTasks } from '../../hooks/tasks';
import type { Schema } from '../../lib/apiContract';
import { countDaysBetween, getToday } from '../../lib/calendar';
import { AddProjectButton } from './AddProjectButton';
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

function getWelcomeText({ displayName, organisation }: Schema<'User'>): string {
  const [firstName] = displayName.split(' ');
  return [`Welcome, ${firstName}`, organisation?.legalName].filter(Boolean).join(' · ');
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const projectsQuery = useProjects();
  const projects = projectsQuery.data;
  const tasks = useOpenTasks().data;
  const hasProjects = projects !== undefined && projects.length > 0;

  const header = (
    <ScreenHeader
      variant="tab"
      title="Projects"
      subtitle={projects?.length === 0 ? getWelcomeText(user) : user.organisation?.legalName}
      trailing={hasProjects && <AddProjectButton />}
    >
      {hasProjects && (
        <HeaderStats
          stats={[
            {
              value: String(projects.length),
              label: projects.length === 1 ? 'Project' : 'Projects',
            },
            {
              value: tasks ? String(tasks.length) : '–',
              label: tasks?.length === 1 ? 'Open task' : 'Open tasks',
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
              taskCount={tasks?.filter(({ projectId }) => projectId === project.id).length}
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
