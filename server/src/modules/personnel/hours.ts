import { getYearRange, type DateRange } from '@consorta/domain/dateRange';
import type { Fraction } from '@consorta/domain/fraction';
import { listUniformRanges } from '@consorta/domain/personnelRates';
import { convertHoursToDays, type DatedHours } from '@consorta/domain/workingTime';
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
 * The timesheets (`sheets`) and hours (`recorded`) of one row of `ranges`, in project $2 or in all
 * the organisation's projects. It reads timesheet_totals, and entries only for a timesheet that
 * crosses the range's boundary. Aggregating it for each range keeps PostgreSQL on the person's
 * index; as a plain join it scans every timesheet.
 */
const RECORDED_HOURS_SOURCE = `(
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
  ) recorded`;

const RANGES_SOURCE = `json_to_recordset($1) AS ranges
  (index integer, "orgId" uuid, "userId" uuid, "startDate" date, "endDate" date, year integer)`;

/** Runs `sql` over the uniform ranges of all `requests`, and gives each request its rows. */
async function queryRanges<Request extends HoursRequest, Row extends DatedHours>(
  database: Queryable,
  sql: string,
  requests: readonly Request[],
  projectId?: string,
): Promise<(Request & { hours: Row[] })[]> {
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
  const values = [JSON.stringify(ranges), projectId];
  const rows = await queryRows<Row & { index: number }>(database, sql, values);
  const rowsByIndex = groupBy(rows, (row) => row.index);
  return requests.map((request, index) => ({ ...request, hours: rowsByIndex.get(index) ?? [] }));
}

/** Each request's hours in `projectId`, or in all the organisation's projects, in one query. */
export function loadHours<Request extends HoursRequest>(
  database: Queryable,
  requests: readonly Request[],
  projectId?: string,
): Promise<(Request & { hours: HoursTotal[] })[]> {
  return queryRanges<Request, HoursTotal>(
    database,
    `SELECT ranges.index, ranges."startDate" AS date, totals.* FROM ${RANGES_SOURCE}
     CROSS JOIN LATERAL (
       SELECT recorded.work_package_id AS "workPackageId", sheets.status = 'approved' AS "isApproved",
         sum(recorded.hours) AS hours,
         coalesce(json_agg(sheets.id) FILTER (WHERE sheets.status <> 'approved'), '[]')
           AS "unapprovedTimesheetIds"
       FROM ${RECORDED_HOURS_SOURCE} GROUP BY 1, 2
     ) totals
     ORDER BY 1, 2, 3, 4`,
    requests,
    projectId,
  );
}

export interface YearUsage {
  orgId: string;
  userId: string;
  year: number;
  /** In all the organisation's projects and all statuses, and on EU grants outside the app. */
  usedDays: Fraction;
}

export async function loadYearUsage(
  database: Queryable,
  personYears: readonly {
    record: Omit<PersonnelRecord, 'displayName' | 'version'>;
    year: number;
  }[],
): Promise<YearUsage[]> {
  // Cost entries do not affect days, and each of their boundaries would be a further range.
  const requests = personYears.map(({ record, year }) => ({
    record: { ...record, costEntries: [] },
    period: getYearRange(year),
    year,
  }));
  const usages = await queryRanges(
    database,
    `SELECT ranges.index, ranges."startDate" AS date,
       (SELECT coalesce(sum(recorded.hours), 0) FROM ${RECORDED_HOURS_SOURCE}) AS hours
     FROM ${RANGES_SOURCE}`,
    requests,
  );
  return usages.map(({ record, year, hours }) => ({
    orgId: record.orgId,
    userId: record.userId,
    year,
    usedDays: convertHoursToDays(record.workingTime, hours).add(
      record.outsideDaysByYear[year] ?? 0,
    ),
  }));
}
