import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { screen } from '@testing-library/react-native';

import { actAndFlush, pressButton } from '../../../__tests__/support/interactions';
import { addConflictingPair } from '../../../__tests__/support/scenarios';
import {
  addPair,
  createTestApp,
  getRuns,
  renderApp,
  runSync,
} from '../../../__tests__/support/testApp';

const LOCAL_FILES = { 'local.md': 'local' };

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openPreview() {
  await renderApp(app);
  await pressButton('Notes');
  await pressButton('Preview next sync');
}

test('shows a loading state until the plan is ready', async () => {
  await addPair(app);
  app.driveStore.faults.latencyMs = 60_000;

  await openPreview();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('explains that it waits for a run in progress', async () => {
  const pair = await addPair(app);
  app.driveStore.faults.latencyMs = 60_000;
  await actAndFlush(() => app.services.sync.syncPair(pair.id));

  await openPreview();

  expect(screen.getByText('The preview appears when this sync ends.')).toBeOnTheScreen();
});

test('lists the changes by kind with their sizes', async () => {
  await addPair(app, {
    localFiles: { 'a.jpg': generateContent(2e6, 'a'), 'b.jpg': generateContent(1e6, 'b') },
    remoteFiles: { 'c.pdf': generateContent(40e3, 'c') },
  });

  await openPreview();

  const texts = screen.getAllByText(/^To |items? ·/).map(({ props }) => props.children);
  expect(texts).toEqual(['To upload', '2 items · 3\u00A0MB', 'To download', '1 item · 40\u00A0kB']);
  expect(screen.getByLabelText('Upload: 3 MB')).toBeOnTheScreen();
  expect(screen.getByText('c.pdf')).toBeOnTheScreen();
});

test('lists conflicts and deletions before transfers', async () => {
  const pair = await addConflictingPair(app, { fileNames: ['Budget.txt'] });
  app.fileSystem.files.writeFile(`${pair.localUri}/old.md`, 'old');
  await runSync(app, pair);
  app.services.decisions.dismissConflicts();
  app.driveStore.files.trashPath('Notes/old.md');
  app.fileSystem.files.writeFile(`${pair.localUri}/added.md`, 'added');

  await openPreview();

  const titles = screen.getAllByRole('heading', { name: /^(To|Conflicts) / });
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Conflicts to ask you about',
    'To delete from this phone',
    'To upload',
  ]);
});

test('transfers nothing until "Sync now" is pressed', async () => {
  await addPair(app, { localFiles: LOCAL_FILES });
  await openPreview();
  expect(app.driveStore.files.readTexts('Notes')).toEqual({});
  expect(getRuns(app)).toEqual([]);

  await pressButton('Sync now');

  expect(app.driveStore.files.readTexts('Notes')).toEqual(LOCAL_FILES);
  expect(screen.getByRole('button', { name: 'Preview next sync' })).toBeOnTheScreen();
});

test('has nothing to do after a run that ends while it is open', async () => {
  const pair = await addPair(app, { localFiles: LOCAL_FILES });
  await openPreview();

  await runSync(app, pair);

  expect(screen.getByRole('heading', { name: 'Nothing to sync' })).toBeOnTheScreen();
});

test('Retry loads the plan once the connection has returned', async () => {
  await addPair(app, { localFiles: LOCAL_FILES });
  app.networkMonitor.setStatus('offline');
  await openPreview();
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  await actAndFlush(() => app.networkMonitor.setStatus('unmetered'));

  await pressButton('Retry');

  expect(screen.getByText('local.md')).toBeOnTheScreen();
});

test('a missing remote root offers to reselect it', async () => {
  await addPair(app);
  app.driveStore.files.trashPath('Notes');

  await openPreview();

  expect(screen.getByText('Drive folder missing – reselect')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reselect' })).toBeEnabled();
});

test('a disabled pair offers no preview', async () => {
  await addPair(app, { syncType: 'disabled' });
  await renderApp(app);

  await pressButton('Notes');

  expect(screen.getByRole('button', { name: 'Skip files' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Preview next sync' })).not.toBeOnTheScreen();
});
