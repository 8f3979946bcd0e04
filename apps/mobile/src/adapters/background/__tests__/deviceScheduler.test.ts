import '../../__tests__/doubles/installNativeDoubles';

import { DeviceEventEmitter } from 'react-native';

import { createDeferred, flushPromises } from '../../__tests__/doubles/pendingWork';
import {
  activeHeadlessTaskIds,
  backgroundFetch,
  startHeadlessTask,
} from '../../__tests__/doubles/systemModules';
import { createDeviceScheduler } from '../deviceScheduler';

const PERIODIC_TASK_ID = 'react-native-background-fetch';
const NO_CONSTRAINTS = { requiresUnmeteredNetwork: false, requiresCharging: false };

const handler = jest.fn();
const scheduler = createDeviceScheduler();
scheduler.setTaskHandler(handler);
const configureCountAtLoad = backgroundFetch.configure.mock.calls.length;

function emitHeadlessEvent(event) {
  startHeadlessTask('BackgroundFetch', event);
}

function emitActivityEvent(event) {
  DeviceEventEmitter.emit('fetch', event);
}

function startJob(taskId, emitEvent = emitHeadlessEvent) {
  const completion = createDeferred();
  handler.mockReturnValueOnce(completion.promise);
  emitEvent({ taskId, timeout: false });
  return {
    timeoutSignal: handler.mock.lastCall[0],
    completeHandler() {
      completion.resolve();
      return flushPromises();
    },
  };
}

async function scheduleSingleTask(delayMs) {
  await scheduler.scheduleSingleTask(delayMs, NO_CONSTRAINTS);
  return backgroundFetch.scheduleTask.mock.lastCall[0];
}

test('loading does not call configure, which would end the job that started the process', () => {
  expect(configureCountAtLoad).toBe(0);
});

test('the periodic task has its constraints and survives a reboot and a swipe', async () => {
  const constraints = { requiresUnmeteredNetwork: true, requiresCharging: true };

  await scheduler.schedulePeriodicTask(30, constraints);

  expect(backgroundFetch.configure).toHaveBeenCalledWith({
    minimumFetchInterval: 30,
    requiredNetworkType: 2,
    requiresCharging: true,
    startOnBoot: true,
    stopOnTerminate: false,
    enableHeadless: true,
  });
});

describe.each([
  ['without an activity', emitHeadlessEvent],
  ['with an activity', emitActivityEvent],
])('%s', (_description, emitEvent) => {
  beforeEach(() => scheduler.schedulePeriodicTask(15, NO_CONSTRAINTS));

  test('a job finishes when its handler settles', async () => {
    const job = startJob(PERIODIC_TASK_ID, emitEvent);

    await job.completeHandler();

    expect(backgroundFetch.finish.mock.calls).toEqual([[PERIODIC_TASK_ID]]);
  });

  test('a timeout aborts the signal and lets the handler save its progress', () => {
    const job = startJob(PERIODIC_TASK_ID, emitEvent);

    emitEvent({ taskId: PERIODIC_TASK_ID, timeout: true });

    expect(job.timeoutSignal.aborted).toBe(true);
    expect(handler).toHaveBeenCalledTimes(1);
    expect(backgroundFetch.finish).not.toHaveBeenCalled();
  });
});

test('a timeout without a running handler finishes the job', () => {
  emitHeadlessEvent({ taskId: 'unknown', timeout: true });

  expect(backgroundFetch.finish).toHaveBeenCalledWith('unknown');
});

test('a single task schedules its successor under another ID', async () => {
  const { taskId } = await scheduleSingleTask(60_000);
  const job = startJob(taskId);

  const successor = await scheduleSingleTask(60_000);
  await job.completeHandler();

  expect(successor.taskId).not.toBe(taskId);
  expect(backgroundFetch.finish.mock.calls).toEqual([[taskId]]);
});

test('a late handler does not finish a newer job with the same ID', async () => {
  const firstJob = startJob(PERIODIC_TASK_ID);
  startJob(PERIODIC_TASK_ID);

  await firstJob.completeHandler();

  expect(backgroundFetch.finish).not.toHaveBeenCalled();
});

test('rescheduling aborts the signal of the job that it ends', async () => {
  const job = startJob(PERIODIC_TASK_ID);

  await scheduler.schedulePeriodicTask(15, NO_CONSTRAINTS);

  expect(job.timeoutSignal.aborted).toBe(true);
});

test('a delay that the library would drop is raised to five seconds', async () => {
  expect(await scheduleSingleTask(0)).toMatchObject({ delay: 5000 });
});

test('cancelTasks stops the single tasks as well as the periodic one', async () => {
  const { taskId } = await scheduleSingleTask(60_000);

  await scheduler.cancelTasks();

  expect(backgroundFetch.stop).toHaveBeenCalledWith(PERIODIC_TASK_ID);
  expect(backgroundFetch.stop).toHaveBeenCalledWith(taskId);
});

test('a headless task stays active until the last of two overlapping tasks settles', async () => {
  const longTask = createDeferred();
  const longRun = scheduler.runWithWakeLock(() => longTask.promise);

  await scheduler.runWithWakeLock(flushPromises);
  expect(activeHeadlessTaskIds.size).toBe(1);

  longTask.resolve();
  await longRun;
  expect(activeHeadlessTaskIds.size).toBe(0);
});

test('a rejected task releases its wake lock', async () => {
  const run = scheduler.runWithWakeLock(() => Promise.reject(new Error('task failed')));

  await expect(run).rejects.toThrow('task failed');
  expect(activeHeadlessTaskIds.size).toBe(0);
});
