import { INVITE_CODE_ALPHABET, INVITE_LIFETIME_DAYS } from '@consorta/domain/inviteCode';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { addCalendarDays, getToday } from '../../../src/lib/calendar';
import { Collection } from '../collection';
import { assertVersion, defineHandler, FakeHttpError } from '../handler';
import { users } from './accounts';
import { projects } from './projects';

type Invite = Schema<'Invite'>;
type Partner = Schema<'Partner'>;
type User = Schema<'User'>;

const DEFAULT_PARTNER_DETAILS = {
  number: 1,
  pic: null,
  kind: 'beneficiary',
  fundingRate: '1.00',
  personnelCostMethod: 'annual',
  isMethodFixed: false,
  version: 1,
} as const;

/** What differs from the default details, by organisation ID. */
export const partnerDetails = new Collection<Partial<Partner>>();
/** By "projectId/userId". */
export const assignments = new Collection<{ canApprove: boolean }>();
const deactivatedUsers = new Collection<boolean>();
const invites = new Collection<Invite>();

function toMember({ id, displayName, email, isAdministrator }: User): Schema<'Member'> {
  return { userId: id, displayName, email, isAdministrator, isActive: !deactivatedUsers.get(id) };
}

function listMembers({ orgId }: User): Schema<'Member'>[] {
  return users
    .listItems()
    .filter((user) => user.orgId === orgId)
    .map(toMember);
}

/** The user's organisation is the only partner. */
function listPartners({ organisation }: User, projectId: string | undefined): Partner[] {
  const { coordinatorOrgId } = projects.requireItem(projectId);
  if (!organisation) {
    return [];
  }
  const { id: orgId, legalName, shortName, country } = organisation;
  const partner = {
    orgId,
    legalName,
    shortName,
    country,
    isCoordinator: orgId === coordinatorOrgId,
  };
  return [{ ...DEFAULT_PARTNER_DETAILS, ...partner, ...partnerDetails.get(orgId) }];
}

function listTeam(user: User, projectId: string): Schema<'TeamMember'>[] {
  return listMembers(user).flatMap(({ isAdministrator, isActive, ...member }) => {
    const assignment = isAdministrator
      ? { canApprove: true }
      : assignments.get(`${projectId}/${member.userId}`);
    const role = isAdministrator ? ('coordinator' as const) : ('staff' as const);
    return isActive && assignment
      ? [{ ...member, ...assignment, role, projectId, orgId: user.orgId ?? '' }]
      : [];
  });
}

function listInvites(kind: Invite['kind']): Invite[] {
  return invites
    .listItems()
    .filter((invite) => invite.kind === kind)
    .reverse();
}

function requireInvite(code: string): Invite {
  const invite = invites.listItems().find((item) => item.code === code);
  if (!invite) {
    const message = 'No invite has this code.';
    throw new FakeHttpError(422, {
      code: 'INVITE_UNKNOWN',
      message,
      fieldErrors: { code: message },
    });
  }
  return invite;
}

/** The codes are K7QM4XR2, K7QM4XR3 and so on. */
export function insertInvite(issuer: User, kind: Invite['kind'], projectId?: string): Invite {
  const invite: Invite = {
    id: randomUUID(),
    code: `K7QM4XR${INVITE_CODE_ALPHABET.charAt(invites.size)}`,
    kind,
    orgRole: kind === 'partner' ? 'partnerAdmin' : 'staff',
    usedBy: null,
    orgId: issuer.orgId ?? '',
    orgName: issuer.organisation?.legalName ?? '',
    projectId: projectId ?? null,
    projectAcronym: projectId ? projects.requireItem(projectId).acronym : null,
    expiresAt: `${addCalendarDays(getToday(), INVITE_LIFETIME_DAYS)}T12:00:00.000Z`,
  };
  return invites.saveItem(invite.id, invite);
}

export const peopleHandlers = [
  defineHandler('get', '/organisations/{orgId}/members', ({ user }) => ({
    items: listMembers(user),
  })),
  defineHandler('patch', '/organisations/{orgId}/members/{userId}', ({ params, body }) => {
    const user = users.requireItem(params.userId);
    const { isAdministrator, isActive } = { ...toMember(user), ...body };
    deactivatedUsers.set(user.id, !isActive);
    return toMember(users.saveItem(user.id, { ...user, isAdministrator }));
  }),
  defineHandler('get', '/projects/{projectId}/partners', ({ user, params }) => ({
    items: listPartners(user, params.projectId),
  })),
  defineHandler('patch', '/projects/{projectId}/partners/{orgId}', ({ user, params, body }) => {
    const partner = listPartners(user, params.projectId).find(
      ({ orgId }) => orgId === params.orgId,
    );
    if (!partner) {
      throw new FakeHttpError(404, { code: 'NOT_FOUND', message: 'This partner does not exist.' });
    }
    assertVersion(partner, body.version ?? partner.version);
    const saved = { ...partner, ...body, version: partner.version + 1 };
    partnerDetails.set(partner.orgId, saved);
    return saved;
  }),
  defineHandler('get', '/projects/{projectId}/partners/{orgId}/method-comparison', () => ({
    items: [],
  })),
  defineHandler('get', '/projects/{projectId}/team', ({ user, params }) => ({
    items: listTeam(user, projects.requireItem(params.projectId).id),
  })),
  defineHandler('put', '/projects/{projectId}/team/{userId}', ({ params, body }) => {
    assignments.set(`${params.projectId}/${params.userId}`, body);
  }),
  defineHandler('delete', '/projects/{projectId}/team/{userId}', ({ params }) => {
    assignments.delete(`${params.projectId}/${params.userId}`);
  }),
  defineHandler('get', '/projects/{projectId}/invites', () => ({ items: listInvites('partner') })),
  defineHandler('post', '/projects/{projectId}/invites', ({ user, params }) =>
    insertInvite(user, 'partner', params.projectId),
  ),
  defineHandler('get', '/organisations/{orgId}/invites', () => ({ items: listInvites('staff') })),
  defineHandler('post', '/organisations/{orgId}/invites', ({ user, body }) =>
    insertInvite(user, 'staff', body.projectId),
  ),
  defineHandler('delete', '/invites/{inviteId}', ({ params }) => {
    invites.delete(invites.requireItem(params.inviteId).id);
  }),
  defineHandler('post', '/invites/preview', ({ body }) => requireInvite(body.code)),
  defineHandler('post', '/invites/accept', ({ user, body }) => {
    const invite = requireInvite(body.code);
    const issuer = users.listItems().find(({ orgId }) => orgId === invite.orgId);
    if (invite.kind === 'partner') {
      invites.delete(invite.id);
    } else if (issuer && issuer.orgId !== user.orgId) {
      const { orgId, organisation } = issuer;
      users.set(user.id, { ...user, orgId, organisation, isAdministrator: false });
    }
    return invite;
  }),
];
