import type { TimesheetEntry } from '@consorta/domain/timesheetRules';
import { executeStatement, type Queryable } from '../../../database/query';
import type { ProjectMembership } from '../../access/queries';

interface TimesheetWrite {
  id: string;
  userId: string;
  startDate: string;
  endDate: string;
  /** The new one. A month that was deleted continues from its last version. */
  version: number;
  entries: readonly TimesheetEntry[];
}

/** Writes any number of timesheets, with their entries and totals, in two statements. */
export async function replaceTimesheets(
  database: Queryable,
  { projectId, orgId }: ProjectMembership,
  timesheets: readonly TimesheetWrite[],
): Promise<void> {
  const months = timesheets.map(({ id, userId, startDate, endDate, version }) => ({
    id,
    userId,
    startDate,
    endDate,
    version,
  }));
  await executeStatement(
    database,
    `WITH months AS (
       SELECT * FROM json_to_recordset($3)
         AS (id uuid, "userId" uuid, "startDate" date, "endDate" date, version integer)
     ), deleted_entries AS (
       DELETE FROM timesheet_entries WHERE timesheet_id IN (SELECT id FROM months)
     ), deleted_totals AS (
       DELETE FROM timesheet_totals WHERE timesheet_id IN (SELECT id FROM months)
     )
     INSERT INTO timesheets (id, project_id, org_id, user_id, start_date, end_date, version)
     SELECT id, $1, $2, "userId", "startDate", "endDate", version FROM months
     ON CONFLICT (id) DO UPDATE SET version = excluded.version`,
    [projectId, orgId, JSON.stringify(months)],
  );
  const entries = timesheets.flatMap(({ id, entries }) =>
    entries.map((entry) => ({ ...entry, id })),
  );
  await executeStatement(
    database,
    `WITH entries AS (
       INSERT INTO timesheet_entries (timesheet_id, date, work_package_id, hours)
       SELECT * FROM json_to_recordset($1) AS (id uuid, date date, "wpId" uuid, hours numeric)
       RETURNING *
     )
     INSERT INTO timesheet_totals (timesheet_id, work_package_id, year, hours)
     SELECT timesheet_id, work_package_id, extract(year FROM date), sum(hours)
     FROM entries GROUP BY 1, 2, 3`,
    [JSON.stringify(entries)],
  );
}
