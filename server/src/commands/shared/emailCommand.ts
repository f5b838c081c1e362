import type { Pool } from 'pg';
import { z } from 'zod';
import { databaseEnvironmentSchema, readEnvironment } from '../../configuration';
import { createPool } from '../../database/pool';
import { createLogger } from '../../logger';
import { emailSchema } from '../../modules/auth/schemas';

/** Runs the npm script `scriptName`, whose only argument is an email address. */
export async function runEmailCommand(
  scriptName: string,
  operation: (pool: Pool, email: string) => Promise<void>,
): Promise<void> {
  const commandArguments = z.tuple([emailSchema]).safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    console.error(`Expected one email address. Usage: npm run ${scriptName} -- EMAIL`);
    process.exit(1);
  }
  const [email] = commandArguments.data;

  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  try {
    await operation(pool, email);
  } finally {
    await pool.end();
  }
}
