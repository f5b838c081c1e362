import type { Pool } from 'pg';
import type { Queryable } from './query';

export async function runInTransaction<Result>(
  pool: Pool,
  operation: (database: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed instead of returning to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** For reads of several queries that must all see the same state of the database. */
export function runInReadOnlyTransaction<Result>(
  pool: Pool,
  operation: (database: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (database) => {
    await database.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return operation(database);
  });
}
