import { z } from 'zod';
import { getRecordKind, QUEUE_ACTIONS, type QueueStep } from './recordKind';

const queueEntrySchema = z.object({
  /** With a step's name, it forms that step's idempotency key. */
  id: z.string(),
  action: z.enum(QUEUE_ACTIONS),
  draft: z.unknown(),
  /** True once a request may have reached the server. From then on the draft must not change. */
  isStarted: z.boolean(),
  completedSteps: z.array(z.string()),
});

const recordFieldsSchema = z.object({
  kind: z.string(),
  id: z.string(),
  createdAt: z.number(),
  serverState: z.unknown(),
  /** Oldest first. Each holds the whole draft, so the last one is what the user sees. */
  entries: z.tuple([queueEntrySchema], queueEntrySchema),
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type OfflineRecord = z.infer<typeof recordFieldsSchema>;

/** `localDraft` has nothing to send; `saving` and `submitting` wait for the server. */
export type QueueStatus = 'localDraft' | 'saving' | 'submitting' | 'refused';

export const offlineRecordSchema = recordFieldsSchema.refine((record) => {
  const { draftSchema, serverStateSchema } = getRecordKind(record.kind);
  return (
    serverStateSchema.safeParse(record.serverState).success &&
    record.entries.every((entry) => draftSchema.safeParse(entry.draft).success)
  );
});

export function getRecordKey({ kind, id }: Pick<OfflineRecord, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

export function getLatestEntry({ entries }: OfflineRecord): QueueEntry {
  return entries[entries.length - 1] ?? entries[0];
}

/** The first unacknowledged step of the record's oldest entry. */
export function findNextStep(record: OfflineRecord): QueueStep<unknown> | undefined {
  const [{ action, draft, completedSteps }] = record.entries;
  return getRecordKind(record.kind)
    .listSteps(action, draft, record.serverState)
    .find((step) => !completedSteps.includes(step.name));
}

export function getQueueStatus(record: OfflineRecord): QueueStatus {
  if (record.refusal) {
    return 'refused';
  }
  if (record.entries.some((entry) => entry.action === 'submit')) {
    return 'submitting';
  }
  return findNextStep(record) ? 'saving' : 'localDraft';
}

export function hasVersionConflict({ refusal }: Pick<OfflineRecord, 'refusal'>): boolean {
  return refusal?.code === 'VERSION_CONFLICT';
}

/** False while a submission that may have reached the server awaits its answer. */
export function canEditRecord({ entries: [entry], refusal }: OfflineRecord): boolean {
  return refusal !== undefined || !(entry.action === 'submit' && entry.isStarted);
}
