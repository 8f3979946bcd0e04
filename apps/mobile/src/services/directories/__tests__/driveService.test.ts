import { TransientError } from '@pairfold/domain';

import { waitForResult } from '../../__tests__/support/fakeTime';
import { createApp } from '../../__tests__/support/serviceFixture';

test('the root listing omits the backup directory and counts the files', async () => {
  const { services, driveStore } = await createApp();
  driveStore.files.writeFiles('', { 'Work/a': 'text', 'albums/a': 'text', 'a.txt': 'text' });
  await services.configBackup.createBackup();

  const listing = await services.drive.listDirectory(driveStore.model.rootId);

  expect(listing).toMatchObject({
    directories: [{ name: 'albums' }, { name: 'Work' }],
    fileCount: 1,
  });
});

test('createDirectory resolves with null for a name that is taken', async () => {
  const { services, driveStore } = await createApp();
  driveStore.files.createDirectory('Photos');

  expect(await services.drive.createDirectory(driveStore.model.rootId, 'photos')).toBeNull();
});

test('createDirectory creates one directory when the first response is lost', async () => {
  const { services, driveStore } = await createApp();
  driveStore.hooks.afterCall = async ({ method }) => {
    if (method === 'createFolder') {
      driveStore.hooks.afterCall = undefined;
      throw new TransientError('Connection reset');
    }
  };

  const { id } = await waitForResult(services.drive.createDirectory(driveStore.model.rootId, 'A'));

  expect(await driveStore.list(driveStore.model.rootId)).toMatchObject([{ id, name: 'A' }]);
});

test('getDirectoryChain lists the directories from the root down', async () => {
  const { services, driveStore } = await createApp();
  const { id } = driveStore.files.createDirectory('Media/Music');

  const chain = await services.drive.getDirectoryChain(id);

  expect(chain).toMatchObject([{ id: driveStore.model.rootId }, { name: 'Media' }, { id }]);
});

test.each(['trashPath', 'removePath'])('the chain is only the root after %s', async (method) => {
  const { services, driveStore } = await createApp();
  const { id } = driveStore.files.createDirectory('Media/Music');
  driveStore.files[method]('Media');

  const chain = await services.drive.getDirectoryChain(id);

  expect(chain).toMatchObject([{ id: driveStore.model.rootId }]);
});
