import { randomUUID } from 'node:crypto';
import { createPendingAttachment, JPEG_CONTENT } from '../../factories/attachments';
import {
  createCsv,
  getHoursImportPath,
  getPayrollImportPath,
  getPreview,
  type ImportOptions,
} from '../../factories/imports';
import { APPROVERS, PROJECT_ADMINISTRATORS, PROJECT_MEMBERS, SIGNED_IN_USERS } from '../actors';
import type { Consortium } from '../consortium';
import type { Samples } from '../sample';

function buildPayrollImport({ people: { administrator, staff } }: Consortium): ImportOptions {
  const file = createCsv('Email,Month,Cost', `${staff.email},2027-01,5000`);
  return { actor: administrator, path: getPayrollImportPath(administrator), file };
}

function buildHoursImport({ project, people }: Consortium): ImportOptions {
  const file = createCsv('Email,Date,Work package,Hours', `${people.staff.email},2026-05-04,1,8`);
  return { actor: people.administrator, path: getHoursImportPath(project, 'team'), file };
}

function buildPreviewRequest({ file }: ImportOptions) {
  return { params: { scope: 'team' }, query: { dateOrder: 'dayFirst' }, body: Buffer.from(file) };
}

async function createConfirmationRequest(options: ImportOptions) {
  const { previewHash } = await getPreview(options);
  return { ...buildPreviewRequest(options), query: { previewHash } };
}

export const FILE_SAMPLES: Samples = {
  createAttachment: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: () => ({
      body: { id: randomUUID(), fileName: 'bill.pdf', mimeType: 'application/pdf', sizeBytes: 900 },
    }),
  },
  uploadAttachment: {
    allowedActors: ['staff'],
    createRequest: async ({ people }) => ({
      params: { attachmentId: (await createPendingAttachment(people.staff)).id },
      body: JPEG_CONTENT,
    }),
  },
  downloadAttachment: {
    allowedActors: ['staff', ...APPROVERS],
    createRequest: ({ receipt }) => ({ params: { attachmentId: receipt.id } }),
  },

  downloadPayrollTemplate: {
    allowedActors: ['administrator'],
    createRequest: () => ({ query: { format: 'csv' } }),
  },
  previewPayrollImport: {
    allowedActors: ['administrator'],
    createRequest: (consortium) => buildPreviewRequest(buildPayrollImport(consortium)),
  },
  confirmPayrollImport: {
    allowedActors: ['administrator'],
    createRequest: (consortium) => createConfirmationRequest(buildPayrollImport(consortium)),
  },
  downloadHoursTemplate: {
    allowedActors: PROJECT_MEMBERS,
    createRequest: () => ({ params: { scope: 'own' }, query: { format: 'csv' } }),
  },
  previewHoursImport: {
    allowedActors: PROJECT_ADMINISTRATORS,
    createRequest: (consortium) => buildPreviewRequest(buildHoursImport(consortium)),
  },
  confirmHoursImport: {
    allowedActors: ['administrator'],
    rejectedActors: ['otherPartner', 'coordinator'],
    createRequest: (consortium) => createConfirmationRequest(buildHoursImport(consortium)),
  },
};
