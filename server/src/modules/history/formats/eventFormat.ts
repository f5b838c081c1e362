import { z } from 'zod';
import type { HistoryEntry } from '../schemas';

/** One value of a record, in users' words. An empty value counts as absent. */
export interface Field {
  label: string;
  value: string | null | undefined;
  /** Pairs the old field with the new one. By default the label. */
  key?: string;
  /** The attachment that `value` mentions, to detect its replacement. It is never shown. */
  fileId?: string | null;
}

export interface FormatContext {
  entityId: string;
  /** False when the coordinator reads another partner's record. */
  isOwnRecord: boolean;
  ownerName: string;
  /** Work packages and partners, by ID. */
  names: ReadonlyMap<string, string>;
}

/** The allowlist of one entity type: what history may show of its stored values. */
export interface EventFormat {
  actions: Record<string, Pick<HistoryEntry, 'kind' | 'title'>>;
  listFields(values: unknown, context: FormatContext): Field[];
  getComment?(newValues: unknown, action: string, context: FormatContext): string | undefined;
  isSortedByKey?: boolean;
}

/** "inReview" becomes "In review". */
export function formatEnumValue(value: string): string {
  const words = value.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getWorkPackageName({ names }: FormatContext, workPackageId: string): string {
  return names.get(workPackageId) ?? 'Deleted work package';
}

const approvalValuesSchema = z.object({ status: z.string(), comment: z.string() }).partial();

export function createStatusField(values: unknown): Field {
  const { status } = approvalValuesSchema.parse(values);
  return { label: 'Status', value: status && formatEnumValue(status) };
}

export function getReturnComment(newValues: unknown, action: string): string | undefined {
  return action === 'returned' ? approvalValuesSchema.parse(newValues).comment : undefined;
}

export const APPROVAL_ACTIONS: EventFormat['actions'] = {
  submitted: { kind: 'submitted', title: 'Submitted' },
  approved: { kind: 'approved', title: 'Approved' },
  returned: { kind: 'returned', title: 'Returned' },
  deleted: { kind: 'deleted', title: 'Draft deleted' },
};

/** The actions of a record without a workflow: "Cost added", "Cost changed", "Cost deleted". */
export function createEditActions(noun: string): EventFormat['actions'] {
  return {
    created: { kind: 'created', title: `${noun} added` },
    updated: { kind: 'changed', title: `${noun} changed` },
    deleted: { kind: 'deleted', title: `${noun} deleted` },
  };
}
