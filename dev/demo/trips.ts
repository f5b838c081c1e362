import type { Schema } from '../../src/lib/apiContract';
import { addCalendarDays } from '../../src/lib/calendar';
import { drawInvoicePdf, drawReceiptPhoto } from '../receipts/drawReceipt';
import type { Backend } from '../stack/backend';
import { uploadAttachment } from '../stack/uploadAttachment';
import type { DemoPeople, DemoPerson } from './organisations';
import { getNumberedItem, type DemoProject, type DemoProjects } from './projects';

const CZK = { currency: 'CZK', fxRate: '0.0412' };
const TRIP_DAY_COUNT = 3;

/** An item without a merchant has no receipt. */
type Expense = [
  category: Schema<'ExpenseItem'>['category'],
  description: string,
  amount: string,
  merchant?: string,
  foreignCurrency?: typeof CZK,
];

interface Claim {
  traveller: DemoPerson;
  /** Undefined for a traveller who has filed nothing. */
  status?: Schema<'ExpenseReport'>['status'];
}

interface TripDetails {
  destination: string;
  purpose: string;
  monthNumber: number;
  administrator: DemoPerson;
  claims: Claim[];
  expenses: Expense[];
}

async function createItem(backend: Backend, owner: DemoPerson, date: string, expense: Expense) {
  const [category, description, amount, merchant, foreignCurrency] = expense;
  const item = { category, date, description, amount, currency: 'EUR', ...foreignCurrency };
  const drawReceipt =
    category === 'accommodation' && !foreignCurrency ? drawInvoicePdf : drawReceiptPhoto;
  const attachmentId =
    merchant && (await uploadAttachment(backend, owner, drawReceipt({ ...item, merchant })));
  return { ...item, attachmentId };
}

async function fileReport(
  backend: Backend,
  trip: Schema<'Trip'>,
  details: TripDetails,
  claim: Claim,
) {
  const { traveller, status } = claim;
  const items = await Promise.all(
    details.expenses.map((expense, index) =>
      createItem(
        backend,
        traveller,
        addCalendarDays(trip.startDate, index % TRIP_DAY_COUNT),
        expense,
      ),
    ),
  );
  const draft = await traveller.sendApiRequest('post', '/trips/{tripId}/expense-reports', {
    path: { tripId: trip.id },
    body: { items },
  });
  if (status === 'draft') {
    return;
  }
  const path = { reportId: draft.id };
  const { version } = await traveller.sendApiRequest('post', '/expense-reports/{reportId}/submit', {
    path,
    body: { version: draft.version },
  });
  const { sendApiRequest } = details.administrator;
  if (status === 'approved') {
    await sendApiRequest('post', '/expense-reports/{reportId}/approve', {
      path,
      body: { version },
    });
  } else if (status === 'returned') {
    const comment = 'Please add the receipt for the conference fee.';
    await sendApiRequest('post', '/expense-reports/{reportId}/return', {
      path,
      body: { version, comment },
    });
  }
}

async function createTrip(backend: Backend, project: DemoProject, details: TripDetails) {
  const { destination, purpose, monthNumber, administrator, claims } = details;
  const startDate = addCalendarDays(getNumberedItem(project.months, monthNumber).startDate, 14);
  const trip = await administrator.sendApiRequest('post', '/projects/{projectId}/trips', {
    path: { projectId: project.id },
    body: {
      destination,
      purpose,
      startDate,
      endDate: addCalendarDays(startDate, TRIP_DAY_COUNT - 1),
      workPackageId: getNumberedItem(project.workPackages, 2).id,
      travellerIds: claims.map(({ traveller }) => traveller.id),
    },
  });
  for (const claim of claims.filter(({ status }) => status)) {
    await fileReport(backend, trip, details, claim);
  }
}

/** Trips with a report in every status. The merchants are invented. */
export async function createTrips(backend: Backend, people: DemoPeople, projects: DemoProjects) {
  const { marta, jonas, amara, elin, tiago, rita } = people;
  await Promise.all([
    createTrip(backend, projects.gridx, {
      destination: 'Brno, Czechia',
      purpose: 'Consortium meeting',
      monthNumber: 13,
      administrator: marta,
      claims: [
        { traveller: marta, status: 'draft' },
        { traveller: jonas, status: 'submitted' },
        { traveller: amara },
      ],
      expenses: [
        ['transport', 'Return flight', '286.40', 'Vindra Airways'],
        ['accommodation', 'Hotel, 2 nights', '6450.00', 'Hotel Lipovka', CZK],
        ['subsistence', 'Meals', '1250.00', 'Bistro U Javorky', CZK],
        ['transport', 'Airport train', '450.00', 'Moravka Express', CZK],
      ],
    }),
    createTrip(backend, projects.gridx, {
      destination: 'Ponta Delgada, Portugal',
      purpose: 'Survey of the pilot site',
      monthNumber: 7,
      administrator: marta,
      claims: [
        { traveller: jonas, status: 'approved' },
        { traveller: amara, status: 'approved' },
      ],
      expenses: [
        ['transport', 'Return flight', '612.80', 'Vindra Airways'],
        ['accommodation', 'Guesthouse, 2 nights', '238.00', 'Casa Marebela'],
        ['subsistence', 'Daily allowance', '148.20'],
      ],
    }),
    createTrip(backend, projects.gridx, {
      destination: 'Ghent, Belgium',
      purpose: 'Paper at a conference on island grids',
      monthNumber: 11,
      administrator: marta,
      claims: [{ traveller: jonas, status: 'returned' }],
      expenses: [
        ['transport', 'Night train', '189.00', 'Nattlinje Rail'],
        ['other', 'Conference fee', '450.00'],
      ],
    }),
    createTrip(backend, projects.gridx, {
      destination: 'Gothenburg, Sweden',
      purpose: 'Kick-off meeting',
      monthNumber: 2,
      administrator: tiago,
      claims: [{ traveller: rita, status: 'approved' }],
      expenses: [['transport', 'Return flight', '574.10', 'Vindra Airways']],
    }),
    createTrip(backend, projects.heatloop, {
      destination: 'Delft, Netherlands',
      purpose: 'Test of the heat exchanger',
      monthNumber: 12,
      administrator: marta,
      claims: [{ traveller: elin, status: 'approved' }],
      expenses: [['accommodation', 'Hotel, 2 nights', '296.00', 'Hotel Grachtlicht']],
    }),
  ]);
}
