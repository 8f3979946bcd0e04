import { screen } from '@testing-library/react-native';

import { actAndFlush, flushTimers, pressButton } from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { createTestApp, renderApp } from '../../../__tests__/support/testApp';

async function renderSignedOutApp() {
  const app = await createTestApp({ isSignedIn: false });
  await renderApp(app);
  return app;
}

test.each([
  ['cancel', 'Sign-in cancelled'],
  ['approve_without_drive', 'Pairfold needs access to your drive'],
  ['fail', 'Couldn’t sign in'],
])('the consent response %s shows "%s" and allows another attempt', async (response, notice) => {
  const app = await renderSignedOutApp();
  app.oauthConsent.response = response;

  await pressButton('Choose account');

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose account' })).toBeEnabled();
});

test('a slow service shows progress, and counts as a cancellation after 20 s', async () => {
  const app = await renderSignedOutApp();
  app.authClient.delaysMs.exchangeDriveCode = 60_000;
  await pressButton('Choose account');
  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();

  await flushTimers(20_000);

  expect(screen.getByText('Sign-in cancelled')).toBeOnTheScreen();
});

test('asks to connect for as long as the device is offline', async () => {
  const app = await renderSignedOutApp();
  await actAndFlush(() => app.networkMonitor.setStatus('offline'));
  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose account' })).toBeDisabled();

  await actAndFlush(() => app.networkMonitor.setStatus('metered'));

  expect(screen.queryByText('Connect to sign in')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose account' })).toBeEnabled();
});

test('a refused refresh returns to the Account screen and keeps the pairs', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  await renderApp(app);

  await actAndFlush(() => app.authClient.setSignedInAccountId(null));
  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  await pressButton('Choose account');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});
