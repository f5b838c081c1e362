import type { Fraction } from '@consorta/domain/fraction';
import { convertHoursToDays, type DatedHours } from '@consorta/domain/workingTime';
import { getYear } from '../../calendar';
import { queryRows, type Queryable } from '../../database/query';
import type { PersonnelRecord } from './records';

type WorkingRecord = Pick<PersonnelRecord, 'workingTime' | 'outsideDaysByYear'>;

export interface YearUsage {
  orgId: string;
  userId: string;
  year: number;
  /** In all the organisation's projects and all statuses, and on EU grants outside the app. */
  usedDays: Fraction;
}

/**
 * The hours in the given years of the person joined as `records`, as a JSON array of `DatedHours`.
 * Employments can differ in the length of a day, so there is one sum for each year and each stretch
 * between their boundaries. Only a timesheet that crosses a boundary is read by its entries.
 */
export function buildYearHoursSql(firstYearSql: string, lastYearSql: string): string {
  return `(
    WITH employment AS MATERIALIZED (
      SELECT ARRAY(
        SELECT boundary FROM employments, unnest(ARRAY[start_date, end_date + 1]) AS boundary
        WHERE (org_id, user_id) = (records.org_id, records.user_id) AND boundary IS NOT NULL
        ORDER BY boundary
      ) AS boundaries
    ), sums AS (
      SELECT min(date) AS date, sum(hours)::text AS hours
      FROM employment
      CROSS JOIN LATERAL (
        SELECT id, start_date,
          width_bucket(start_date, boundaries) <> width_bucket(end_date, boundaries) AS is_split
        FROM timesheets
        WHERE (org_id, user_id) = (records.org_id, records.user_id) AND start_date
          BETWEEN make_date(${firstYearSql} - 1, 12, 2) AND make_date(${lastYearSql}, 12, 31)
      ) sheets
      CROSS JOIN LATERAL (
        SELECT greatest(sheets.start_date, make_date(year, 1, 1)) AS date, hours
        FROM timesheet_totals WHERE NOT is_split AND timesheet_id = sheets.id
        UNION ALL
        SELECT date, hours FROM timesheet_entries WHERE is_split AND timesheet_id = sheets.id
      ) recorded
      GROUP BY date_part('year', date), width_bucket(date, boundaries)
    )
    SELECT coalesce(json_agg(sums), '[]') FROM sums
  )`;
}

/** `hours` can include other years. */
export function countUsedDays(record: WorkingRecord, year: number, hours: readonly DatedHours[]) {
  const yearHours = hours.filter(({ date }) => getYear(date) === year);
  return convertHoursToDays(record.workingTime, yearHours).add(record.outsideDaysByYear[year] ?? 0);
}

export async function loadYearUsage(
  database: Queryable,
  personYears: readonly {
    record: WorkingRecord & Pick<PersonnelRecord, 'orgId' | 'userId'>;
    year: number;
  }[],
): Promise<YearUsage[]> {
  const rows = await queryRows<{ hours: DatedHours[] }>(
    database,
    `SELECT ${buildYearHoursSql('records.year', 'records.year')} AS hours
     FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]), (SELECT $3::integer[])) WITH ORDINALITY
       AS records (org_id, user_id, year, index)
     ORDER BY index`,
    [
      personYears.map(({ record }) => record.orgId),
      personYears.map(({ record }) => record.userId),
      personYears.map(({ year }) => year),
    ],
  );
  return personYears.map(({ record, year }, index) => ({
    orgId: record.orgId,
    userId: record.userId,
    year,
    usedDays: countUsedDays(record, year, rows[index]?.hours ?? []),
  }));
}
