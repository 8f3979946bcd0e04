import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { MAX_BACKUP_BYTES } from '@pairfold/domain';

import { createApp } from '../../__tests__/support/serviceFixture';
import sampleBackup from '../__fixtures__/backup.v1.json';

const SAMPLE_TEXT = JSON.stringify(sampleBackup, null, 2);
const [SAMPLE_PAIR] = sampleBackup.pairs;

async function inspectText(text) {
  const app = await createApp();
  const { id } = await app.driveStore.writeBackup(text);
  return app.services.configBackup.inspectBackup(id);
}

function editBackup(changes) {
  return JSON.stringify({ ...sampleBackup, ...changes });
}

function editPairs(...changesByIndex) {
  return editBackup({ pairs: changesByIndex.map((changes) => ({ ...SAMPLE_PAIR, ...changes })) });
}

function mapObjects(transformObject) {
  return JSON.stringify(sampleBackup, (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? transformObject(value) : value,
  );
}

test.each([
  ['no change', SAMPLE_TEXT],
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF line endings', `${SAMPLE_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(sampleBackup, null, '\t')],
  ['reversed keys', mapObjects((object) => Object.fromEntries(Object.entries(object).reverse()))],
  ['unknown keys', mapObjects((object) => ({ ...object, status: 'syncing' }))],
])('the version 1 sample loads with %s', async (_variant, text) => {
  expect(await inspectText(text)).toEqual({
    isReadable: true,
    backup: sampleBackup,
    restrictedPairs: [],
  });
});

test('a backup without pairs is readable', async () => {
  expect(await inspectText(editPairs())).toMatchObject({ isReadable: true, backup: { pairs: [] } });
});

test.each([
  ['only whitespace', 'empty', ' \r\n'],
  ['a truncated file', 'invalid_json', SAMPLE_TEXT.slice(0, 200)],
  ['a file over the limit', 'oversized', SAMPLE_TEXT.padEnd(MAX_BACKUP_BYTES + 1)],
  ['a version 2 file of any shape', 'newer_version', '{"version":2}'],
  ['null', 'invalid_schema', 'null'],
  ['missing pairs', 'invalid_schema', editBackup({ pairs: undefined })],
  [
    'an unknown interval',
    'invalid_schema',
    editBackup({ settings: { ...sampleBackup.settings, intervalMinutes: 5 } }),
  ],
  ['an unknown sync type', 'invalid_schema', editPairs({ syncType: 'mirror' })],
  ['a relative localUri', 'invalid_schema', editPairs({ localUri: 'DCIM' })],
  ['a path as a pair ID', 'invalid_schema', editPairs({ id: '../shared_prefs' })],
  ['a prototype key as a pair ID', 'invalid_schema', editPairs({ id: 'constructor' })],
  ['a repeated pair ID', 'invalid_schema', editPairs({}, { remoteFolderId: 'other' })],
  ['duplicate pairs', 'invalid_schema', editPairs({}, { id: sampleBackup.pairs[1].id })],
])('the cause for %s is %s', async (_variant, cause, text) => {
  expect(await inspectText(text)).toEqual({ isReadable: false, cause });
});

test('a two-way pair on an SD card becomes upload_only, whatever localStorage it claims', async () => {
  const text = editPairs({
    localUri: SD_CARD_PATH,
    localStorage: 'primary',
    syncType: 'two_way_upload',
  });

  const { backup, restrictedPairs } = await inspectText(text);

  expect(backup.pairs).toMatchObject([{ localStorage: 'sdcard', syncType: 'upload_only' }]);
  expect(restrictedPairs).toEqual(backup.pairs);
});
