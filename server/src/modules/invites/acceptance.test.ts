import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  deactivateMember,
  signInUser,
} from '../../../test/factories/accounts';
import {
  acceptInvite,
  createPartnerInvite,
  createStaffInvite,
} from '../../../test/factories/invites';
import { createStaffMember, setUpProject } from '../../../test/factories/projects';
import { setTime } from '../../../test/testServer';

const UNKNOWN_INVITE = { code: 'ABCD2345' };

async function setUpPartnerInvite() {
  const { coordinator, project } = await setUpProject();
  return { coordinator, project, invite: await createPartnerInvite(coordinator, project) };
}

describe('any code', () => {
  it('ignores case, spaces and dashes', async () => {
    const { code } = await createStaffInvite(await createAdministrator());
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect((await acceptInvite(await signInUser(), { code: typedCode })).status).toBe(200);
  });

  it('reports an unknown code at its field', async () => {
    const response = await acceptInvite(await signInUser(), UNKNOWN_INVITE);
    expect(response.body.fieldErrors).toEqual({
      code: 'No invite has this code. Check it and try again.',
    });
  });

  it.each([
    ['2026-10-26T08:59:59.000Z', 200],
    ['2026-10-26T09:00:00.000Z', 422],
  ])('expires after 14 days: at %s the status is %i', async (time, expectedStatus) => {
    const invite = await createStaffInvite(await createAdministrator());
    setTime(time);
    expect((await acceptInvite(await signInUser(), invite)).status).toBe(expectedStatus);
  });

  it('counts previews and acceptances towards one rate limit', async () => {
    const user = await signInUser();
    for (let attempt = 0; attempt < 20; attempt += 1) {
      await user.client.post('/invites/preview').send(UNKNOWN_INVITE).expect(422);
    }
    expect((await acceptInvite(user, UNKNOWN_INVITE)).status).toBe(429);
  });
});

describe('a partner code', () => {
  it('can be previewed before the user has an organisation', async () => {
    const { invite } = await setUpPartnerInvite();
    const { client } = await signInUser();
    const response = await client.post('/invites/preview').send({ code: invite.code });
    expect(response.body).toMatchObject({
      kind: 'partner',
      orgName: 'Nordvik AB',
      projectAcronym: 'GRIDX',
    });
  });

  it("adds the administrator's organisation to the project", async () => {
    const { project, invite } = await setUpPartnerInvite();
    const administrator = await createAdministrator();
    await acceptInvite(administrator, invite).expect(200);
    const response = await administrator.client.get(`/projects/${project.id}`);
    expect(response.body.role).toBe('partnerAdmin');
  });

  it('reports the role and the organisation that used it', async () => {
    const { invite } = await setUpPartnerInvite();
    const administrator = await createAdministrator();
    const response = await acceptInvite(administrator, invite);
    expect(response.body).toMatchObject({ orgRole: 'partnerAdmin', usedBy: administrator.orgId });
  });

  it('requires an organisation', async () => {
    const { invite } = await setUpPartnerInvite();
    const response = await acceptInvite(await signInUser(), invite);
    expect(response.body.code).toBe('ORGANISATION_REQUIRED');
  });

  it('is forbidden to staff', async () => {
    const { invite } = await setUpPartnerInvite();
    const member = await createMember(await createAdministrator());
    expect((await acceptInvite(member, invite)).status).toBe(403);
  });

  it('stays usable after an organisation in the project tried it', async () => {
    const { coordinator, invite } = await setUpPartnerInvite();
    expect((await acceptInvite(coordinator, invite)).body.code).toBe('ALREADY_PARTNER');
    expect((await acceptInvite(await createAdministrator(), invite)).status).toBe(200);
  });

  it('admits one of several concurrent organisations', async () => {
    const { invite } = await setUpPartnerInvite();
    const administrators = await Promise.all([1, 2, 3, 4].map(() => createAdministrator()));
    const responses = await Promise.all(administrators.map((user) => acceptInvite(user, invite)));
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 422, 422, 422]);
  });

  it('gives partners who join concurrently consecutive numbers', async () => {
    const { coordinator, project } = await setUpProject();
    await Promise.all(
      [1, 2, 3].map(async () =>
        acceptInvite(await createAdministrator(), await createPartnerInvite(coordinator, project)),
      ),
    );
    const response = await coordinator.client.get(`/projects/${project.id}/partners`);
    expect(response.body.items).toMatchObject([1, 2, 3, 4].map((number) => ({ number })));
  });
});

