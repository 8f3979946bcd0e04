import { createFakeDependencies } from '@pairfold/dev/fakes/createFakeDependencies';
import { screen } from '@testing-library/react-native';

import { createAppServices } from '../services/createAppServices';
import { actAndFlush, pressButton, pressControl } from './support/interactions';
import { addCameraPair } from './support/scenarios';
import { createTestApp, renderApp } from './support/testApp';

test('shows the splash screen until the services are initialised', async () => {
  const fakes = createFakeDependencies();
  let resumeReads;
  const pendingRead = new Promise((resolve) => (resumeReads = resolve));
  fakes.fileSystem.hooks.beforeCall = () => pendingRead;
  await renderApp({ services: createAppServices(fakes) });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await actAndFlush(resumeReads);

  expect(screen.getByRole('button', { name: 'Choose account' })).toBeOnTheScreen();
});

test('Retry starts the app once an unreadable configuration can be read', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  app.fileSystem.faults.unreadablePaths = [`${app.appDirectory}/configuration.json`];
  await renderApp({ services: createAppServices(app) });
  expect(screen.getByRole('heading', { name: 'Pairfold couldn’t start' })).toBeOnTheScreen();

  app.fileSystem.faults.unreadablePaths = [];
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('asks for an update when a later release wrote the configuration', async () => {
  const fakes = createFakeDependencies();
  const configuration = JSON.stringify({ version: 2, state: {} });
  fakes.fileSystem.files.writeFile(`${fakes.appDirectory}/configuration.json`, configuration);

  await renderApp({ services: createAppServices(fakes) });

  expect(screen.getByRole('heading', { name: 'Update Pairfold' })).toBeOnTheScreen();
});

test('Retry mounts the screens again after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await createTestApp();
  const failingCall = jest.spyOn(app.services.settings, 'isAutoSyncOverdue');
  failingCall.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp(app);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  failingCall.mockRestore();
  consoleError.mockRestore();
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});

test.each(['Activity', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderApp(await createTestApp());

  await pressControl('tab', name);

  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
