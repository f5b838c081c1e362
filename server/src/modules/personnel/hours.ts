import type { DateRange } from '@consorta/domain/dateRange';
import { listUniformRanges } from '@consorta/domain/personnelRates';
import type { DatedHours } from '@consorta/domain/workingTime';
import { getYear } from '../../calendar';
import { queryRows, type Queryable } from '../../database/query';
import { groupBy } from '../../groupBy';
import type { PersonnelRecord } from './records';

/** A sum over dates that are valued alike. `date` is the first of those dates. */
export interface HoursTotal extends DatedHours {
  workPackageId: string;
  isApproved: boolean;
  /** Can repeat an ID. */
  unapprovedTimesheetIds: string[];
}

interface HoursRequest {
  record: Pick<PersonnelRecord, 'orgId' | 'userId' | 'workingTime' | 'costEntries'>;
  period: DateRange;
}

/**
 * Each request's hours in `projectId`, or in all the organisation's projects, in one query. It reads
 * timesheet_totals, and entries only for a timesheet that crosses a range's boundary. Aggregating
 * for each range keeps PostgreSQL on the person's index; as a plain join it scans every timesheet.
 */
export async function loadHours<Request extends HoursRequest>(
  database: Queryable,
  requests: readonly Request[],
  projectId?: string,
): Promise<(Request & { hours: HoursTotal[] })[]> {
  const ranges = requests.flatMap(({ record, period }, index) =>
    listUniformRanges({ ...record, period }).map(({ startDate, endDate }) => ({
      index,
      orgId: record.orgId,
      userId: record.userId,
      startDate,
      endDate,
      year: getYear(startDate),
    })),
  );
  const rows = await queryRows<HoursTotal & { index: number }>(
    database,
    `SELECT ranges.index, ranges."startDate" AS date, totals.*
     FROM json_to_recordset($1) AS ranges
       (index integer, "orgId" uuid, "userId" uuid, "startDate" date, "endDate" date, year integer)
     CROSS JOIN LATERAL (
       SELECT recorded.work_package_id AS "workPackageId", sheets.status = 'approved' AS "isApproved",
         sum(recorded.hours) AS hours,
         coalesce(json_agg(sheets.id) FILTER (WHERE sheets.status <> 'approved'), '[]')
           AS "unapprovedTimesheetIds"
       FROM (
         SELECT id, status,
           greatest(start_date, make_date(ranges.year, 1, 1)) >= ranges."startDate"
             AND least(end_date, make_date(ranges.year, 12, 31)) <= ranges."endDate" AS is_inside
         FROM timesheets
         WHERE user_id = ranges."userId" AND org_id = ranges."orgId"
           AND ($2::uuid IS NULL OR project_id = $2) AND end_date >= ranges."startDate"
           AND start_date BETWEEN ranges."startDate" - 31 AND ranges."endDate"
       ) sheets
       CROSS JOIN LATERAL (
         SELECT work_package_id, hours FROM timesheet_totals
         WHERE sheets.is_inside AND timesheet_id = sheets.id AND year = ranges.year
         UNION ALL
         SELECT work_package_id, hours FROM timesheet_entries
         WHERE NOT sheets.is_inside AND timesheet_id = sheets.id
           AND date BETWEEN ranges."startDate" AND ranges."endDate"
       ) recorded
       GROUP BY 1, 2
     ) totals
     ORDER BY 1, 2, 3, 4`,
    [JSON.stringify(ranges), projectId],
  );
  const rowsByIndex = groupBy(rows, (row) => row.index);
  return requests.map((request, index) => ({ ...request, hours: rowsByIndex.get(index) ?? [] }));
}
