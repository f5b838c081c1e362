import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export function waitUntil<Value>(readValue: () => Value | Promise<Value>) {
  return vi.waitUntil(readValue, WAIT_OPTIONS);
}
