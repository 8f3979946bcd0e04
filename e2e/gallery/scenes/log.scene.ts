import { defineScene, type SceneDriver } from '../defineScene';

async function openLog(app: SceneDriver): Promise<void> {
  await app.longPressControl('button', 'Notes');
  await app.pressControl('button', 'View log');
}

async function openErrorLog(app: SceneDriver): Promise<void> {
  await openLog(app);
  await app.pressControl('radio', 'Errors only');
}

defineScene('log-empty', {
  setUp: ({ sample }) => sample.addPairs(),
  runSteps: openLog,
  expectedText: 'Nothing logged yet',
});

defineScene('log-grouped-by-run', {
  setUp: ({ sample }) => sample.createWeekOfHistory(),
  runSteps: openLog,
  expectedText: 'Trip plan.md',
  formats: ['default', 'small-es'],
});

defineScene('log-errors-only', {
  setUp: async ({ sample, services, fakes, domain, setMinutesAgo }) => {
    await setMinutesAgo(95);
    await sample.addPair('Documents/Notes', '/Notes', 'two_way_confirm');
    fakes.driveStore.failNext(new domain.ForbiddenError(''), { method: 'upload', count: 2 });
    await services.sync.syncAll();
    await setMinutesAgo(10);
    fakes.networkMonitor.setStatus('offline');
    await services.sync.syncAll();
  },
  runSteps: openErrorLog,
  expectedText: 'Drive refused access',
  formats: ['default', 'small-es'],
});

defineScene('log-no-errors', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: openErrorLog,
  expectedText: 'No errors',
});
