import type { PersonnelCostEntry } from '@consorta/domain/personnelCostEntries';
import type { WorkingTime } from '@consorta/domain/workingTime';
import { queryRows, type Queryable } from '../../database/query';
import { NotFoundError } from '../../http/errors';
import type { Employment, ParentalLeave, PersonKey } from './schemas';

/** What an organisation records about one person's contracts and pay, for all years. */
export interface PersonnelRecord extends PersonKey {
  displayName: string;
  version: number;
  workingTime: WorkingTime & { employments: Employment[]; parentalLeaves: ParentalLeave[] };
  costEntries: PersonnelCostEntry[];
  outsideDaysByYear: Record<string, string>;
}

/**
 * The cost entries of a row of personnel_records joined as `records`, as JSON. A calculation needs
 * only those that overlap its period, and monthly payroll rows add up over the years.
 */
export function buildCostEntriesSql(startDateSql = "'-infinity'", endDateSql = "'infinity'") {
  return `(
    SELECT coalesce(json_agg(json_build_object('startDate', costs.start_date,
      'endDate', costs.end_date, 'costEur', cost_eur::text) ORDER BY costs.start_date), '[]')
    FROM personnel_cost_entries costs
    WHERE (costs.org_id, costs.user_id) = (records.org_id, records.user_id)
      AND costs.start_date <= ${endDateSql} AND costs.end_date >= ${startDateSql}
  )`;
}

/** Selects a `PersonnelRecord` from personnel_records joined as `records`. */
export function buildRecordColumns(costEntriesSql = buildCostEntriesSql()): string {
  return `records.org_id AS "orgId", records.user_id AS "userId",
    records.display_name AS "displayName", records.version, records.working_time AS "workingTime",
    ${costEntriesSql} AS "costEntries", records.outside_days_by_year AS "outsideDaysByYear"`;
}

/** Leaves out those of `userIds` who were never members. */
export function selectPersonnelRecords(
  database: Queryable,
  orgId: string,
  userIds: readonly string[],
) {
  return queryRows<PersonnelRecord>(
    database,
    `SELECT ${buildRecordColumns()} FROM personnel_records records
     WHERE org_id = $1 AND user_id = ANY($2)`,
    [orgId, userIds],
  );
}

export function pickRecord(records: readonly PersonnelRecord[], userId: string): PersonnelRecord {
  const record = records.find((item) => item.userId === userId);
  if (!record) {
    throw new NotFoundError('person');
  }
  return record;
}

export async function loadPersonnelRecord(database: Queryable, { orgId, userId }: PersonKey) {
  return pickRecord(await selectPersonnelRecords(database, orgId, [userId]), userId);
}
