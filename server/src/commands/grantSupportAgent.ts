import { z } from 'zod';
import { databaseEnvironmentSchema, readEnvironment } from '../configuration';
import { createPool } from '../database/pool';
import { createLogger } from '../logger';
import { emailSchema } from '../modules/auth/schemas';
import { upsertSupportAgent } from '../modules/support/queries';

const commandArguments = z.tuple([emailSchema]).safeParse(process.argv.slice(2));
if (!commandArguments.success) {
  process.stderr.write('Expected one email address. Usage: npm run grant-support-agent -- EMAIL\n');
  process.exit(1);
}
const [email] = commandArguments.data;

const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
const pool = createPool(DATABASE_URL, createLogger('warn'));
try {
  await upsertSupportAgent(pool, new Date(), email);
  console.log(`${email} is a support agent.`);
} finally {
  await pool.end();
}
