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

/** Selects a PersonnelRecord from the view personnel_records, joined as `records`. */
export const RECORD_COLUMNS = `records.org_id AS "orgId", records.user_id AS "userId",
  records.display_name AS "displayName", records.version, records.working_time AS "workingTime",
  records.cost_entries AS "costEntries", records.outside_days_by_year AS "outsideDaysByYear"`;

/** Leaves out those of `userIds` who were never members. */
export function selectPersonnelRecords(
  database: Queryable,
  orgId: string,
  userIds: readonly string[],
) {
  return queryRows<PersonnelRecord>(
    database,
    `SELECT ${RECORD_COLUMNS} FROM personnel_records records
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
