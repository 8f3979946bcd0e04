import { createStore } from 'zustand/vanilla';

import { createProgressTracker, INITIAL_PROGRESS } from '../progressTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTracker() {
  const store = createStore(() => ({ progressByPairId: {}, overallProgress: null }));
  return { store, tracker: createProgressTracker(store) };
}

function createProgress(transferredBytes, completedFileCount = 0) {
  const totals = { totalFileCount: 10, totalBytes: 100_000 };
  return {
    ...INITIAL_PROGRESS,
    ...totals,
    phase: 'transferring',
    transferredBytes,
    completedFileCount,
  };
}

test('the store changes at most four times a second, and ends with the latest value', () => {
  const { store, tracker } = createTracker();
  const listener = jest.fn();
  store.subscribe(listener);

  for (let byteCount = 1; byteCount < 1000; byteCount += 1) {
    tracker.updatePair('a', createProgress(byteCount));
    jest.advanceTimersByTime(1);
  }
  expect(listener).toHaveBeenCalledTimes(4);

  jest.advanceTimersByTime(1);
  expect(store.getState().progressByPairId.a.transferredBytes).toBe(999);
});

test('an unchanged pair keeps its progress object', () => {
  const { store, tracker } = createTracker();
  tracker.updatePair('a', createProgress(1));
  const progress = store.getState().progressByPairId.a;

  tracker.updatePair('b', createProgress(2));
  jest.advanceTimersByTime(250);

  expect(Object.keys(store.getState().progressByPairId)).toEqual(['a', 'b']);
  expect(store.getState().progressByPairId.a).toBe(progress);
});

test('speed and remaining time exclude the offset of a resumed transfer', () => {
  const { store, tracker } = createTracker();

  for (const transferredBytes of [0, 50_000, 51_000, 52_000]) {
    tracker.updatePair('a', createProgress(transferredBytes));
    jest.advanceTimersByTime(1000);
  }

  expect(store.getState().overallProgress).toMatchObject({
    bytesPerSecond: 1000,
    remainingSeconds: 48,
  });
});

test('the speed covers only the last ten seconds', () => {
  const { store, tracker } = createTracker();
  tracker.updatePair('a', createProgress(1));

  for (let second = 1; second <= 12; second += 1) {
    jest.advanceTimersByTime(1000);
    tracker.updatePair('a', createProgress(50_000 + second * 100));
  }

  expect(store.getState().overallProgress.bytesPerSecond).toBe(100);
});

test('a finished pair contributes only what it transferred to the totals', () => {
  const { store, tracker } = createTracker();
  tracker.updatePair('a', createProgress(30_000, 3));
  tracker.finishPair('a');

  tracker.updatePair('b', createProgress(10_000, 1));
  jest.advanceTimersByTime(250);

  expect(store.getState().overallProgress).toMatchObject({
    completedFileCount: 4,
    totalFileCount: 13,
    transferredBytes: 40_000,
    totalBytes: 130_000,
  });
});

test('no throttled update follows resetProgress', () => {
  const { store, tracker } = createTracker();
  tracker.updatePair('a', createProgress(1));
  tracker.finishPair('a');

  tracker.resetProgress();
  jest.advanceTimersByTime(1000);

  expect(store.getState()).toEqual({ progressByPairId: {}, overallProgress: null });
});
