import {
  expenseReports,
  insertReport,
  insertTrip,
  trips,
  type StoredTrip,
} from '../../dev/fakeServer/handlers/trips';
import type { Schema } from '../../src/lib/apiContract';
import { createStaffMember } from './accounts';
import { createProject } from './projects';

type User = Schema<'User'>;
type ItemInput = Schema<'ExpenseItemInput'>;

/** By default the week before the tests' today, with `creator` as its only traveller. */
export function createTrip(
  creator: User,
  project: Schema<'Project'>,
  overrides: Partial<StoredTrip> = {},
): StoredTrip {
  const trip = insertTrip(creator, project.id, {
    destination: 'Brno, Czechia',
    purpose: 'Consortium meeting',
    startDate: '2026-10-05',
    endDate: '2026-10-07',
    travellerIds: [creator.id],
  });
  return trips.saveItem(trip.id, { ...trip, ...overrides });
}

/** A member of staff on a trip. `link` opens their expense report. */
export function setUpTrip(tripOverrides: Partial<StoredTrip> = {}) {
  const user = createStaffMember();
  const project = createProject(user);
  const trip = createTrip(user, project, tripOverrides);
  const query = `projectId=${project.id}&tripId=${trip.id}`;
  return { user, project, trip, query, link: `expense-report?${query}` };
}

/** By default a draft with one flight of 286.40 EUR. */
export function createReport(
  filer: User,
  trip: StoredTrip,
  items: Partial<ItemInput>[] = [{}],
  overrides: Partial<Schema<'ExpenseReportDetail'>> = {},
) {
  const flight: ItemInput = {
    category: 'transport',
    date: trip.startDate,
    description: 'Return flight',
    amount: '286.40',
    currency: 'EUR',
  };
  const report = insertReport(filer, trip.id, {
    items: items.map((item) => ({ ...flight, ...item })),
  });
  return expenseReports.saveItem(report.id, { ...report, ...overrides });
}
