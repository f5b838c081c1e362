import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { assertVersion, defineHandler, FakeHttpError } from '../handler';

type User = Schema<'User'>;

export const FAKE_SIGN_IN_CODE = '12345678';

export const users = new Collection<User>();
/** User IDs by access token. */
export const accessTokens = new Collection<string>();

export function authenticateUser(authorization = ''): User {
  const userId = accessTokens.get(authorization.replace('Bearer ', ''));
  if (userId === undefined) {
    throw new FakeHttpError(401, { code: 'UNAUTHENTICATED', message: 'Sign in again.' });
  }
  return users.requireItem(userId);
}

export function insertUser(fields: Partial<User> & { email: string }): User {
  const user = {
    id: randomUUID(),
    displayName: '',
    orgId: null,
    organisation: null,
    isAdministrator: false,
    isSupportAgent: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  return users.saveItem(user.id, user);
}

export function issueAccessToken(user: User): string {
  const accessToken = randomUUID();
  accessTokens.set(accessToken, user.id);
  return accessToken;
}

export const accountHandlers = [
  defineHandler('get', '/health', () => ({ status: 'ok' as const })),
  defineHandler('post', '/auth/session', () => {}),
  defineHandler('delete', '/auth/session', () => {}),
  defineHandler('post', '/auth/verify', ({ body: { email, code } }) => {
    if (code !== FAKE_SIGN_IN_CODE) {
      const message = 'This code is not right. Check the email.';
      throw new FakeHttpError(422, {
        code: 'CODE_INCORRECT',
        message,
        fieldErrors: { code: message },
      });
    }
    const user = users.listItems().find((item) => item.email === email) ?? insertUser({ email });
    return { accessToken: issueAccessToken(user), user };
  }),
  defineHandler('get', '/me', ({ user }) => user),
  defineHandler('patch', '/me', ({ user, body }) => users.saveItem(user.id, { ...user, ...body })),
  defineHandler('post', '/organisations', ({ user, body }) => {
    const organisation = { id: randomUUID(), version: 1, ...body };
    users.set(user.id, { ...user, orgId: organisation.id, organisation, isAdministrator: true });
    return organisation;
  }),
  defineHandler('put', '/organisations/{orgId}', ({ user, body }) => {
    assertVersion(user.organisation ?? body, body.version);
    const organisation = { ...body, id: user.orgId ?? '', version: body.version + 1 };
    users.set(user.id, { ...user, organisation });
    return organisation;
  }),
];
