export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejection affects only its caller. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

const TIME_SLICE_MS = 30;
const ITEMS_PER_DEADLINE_CHECK = 64;

/** Time spent in loops since the last yield. It is shared, so that consecutive short loops yield too. */
let busyMs = 0;

/**
 * Calls `visitItem` for each item and yields to the event loop every `TIME_SLICE_MS`, so that a long
 * loop delays neither a clap nor an LTC refill. `onProgress` receives the completed fraction.
 */
export async function forEachInTimeSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let sliceStartMs = Date.now() - busyMs;
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index], index);
    if (index % ITEMS_PER_DEADLINE_CHECK === 0 && Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(index / items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  busyMs = Math.max(0, Date.now() - sliceStartMs);
}
