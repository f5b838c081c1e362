import { EXPENSE_CATEGORIES, sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { z } from 'zod';
import { cacheOwnReport } from '../../hooks/tripQueries';
import type { Schema } from '../../lib/apiContract';
import { attachedFileSchema, type AttachedFile } from '../../lib/attachedFile';
import { sendApiRequest } from '../../lib/httpClient';
import { showSuccess } from '../../store/snackbarStore';
import { deleteDurableCopies, listUploadSteps, recoverFromMissingFile } from '../fileSteps';
import type { QueueStep, RecordKind } from '../recordKind';

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

const itemSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  date: z.iso.date(),
  description: z.string(),
  amount: decimalSchema,
  currency: z.string(),
  fxRate: decimalSchema,
  attachment: attachedFileSchema.nullable(),
});
export type ExpenseItem = z.infer<typeof itemSchema>;

const draftSchema = z.object({
  projectId: z.string(),
  tripId: z.string(),
  projectAcronym: z.string(),
  destination: z.string(),
  items: z.array(itemSchema),
});
type Draft = z.infer<typeof draftSchema>;

const serverStateSchema = z.object({
  /** Null until the server has the report. */
  report: z.object({ id: z.string(), version: z.number() }).nullable(),
  uploadedFileIds: z.array(z.string()),
});
type ServerState = z.infer<typeof serverStateSchema>;

export function listReceipts(items: readonly ExpenseItem[]): AttachedFile[] {
  return items.flatMap((item) => item.attachment ?? []);
}

export function toServerState(report: Schema<'ExpenseReport'> | null): ServerState {
  return {
    report: report && { id: report.id, version: report.version },
    uploadedFileIds: listReceipts(report?.items ?? []).map((file) => file.id),
  };
}

async function applyResponse(report: Schema<'ExpenseReport'>): Promise<ServerState> {
  await cacheOwnReport(report, report);
  return toServerState(report);
}

function saveReport({ tripId, items: draftItems }: Draft, { report }: ServerState, key: string) {
  const items = draftItems.map(({ attachment, ...item }) => ({
    ...item,
    attachmentId: attachment?.id,
  }));
  if (!report) {
    const parts = { path: { tripId }, body: { items } };
    return sendApiRequest('post', '/trips/{tripId}/expense-reports', parts, key);
  }
  const parts = { path: { reportId: report.id }, body: { items, version: report.version } };
  return sendApiRequest('put', '/expense-reports/{reportId}', parts, key);
}

function createSubmitStep(report: { id: string; version: number }): QueueStep<ServerState> {
  const parts = { path: { reportId: report.id }, body: { version: report.version } };
  return {
    name: 'submit',
    async send(key) {
      const response = await sendApiRequest(
        'post',
        '/expense-reports/{reportId}/submit',
        parts,
        key,
      );
      showSuccess('Your expense report was sent for approval');
      return applyResponse(response);
    },
  };
}

const openReport: RecordKind<Draft>['openEditor'] = (navigation, { projectId, tripId }) =>
  navigation.navigate('ExpenseReport', { projectId, tripId });

/** A traveller has one report per trip, so the trip's ID identifies the record. */
export const expenseReportKind: RecordKind<Draft, ServerState> = {
  name: 'expenseReport',
  icon: 'receipt',
  draftSchema,
  serverStateSchema,
  getId: ({ tripId }) => tripId,

  listSteps(action, draft, serverState) {
    const { report } = serverState;
    return [
      ...listUploadSteps(listReceipts(draft.items), serverState),
      {
        name: 'save',
        send: async (key) => applyResponse(await saveReport(draft, serverState, key)),
      },
      // For a new report, this step appears once the save has revealed the ID.
      ...(action === 'submit' && report ? [createSubmitStep(report)] : []),
    ];
  },

  recoverFromRefusal(error, serverState) {
    const wasDeletedElsewhere = error.code === 'NOT_FOUND' && serverState.report !== null;
    return wasDeletedElsewhere
      ? { ...serverState, report: null }
      : recoverFromMissingFile(error, serverState);
  },
  deleteFiles: ({ items }) => deleteDurableCopies(listReceipts(items)),

  describeDraft: ({ projectAcronym, destination, items }) => ({
    title: `Expense report, ${destination}`,
    subtitle: `${projectAcronym} · ${formatEuros(sumExpenseItems(items).totalEur)}`,
  }),
  openEditor: openReport,
  openConflict: openReport,
};
