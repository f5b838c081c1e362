import { queryRows } from '../../src/database/query';
import type { Project } from '../../src/modules/projects/schemas';
import { pool } from '../testServer';

/** Sets the coordinator's status in every period directly, for tests about invalidation. */
export async function insertReadyStatements(project: Project): Promise<void> {
  await pool.query(
    `INSERT INTO financial_statements (period_id, org_id, status)
     SELECT id, $2, 'ready' FROM reporting_periods WHERE project_id = $1`,
    [project.id, project.coordinatorOrgId],
  );
}

/** The coordinator's statement statuses, in the order of the periods. */
export async function listStatementStatuses(project: Project): Promise<string[]> {
  const rows = await queryRows<{ status: string }>(
    pool,
    `SELECT status FROM financial_statements JOIN reporting_periods ON id = period_id
     WHERE project_id = $1 AND org_id = $2 ORDER BY index`,
    [project.id, project.coordinatorOrgId],
  );
  return rows.map((row) => row.status);
}
