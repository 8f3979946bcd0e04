import { setImmediate } from 'node:timers/promises';

/** Resolves after every promise callback that is already queued, with fake timers too. */
export function flushPromises() {
  return setImmediate();
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
