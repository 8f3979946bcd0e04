import { CancelledError, ForbiddenError, NotFoundError } from '@pairfold/domain';

import type { DriveStoreSuite } from './driveStoreSubject';

export function defineMetadataTests({ test, expect }: DriveStoreSuite): void {
  test('getMeta resolves the root alias', async ({ store, model }) => {
    expect(await store.getMeta('root')).toMatchObject({ id: model.rootId, parentId: null });
  });

  test('getMeta reports a file in a trashed directory as trashed', async ({ store, files }) => {
    const { id } = files.writeFile('top/a', '');
    files.trashPath('top');

    expect(await store.getMeta(id)).toMatchObject({ trashed: true });
  });

  test('getMeta finds a file that delayed listings omit', async ({ store, model, files }) => {
    model.pauseListings();
    const file = files.writeFile('a', 'a');

    expect(await store.list('root')).toEqual([]);
    expect(await store.getMeta(file.id)).toEqual(file);
  });

  test('getMeta rejects an unknown ID with NotFoundError', async ({ store }) => {
    await expect(store.getMeta('../about?x=')).rejects.toBeInstanceOf(NotFoundError);
  });

  test('a call with an aborted signal rejects with CancelledError', async ({ store }) => {
    const signal = AbortSignal.abort();

    await expect(store.getMeta('root', { signal })).rejects.toBeInstanceOf(CancelledError);
  });

  for (const count of [0, 1, 2500]) {
    test(`generateIds returns ${count} distinct IDs`, async ({ store }) => {
      expect(new Set(await store.generateIds(count)).size).toBe(count);
    });
  }

  test('a repeated createFolder with one ID creates one directory', async ({ store, model }) => {
    const [generatedId] = await store.generateIds(1);

    await store.createFolder('root', '照片', { generatedId });
    const directory = await store.createFolder('root', '照片', { generatedId });

    expect(directory).toMatchObject({ id: generatedId, name: '照片', type: 'directory' });
    expect(model.getChildren('root')).toEqual([directory]);
  });

  test('createFolder rejects an unknown parent with NotFoundError', async ({ store }) => {
    await expect(store.createFolder('unknown', 'a')).rejects.toBeInstanceOf(NotFoundError);
  });

  for (const targetDirectory of ['source', 'target']) {
    test(`moveFile moves source/a to ${targetDirectory}/b`, async ({ store, files }) => {
      const { id, version } = files.writeFile('source/a', 'content');

      const movedFile = await store.moveFile(id, {
        name: 'b',
        sourceParentId: files.getFile('source').id,
        targetParentId: files.createDirectory(targetDirectory).id,
      });

      expect(movedFile.version).toBeGreaterThan(version);
      expect(files.readTexts('')).toEqual({ [`${targetDirectory}/b`]: 'content' });
    });
  }

  test('moveFile rejects a cycle with ForbiddenError', async ({ store, model, files }) => {
    const targetParentId = files.createDirectory('a/b').id;
    const move = { name: 'a', sourceParentId: model.rootId, targetParentId };

    await expect(store.moveFile(files.getFile('a').id, move)).rejects.toBeInstanceOf(
      ForbiddenError,
    );
  });

  test('trash can be repeated and keeps the content', async ({ store, model, files }) => {
    const { id } = files.writeFile('a', 'content');

    await store.trash(id);

    expect(await store.trash(id)).toMatchObject({ id, trashed: true });
    expect(model.getContent(id).toText()).toBe('content');
  });

  for (const limitBytes of [15e9, null]) {
    test(`getQuota reports the usage and a limit of ${limitBytes}`, async ({
      store,
      model,
      files,
    }) => {
      model.limitBytes = limitBytes;
      files.writeFile('a', '12345');

      expect(await store.getQuota()).toEqual({ usedBytes: 5, limitBytes });
    });
  }
}
