import { APPROVERS } from '../actors';
import type { Samples } from '../sample';

export const DOCUMENT_SAMPLES: Samples = {
  exportStatement: {
    allowedActors: ['administrator', 'coordinator'],
    createRequest: () => ({ query: { format: 'pdf' } }),
  },
  exportAuditArchive: { allowedActors: ['administrator'] },
  exportPeriodReport: {
    allowedActors: ['coordinator'],
    createRequest: () => ({ query: { format: 'xlsx' } }),
  },
  exportTimeDeclaration: { allowedActors: ['staff', ...APPROVERS] },
};
