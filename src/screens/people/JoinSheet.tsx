import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAcceptInvite } from '../../hooks/invites';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type Invite = Schema<'Invite'>;

function describeConsequence(invite: Invite, { organisation }: Schema<'User'>): string {
  if (invite.kind === 'partner') {
    return `${invite.orgName} coordinates this project. Your organisation joins it as a partner. The coordinator will see your totals, but never anyone's pay.`;
  }
  if (organisation?.id === invite.orgId) {
    return invite.projectId
      ? `You join the team of ${invite.orgName} on this project.`
      : 'You are already a member, so nothing changes.';
  }
  const membership = `You become a staff member of ${invite.orgName}. Its administrators will see the hours and expenses that you record.`;
  return organisation
    ? `${membership} You leave ${organisation.legalName}, which has no projects and no other members.`
    : membership;
}

type Props = {
  invite: Invite;
  onJoined(): void;
  onClose(): void;
};

export function JoinSheet({ invite, onJoined, onClose }: Props) {
  const user = useCurrentUser();
  const inviteAcceptance = useAcceptInvite();
  const { projectAcronym, orgName, code } = invite;

  async function acceptInvite() {
    await inviteAcceptance.mutateAsync(code);
    showSuccess(`You joined ${projectAcronym ?? orgName}`);
    onJoined();
  }

  return (
    <ConfirmationSheet
      title={projectAcronym ? `Join ${projectAcronym}?` : 'Join this organisation?'}
      message={describeConsequence(invite, user)}
      confirmLabel={projectAcronym ? 'Join project' : 'Join organisation'}
      onConfirm={acceptInvite}
      onClose={onClose}
    />
  );
}
