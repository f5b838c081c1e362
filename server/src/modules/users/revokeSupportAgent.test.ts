import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, inject, it } from 'vitest';
import { signInUser } from '../../../test/factories/accounts';
import { createSupportAgent } from '../../../test/factories/support';

function runRevokeCommand(email: string) {
  const env = { ...process.env, DATABASE_URL: inject('databaseUrl') };
  const commandArguments = ['--import', 'tsx', 'src/commands/revokeSupportAgent.ts', email];
  return promisify(execFile)(process.execPath, commandArguments, { env });
}

it("ends a signed-in agent's access to the queue", async () => {
  const agent = await createSupportAgent();
  await runRevokeCommand(agent.email);
  await agent.client.get('/support-queue').expect(403);
});

it('exits with 1 for a user who is not an agent', async () => {
  const { email } = await signInUser();
  await expect(runRevokeCommand(email)).rejects.toMatchObject({ code: 1 });
});
