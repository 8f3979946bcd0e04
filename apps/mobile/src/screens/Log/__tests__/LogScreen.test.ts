import { ForbiddenError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import {
  flushTimers,
  longPressButton,
  pressButton,
  pressControl,
} from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { createTestApp, renderApp, runSync } from '../../../__tests__/support/testApp';

let app;
let pair;

beforeEach(async () => {
  app = await createTestApp();
  pair = await addCameraPair(app);
});

async function openLog() {
  await renderApp(app);
  await longPressButton('Camera');
  await pressButton('View log');
}

async function runSyncWithOneFailure() {
  app.driveStore.failNext(new ForbiddenError('Upload refused'), { method: 'upload' });
  await runSync(app, pair);
}

test('the log of a pair that never synced is empty', async () => {
  await openLog();

  expect(screen.getByRole('heading', { name: 'Nothing logged yet' })).toBeOnTheScreen();
});

test('entries are grouped by run, newest first', async () => {
  await runSync(app, pair);
  jest.setSystemTime(new Date(2027, 0, 11, 9, 5));
  app.fileSystem.files.writeFile(`${pair.localUri}/IMG_4.jpg`, 'photo 4');
  await runSync(app, pair);

  await openLog();

  const texts = screen.getAllByText(/day, |^IMG_[14]/).map(({ props }) => props.children);
  expect(texts).toEqual(['Today, 09:05', 'IMG_4.jpg', 'Yesterday, 14:32', 'IMG_1.jpg']);
});

test('a run that ends while the log is open adds its entries', async () => {
  await openLog();

  await runSync(app, pair);

  expect(screen.getByText('Success · Manual')).toBeOnTheScreen();
  expect(screen.getAllByText('Uploaded · 7 B')).toHaveLength(3);
});

test('Pair Detail shows the entries of a run that is still in progress', async () => {
  app.driveStore.hooks.beforeCall = ({ name }) => name === 'IMG_3.jpg' && new Promise(() => {});
  await renderApp(app);
  await pressButton('Camera');
  app.driveStore.faults.latencyMs = 1000;

  await pressButton('Sync now');
  await flushTimers(20_000);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  expect(screen.getAllByText('Uploaded · 7 B')).toHaveLength(2);
});

test('"Errors only" hides every other entry', async () => {
  await runSyncWithOneFailure();
  await openLog();

  await pressControl('radio', 'Errors only');

  expect(screen.getByRole('radio', { name: 'Errors only' })).toBeChecked();
  expect(screen.getByText(/^Drive refused access/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Uploaded/)).not.toBeOnTheScreen();
});

test('a log without errors offers to show all entries again', async () => {
  await runSync(app, pair);
  await openLog();
  await pressControl('radio', 'Errors only');
  expect(screen.getByRole('heading', { name: 'No errors' })).toBeOnTheScreen();

  await pressButton('Show all');

  expect(screen.getAllByText(/^Uploaded/)).toHaveLength(3);
});

test('a run that failed as a whole is logged with its cause', async () => {
  app.networkMonitor.setStatus('offline');
  await runSync(app, pair);

  await openLog();

  expect(screen.getByText('Failed · Manual')).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('Fix opens the files that are still failing', async () => {
  await runSyncWithOneFailure();
  await openLog();

  await pressButton('Fix');

  expect(screen.getByRole('heading', { name: 'Unsynced files' })).toBeOnTheScreen();
});

test('a log of 10,000 entries mounts only the rows near the viewport', async () => {
  await runSync(app, pair);
  const [entry] = await app.services.pairs.readLog(pair.id);
  const entries = Array.from({ length: 10_000 }, (_, id) => ({ ...entry, id }));
  jest.spyOn(app.services.pairs, 'readLog').mockResolvedValue(entries);

  await openLog();

  const rowCount = screen.getAllByText(/^Uploaded/).length;
  expect(rowCount).toBeGreaterThan(3);
  expect(rowCount).toBeLessThan(50);
});
