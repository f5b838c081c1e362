import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;

/**
 * As `items.flatMap(callback)`, but yields to the event loop after each batch, so that
 * a large file does not delay other requests.
 */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  callback: (item: Item) => Result | readonly Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    results.push(...items.slice(index, index + BATCH_SIZE).flatMap(callback));
    await setImmediate();
  }
  return results;
}
