import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { DEFAULT_FILTERS } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from '../../../__tests__/support/interactions';
import { addPair, createTestApp, getPairs, renderApp } from '../../../__tests__/support/testApp';

const PATTERNS_LABEL = 'Names to skip';
const SIZE_LABEL = 'Skip files larger than (MB)';
const SYNCED_FILES = { 'note.md': 'note' };

let app;
let pair;

beforeEach(async () => {
  app = await createTestApp();
  pair = await addPair(app, { localFiles: SYNCED_FILES, isSynced: true });
  await renderApp(app);
  await pressButton('Notes');
  await pressButton('Skip files');
});

/** Saves the form, syncs `localFiles`, and returns the paths that are then on the drive. */
async function saveAndSync(localFiles) {
  app.fileSystem.files.writeFiles(pair.localUri, localFiles);
  await pressButton('Save');
  await pressButton('Sync now');
  return Object.keys(app.driveStore.files.readMd5s('Notes')).sort();
}

test('typed patterns exclude the matching files', async () => {
  await typeText(PATTERNS_LABEL, '*.log\n!keep.log\nDrafts/');

  const remotePaths = await saveAndSync({ 'a.log': 'a', 'keep.log': 'b', 'Drafts/c.md': 'c' });

  expect(remotePaths).toEqual(['keep.log', 'note.md']);
});

test('the size limit excludes larger files', async () => {
  await typeText(SIZE_LABEL, '1.5');

  const remotePaths = await saveAndSync({
    small: generateContent(1e6, 'small'),
    large: generateContent(2e6, 'large'),
  });

  expect(remotePaths).toEqual(['note.md', 'small']);
});

test('the switch excludes hidden files', async () => {
  await pressControl('switch', 'Skip hidden files');

  expect(await saveAndSync({ '.hidden': 'a', visible: 'b' })).toEqual(['note.md', 'visible']);
});

test('a new rule deletes no file that is already synced', async () => {
  await typeText(PATTERNS_LABEL, '*.md');

  expect(await saveAndSync({})).toEqual(['note.md']);
  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(SYNCED_FILES);
});

test('a preset appends its missing patterns to the typed ones', async () => {
  await typeText(PATTERNS_LABEL, 'Drafts/\n.git/');

  await pressControl('checkbox', 'Developer folders');

  expect(screen.getByRole('checkbox', { name: 'Developer folders' })).toBeChecked();
  expect(screen.getByLabelText(PATTERNS_LABEL)).toHaveDisplayValue('Drafts/\n.git/\nnode_modules/');
});

test('unchecking a preset removes only its own patterns', async () => {
  await typeText(PATTERNS_LABEL, '.git/\nDrafts/\nnode_modules/');

  await pressControl('checkbox', 'Developer folders');

  expect(screen.getByLabelText(PATTERNS_LABEL)).toHaveDisplayValue('Drafts/');
});

test('the form opens with the saved rules', async () => {
  await typeText(PATTERNS_LABEL, '*.log');
  await typeText(SIZE_LABEL, '2,5');
  await pressButton('Save');

  await pressButton('Skip files');

  expect(screen.getByLabelText(PATTERNS_LABEL)).toHaveDisplayValue('*.log');
  expect(screen.getByLabelText(SIZE_LABEL)).toHaveDisplayValue('2.5');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  [SIZE_LABEL, '0', /^Enter a size above 0/],
  [PATTERNS_LABEL, 'a'.repeat(10_001), /up to 10,000 characters/],
])('invalid text in "%s" shows an error and is not saved', async (label, text, expectedError) => {
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getPairs(app)[0].filters).toEqual(DEFAULT_FILTERS);
});

test('a failed save is reported and keeps the typed text', async () => {
  await typeText(PATTERNS_LABEL, '*.log');
  app.fileSystem.faults.noSpace = true;

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(PATTERNS_LABEL)).toHaveDisplayValue('*.log');
});

test('an unchanged form closes without a question', async () => {
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('the hardware back button asks first, and Cancel keeps the typed text', async () => {
  await typeText(PATTERNS_LABEL, '*.log');

  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(screen.getByLabelText(PATTERNS_LABEL)).toHaveDisplayValue('*.log');
});

test('Discard closes the form without saving', async () => {
  await typeText(PATTERNS_LABEL, '*.log');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  expect(getPairs(app)[0].filters).toEqual(DEFAULT_FILTERS);
});
