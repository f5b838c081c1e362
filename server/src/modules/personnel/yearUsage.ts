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
 * Dates can differ in the length of a working day, so a timesheet within which an employment starts
 * or ends is read by its entries. Any other is read by its totals.
 */
export function buildYearHoursSql(firstYearSql: string, lastYearSql: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object('date', date, 'hours', hours::text)), '[]')
    FROM (
      SELECT id, start_date, EXISTS (
        SELECT FROM employments
        WHERE (org_id, user_id) = (records.org_id, records.user_id) AND (
          start_date BETWEEN sheets.start_date + 1 AND sheets.end_date
          OR end_date BETWEEN sheets.start_date AND sheets.end_date - 1
        )
      ) AS is_split
      FROM timesheets sheets
      WHERE (org_id, user_id) = (records.org_id, records.user_id) AND start_date
        BETWEEN make_date(${firstYearSql} - 1, 12, 2) AND make_date(${lastYearSql}, 12, 31)
      OFFSET 0
    ) sheets
    CROSS JOIN LATERAL (
      SELECT greatest(sheets.start_date, make_date(year, 1, 1)) AS date, sum(hours) AS hours
      FROM timesheet_totals WHERE NOT is_split AND timesheet_id = sheets.id GROUP BY year
      UNION ALL
      SELECT date, hours FROM timesheet_entries WHERE is_split AND timesheet_id = sheets.id
    ) recorded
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
