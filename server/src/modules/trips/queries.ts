import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { ProjectMembership } from '../access/queries';
import type { Trip, TripFields } from './schemas';

export interface TripRow extends Omit<Trip, 'travellerIds' | 'canEdit' | 'ownReport'> {
  periodStartDate: string;
}

const SELECT_TRIPS = `SELECT trips.id, trips.project_id AS "projectId", org_id AS "orgId",
    destination, purpose, trips.start_date AS "startDate", trips.end_date AS "endDate",
    work_package_id AS "workPackageId", created_by AS "createdBy", version,
    periods.index AS "periodIndex", periods.start_date AS "periodStartDate",
    periods.submitted_at IS NOT NULL AS "isLocked",
    (SELECT COALESCE(json_agg(json_build_object('userId', users.id,
         'displayName', users.display_name, 'reportStatus', reports.status,
         'report', CASE WHEN reports.id IS NOT NULL
           THEN json_build_object('id', reports.id, 'totalEur', reports.total_eur::text) END
       ) ORDER BY lower(users.display_name), users.id), '[]')
     FROM trip_travellers travellers
     JOIN users ON users.id = travellers.user_id
     LEFT JOIN expense_reports reports ON reports.trip_id = trips.id AND reports.filed_by = users.id
     WHERE travellers.trip_id = trips.id) AS travellers
  FROM trips
  JOIN reporting_periods periods ON periods.id = (SELECT find_period_id(trips.project_id, trips.end_date))`;

export function selectTrips(database: Queryable, { projectId, orgId }: ProjectMembership) {
  return queryRows<TripRow>(
    database,
    `${SELECT_TRIPS} WHERE trips.project_id = $1 AND org_id = $2
     ORDER BY trips.start_date DESC, trips.id`,
    [projectId, orgId],
  );
}

export function findTrip(database: Queryable, tripId: string) {
  return queryOptionalRow<TripRow>(database, `${SELECT_TRIPS} WHERE trips.id = $1`, [tripId]);
}

export function lockTripRow(database: Queryable, tripId: string) {
  return executeStatement(database, 'SELECT FROM trips WHERE id = $1 FOR UPDATE', [tripId]);
}

/** Which of the records that a trip names exist where it may name them, and the project's dates. */
export function selectTripReferences(
  database: Queryable,
  { projectId, orgId }: ProjectMembership,
  { workPackageId, travellerIds }: TripFields,
) {
  return queryRow<{
    startDate: string;
    endDate: string;
    hasWorkPackage: boolean;
    activeMemberIds: string[];
  }>(
    database,
    `SELECT min(start_date) AS "startDate", max(end_date) AS "endDate",
       EXISTS (SELECT FROM work_packages WHERE project_id = $1 AND id = $3) AS "hasWorkPackage",
       ARRAY(
         SELECT user_id::text FROM organisation_members
         WHERE org_id = $2 AND user_id = ANY($4) AND is_active
       ) AS "activeMemberIds"
     FROM reporting_periods WHERE project_id = $1`,
    [projectId, orgId, workPackageId, travellerIds],
  );
}

/** Returns no row when the ID is taken. */
export function insertTrip(
  database: Queryable,
  { projectId, orgId, userId }: ProjectMembership,
  tripId: string,
  { destination, purpose, startDate, endDate, workPackageId }: TripFields,
) {
  return queryOptionalRow(
    database,
    `INSERT INTO trips (id, project_id, org_id, created_by, destination, purpose, start_date,
       end_date, work_package_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING RETURNING id`,
    [tripId, projectId, orgId, userId, destination, purpose, startDate, endDate, workPackageId],
  );
}

export function updateTrip(
  database: Queryable,
  tripId: string,
  { destination, purpose, startDate, endDate, workPackageId }: TripFields,
) {
  return executeStatement(
    database,
    `UPDATE trips SET destination = $2, purpose = $3, start_date = $4, end_date = $5,
       work_package_id = $6, version = version + 1
     WHERE id = $1`,
    [tripId, destination, purpose, startDate, endDate, workPackageId],
  );
}

/** Returns the added travellers whom this also assigned to the project. */
export function replaceTravellers(
  database: Queryable,
  { projectId, orgId }: ProjectMembership,
  tripId: string,
  travellerIds: readonly string[],
) {
  return queryRows<{ userId: string }>(
    database,
    `WITH
       removed AS (DELETE FROM trip_travellers WHERE trip_id = $3 AND user_id <> ALL($4::uuid[])),
       added AS (
         INSERT INTO trip_travellers (trip_id, org_id, user_id) SELECT $3, $2, unnest($4::uuid[])
         ON CONFLICT DO NOTHING RETURNING user_id
       )
     INSERT INTO project_assignments (project_id, org_id, user_id) SELECT $1, $2, user_id FROM added
     ON CONFLICT DO NOTHING RETURNING user_id AS "userId"`,
    [projectId, orgId, tripId, travellerIds],
  );
}

/** Returns no row when the trip has an expense report, a removed traveller's included. */
export function deleteTripWithoutReports(database: Queryable, tripId: string) {
  return queryOptionalRow(
    database,
    `DELETE FROM trips WHERE id = $1 AND NOT EXISTS (SELECT FROM expense_reports WHERE trip_id = $1)
     RETURNING id`,
    [tripId],
  );
}
