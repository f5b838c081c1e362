import { INVITE_LIFETIME_DAYS } from '@consorta/domain/inviteCode';
import type { StaticScreenProps } from '@react-navigation/native';
import { useCreateStaffInvite, useStaffInvites } from '../../hooks/invites';
import { useCurrentUser } from '../../hooks/session';
import { InvitesLayout } from './InvitesLayout';

type Props = StaticScreenProps<{ projectId?: string } | undefined>;

export function InviteStaffScreen({ route }: Props) {
  const projectId = route.params?.projectId;
  const { organisation } = useCurrentUser();
  const invitesQuery = useStaffInvites(projectId);
  const inviteCreation = useCreateStaffInvite(projectId);
  const target = projectId ? 'your organisation and this project' : 'your organisation';

  return (
    <InvitesLayout
      title="Invite staff"
      subtitle={organisation?.shortName}
      explanation={`Create a code and send it to your colleagues. It adds them to ${target}, and lasts ${INVITE_LIFETIME_DAYS} days.`}
      usageNote="Anyone with the code can join as staff until it expires. Share it with colleagues only."
      invitesQuery={invitesQuery}
      createInvite={inviteCreation.mutateAsync}
    />
  );
}
