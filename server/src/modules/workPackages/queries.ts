import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { ConflictingRecord } from '../projects/planChecks';
import type { WorkPackage, WorkPackageInput } from './schemas';

const SELECT_WORK_PACKAGES = `SELECT packages.id, project_id AS "projectId", number, title,
    lead_org_id AS "leadOrgId", short_name AS "leadShortName", start_month AS "startMonth",
    end_month AS "endMonth", packages.version
  FROM work_packages packages JOIN organisations ON organisations.id = lead_org_id
  WHERE project_id = $1`;

export function selectWorkPackages(database: Queryable, projectId: string) {
  return queryRows<WorkPackage>(database, `${SELECT_WORK_PACKAGES} ORDER BY number`, [projectId]);
}

export function findWorkPackage(database: Queryable, projectId: string, workPackageId: string) {
  return queryOptionalRow<WorkPackage>(database, `${SELECT_WORK_PACKAGES} AND packages.id = $2`, [
    projectId,
    workPackageId,
  ]);
}

function toColumnValues(input: WorkPackageInput) {
  return [input.number, input.title, input.leadOrgId, input.startMonth, input.endMonth];
}

export function insertWorkPackage(database: Queryable, projectId: string, input: WorkPackageInput) {
  return queryRow<{ id: string }>(
    database,
    `INSERT INTO work_packages (project_id, number, title, lead_org_id, start_month, end_month)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [projectId, ...toColumnValues(input)],
  );
}

export function updateWorkPackage(database: Queryable, id: string, input: WorkPackageInput) {
  return executeStatement(
    database,
    `UPDATE work_packages SET number = $2, title = $3, lead_org_id = $4, start_month = $5,
       end_month = $6, version = version + 1
     WHERE id = $1`,
    [id, ...toColumnValues(input)],
  );
}

export function deleteWorkPackage(database: Queryable, id: string) {
  return executeStatement(database, 'DELETE FROM work_packages WHERE id = $1', [id]);
}

/** The hours, costs and trips that name the work package. Hours are dated by their timesheet. */
export function selectRecordsOfWorkPackage(database: Queryable, id: string) {
  return queryRows<ConflictingRecord>(
    database,
    `SELECT kind, org_id AS "orgId", short_name AS "orgShortName", name, date
     FROM (
       SELECT 'hours' AS kind, org_id, display_name AS name, start_date AS date
       FROM timesheet_totals
       JOIN timesheets ON timesheets.id = timesheet_id
       JOIN users ON users.id = user_id
       WHERE work_package_id = $1
       UNION
       SELECT 'cost', org_id, description, date FROM cost_items WHERE work_package_id = $1
       UNION
       SELECT 'trip', org_id, destination, start_date FROM trips WHERE work_package_id = $1
     ) records JOIN organisations ON organisations.id = org_id
     ORDER BY date, short_name, name`,
    [id],
  );
}

export function selectDeliverablesOfWorkPackage(database: Queryable, id: string) {
  return queryRows<{ number: string; dueMonth: number }>(
    database,
    `SELECT number, due_month AS "dueMonth" FROM deliverables
     WHERE work_package_id = $1 ORDER BY due_month, number`,
    [id],
  );
}

export function selectPartnersWithPersonMonths(database: Queryable, id: string) {
  return queryRows<{ shortName: string }>(
    database,
    `SELECT short_name AS "shortName" FROM planned_person_months JOIN organisations ON id = org_id
     WHERE work_package_id = $1 ORDER BY short_name`,
    [id],
  );
}
