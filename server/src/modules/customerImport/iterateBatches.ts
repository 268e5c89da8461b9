import { setImmediate } from 'node:timers/promises';

/** One statement for a batch stays below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

/** Lets the event loop serve other requests between batches. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
    await setImmediate();
  }
}
