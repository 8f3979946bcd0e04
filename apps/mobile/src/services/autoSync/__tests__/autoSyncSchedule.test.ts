import { MS_PER_DAY } from '@pairfold/domain';

import { MS_PER_MINUTE, shiftClock, waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  createApp,
  enableAutoSync,
  restartApp,
  runNextAutoSync,
} from '../../__tests__/support/serviceFixture';

async function createScheduledApp() {
  const app = await createApp();
  await addPair(app);
  await waitForResult(enableAutoSync(app));
  return app;
}

test('the periodic task follows the interval and the constraints', async () => {
  const app = await createScheduledApp();

  await enableAutoSync(app, { intervalMinutes: 180, wifiOnly: false, chargingOnly: true });

  expect(app.backgroundScheduler.periodicTask).toEqual({
    intervalMinutes: 180,
    constraints: { requiresUnmeteredNetwork: false, requiresCharging: true },
  });
});

test('turning Auto Sync off cancels the task', async () => {
  const app = await createScheduledApp();

  await app.services.settings.updateSettings({ autoSync: false });

  expect(app.backgroundScheduler.periodicTask).toBeNull();
});

test('a launch after a force stop registers the task again', async () => {
  const app = await createScheduledApp();
  app.backgroundScheduler.periodicTask = null;

  await restartApp(app);

  expect(app.backgroundScheduler.periodicTask).toMatchObject({ intervalMinutes: 15 });
});

test('a launch does not postpone the next cycle', async () => {
  const app = await createScheduledApp();
  await runNextAutoSync(app);
  shiftClock(5 * MS_PER_MINUTE);

  await restartApp(app);

  expect(app.backgroundScheduler.singleTask.delayMs).toBe(10 * MS_PER_MINUTE);
});

test('a failed registration is repeated on the next return to the foreground', async () => {
  const app = await createApp();
  jest.spyOn(app.backgroundScheduler, 'schedulePeriodicTask').mockRejectedValueOnce(new Error());
  await enableAutoSync(app);

  app.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.backgroundScheduler.periodicTask).toMatchObject({ intervalMinutes: 15 });
});

test('Auto Sync is overdue after a day without a completed cycle', async () => {
  const app = await createScheduledApp();
  expect(app.services.settings.isAutoSyncOverdue()).toBe(false);

  shiftClock(MS_PER_DAY + 1);
  await restartApp(app);
  expect(app.services.settings.isAutoSyncOverdue()).toBe(true);

  await runNextAutoSync(app);
  expect(app.services.settings.isAutoSyncOverdue()).toBe(false);
});

test('the time during which Auto Sync was off does not count as overdue', async () => {
  const app = await createScheduledApp();
  await runNextAutoSync(app);
  await app.services.settings.updateSettings({ autoSync: false });
  shiftClock(7 * MS_PER_DAY);

  await enableAutoSync(app);

  expect(app.services.settings.isAutoSyncOverdue()).toBe(false);
});
