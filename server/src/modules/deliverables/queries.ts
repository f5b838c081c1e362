import type { MonthRange } from '@consorta/domain/planRules';
import { getProjectMonth } from '../../calendar';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { Deliverable, DeliverableInput } from './schemas';

type DeliverableRow = Omit<Deliverable, 'dueDate'> & { projectStartDate: string };

const SELECT_DELIVERABLES = `SELECT deliverables.id, deliverables.project_id AS "projectId", kind,
    deliverables.number, deliverables.title, work_package_id AS "workPackageId",
    work_packages.number AS "workPackageNumber", deliverables.lead_org_id AS "leadOrgId",
    short_name AS "leadShortName", due_month AS "dueMonth", type,
    dissemination_level AS "disseminationLevel", status, submission_date AS "submissionDate",
    deliverables.version, projects.start_date AS "projectStartDate"
  FROM deliverables
  JOIN projects ON projects.id = deliverables.project_id
  JOIN organisations ON organisations.id = deliverables.lead_org_id
  LEFT JOIN work_packages ON work_packages.id = work_package_id`;

// By length first, so that D2.10 follows D2.9.
const DELIVERABLE_ORDER = 'due_month, kind, length(deliverables.number), deliverables.number';

function toDeliverable({ projectStartDate, ...row }: DeliverableRow): Deliverable {
  return { ...row, dueDate: getProjectMonth(projectStartDate, row.dueMonth).endDate };
}

/** The deliverables and milestones of the projects, in the order in which they are due. */
export async function selectDeliverables(database: Queryable, projectIds: readonly string[]) {
  const rows = await queryRows<DeliverableRow>(
    database,
    `${SELECT_DELIVERABLES} WHERE projects.id = ANY($1) ORDER BY ${DELIVERABLE_ORDER}`,
    [projectIds],
  );
  return rows.map(toDeliverable);
}

/** The deliverables and milestones that are due in `range`, such as a reporting period. */
export async function selectDeliverablesDue(
  database: Queryable,
  projectId: string,
  range: MonthRange,
) {
  const rows = await queryRows<DeliverableRow>(
    database,
    `${SELECT_DELIVERABLES} WHERE projects.id = $1 AND due_month BETWEEN $2 AND $3
     ORDER BY ${DELIVERABLE_ORDER}`,
    [projectId, range.startMonth, range.endMonth],
  );
  return rows.map(toDeliverable);
}

export async function findDeliverable(database: Queryable, projectId: string, id: string) {
  const row = await queryOptionalRow<DeliverableRow>(
    database,
    `${SELECT_DELIVERABLES} WHERE projects.id = $1 AND deliverables.id = $2`,
    [projectId, id],
  );
  return row && toDeliverable(row);
}

export function findDeliverableByNumber(database: Queryable, projectId: string, number: string) {
  return queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM deliverables WHERE project_id = $1 AND upper(number) = upper($2)',
    [projectId, number],
  );
}

function toColumnValues(input: DeliverableInput) {
  const isDeliverable = input.kind === 'deliverable';
  return [
    input.kind,
    input.number,
    input.title,
    input.workPackageId,
    input.leadOrgId,
    input.dueMonth,
    isDeliverable ? input.type : null,
    isDeliverable ? input.disseminationLevel : null,
  ];
}

export function insertDeliverable(database: Queryable, projectId: string, input: DeliverableInput) {
  return queryRow<{ id: string }>(
    database,
    `INSERT INTO deliverables (project_id, kind, number, title, work_package_id, lead_org_id,
       due_month, type, dissemination_level)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [projectId, ...toColumnValues(input)],
  );
}

export function updateDeliverable(database: Queryable, id: string, input: DeliverableInput) {
  return executeStatement(
    database,
    `UPDATE deliverables SET kind = $2, number = $3, title = $4, work_package_id = $5,
       lead_org_id = $6, due_month = $7, type = $8, dissemination_level = $9, version = version + 1
     WHERE id = $1`,
    [id, ...toColumnValues(input)],
  );
}

export function updateDeliverableStatus(
  database: Queryable,
  id: string,
  { status, submissionDate }: Pick<Deliverable, 'status' | 'submissionDate'>,
) {
  return executeStatement(
    database,
    `UPDATE deliverables SET status = $2, submission_date = $3, version = version + 1
     WHERE id = $1`,
    [id, status, submissionDate],
  );
}

export function deleteDeliverable(database: Queryable, id: string) {
  return executeStatement(database, 'DELETE FROM deliverables WHERE id = $1', [id]);
}
