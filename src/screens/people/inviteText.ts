import { createDeepLink } from '@consorta/domain/deepLinks';
import { formatInviteCode } from '@consorta/domain/inviteCode';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';

type Invite = Schema<'Invite'>;

/** What the invite joins: "GRIDX", "Nordvik Energy AB" or "GRIDX at Nordvik Energy AB". */
export function getInviteTarget({ kind, orgName, projectAcronym }: Invite): string {
  if (projectAcronym === null) {
    return orgName;
  }
  return kind === 'partner' ? projectAcronym : `${projectAcronym} at ${orgName}`;
}

export function describeExpiry({ expiresAt }: Invite): string {
  return `Expires ${formatCalendarDate(expiresAt)}`;
}

export function createInviteMessage(invite: Invite): string {
  const invitee = invite.kind === 'partner' ? 'Your organisation is' : 'You are';
  return [
    `${invitee} invited to join ${getInviteTarget(invite)} on Consorta.`,
    `Invite code: ${formatInviteCode(invite.code)}`,
    `${describeExpiry(invite)}. Enter it in the app, or open this link on your phone:`,
    createDeepLink('EnterInviteCode', { code: invite.code }),
  ].join('\n');
}
