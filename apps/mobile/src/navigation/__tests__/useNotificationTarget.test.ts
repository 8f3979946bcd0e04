import { screen } from '@testing-library/react-native';

import {
  actAndFlush,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../../__tests__/support/interactions';
import {
  addCameraPair,
  addConflictingPair,
  addPairWithHeldDeletions,
} from '../../__tests__/support/scenarios';
import { createTestApp, renderApp } from '../../__tests__/support/testApp';
import { createAppServices } from '../../services/createAppServices';

async function createAppWithConflictAlert() {
  const app = await createTestApp();
  await addConflictingPair(app);
  await app.services.settings.updateSettings({ autoSync: true });
  await actAndFlush(() => app.backgroundScheduler.triggerTask());
  return app;
}

async function pressNotification({ notifier }, target) {
  await notifier.showAlert({ id: 'alert', channelName: '', title: '', body: '', target });
  await actAndFlush(() => notifier.pressAlert('alert'));
}

test('a conflict notification opens the Conflict sheet', async () => {
  const app = await createAppWithConflictAlert();
  await renderApp(app);

  await actAndFlush(() => app.notifier.pressAlert(app.notifier.visibleAlerts[0].id));

  expect(screen.getByRole('heading', { name: 'Changed in both places' })).toBeOnTheScreen();
});

test('a conflict notification opens the Conflict sheet from a cold start', async () => {
  const app = await createAppWithConflictAlert();
  app.notifier.launchTarget = app.notifier.visibleAlerts[0].target;

  await renderApp({ services: createAppServices(app) });

  expect(screen.getByRole('heading', { name: 'Changed in both places' })).toBeOnTheScreen();
});

test('a screen opened from a cold start has the pair list behind it', async () => {
  const app = await createTestApp();
  const pair = await addPairWithHeldDeletions(app);
  app.notifier.launchTarget = { screen: 'deletion_review', pairId: pair.id };
  await renderApp({ services: createAppServices(app) });
  expect(screen.getByRole('heading', { name: 'Review deletions' })).toBeOnTheScreen();

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});

test('a notification about a removed pair opens the pair list', async () => {
  const app = await createTestApp();
  await renderApp(app);
  await pressControl('tab', 'Settings');

  await pressNotification(app, { screen: 'pair_detail', pairId: 'removed-pair' });

  expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});

test('a notification pressed while signed out opens its pair after sign-in', async () => {
  const app = await createTestApp();
  const pair = await addCameraPair(app);
  await app.services.account.signOut();
  await renderApp(app);
  await pressNotification(app, { screen: 'pair_detail', pairId: pair.id });

  await pressButton('Choose account');

  expect(screen.getByRole('heading', { name: 'Camera' })).toBeOnTheScreen();
});
