import { setApiLevel, setAppState } from '../../__tests__/doubles/installNativeDoubles';

import fs from 'node:fs';

import { appDirectory } from '../../__tests__/doubles/deviceDirectories';
import { createDeferred, flushPromises } from '../../__tests__/doubles/pendingWork';
import {
  activeHeadlessTaskIds,
  notifeeApi,
  startHeadlessTask,
} from '../../__tests__/doubles/systemModules';
import exhaustedUsage from '../__fixtures__/foreground-service.json';
import { createForegroundService } from '../foregroundService';

const HOUR_MS = 60 * 60 * 1000;
const PROGRESS = {
  channelName: 'Sync progress',
  title: 'Syncing',
  body: '1 of 4 files',
  fraction: 0.25,
  stopLabel: 'Stop',
};

let service;

function storeExhaustedUsage(periodAgeHours) {
  fs.writeFileSync(`${appDirectory}/foreground-service.json`, JSON.stringify(exhaustedUsage));
  jest.setSystemTime(exhaustedUsage.periodStartedAt + periodAgeHours * HOUR_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('background');
  service = createForegroundService();
});

afterEach(() => jest.useRealTimers());

test('starts a dataSync service with a progress bar and a Stop action', async () => {
  expect(await service.showProgress(PROGRESS)).toBe(true);

  expect(notifeeApi.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1],
    progress: { max: 100, current: 25 },
    actions: [{ title: 'Stop' }],
  });
});

test('an unknown fraction shows an indeterminate bar', async () => {
  await service.showProgress({ ...PROGRESS, fraction: null });

  expect(notifeeApi.displayNotification.mock.lastCall[0].android.progress.indeterminate).toBe(true);
});

test('a service that Android refused is reported and never stopped', async () => {
  notifeeApi.displayNotification.mockRejectedValueOnce(
    new Error('ForegroundServiceStartNotAllowedException'),
  );

  expect(await service.showProgress(PROGRESS)).toBe(false);
  await service.hideProgress();

  expect(notifeeApi.stopForegroundService).not.toHaveBeenCalled();
});

test('a stop waits for a pending start', async () => {
  const display = createDeferred();
  notifeeApi.displayNotification.mockReturnValueOnce(display.promise);

  const calls = Promise.all([service.showProgress(PROGRESS), service.hideProgress()]);
  await flushPromises();
  expect(notifeeApi.stopForegroundService).not.toHaveBeenCalled();

  display.resolve();
  await calls;
  expect(notifeeApi.stopForegroundService).toHaveBeenCalledTimes(1);
});

test("the service's headless task lasts until the stop", async () => {
  await service.showProgress(PROGRESS);
  startHeadlessTask('app.notifee.foreground-service-headless-task');
  await flushPromises();
  expect(activeHeadlessTaskIds.size).toBe(1);

  await service.hideProgress();
  await flushPromises();

  expect(activeHeadlessTaskIds.size).toBe(0);
});

test('the service stops before two processes together reach six hours', async () => {
  await service.showProgress(PROGRESS);
  await jest.advanceTimersByTimeAsync(3 * HOUR_MS);
  await service.hideProgress();
  const nextService = createForegroundService();
  await nextService.showProgress(PROGRESS);

  await jest.advanceTimersByTimeAsync(2.9 * HOUR_MS);

  expect(notifeeApi.stopForegroundService).toHaveBeenCalledTimes(2);
  expect(await nextService.showProgress(PROGRESS)).toBe(false);
});

test('the time of a service whose process was killed counts towards the limit', async () => {
  await service.showProgress(PROGRESS);
  await jest.advanceTimersByTimeAsync(3 * HOUR_MS);
  const killedAt = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(killedAt);
  await createForegroundService().showProgress(PROGRESS);

  await jest.advanceTimersByTimeAsync(2.9 * HOUR_MS);

  expect(notifeeApi.stopForegroundService).toHaveBeenCalledTimes(1);
});

test.each([
  { apiLevel: 35, appState: 'background', periodAgeHours: 7, isStarted: false },
  { apiLevel: 35, appState: 'background', periodAgeHours: 25, isStarted: true },
  { apiLevel: 35, appState: 'active', periodAgeHours: 7, isStarted: true },
  { apiLevel: 34, appState: 'background', periodAgeHours: 7, isStarted: true },
])(
  'with an exhausted version 1 record: %j',
  async ({ apiLevel, appState, periodAgeHours, isStarted }) => {
    storeExhaustedUsage(periodAgeHours);
    setApiLevel(apiLevel);
    setAppState(appState);

    expect(await service.showProgress(PROGRESS)).toBe(isStarted);
  },
);
