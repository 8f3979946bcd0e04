import { defineScene, type SceneDriver } from '../defineScene';

async function openHelp(app: SceneDriver): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.pressControl('button', 'Help and sync check');
}

defineScene('help-all-checks-pass', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: openHelp,
  expectedText: 'Everything is ready to sync',
  formats: ['default', 'zh'],
});

defineScene('help-checks-need-action', {
  setUp: ({ fakes }) => {
    fakes.storageAccess.isPermissionGranted = false;
    fakes.notifier.isPermissionGranted = false;
    fakes.backgroundScheduler.hasBatteryRestriction = true;
    fakes.networkMonitor.setStatus('metered');
  },
  runSteps: openHelp,
  expectedText: '5 checks need you',
  formats: ['default', 'small-es'],
});

defineScene('help-answer', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: async (app) => {
    await openHelp(app);
    await app.pressControl('button', 'What happens in a conflict?');
    await app.scrollToText('Share diagnostics');
  },
  expectedText: 'changed in both places',
});
