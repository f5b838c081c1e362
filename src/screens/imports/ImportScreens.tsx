import type { HoursScope } from '@consorta/domain/importRules';
import type { StaticScreenProps } from '@react-navigation/native';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useOrganisationId } from '../../hooks/organisations';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import { ImportFlow } from './ImportFlow';
import { OWN_HOURS_TEXTS, PAYROLL_TEXTS, TEAM_HOURS_TEXTS } from './importTexts';

export function ImportPayrollScreen() {
  const { organisation } = useCurrentUser();
  const orgId = useOrganisationId();
  return (
    <ImportFlow
      target={{ kind: 'payroll', path: { orgId } }}
      texts={PAYROLL_TEXTS}
      subtitle={organisation?.shortName}
    />
  );
}

type HoursProps = StaticScreenProps<{ projectId: string; scope?: HoursScope }>;

export function ImportHoursScreen({ route }: HoursProps) {
  const { projectId, scope = 'own' } = route.params;
  const { displayName, organisation } = useCurrentUser();
  const projectQuery = useProject(projectId);
  const isTeam = scope === 'team';
  const texts = isTeam ? TEAM_HOURS_TEXTS : OWN_HOURS_TEXTS;
  if (!projectQuery.data) {
    return <QueryFallbackScreen title={texts.title} queries={[projectQuery]} />;
  }
  return (
    <ImportFlow
      target={{ kind: 'hours', path: { projectId, scope } }}
      texts={texts}
      subtitle={`${projectQuery.data.acronym} · ${isTeam ? organisation?.shortName : displayName}`}
    />
  );
}
