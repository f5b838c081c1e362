import { randomUUID } from 'node:crypto';
import { createAttachment } from '../../factories/attachments';
import { SIGNED_IN_USERS } from '../actors';
import type { Samples } from '../sample';

export const SUPPORT_SAMPLES: Samples = {
  listSupportRequests: { allowedActors: SIGNED_IN_USERS },
  createSupportRequest: {
    allowedActors: ['staff'],
    createRequest: async ({ people }) => ({
      body: {
        id: randomUUID(),
        subject: 'Exchange rate',
        category: 'costs',
        description: 'Which rate should I enter?',
        attachmentIds: [(await createAttachment(people.staff)).id],
        appVersion: '1.2.0',
        platform: 'ios 19',
      },
    }),
  },
  getSupportRequest: { allowedActors: ['staff', 'agent'] },
  deleteSupportRequest: { allowedActors: ['staff'] },
  createSupportMessage: {
    allowedActors: ['staff', 'agent'],
    createRequest: () => ({
      body: { id: randomUUID(), body: 'Thanks.', attachmentIds: [], isInformationRequest: false },
    }),
  },
  resolveSupportRequest: { allowedActors: ['agent'] },
  closeSupportRequest: { allowedActors: ['agent'] },
  getSupportQueue: {
    allowedActors: ['agent'],
    createRequest: () => ({ query: { status: 'active', search: 'rate', cursor: undefined } }),
  },
};
