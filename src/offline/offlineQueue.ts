import { useConnectionStore } from '../store/connectionStore';
import { findNextStep, getRecordKey, type OfflineRecord } from './offlineRecord';
import { getRecordKind } from './recordKind';
import { useRecordStore } from './recordStore';
import { sendNextStep } from './sendNextStep';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Both by record key. A record with a timer is not sent before it fires. */
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const failureCounts = new Map<string, number>();

function getOrderingKey(record: OfflineRecord): string {
  const orderingKey = getRecordKind(record.kind).getOrderingKey?.(record.entries[0].draft);
  return `${record.kind}:${orderingKey ?? record.id}`;
}

function clearTimer(recordKey: string): void {
  clearTimeout(timers.get(recordKey));
  timers.delete(recordKey);
}

async function sendRecord(record: OfflineRecord): Promise<void> {
  const recordKey = getRecordKey(record);
  const { account } = useRecordStore.getState();
  useRecordStore.setState(({ sendingKeys }) => ({ sendingKeys: [...sendingKeys, recordKey] }));
  const outcome = await sendNextStep(record).catch(() => 'retryLater' as const);
  if (useRecordStore.getState().account !== account) {
    return;
  }

  useRecordStore.setState(({ sendingKeys }) => ({
    sendingKeys: sendingKeys.filter((key) => key !== recordKey),
  }));
  if (outcome === 'retryLater') {
    const failureCount = failureCounts.get(recordKey) ?? 0;
    failureCounts.set(recordKey, failureCount + 1);
    scheduleRecord(
      recordKey,
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
  } else {
    failureCounts.delete(recordKey);
  }
  sendDueRecords();
}

export function sendDueRecords(): void {
  if (!useConnectionStore.getState().isConnected) {
    return;
  }
  const { records, sendingKeys } = useRecordStore.getState();
  const seenOrderingKeys = new Set<string>();
  for (const record of records.filter((item) => !item.refusal && findNextStep(item))) {
    const recordKey = getRecordKey(record);
    const orderingKey = getOrderingKey(record);
    const isDue = !timers.has(recordKey) && !sendingKeys.includes(recordKey);
    if (isDue && !seenOrderingKeys.has(orderingKey)) {
      void sendRecord(record);
    }
    seenOrderingKeys.add(orderingKey);
  }
}

/** Sends the record after `delayMs`, in place of any earlier schedule. */
export function scheduleRecord(recordKey: string, delayMs: number): void {
  clearTimer(recordKey);
  const timer = setTimeout(() => {
    clearTimer(recordKey);
    sendDueRecords();
  }, delayMs);
  timers.set(recordKey, timer);
}

export function resetSchedule(): void {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
  failureCounts.clear();
}

/** Sends everything that waits, without the rest of its backoff. */
export function flushOfflineQueue(): void {
  resetSchedule();
  sendDueRecords();
}
