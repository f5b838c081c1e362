import { createAttachment } from '../../factories/attachments';
import { PROJECT_ADMINISTRATORS } from '../actors';
import type { Consortium } from '../consortium';
import type { Samples } from '../sample';

async function createJustification({ people }: Consortium) {
  const evidence = await createAttachment(people.administrator);
  return { explanation: 'The invoice came late.', attachmentIds: [evidence.id] };
}

export const REPORT_SAMPLES: Samples = {
  getStatement: { allowedActors: ['administrator', 'coordinator'] },
  markStatementReady: {
    allowedActors: ['administrator'],
    createRequest: ({ project }) => ({
      params: { periodId: project.periods.at(-1)?.id },
      body: { expectedTotalEur: '0.00' },
    }),
  },
  returnStatement: {
    allowedActors: ['coordinator'],
    createRequest: () => ({ body: { comment: 'Check the travel costs.' } }),
  },

  getPeriodReport: { allowedActors: ['coordinator'] },
  submitPeriod: {
    allowedActors: ['coordinator'],
    createRequest: ({ people, readyStatement }) => ({
      body: {
        expectedTotalEur: readyStatement.totalEur,
        excludedOrgIds: [people.coordinator.orgId, people.otherPartner.orgId],
      },
    }),
  },
  reopenPeriod: {
    allowedActors: ['coordinator'],
    createRequest: ({ submittedPeriod }) => ({
      params: { periodId: submittedPeriod.id },
      body: { reason: 'The Commission sent it back.' },
    }),
  },

  listAdjustments: { allowedActors: PROJECT_ADMINISTRATORS },
  createAdjustment: {
    allowedActors: ['administrator'],
    createRequest: async (consortium) => ({
      body: {
        ...(await createJustification(consortium)),
        adjustedPeriodId: consortium.submittedPeriod.id,
        amounts: { personnel: '-120.50', travel: '80' },
      },
    }),
  },
  acceptAdjustmentProposal: {
    allowedActors: ['administrator'],
    rejectedActors: ['otherPartner', 'coordinator'],
    createRequest: async (consortium) => ({
      body: {
        ...(await createJustification(consortium)),
        adjustedPeriodId: consortium.submittedPeriod.id,
        expectedTotalEur: '250.00',
      },
    }),
  },
  updateAdjustment: {
    allowedActors: ['administrator'],
    createRequest: async (consortium) => ({
      body: {
        ...(await createJustification(consortium)),
        amounts: { travel: '-80' },
        version: consortium.adjustment.version,
      },
    }),
  },
  deleteAdjustment: { allowedActors: ['administrator'] },
};
