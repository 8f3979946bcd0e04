import { createMemoryFileSystem } from '@pairfold/dev/fakes/memoryFileSystem';

import backgroundSample from '../__fixtures__/background.v1.json';
import configurationSample from '../__fixtures__/configuration.v1.json';
import historySample from '../__fixtures__/history.v1.json';
import { BACKGROUND_STORE } from '../backgroundStore';
import { CONFIGURATION_STORE } from '../configurationStore';
import { HISTORY_STORE } from '../historyStore';
import { NewerVersionError } from '../newerVersionError';
import { createPersistedStore } from '../persistedStore';

const CONFIGURATION_PATH = '/app/configuration.json';
const SAMPLE_TEXT = JSON.stringify(configurationSample);
const SAMPLE_PAIRS = configurationSample.state.pairs;
const EDITED_PAIRS = SAMPLE_PAIRS.slice(1);

function createFileSystem(text = SAMPLE_TEXT, path = CONFIGURATION_PATH) {
  const fileSystem = createMemoryFileSystem();
  fileSystem.files.writeFile(path, text);
  return fileSystem;
}

function createStore(
  fileSystem,
  { definition = CONFIGURATION_STORE, onBackgroundSaveError = () => {} } = {},
) {
  return createPersistedStore(
    { fileSystem, appDirectory: '/app', onBackgroundSaveError },
    definition,
  );
}

async function loadStore(fileSystem, options) {
  const persisted = createStore(fileSystem, options);
  await persisted.loadState();
  return persisted;
}

async function loadPairs(fileSystem) {
  return (await loadStore(fileSystem)).store.getState().pairs;
}

async function saveEditedPairs(fileSystem) {
  await (await loadStore(fileSystem)).saveChange(() => ({ pairs: EDITED_PAIRS }));
}

test.each([
  { definition: CONFIGURATION_STORE, sample: configurationSample },
  { definition: HISTORY_STORE, sample: historySample },
  { definition: BACKGROUND_STORE, sample: backgroundSample },
])('the version 1 sample of $definition.fileName loads', async ({ definition, sample }) => {
  const fileSystem = createFileSystem(JSON.stringify(sample), `/app/${definition.fileName}`);

  const { store } = await loadStore(fileSystem, { definition });

  expect(store.getState()).toEqual(sample.state);
});

test.each([
  ['empty', ''],
  ['truncated', SAMPLE_TEXT.slice(0, 300)],
  ['zero-filled', '\0'.repeat(100)],
  ['null', 'null'],
  ['wrongly shaped', '{"version":1,"state":{"pairs":7}}'],
])('the latest saved pairs survive when the file is %s', async (_damage, text) => {
  const fileSystem = createFileSystem();
  await saveEditedPairs(fileSystem);

  fileSystem.files.writeFile(CONFIGURATION_PATH, text);

  expect(await loadPairs(fileSystem)).toEqual(EDITED_PAIRS);
});

test('the previous pairs survive a power loss that empties every newly written file', async () => {
  const fileSystem = createFileSystem();
  const persisted = await loadStore(fileSystem);
  await persisted.saveChange(() => ({ pairs: EDITED_PAIRS }));
  await persisted.saveChange(() => ({ pairs: [] }));

  fileSystem.files.writeFiles('/app', {
    'configuration.json': '',
    'configuration.json.mirror': '',
  });

  expect(await loadPairs(fileSystem)).toEqual(SAMPLE_PAIRS);
});

test('a corrupt file without a valid copy is kept beside the new one', async () => {
  const fileSystem = createFileSystem('{"version":1,');

  await saveEditedPairs(fileSystem);

  expect(fileSystem.files.readText(`${CONFIGURATION_PATH}.corrupt`)).toBe('{"version":1,');
});

test.each([
  [1, SAMPLE_PAIRS],
  [2, SAMPLE_PAIRS],
  [3, EDITED_PAIRS],
  [4, EDITED_PAIRS],
  [5, EDITED_PAIRS],
])('a kill after call %i of a save leaves one complete state', async (callCount, expectedPairs) => {
  const fileSystem = createFileSystem();
  const persisted = await loadStore(fileSystem);
  let completedCallCount = 0;

  await new Promise((resolveKill) => {
    fileSystem.hooks.afterCall = async () => {
      completedCallCount += 1;
      if (completedCallCount === callCount) {
        await new Promise(() => resolveKill());
      }
    };
    void persisted.saveChange(() => ({ pairs: EDITED_PAIRS }));
  });

  expect(await loadPairs(fileSystem)).toEqual(expectedPairs);
});

test('a background save on a full disk is reported and keeps the stored pairs', async () => {
  const fileSystem = createFileSystem();
  const onBackgroundSaveError = jest.fn();
  const { store } = await loadStore(fileSystem, { onBackgroundSaveError });
  fileSystem.faults.noSpace = true;

  await store.setState({ pairs: EDITED_PAIRS });

  expect(onBackgroundSaveError.mock.calls).toMatchObject([
    ['configuration.json', { code: 'no_space' }],
  ]);
  expect(await loadPairs(fileSystem)).toEqual(SAMPLE_PAIRS);
});

test('a file that could not be read is not overwritten', async () => {
  const fileSystem = createFileSystem();
  const persisted = createStore(fileSystem);
  jest.spyOn(fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'));

  await expect(persisted.loadState()).rejects.toThrow('EIO');
  await persisted.store.setState({ pairs: [] });

  expect(await loadPairs(fileSystem)).toEqual(SAMPLE_PAIRS);
});

test('a file of a newer version is neither replaced by its mirror nor overwritten', async () => {
  const fileSystem = createFileSystem('{"version":2}');
  fileSystem.files.writeFile(`${CONFIGURATION_PATH}.mirror`, SAMPLE_TEXT);
  const persisted = createStore(fileSystem);

  await expect(persisted.loadState()).rejects.toThrow(NewerVersionError);
  await expect(persisted.saveChange(() => ({ pairs: [] }))).rejects.toThrow('not been loaded');

  expect(fileSystem.files.readText(CONFIGURATION_PATH)).toBe('{"version":2}');
});

test('a change that could not be loaded again is rejected', async () => {
  const persisted = await loadStore(createFileSystem());
  const pairs = [{ ...SAMPLE_PAIRS[0], syncType: undefined }];

  await expect(persisted.saveChange(() => ({ pairs }))).rejects.toThrow('cannot be loaded');
});

test('a setState during a saveChange loses neither change', async () => {
  const fileSystem = createFileSystem();
  const persisted = await loadStore(fileSystem);
  const preferences = { ...configurationSample.state.preferences, language: 'es' };
  fileSystem.hooks.beforeCall = async () => {
    fileSystem.hooks.beforeCall = undefined;
    persisted.store.setState({ preferences });
  };

  await persisted.saveChange(() => ({ pairs: EDITED_PAIRS }));
  await persisted.flushWrites();

  const { store } = await loadStore(fileSystem);
  expect(store.getState()).toMatchObject({ pairs: EDITED_PAIRS, preferences });
});

test('a change to the queued or syncing status writes nothing', async () => {
  const fileSystem = createFileSystem();
  const { store } = await loadStore(fileSystem);
  const writeText = jest.spyOn(fileSystem, 'writeText');

  await store.setState({ pairs: [{ ...SAMPLE_PAIRS[0], status: 'syncing' }, ...EDITED_PAIRS] });

  expect(writeText).not.toHaveBeenCalled();
});
