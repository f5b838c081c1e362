import type { NavigationProp } from '@react-navigation/native';
import type { z } from 'zod';
import type { IconName } from '../components/AppIcon';
import type { ApiError } from '../lib/apiError';

export const QUEUE_ACTIONS = ['save', 'submit'] as const;
export type QueueAction = (typeof QUEUE_ACTIONS)[number];

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

export interface QueueStep<ServerState> {
  /** Unique within its entry. It is part of the idempotency key, so it is ASCII without spaces. */
  name: string;
  /** Makes one request, and resolves to the server state for the steps after it. */
  send(idempotencyKey: string): Promise<ServerState>;
}

/**
 * What the offline queue needs to know about one kind of record. `Draft` is everything that the user
 * entered. `ServerState` is what answers have revealed, such as the version and attachment IDs.
 */
export interface RecordKind<Draft = unknown, ServerState = unknown> {
  /** Part of the storage key. */
  name: string;
  icon: IconName;
  draftSchema: z.ZodType<Draft>;
  serverStateSchema: z.ZodType<ServerState>;
  getId(draft: Draft): string;
  /**
   * Must depend on its arguments only, so that a repeated request has the same body. With no steps,
   * the draft stays on the phone.
   */
  listSteps(action: QueueAction, draft: Draft, serverState: ServerState): QueueStep<ServerState>[];
  describeDraft(draft: Draft): { title: string; subtitle: string };
  openEditor(navigation: Navigation, draft: Draft): void;
  /** Opens the screen on which the user resolves a version conflict. */
  openConflict?(navigation: Navigation, draft: Draft): void;
  /** Records with the same key are sent oldest first. A refused record is skipped. */
  getOrderingKey?(draft: Draft): string;
  /** Returns a corrected server state to start the entry again, or undefined to show the refusal. */
  recoverFromRefusal?(error: ApiError, serverState: ServerState): ServerState | undefined;
  /** Runs when the record leaves the phone: after its last step, on discard and on sign-out. */
  deleteFiles?(draft: Draft): Promise<void>;
}

const recordKinds = new Map<string, RecordKind>();

export function registerRecordKinds(kinds: readonly RecordKind[]): void {
  kinds.forEach((kind) => recordKinds.set(kind.name, kind));
}

export function getRecordKind(name: string): RecordKind {
  const kind = recordKinds.get(name);
  if (!kind) {
    throw new Error(`The record kind is not registered: name=${name}`);
  }
  return kind;
}
