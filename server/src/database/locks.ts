import { executeStatement, type Queryable } from './query';

export interface LockRequest {
  /** For changes to an organisation's members or to its set of projects. */
  orgIds?: readonly string[];
  /** For writes that affect a project's costs. They run in parallel with each other. */
  sharedProjectIds?: readonly string[];
  /** For writes that need a project's costs and plan to stay still while they read them. */
  exclusiveProjectIds?: readonly string[];
  /** For writes to a person's hours, pay or membership. */
  userIds?: readonly string[];
}

/**
 * Takes advisory locks until the transaction ends. Call it once per transaction, before reading
 * what the locks protect. The fixed order (organisations, projects, people, each sorted) prevents
 * deadlocks.
 */
export async function acquireLocks(
  database: Queryable,
  { orgIds = [], sharedProjectIds = [], exclusiveProjectIds = [], userIds = [] }: LockRequest,
): Promise<void> {
  const projectIds = [...sharedProjectIds, ...exclusiveProjectIds];
  const lockIds = [...orgIds.toSorted(), ...projectIds.toSorted(), ...userIds.toSorted()];
  await executeStatement(
    database,
    `SELECT CASE WHEN id = ANY($2::uuid[])
       THEN pg_advisory_xact_lock_shared(uuid_hash_extended(id, 0))
       ELSE pg_advisory_xact_lock(uuid_hash_extended(id, 0)) END
     FROM unnest($1::uuid[]) AS id`,
    [lockIds, sharedProjectIds],
  );
}
