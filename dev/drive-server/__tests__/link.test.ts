import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Link, UNLIMITED_LINK } from '../link';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

test('concurrent transfers share the bandwidth of their direction', async () => {
  const link = new Link({
    ...UNLIMITED_LINK,
    uploadBitsPerSecond: 8000,
    downloadBitsPerSecond: 8000,
  });

  const endTimes = ['upload', 'upload', 'download'].map((direction) =>
    link
      .throttleBlocks(direction, [new Uint8Array(1000)], () => {})
      .next()
      .then(Date.now),
  );
  await vi.runAllTimersAsync();

  expect(await Promise.all(endTimes)).toEqual([1000, 2000, 1000]);
});

test('admits a burst of one second of writes, and then the sustained rate', () => {
  const link = new Link({ ...UNLIMITED_LINK, writesPerSecond: 4 });
  const countAdmittedWrites = () =>
    Array.from({ length: 10 }).filter(() => link.admitWrite()).length;

  expect(countAdmittedWrites()).toBe(4);
  vi.advanceTimersByTime(500);
  expect(countAdmittedWrites()).toBe(2);
});
