import {
  expenseReports,
  insertReport,
  insertTrip,
  trips,
  type StoredTrip,
} from '../../dev/fakeServer/handlers/trips';
import type { Schema } from '../../src/lib/apiContract';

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
