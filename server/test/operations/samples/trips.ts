import { randomUUID } from 'node:crypto';
import { createAttachment } from '../../factories/attachments';
import { createExpenseItem } from '../../factories/trips';
import { APPROVERS, PARTNER_MEMBERS, PROJECT_APPROVERS, PROJECT_MEMBERS } from '../actors';
import type { Consortium } from '../consortium';
import type { Samples } from '../sample';

function buildTripFields({ people, workPackage }: Consortium) {
  return {
    destination: 'Porto, Portugal',
    purpose: 'Pilot visit',
    startDate: '2026-09-07',
    endDate: '2026-09-09',
    workPackageId: workPackage.id,
    travellerIds: [people.staff.id],
  };
}

async function createExpenseItems({ people }: Consortium) {
  const { id: attachmentId } = await createAttachment(people.staff);
  return [
    createExpenseItem({ currency: 'CZK', fxRate: '0.04', description: 'Train', attachmentId }),
  ];
}

export const TRIP_SAMPLES: Samples = {
  listTrips: { allowedActors: PROJECT_MEMBERS },
  createTrip: {
    allowedActors: ['staff', 'administrator'],
    rejectedActors: ['colleague', 'supervisor', 'otherPartner', 'coordinator'],
    createRequest: (consortium) => ({ body: { ...buildTripFields(consortium), id: randomUUID() } }),
  },
  getTrip: { allowedActors: PARTNER_MEMBERS },
  updateTrip: {
    allowedActors: ['staff', 'administrator'],
    createRequest: (consortium) => ({
      body: { ...buildTripFields(consortium), version: consortium.trip.version },
    }),
  },
  deleteTrip: { allowedActors: ['staff', 'administrator'] },

  listPendingExpenseReports: { allowedActors: PROJECT_APPROVERS },
  createExpenseReport: {
    allowedActors: ['staff'],
    createRequest: async (consortium) => ({
      body: { id: randomUUID(), items: await createExpenseItems(consortium) },
    }),
  },
  getExpenseReport: {
    allowedActors: ['staff', ...APPROVERS],
    createRequest: ({ submittedReport }) => ({ params: { reportId: submittedReport.id } }),
  },
  updateExpenseReport: {
    allowedActors: ['staff'],
    createRequest: async (consortium) => ({
      body: {
        version: consortium.draftReport.version,
        items: await createExpenseItems(consortium),
      },
    }),
  },
  deleteExpenseReport: { allowedActors: ['staff'] },
  submitExpenseReport: {
    allowedActors: ['staff'],
    createRequest: ({ draftReport: { version } }) => ({ body: { version } }),
  },
  approveExpenseReport: {
    allowedActors: APPROVERS,
    createRequest: ({ submittedReport: { id, version } }) => ({
      params: { reportId: id },
      body: { version },
    }),
  },
  returnExpenseReport: {
    allowedActors: APPROVERS,
    createRequest: ({ submittedReport: { id, version } }) => ({
      params: { reportId: id },
      body: { version, comment: 'Add the hotel bill.' },
    }),
  },
};
