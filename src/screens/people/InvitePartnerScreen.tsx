import { INVITE_LIFETIME_DAYS } from '@consorta/domain/inviteCode';
import type { StaticScreenProps } from '@react-navigation/native';
import { useCreatePartnerInvite, usePartnerInvites } from '../../hooks/invites';
import { useProject } from '../../hooks/projects';
import { InvitesLayout } from './InvitesLayout';

type Props = StaticScreenProps<{ projectId: string }>;

export function InvitePartnerScreen({ route }: Props) {
  const { projectId } = route.params;
  const project = useProject(projectId).data;
  const invitesQuery = usePartnerInvites(projectId);
  const inviteCreation = useCreatePartnerInvite(projectId);

  return (
    <InvitesLayout
      title="Invite partner"
      subtitle={project?.acronym}
      explanation={`Create a code and send it to the partner's administrator. It adds their organisation to this project, and lasts ${INVITE_LIFETIME_DAYS} days.`}
      usageNote="A code works once. Create another for each partner."
      invitesQuery={invitesQuery}
      createInvite={inviteCreation.mutateAsync}
    />
  );
}
