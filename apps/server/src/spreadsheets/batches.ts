import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Like `Array.map`, but the event loop serves other requests between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    results.push(mapItem(item, index));
  }
  return results;
}