describe('a staff code', () => {
  it('makes the user a member without the administrator role', async () => {
    const administrator = await createAdministrator();
    const user = await signInUser();
    await acceptInvite(user, await createStaffInvite(administrator)).expect(200);
    const response = await user.client.get('/me');
    expect(response.body).toMatchObject({ orgId: administrator.orgId, isAdministrator: false });
  });

  it('is reusable', async () => {
    const invite = await createStaffInvite(await createAdministrator());
    await acceptInvite(await signInUser(), invite).expect(200);
    expect((await acceptInvite(await signInUser(), invite)).status).toBe(200);
  });

  it('assigns the user to the project that it names', async () => {
    const { coordinator, project } = await setUpProject();
    const user = await signInUser();
    await acceptInvite(user, await createStaffInvite(coordinator, project)).expect(200);
    expect((await user.client.get(`/projects/${project.id}`)).body.role).toBe('staff');
  });

  it('leaves a supervisor a supervisor', async () => {
    const { coordinator, project } = await setUpProject();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    await acceptInvite(supervisor, await createStaffInvite(coordinator, project)).expect(200);
    expect((await supervisor.client.get(`/projects/${project.id}`)).body.canApprove).toBe(true);
  });

  it('does not reactivate a deactivated member', async () => {
    const administrator = await createAdministrator();
    const member = await createMember(administrator);
    await deactivateMember(member);
    const response = await acceptInvite(member, await createStaffInvite(administrator));
    expect(response.body.code).toBe('MEMBER_DEACTIVATED');
  });

  it('does not carry the administrator role over from a former organisation', async () => {
    const formerAdministrator = await createAdministrator();
    await deactivateMember(formerAdministrator);
    const invite = await createStaffInvite(await createAdministrator());
    await acceptInvite(formerAdministrator, invite).expect(200);
    expect((await formerAdministrator.client.get('/me')).body.isAdministrator).toBe(false);
  });

  it('is rejected for a user who has colleagues elsewhere', async () => {
    const member = await createMember(await createAdministrator());
    const response = await acceptInvite(
      member,
      await createStaffInvite(await createAdministrator()),
    );
    expect(response.body.code).toBe('MEMBER_OF_OTHER_ORGANISATION');
  });

  it('is rejected for a user whose organisation has a project', async () => {
    const { coordinator } = await setUpProject();
    const invite = await createStaffInvite(await createAdministrator());
    const response = await acceptInvite(coordinator, invite);
    expect(response.body.code).toBe('MEMBER_OF_OTHER_ORGANISATION');
  });

  it('moves a user who is alone in an organisation without projects', async () => {
    const user = await createAdministrator();
    const invite = await createStaffInvite(await createAdministrator());
    await acceptInvite(user, invite).expect(200);
    expect((await user.client.get('/me')).body.orgId).toBe(invite.orgId);
  });

  it('revokes the invites of the organisation that the user leaves', async () => {
    const user = await createAdministrator();
    const formerInvite = await createStaffInvite(user);
    await acceptInvite(user, await createStaffInvite(await createAdministrator())).expect(200);
    expect((await acceptInvite(await signInUser(), formerInvite)).body.code).toBe('INVITE_REVOKED');
  });

  it('joins one organisation when a user accepts two codes concurrently', async () => {
    const user = await signInUser();
    const invites = await Promise.all(
      [1, 2].map(async () => createStaffInvite(await createAdministrator())),
    );
    const responses = await Promise.all(invites.map((invite) => acceptInvite(user, invite)));
    // The refusal is 409 or 422, depending on when the second request is authenticated.
    const statusClasses = responses.map(({ statusType }) => statusType);
    expect(statusClasses.toSorted()).toEqual([2, 4]);
  });
});
