import { queryRows } from '../../../database/query';
import { formatTaskDate, type DerivedTask, type TaskScope } from '../taskSource';

interface UnreportedTrip {
  projectId: string;
  tripId: string;
  destination: string;
  endDate: string;
  /** Null when the user has no report on the trip. */
  status: 'draft' | 'returned' | null;
  comment: string | null;
}

function describeTripTask(
  { destination, endDate, status, comment }: UnreportedTrip,
  today: string,
) {
  if (status === 'returned') {
    const title = `Correct your expenses for ${destination}`;
    return { title, detail: `Returned: ${comment}`, urgency: 'attention' as const };
  }
  return {
    title: `Submit your expenses for ${destination}`,
    detail: `${status ? 'Draft' : 'No report yet'} · trip ended ${formatTaskDate(endDate, 'd MMM', today)}`,
    urgency: 'normal' as const,
  };
}

/** The user's returned expense reports, and their past trips without a submitted one. */
export async function listTripTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const trips = await queryRows<UnreportedTrip>(
    scope.database,
    `SELECT trips.project_id AS "projectId", trips.id AS "tripId", destination,
       trips.end_date AS "endDate", reports.status, reports.comment
     FROM project_memberships
     JOIN partners USING (project_id, org_id)
     JOIN trips USING (project_id, org_id)
     JOIN trip_travellers travellers ON (travellers.trip_id, travellers.user_id) = (trips.id, $1)
     JOIN reporting_periods periods ON periods.id = find_period_id(trips.project_id, trips.end_date)
     LEFT JOIN expense_reports reports ON (reports.trip_id, reports.filed_by) = (trips.id, $1)
     WHERE project_memberships.user_id = $1 AND kind = 'beneficiary'
       AND periods.submitted_at IS NULL
       AND (status = 'returned' OR (coalesce(status, 'draft') = 'draft' AND trips.end_date < $2))
     ORDER BY trips.end_date`,
    [scope.userId, scope.today],
  );
  return trips.map((trip) => ({
    ...describeTripTask(trip, scope.today),
    projectId: trip.projectId,
    target: { type: 'expenseReport', tripId: trip.tripId },
  }));
}
