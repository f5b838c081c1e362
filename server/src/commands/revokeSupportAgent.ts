import { revokeSupportAgent } from '../modules/users/queries';
import { runEmailCommand } from './shared/emailCommand';

await runEmailCommand('revoke-support-agent', async (pool, email) => {
  if (await revokeSupportAgent(pool, email)) {
    console.log(`${email} is no longer a support agent.`);
  } else {
    console.error(`No support agent has this address: email=${email}`);
    process.exitCode = 1;
  }
});
