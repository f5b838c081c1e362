import { formatInviteCode } from '@consorta/domain/inviteCode';
import type { UseQueryResult } from '@tanstack/react-query';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useRevokeInvite } from '../../hooks/invites';
import type { Schema } from '../../lib/apiContract';
import { getServices } from '../../services/registry';
import { showFailure, showSuccess } from '../../store/snackbarStore';
import { InviteCard } from './InviteCard';
import { createInviteMessage, describeExpiry } from './inviteText';
import { useActionSheets, type ConfirmedAction } from './useActionSheets';

type Invite = Schema<'Invite'>;

function copyInvite({ code }: Invite): void {
  getServices()
    .copyText(code)
    .then(() => showSuccess('The code was copied'), showFailure);
}

function shareInvite(invite: Invite): void {
  getServices().shareText(createInviteMessage(invite)).catch(showFailure);
}

function describeInvite(invite: Invite): string {
  const projectAcronym = invite.kind === 'staff' && invite.projectAcronym;
  return [projectAcronym, describeExpiry(invite)].filter(Boolean).join(' · ');
}

type Props = {
  title: string;
  subtitle: string | undefined;
  /** What a code of this kind does. */
  explanation: string;
  /** How often a code of this kind can be used. */
  usageNote: string;
  invitesQuery: UseQueryResult<Invite[]>;
  createInvite(): Promise<Invite>;
};

/** The newest open invite, large, above the older ones. */
export function InvitesLayout(props: Props) {
  const { title, subtitle, explanation, usageNote, invitesQuery, createInvite } = props;
  const revocation = useRevokeInvite();
  const creation = useAsyncAction(async () => {
    await createInvite();
    showSuccess('A new code was created');
  });
  const { openMenu, confirmAction, sheets } = useActionSheets();
  const [newestInvite, ...olderInvites] = invitesQuery.data ?? [];

  function createRevokeAction({ id, code }: Invite): ConfirmedAction {
    return {
      icon: 'close-circle',
      title: 'Revoke code',
      isDestructive: true,
      question: `Revoke ${formatInviteCode(code)}?`,
      consequence: 'The code stops working at once. Anyone who has already joined stays.',
      successMessage: 'The code was revoked',
      run: () => revocation.mutateAsync(id),
    };
  }

  function openInviteMenu(invite: Invite) {
    openMenu(formatInviteCode(invite.code), [
      { icon: 'copy', title: 'Copy', onPress: () => copyInvite(invite) },
      { icon: 'share-social', title: 'Share', onPress: () => shareInvite(invite) },
      createRevokeAction(invite),
    ]);
  }

  const footer = invitesQuery.data && (
    <ScreenFooter errorMessage={creation.errorMessage}>
      <AppButton
        label={newestInvite ? 'Create another code' : 'Create invite code'}
        icon="add"
        variant={newestInvite ? 'outline' : 'primary'}
        needsConnection
        isLoading={creation.isRunning}
        onPress={creation.run}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />} footer={footer}>
      {invitesQuery.data ? (
        <ScreenScrollView>
          {newestInvite ? (
            <>
              <InviteCard
                invite={newestInvite}
                onCopy={() => copyInvite(newestInvite)}
                onShare={() => shareInvite(newestInvite)}
                onRevoke={() => confirmAction(createRevokeAction(newestInvite))}
              />
              <Notice tone="info" title={usageNote} />
            </>
          ) : (
            <EmptyState icon="key" title="No open invites" message={explanation} />
          )}
          {olderInvites.length > 0 && (
            <Section title="Other open invites" summary={String(olderInvites.length)}>
              <ListCard>
                {olderInvites.map((invite) => (
                  <ListRow
                    key={invite.id}
                    title={formatInviteCode(invite.code)}
                    subtitle={describeInvite(invite)}
                    leading={<IconTile icon="key" />}
                    onPress={() => openInviteMenu(invite)}
                  />
                ))}
              </ListCard>
            </Section>
          )}
        </ScreenScrollView>
      ) : (
        <QueryFallback queries={[invitesQuery]} />
      )}
      {sheets}
    </Screen>
  );
}
