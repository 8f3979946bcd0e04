import { waitForDelay } from './cancellation';

const ITEMS_PER_EVENT_LOOP_TURN = 500;

/**
 * Processes `items` in order, `concurrency` at a time. After a rejection it starts no further item,
 * and rejects once the running ones have settled. Unlike `p-limit`, it creates no promise for an
 * item that is still waiting, which matters at 100,000 items.
 */
export async function forEachConcurrently<Item>(
  items: Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = items.entries();
  const errors: unknown[] = [];
  let eventLoopTurn = Promise.resolve();

  async function runWorker(): Promise<void> {
    for (const [index, item] of queue) {
      // Items that need no I/O would otherwise run as one uninterrupted chain of microtasks.
      if ((index + 1) % ITEMS_PER_EVENT_LOOP_TURN === 0) {
        eventLoopTurn = waitForDelay(0);
      }
      await eventLoopTurn;
      if (errors.length > 0) {
        return;
      }
      await processItem(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: Math.min(concurrency, items.length) }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
