import { upsertSupportAgent } from '../modules/support/queries';
import { runEmailCommand } from './shared/emailCommand';

await runEmailCommand('grant-support-agent', async (pool, email) => {
  await upsertSupportAgent(pool, new Date(), email);
  console.log(`${email} is a support agent.`);
});
