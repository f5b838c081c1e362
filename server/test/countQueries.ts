import pg from 'pg';
import { expect, vi } from 'vitest';

/** Counts the application's prepared statements. pg-boss polls in the background with unnamed ones. */
export async function countQueries(operation: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await operation();
    const queryCount = querySpy.mock.calls.filter(
      ([query]) => typeof query === 'object' && 'name' in query,
    ).length;
    expect(queryCount).toBeGreaterThan(0);
    return queryCount;
  } finally {
    querySpy.mockRestore();
  }
}
