import type { StaticScreenProps } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { formatDateRange } from '../../lib/calendar';
import { OpenTasksSection } from './OpenTasksSection';
import { OrganisationSection } from './OrganisationSection';
import { PeriodsSection } from './PeriodsSection';
import { DeliverablesSection, PartnersSection, WorkPackagesSection } from './PlanSections';
import { ProgressSection } from './ProgressSection';
import { ProjectActions } from './ProjectActions';
import { ProjectHeader } from './ProjectHeader';
import { ProjectMenu } from './ProjectMenu';

type Props = StaticScreenProps<{ projectId: string }>;

export function ProjectOverviewScreen({ route }: Props) {
  const projectQuery = useProject(route.params.projectId);
  const project = projectQuery.data;
  if (!project) {
    return <QueryFallbackScreen title="Project" queries={[projectQuery]} />;
  }

  const menu = project.role === 'coordinator' && <ProjectMenu project={project} />;
  return (
    <Screen header={<ProjectHeader project={project} trailing={menu} />}>
      <ScreenScrollView>
        <ProjectActions project={project} />
        <OpenTasksSection projectId={project.id} />
        <PeriodsSection project={project} />
        <ProgressSection project={project} />
        <WorkPackagesSection project={project} />
        <DeliverablesSection project={project} />
        <PartnersSection project={project} />
        {project.canApprove && <OrganisationSection project={project} />}
        <Section title="About">
          <Card>
            {project.title ? <AppText variant="secondary">{project.title}</AppText> : null}
            <AppText variant="caption" tone="muted">
              {formatDateRange(project)}
            </AppText>
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
