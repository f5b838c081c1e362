import { randomBytes } from 'node:crypto';
import type { DemoLoginName } from '../../dev/demo/logins';
import { createApiAccount, signInAccount, type ApiAccount } from '../../dev/stack/apiAccount';
import { getTestEnvironment } from '../support/environment';

export interface MemberAccount extends ApiAccount {
  orgId: string;
}

export function createEmailAddress(): string {
  return `user-${randomBytes(4).toString('hex')}@example.org`;
}

/** A user who has signed in for the first time. */
export function createAccount(): Promise<ApiAccount> {
  return signInAccount(getTestEnvironment().backend, createEmailAddress());
}

export async function createAdministrator({
  displayName = 'Marta Lind',
  legalName = 'Nordvik Energy AB',
  shortName = 'Nordvik Energy',
} = {}): Promise<MemberAccount> {
  const account = await createAccount();
  await account.sendApiRequest('patch', '/me', { body: { displayName } });
  const organisation = await account.sendApiRequest('post', '/organisations', {
    body: { legalName, shortName, country: 'SE' },
  });
  return { ...account, orgId: organisation.id };
}

/** All tests share the demo data, so a test that changes records creates its own accounts. */
export function getDemoAccount(name: DemoLoginName): ApiAccount {
  const { backend, demoAccounts } = getTestEnvironment();
  const account = demoAccounts[name];
  if (!account) {
    throw new Error(`The demo data has no such account: name=${name}`);
  }
  return createApiAccount(backend, account);
}
