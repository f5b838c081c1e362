import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';

type ItemInput = Schema<'ExpenseItemInput'>;

/** By default in October 2025, with the creator as its only traveller. */
export function createTrip(
  creator: ApiAccount,
  project: { id: string },
  overrides: Partial<Schema<'TripInput'>> = {},
) {
  return creator.sendApiRequest('post', '/projects/{projectId}/trips', {
    path: { projectId: project.id },
    body: {
      destination: 'Brno, Czechia',
      purpose: 'Consortium meeting',
      startDate: '2025-10-06',
      endDate: '2025-10-08',
      travellerIds: [creator.id],
      ...overrides,
    },
  });
}

export function createExpenseItem(overrides: Partial<ItemInput> = {}): ItemInput {
  return {
    category: 'transport',
    date: '2025-10-06',
    description: 'Return flight',
    amount: '286.40',
    currency: 'EUR',
    ...overrides,
  };
}

export function createDraftReport(
  filer: ApiAccount,
  trip: { id: string },
  items = [createExpenseItem()],
) {
  return filer.sendApiRequest('post', '/trips/{tripId}/expense-reports', {
    path: { tripId: trip.id },
    body: { items },
  });
}

export async function createSubmittedReport(
  filer: ApiAccount,
  trip: { id: string },
  items?: ItemInput[],
) {
  const { id, version } = await createDraftReport(filer, trip, items);
  return filer.sendApiRequest('post', '/expense-reports/{reportId}/submit', {
    path: { reportId: id },
    body: { version },
  });
}

export function approveReport(approver: ApiAccount, { id, version }: Schema<'ExpenseReport'>) {
  return approver.sendApiRequest('post', '/expense-reports/{reportId}/approve', {
    path: { reportId: id },
    body: { version },
  });
}
