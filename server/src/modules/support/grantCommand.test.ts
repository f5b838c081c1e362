import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, inject, it } from 'vitest';
import { createEmailAddress, signInUser } from '../../../test/factories/accounts';

describe('grant-support-agent', () => {
  function runCommand(email: string) {
    const env = { ...process.env, DATABASE_URL: inject('databaseUrl') };
    const commandArguments = ['--import', 'tsx', 'src/commands/grantSupportAgent.ts', email];
    return promisify(execFile)(process.execPath, commandArguments, { env });
  }

  it('appoints an address that has never signed in', async () => {
    const email = createEmailAddress();
    await runCommand(email);
    await (await signInUser(email)).client.get('/support-queue').expect(200);
  });

  it('appoints a signed-in user, in any letter case', async () => {
    const user = await signInUser();
    await runCommand(user.email.toUpperCase());
    await user.client.get('/support-queue').expect(200);
  });

  it('exits with 1 for an invalid address', async () => {
    await expect(runCommand('nobody')).rejects.toMatchObject({ code: 1 });
  });
});
