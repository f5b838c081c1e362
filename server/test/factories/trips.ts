import type { ExpenseItemInput, ExpenseReport } from '../../src/modules/expenseReports/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { Trip, TripFields, TripInput } from '../../src/modules/trips/schemas';
import type { TestMember } from './accounts';
import { createStaffMember, setUpProject } from './projects';

/** Sends the request without asserting its status. By default the creator travels alone. */
export function sendTrip(
  project: Project,
  creator: TestMember,
  overrides: Partial<TripInput> = {},
) {
  return creator.client.post(`/projects/${project.id}/trips`).send({
    destination: 'Brno, Czechia',
    purpose: 'Consortium meeting',
    startDate: '2026-10-05',
    endDate: '2026-10-07',
    travellerIds: [creator.id],
    ...overrides,
  });
}

export async function createTrip(
  project: Project,
  creator: TestMember,
  overrides: Partial<TripInput> = {},
): Promise<Trip> {
  const response = await sendTrip(project, creator, overrides).expect(201);
  return response.body as Trip;
}

/** Sends the request without asserting its status. */
export function sendTripUpdate(editor: TestMember, trip: Trip, changes: Partial<TripFields>) {
  return editor.client.put(`/trips/${trip.id}`).send({ ...trip, ...changes });
}

/** A project with a trip that its coordinator recorded for one member of staff. */
export async function setUpTrip(overrides: Partial<TripInput> = {}) {
  const { coordinator, project, workPackage } = await setUpProject();
  const traveller = await createStaffMember(project, coordinator);
  const trip = await createTrip(project, coordinator, {
    travellerIds: [traveller.id],
    ...overrides,
  });
  return { coordinator, project, workPackage, traveller, trip };
}

export function createExpenseItem(overrides: Partial<ExpenseItemInput> = {}): ExpenseItemInput {
  return {
    category: 'transport',
    date: '2026-10-05',
    amount: '100',
    currency: 'EUR',
    ...overrides,
  };
}

/** Sends the request without asserting its status. */
export function sendReport(trip: Trip, filer: TestMember, items = [createExpenseItem()]) {
  return filer.client.post(`/trips/${trip.id}/expense-reports`).send({ items });
}

/** Sends the action without asserting its status. */
export function sendReportAction(
  actor: TestMember,
  { id, version }: ExpenseReport,
  action: 'submit' | 'approve' | 'return',
  comment = 'Add the hotel bill.',
) {
  return actor.client
    .post(`/expense-reports/${id}/${action}`)
    .send(action === 'return' ? { version, comment } : { version });
}

export async function createDraftReport(trip: Trip, filer: TestMember, items?: ExpenseItemInput[]) {
  const response = await sendReport(trip, filer, items).expect(201);
  return response.body as ExpenseReport;
}

export async function createSubmittedReport(
  trip: Trip,
  filer: TestMember,
  items?: ExpenseItemInput[],
) {
  const draft = await createDraftReport(trip, filer, items);
  const response = await sendReportAction(filer, draft, 'submit').expect(200);
  return response.body as ExpenseReport;
}

export async function createApprovedReport(
  trip: Trip,
  filer: TestMember,
  approver: TestMember,
  items?: ExpenseItemInput[],
) {
  const submitted = await createSubmittedReport(trip, filer, items);
  const response = await sendReportAction(approver, submitted, 'approve').expect(200);
  return response.body as ExpenseReport;
}
