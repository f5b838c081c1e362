import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { Session } from '../../src/modules/auth/schemas';
import type { Organisation } from '../../src/modules/organisations/schemas';
import { anonymousClient, getLatestSignInCode, pool, server } from '../testServer';

export interface TestUser {
  id: string;
  email: string;
  accessToken: string;
  client: request.Agent;
}

export interface TestMember extends TestUser {
  orgId: string;
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.org`;
}

export async function signInUser(email = createEmailAddress()): Promise<TestUser> {
  await anonymousClient.post('/auth/session').send({ email }).expect(204);
  const code = getLatestSignInCode(email);
  const response = await anonymousClient.post('/auth/verify').send({ email, code }).expect(200);
  const { accessToken, user } = response.body as Session;
  const client = request.agent(server).auth(accessToken, { type: 'bearer' });
  return { id: user.id, email, accessToken, client };
}

async function signInNamedUser(displayName: string): Promise<TestUser> {
  const user = await signInUser();
  await user.client.patch('/me').send({ displayName }).expect(200);
  return user;
}

/** The first administrator of a new organisation. */
export async function createAdministrator({
  displayName = 'Marta Lind',
  shortName = 'Nordvik',
} = {}): Promise<TestMember> {
  const user = await signInNamedUser(displayName);
  const response = await user.client
    .post('/organisations')
    .send({ legalName: `${shortName} AB`, shortName, country: 'SE' })
    .expect(201);
  return { ...user, orgId: (response.body as Organisation).id };
}

/** A new member of `colleague`'s organisation, not assigned to any project. */
export async function createMember(
  colleague: TestMember,
  { displayName = 'Jonas Weber', isAdministrator = false } = {},
): Promise<TestMember> {
  const user = await signInNamedUser(displayName);
  await pool.query(
    'INSERT INTO organisation_members (org_id, user_id, is_administrator) VALUES ($1, $2, $3)',
    [colleague.orgId, user.id, isAdministrator],
  );
  return { ...user, orgId: colleague.orgId };
}

export async function deactivateMember({ orgId, id }: TestMember): Promise<void> {
  await pool.query(
    'UPDATE organisation_members SET is_active = false WHERE org_id = $1 AND user_id = $2',
    [orgId, id],
  );
}
