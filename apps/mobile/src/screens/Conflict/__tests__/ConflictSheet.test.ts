import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  actAndFlush,
  flushTimers,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../../../__tests__/support/interactions';
import { addConflictingPair } from '../../../__tests__/support/scenarios';
import {
  createTestApp,
  getLocalPath,
  getPairs,
  renderApp,
} from '../../../__tests__/support/testApp';

async function openConflicts(fileNames, prepareApp) {
  const app = await createTestApp();
  await addConflictingPair(app, { fileNames });
  prepareApp?.(app);
  await renderApp(app);
  await pressButton('Sync');
  return app;
}

function readBothSides({ fileSystem, driveStore }) {
  return {
    local: fileSystem.files.readTexts(getLocalPath('Documents/Notes')),
    remote: driveStore.files.readTexts('Notes'),
  };
}

test('shows the name, the directory and the size of each version', async () => {
  await openConflicts(['Home/Budget.txt']);

  expect(screen.getByText('Budget.txt')).toBeOnTheScreen();
  expect(screen.getByText('Notes/Home')).toBeOnTheScreen();
  expect(screen.getByText('10 B')).toBeOnTheScreen();
  expect(screen.getByText('11 B')).toBeOnTheScreen();
});

test.each([
  ['Keep local', 'local edit'],
  ['Keep remote', 'remote edit'],
])('"%s" leaves the %s on both sides', async (choice, expectedContent) => {
  const app = await openConflicts(['a.md']);

  await pressButton(choice);

  const expectedFiles = { 'a.md': expectedContent };
  expect(readBothSides(app)).toEqual({ local: expectedFiles, remote: expectedFiles });
});

test.each([
  ['Skip', () => pressButton('Skip')],
  ['the back button', pressHardwareBack],
])('%s changes nothing and leaves the conflict pending', async (_controlName, skipConflict) => {
  const app = await openConflicts(['a.md']);

  await skipConflict();

  expect(readBothSides(app)).toEqual({
    local: { 'a.md': 'local edit' },
    remote: { 'a.md': 'remote edit' },
  });
  expect(screen.getByText('1 conflict needs you')).toBeOnTheScreen();
});

test('several conflicts are asked one after another', async () => {
  const app = await openConflicts(['a.md', 'b.md']);
  await pressButton('Keep local');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();

  await pressButton('Keep remote');

  expect(readBothSides(app).local).toEqual({ 'a.md': 'local edit', 'b.md': 'remote edit' });
});

test('a double tap answers only one conflict', async () => {
  await openConflicts(['a.md', 'b.md', 'c.md']);

  fireEvent(screen.getByRole('button', { name: 'Keep local' }), 'click');
  await flushTimers(200);
  await pressButton('Keep local');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('a tap that lands while the sheet opens answers nothing', async () => {
  const app = await openConflicts(['a.md', 'b.md']);
  await pressHardwareBack();

  act(() => app.services.decisions.promptConflicts(getPairs(app)[0].id));
  await flushTimers(200);
  await pressButton('Keep remote');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('"Apply to all in this run" answers the remaining conflicts', async () => {
  const app = await openConflicts(['a.md', 'b.md', 'c.md']);
  await pressButton('Keep local');

  await pressControl('checkbox', 'Apply to all in this run');
  await pressButton('Keep remote');

  expect(readBothSides(app).local).toEqual({
    'a.md': 'local edit',
    'b.md': 'remote edit',
    'c.md': 'remote edit',
  });
});

test('the checkbox is cleared when the sheet opens again', async () => {
  await openConflicts(['a.md', 'b.md']);
  await pressControl('checkbox', 'Apply to all in this run');
  await pressHardwareBack();

  await pressButton('Sync');

  expect(screen.getByRole('checkbox', { name: 'Apply to all in this run' })).not.toBeChecked();
});

test('a file deleted on one side shows "Deleted" and has no "Keep both"', async () => {
  await openConflicts(['a.md'], ({ driveStore }) => driveStore.files.trashPath('Notes/a.md'));

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep remote' })).toHaveTextContent(
    /Deletes it from this phone/,
  );
  expect(screen.queryByRole('button', { name: 'Keep both' })).not.toBeOnTheScreen();
});

test('a forced sign-out closes the sheet', async () => {
  const app = await openConflicts(['a.md']);

  await actAndFlush(() => app.authClient.setSignedInAccountId(null));

  expect(screen.queryByRole('button', { name: 'Keep local' })).not.toBeOnTheScreen();
});
