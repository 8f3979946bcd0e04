import { screen } from '@testing-library/react-native';

import {
  actAndFlush,
  flushTimers,
  pressButton,
  pressControl,
} from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { createTestApp, renderApp } from '../../../__tests__/support/testApp';
import { createAppServices } from '../../../services/createAppServices';

const OVERDUE_NOTICE = 'Auto Sync has not completed for a day';

async function renderWithPair({ settings = {}, prepareFakes } = {}) {
  const app = await createTestApp({ prepareFakes });
  await addCameraPair(app);
  await app.services.settings.updateSettings(settings);
  await renderApp(app);
  return app;
}

describe('switch', () => {
  test.each([
    [{ intervalMinutes: 60 }, 'Every hour · Wi-Fi only'],
    [{ intervalMinutes: 15, wifiOnly: false }, 'Every 15 minutes'],
    [{ intervalMinutes: 180, chargingOnly: true }, 'Every 3 hours · Wi-Fi only · While charging'],
  ])('describes the settings %j as "%s"', async (settings, expectedText) => {
    await renderWithPair({ settings });

    await pressControl('switch', 'Auto Sync');

    expect(screen.getByRole('switch', { name: expectedText })).toBeChecked();
  });

  test('stays off and reports the failure when the setting cannot be saved', async () => {
    const app = await renderWithPair();
    app.fileSystem.faults.noSpace = true;

    await pressControl('switch', 'Auto Sync');

    expect(screen.getByRole('switch', { name: 'Auto Sync' })).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('offer', () => {
  test('is absent before the first pair', async () => {
    await renderApp(await createTestApp());

    expect(screen.queryByRole('button', { name: 'Turn on' })).not.toBeOnTheScreen();
  });

  test('turns Auto Sync on', async () => {
    await renderWithPair();

    await pressButton('Turn on');

    expect(screen.getByRole('switch', { name: 'Auto Sync' })).toBeChecked();
    expect(screen.queryByRole('button', { name: 'No thanks' })).not.toBeOnTheScreen();
  });

  test('continues with the battery restriction until it is lifted', async () => {
    const app = await renderWithPair({
      prepareFakes: ({ backgroundScheduler }) => (backgroundScheduler.hasBatteryRestriction = true),
    });
    await pressButton('Turn on');

    await pressButton('Open settings');

    expect(app.backgroundScheduler.hasBatteryRestriction).toBe(false);
    expect(screen.queryByRole('button', { name: 'No thanks' })).not.toBeOnTheScreen();
  });

  test('reports battery settings that cannot be opened', async () => {
    await renderWithPair({
      settings: { autoSync: true },
      prepareFakes({ backgroundScheduler }) {
        backgroundScheduler.hasBatteryRestriction = true;
        backgroundScheduler.openBatterySettings = () => Promise.reject(new Error('No activity'));
      },
    });

    await pressButton('Open settings');

    expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderWithPair();

    await pressButton('No thanks');
    screen.unmount();
    await renderApp({ services: createAppServices(app) });

    expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn on' })).not.toBeOnTheScreen();
  });
});

describe('overdue notice', () => {
  async function renderAfterHours(hourCount) {
    const app = await renderWithPair({ settings: { autoSync: true } });
    await flushTimers(hourCount * 3_600_000);
    return app;
  }

  test('is absent during the first day', async () => {
    await renderAfterHours(23);

    expect(screen.queryByText(OVERDUE_NOTICE)).not.toBeOnTheScreen();
  });

  test('appears after a day, and leads to Help', async () => {
    await renderAfterHours(25);
    expect(screen.getByText(OVERDUE_NOTICE)).toBeOnTheScreen();

    await pressButton('Run sync check');

    expect(screen.getByRole('heading', { name: 'Help and sync check' })).toBeOnTheScreen();
  });

  test('disappears when Auto Sync completes', async () => {
    const app = await renderAfterHours(25);

    await actAndFlush(() => app.backgroundScheduler.triggerTask());

    expect(screen.queryByText(OVERDUE_NOTICE)).not.toBeOnTheScreen();
  });
});
