import { BACKUP_DIRECTORY_NAME, MAX_BACKUP_BYTES } from '@pairfold/domain';

import type { DriveStoreSuite } from './driveStoreSubject';

export function defineBackupTests({ test, expect }: DriveStoreSuite): void {
  test('listBackups creates nothing on a drive without backups', async ({ store, model }) => {
    expect(await store.listBackups()).toEqual([]);
    expect(model.getChildren('root')).toEqual([]);
  });

  test('readBackup returns the text that writeBackup stored', async ({ store }) => {
    const { id } = await store.writeBackup('{"path":"照片 📷"}');

    expect(await store.readBackup(id)).toBe('{"path":"照片 📷"}');
  });

  test('writeBackup adds each backup to one directory', async ({ store, files }) => {
    await store.writeBackup('1');
    await store.writeBackup('2');

    expect(files.listDirectories('')).toEqual([BACKUP_DIRECTORY_NAME]);
    expect(Object.values(files.readTexts(BACKUP_DIRECTORY_NAME))).toEqual(['1', '2']);
  });

  test('listBackups merges duplicate directories, newest first', async ({
    store,
    model,
    files,
  }) => {
    for (const modifiedTime of [2000, 3000, 1000]) {
      const parentId = files.createItem(BACKUP_DIRECTORY_NAME, 'directory').id;
      model.createItem({ parentId, name: 'backup.json', modifiedTime });
    }

    const backups = await store.listBackups();

    expect(backups.map((backup) => backup.modifiedTime)).toEqual([3000, 2000, 1000]);
  });

  test('listBackups omits items without content', async ({ store, files }) => {
    files.createItem(`${BACKUP_DIRECTORY_NAME}/Notes`, 'document');

    expect(await store.listBackups()).toEqual([]);
  });

  test('readBackup rejects a file past the size limit', async ({ store, files }) => {
    const { id } = files.writeFile('large.json', ' '.repeat(MAX_BACKUP_BYTES + 1));

    await expect(store.readBackup(id)).rejects.toMatchObject({ limit: 'backup_size' });
  });
}
