import { describe, expect, it } from 'vitest';
import { flatMapInBatches } from './batches';

const ITEMS = Array.from({ length: 1050 }, (_, index) => index);

describe('flatMapInBatches', () => {
  it('keeps every result, in order', async () => {
    expect(await flatMapInBatches(ITEMS, (item) => [item])).toEqual(ITEMS);
  });

  it('lets a queued callback run before the last item', async () => {
    let hasCallbackRun = false;
    setImmediate(() => (hasCallbackRun = true));

    expect((await flatMapInBatches(ITEMS, () => hasCallbackRun)).at(-1)).toBe(true);
  });
});
