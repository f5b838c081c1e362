import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useMembers, useUpdateMember } from '../../hooks/members';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { listMemberActions } from './memberActions';
import { getPersonName, PersonRow, ROLE_BADGES } from './PersonRow';
import { useActionSheets } from './useActionSheets';

type Member = Schema<'Member'>;

function getMemberBadge({ isActive, isAdministrator }: Member) {
  if (!isActive) {
    return ROLE_BADGES.deactivated;
  }
  return isAdministrator ? ROLE_BADGES.administrator : ROLE_BADGES.staff;
}

export function StaffScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const membersQuery = useMembers();
  const memberUpdate = useUpdateMember();
  const { openMenu, sheets } = useActionSheets();
  if (!membersQuery.data) {
    return <QueryFallbackScreen title="Staff" queries={[membersQuery]} />;
  }

  const activeMembers = membersQuery.data.filter((member) => member.isActive);
  const deactivatedMembers = membersQuery.data.filter((member) => !member.isActive);
  const administratorCount = activeMembers.filter((member) => member.isAdministrator).length;
  const isLastAdministrator = user.isAdministrator && administratorCount === 1;

  function canChangeMember({ userId }: Member): boolean {
    return user.isAdministrator && !(isLastAdministrator && userId === user.id);
  }

  function openMemberMenu(member: Member) {
    const updateMember = (update: Schema<'MemberUpdate'>) =>
      memberUpdate.mutateAsync({ userId: member.userId, ...update });
    openMenu(getPersonName(member), listMemberActions(member, updateMember));
  }

  const header = (
    <ScreenHeader title="Staff" subtitle={user.organisation?.shortName}>
      <HeaderStats
        stats={[
          { value: String(activeMembers.length), label: 'Active' },
          {
            value: String(administratorCount),
            label: administratorCount === 1 ? 'Admin' : 'Admins',
          },
          { value: String(deactivatedMembers.length), label: 'Deactivated' },
        ]}
      />
    </ScreenHeader>
  );
  const footer = user.isAdministrator && (
    <ScreenFooter>
      <AppButton
        label="Invite staff"
        icon="person-add"
        onPress={() => navigation.navigate('InviteStaff')}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenList
        items={[...activeMembers, ...deactivatedMembers]}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <PersonRow
            person={member}
            badge={getMemberBadge(member)}
            onPress={canChangeMember(member) ? () => openMemberMenu(member) : undefined}
          />
        )}
        footer={
          isLastAdministrator && (
            <Notice
              tone="info"
              title="You are the only administrator"
              message="Make a colleague an administrator before you step down or leave."
            />
          )
        }
        emptyState={
          <EmptyState icon="people" title="No staff yet" message="Invite your colleagues." />
        }
      />
      {sheets}
    </Screen>
  );
}
