import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { ForbiddenError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { flushTimers, pressButton, pressControl } from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { addPair, createTestApp, renderApp, runSync } from '../../../__tests__/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openActivity() {
  await renderApp(app);
  await pressControl('tab', 'Activity');
}

async function syncOnDay(pair, dayOfMonth, { uploadedBytes, downloadedBytes }) {
  jest.setSystemTime(new Date(2027, 0, dayOfMonth, 12));
  const localPath = `${pair.localUri}/local ${dayOfMonth}`;
  const remotePath = `Notes/remote ${dayOfMonth}`;
  app.fileSystem.files.writeFile(localPath, generateContent(uploadedBytes, localPath));
  app.driveStore.files.writeFile(remotePath, generateContent(downloadedBytes, remotePath));
  await runSync(app, pair);
}

test('without runs, leads to the Folders tab', async () => {
  await openActivity();
  expect(screen.getByRole('heading', { name: 'No activity yet' })).toBeOnTheScreen();

  await pressButton('Go to Folders');

  expect(screen.getByRole('tab', { name: 'Folders' })).toBeSelected();
});

test('the chart has seven bars, each with the bytes of its day', async () => {
  await syncOnDay(await addPair(app), 9, { uploadedBytes: 3e6, downloadedBytes: 1e6 });
  jest.setSystemTime(new Date(2027, 0, 10));

  await openActivity();

  const bars = screen.getAllByRole('img', { name: /uploaded/ });
  expect(bars).toHaveLength(7);
  expect(bars[5]).toHaveAccessibleName('Yesterday: 3 MB uploaded, 1 MB downloaded');
  expect(bars[6]).toHaveAccessibleName('Today: 0 B uploaded, 0 B downloaded');
});

test('the totals cover only the last seven days', async () => {
  const pair = await addPair(app);
  for (const dayOfMonth of [3, 4, 10]) {
    await syncOnDay(pair, dayOfMonth, { uploadedBytes: 3e6, downloadedBytes: 1e6 });
  }

  await openActivity();

  expect(screen.getByLabelText('Uploaded: 6 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Downloaded: 2 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Files: 4')).toBeOnTheScreen();
});

test('the title of a day advances at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  await addCameraPair(app, { isSynced: true });
  await openActivity();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();

  await flushTimers(120_000);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a run that ends while the tab is open appears with its counts', async () => {
  const pair = await addCameraPair(app);
  app.driveStore.failNext(new ForbiddenError('Upload refused'), { method: 'upload' });
  await openActivity();

  await runSync(app, pair);

  expect(screen.getByRole('button', { name: '2 uploaded · 1 failed · Manual' })).toBeOnTheScreen();
});

test('the uneventful runs of all pairs collapse into one row', async () => {
  const cameraPair = await addCameraPair(app, { isSynced: true });
  await runSync(app, cameraPair);
  await runSync(app, cameraPair);
  await addPair(app, { isSynced: true });

  await openActivity();

  expect(screen.getByText('3 syncs found nothing new · last at 14:32')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Camera|Notes/ })).toHaveLength(1);
});

test('repeated failures of one pair collapse into one row that names the cause', async () => {
  const pair = await addCameraPair(app);
  app.networkMonitor.setStatus('offline');
  await runSync(app, pair);
  await runSync(app, pair);

  await openActivity();

  expect(screen.getByRole('button', { name: 'No connection · 2 times' })).toBeOnTheScreen();
});

test('a run opens only its own log entries', async () => {
  const pair = await addCameraPair(app, { isSynced: true });
  app.fileSystem.files.writeFile(`${pair.localUri}/IMG_4.jpg`, 'photo 4');
  await runSync(app, pair);
  await openActivity();

  await pressButton('1 uploaded · Manual');

  expect(screen.getByText('IMG_4.jpg')).toBeOnTheScreen();
  expect(screen.queryByText('IMG_1.jpg')).not.toBeOnTheScreen();
});
