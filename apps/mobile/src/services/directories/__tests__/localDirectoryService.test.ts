import { PRIMARY_STORAGE_PATH, SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';

import { createApp } from '../../__tests__/support/serviceFixture';

test('a listing is in natural order, without excluded items, and counts the files', async () => {
  const { services, fileSystem } = await createApp();
  const paths = ['Trip 10/a', 'Trip 2/a', 'albums/a', '.pairfold/a', 'a.txt', '.trashed-1-a.jpg'];
  paths.forEach((path) => fileSystem.files.writeFile(`${PRIMARY_STORAGE_PATH}/${path}`, 'text'));

  const listing = await services.localDirectories.listDirectory(PRIMARY_STORAGE_PATH);

  expect(listing.directories.map(({ name }) => name)).toEqual(['albums', 'Trip 2', 'Trip 10']);
  expect(listing.fileCount).toBe(1);
});

test('the root lists only the readable system directories', async () => {
  const { services, fileSystem } = await createApp();
  fileSystem.faults.unreadablePaths.push('/system/media');

  const { directories } = await services.localDirectories.listDirectory('/');

  expect(directories).toMatchObject([{ path: '/system/fonts' }]);
});

test('createDirectory resolves with null for a name that differs only in case', async () => {
  const { localDirectories } = (await createApp()).services;
  await localDirectories.createDirectory(PRIMARY_STORAGE_PATH, 'Notes');

  expect(await localDirectories.createDirectory(PRIMARY_STORAGE_PATH, 'NOTES')).toBeNull();
});

test.each(['', '..', 'a/b'])('createDirectory rejects the name "%s"', async (name) => {
  const { localDirectories } = (await createApp()).services;

  const result = localDirectories.createDirectory(PRIMARY_STORAGE_PATH, name);

  await expect(result).rejects.toThrow('not a single path segment');
});

test.each([
  ['/sdcard/DCIM/', `${PRIMARY_STORAGE_PATH}/DCIM`, 'primary'],
  [`${SD_CARD_PATH}/DCIM`, `${SD_CARD_PATH}/DCIM`, 'sdcard'],
  [`${PRIMARY_STORAGE_PATH}/../../../data/local`, '/data/local', 'internal'],
  ['/storage/emulated/01', '/storage/emulated/01', 'system'],
])('%s resolves to %s on %s storage', async (path, localUri, localStorage) => {
  const { localDirectories } = (await createApp()).services;

  expect(await localDirectories.resolveSelection(path)).toEqual({ localUri, localStorage });
});
