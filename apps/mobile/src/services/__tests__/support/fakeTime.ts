const STEP_MS = 50;
const TIMEOUT_MS = 10 * 60_000;

export const MS_PER_MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** Advances the fake timers until `isDone` returns true. */
export async function waitUntil(isDone) {
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; !isDone(); elapsedMs += STEP_MS) {
    if (elapsedMs >= TIMEOUT_MS) {
      throw new Error(`Condition is still false after ${TIMEOUT_MS} ms of fake time`);
    }
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }
}

/** Advances the fake timers until `promise` settles, and returns it. */
export async function waitForResult(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await waitUntil(() => isSettled);
  return promise;
}

/** Moves the clock without firing timers, as happens while the process is dead or frozen. */
export function shiftClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
