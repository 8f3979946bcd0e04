import { defineScene } from '../defineScene';

defineScene('activity-empty', {
  runSteps: (app) => app.pressControl('tab', 'Activity'),
  expectedText: 'No activity yet',
});

defineScene('activity-chart-and-runs', {
  setUp: ({ sample }) => sample.createWeekOfHistory(),
  runSteps: (app) => app.pressControl('tab', 'Activity'),
  expectedText: 'files · kept for 30 days',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('activity-collapsed-runs', {
  setUp: async ({ sample, services, fakes, setMinutesAgo }) => {
    await sample.addLongNamedPair();
    for (const hoursAgo of [20, 6, 5, 4, 3, 2]) {
      await setMinutesAgo(hoursAgo * 60);
      fakes.networkMonitor.setStatus(hoursAgo > 3 ? 'unmetered' : 'offline');
      await services.sync.syncAll();
    }
  },
  runSteps: (app) => app.pressControl('tab', 'Activity'),
  expectedText: '3 syncs found nothing new',
  formats: ['default', 'small-es'],
});
