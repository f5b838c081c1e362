import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useMembers } from '../../hooks/members';
import { useSaveAssignment, useTeam } from '../../hooks/partners';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { showFailure, showSuccess } from '../../store/snackbarStore';
import { getPersonName, PersonRow, ROLE_BADGES } from './PersonRow';
import { useActionSheets } from './useActionSheets';
import { useTeamActions } from './useTeamActions';

const TITLE = 'Team';

type TeamMember = Schema<'TeamMember'>;

function getTeamBadge({ role, canApprove }: TeamMember) {
  if (role !== 'staff') {
    return ROLE_BADGES.administrator;
  }
  return canApprove ? ROLE_BADGES.supervisor : ROLE_BADGES.staff;
}

type FooterProps = {
  projectId: string;
  team: readonly TeamMember[];
  members: readonly Schema<'Member'>[];
};

function TeamFooter({ projectId, team, members }: FooterProps) {
  const navigation = useNavigation();
  const assignmentSave = useSaveAssignment(projectId);
  const [isChoosing, setIsChoosing] = useState(false);
  const teamUserIds = new Set(team.map(({ userId }) => userId));
  const candidates = members.filter(({ userId, isActive }) => isActive && !teamUserIds.has(userId));
  const hasCandidates = candidates.length > 0;

  function assignMember(userId: string) {
    setIsChoosing(false);
    assignmentSave
      .mutateAsync({ userId, canApprove: false })
      .then(() => showSuccess('Your colleague was added to the project'), showFailure);
  }

  return (
    <>
      <ScreenFooter>
        <AppButton
          label="Invite staff"
          variant={hasCandidates ? 'outline' : 'primary'}
          onPress={() => navigation.navigate('InviteStaff', { projectId })}
        />
        {hasCandidates && (
          <AppButton
            label="Add colleague"
            needsConnection
            isLoading={assignmentSave.isPending}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </ScreenFooter>
      {isChoosing && (
        <OptionSheet
          title="Add to this project"
          options={candidates.map((member) => ({
            value: member.userId,
            label: getPersonName(member),
            description: member.email,
          }))}
          selectedValue={undefined}
          onSelect={assignMember}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function ProjectTeamScreen({ route }: Props) {
  const { projectId } = route.params;
  const { isAdministrator, organisation } = useCurrentUser();
  const project = useProject(projectId).data;
  const teamQuery = useTeam(projectId);
  const membersQuery = useMembers();
  const listTeamActions = useTeamActions(projectId);
  const { openMenu, sheets } = useActionSheets();
  const team = teamQuery.data;
  const members = membersQuery.data;
  if (!team || !members) {
    return <QueryFallbackScreen title={TITLE} queries={[teamQuery, membersQuery]} />;
  }

  const subtitle = [project?.acronym, organisation?.shortName].filter(Boolean).join(' · ');
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={subtitle} />}
      footer={isAdministrator && <TeamFooter projectId={projectId} team={team} members={members} />}
    >
      <ScreenList
        items={team}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <PersonRow
            person={member}
            badge={getTeamBadge(member)}
            onPress={
              isAdministrator && member.role === 'staff'
                ? () => openMenu(getPersonName(member), listTeamActions(member))
                : undefined
            }
          />
        )}
        footer={
          <AppText variant="secondary" tone="muted" align="center">
            Administrators are on every project. They and supervisors approve timesheets and
            expenses.
          </AppText>
        }
        emptyState={
          <EmptyState icon="people" title="No team yet" message="Add or invite your colleagues." />
        }
      />
      {sheets}
    </Screen>
  );
}
