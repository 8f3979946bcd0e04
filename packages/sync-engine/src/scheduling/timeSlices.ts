import { waitForDelay } from './cancellation';

const SLICE_DURATION_MS = 10;
const STEPS_PER_CLOCK_READ = 64;

/** A synchronous computation that yields wherever it may be interrupted. */
export type Sliced<Result = void> = Generator<void, Result, void>;

/** The engine shares the UI's thread, so long computations return to the event loop regularly. */
export async function runInSlices<Result>(computation: Sliced<Result>): Promise<Result> {
  let sliceStartedAt = Date.now();
  for (let stepCount = 1; ; stepCount += 1) {
    const step = computation.next();
    if (step.done) {
      return step.value;
    }
    if (stepCount % STEPS_PER_CLOCK_READ === 0 && Date.now() - sliceStartedAt > SLICE_DURATION_MS) {
      await waitForDelay(0);
      sliceStartedAt = Date.now();
    }
  }
}

export function* visitEach<Item>(items: Iterable<Item>, visitItem: (item: Item) => void): Sliced {
  for (const item of items) {
    visitItem(item);
    yield;
  }
}

export function forEachInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  return runInSlices(visitEach(items, visitItem));
}
