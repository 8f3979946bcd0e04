import { MAX_DIRECTORY_DEPTH, NotFoundError, type DriveFile } from '@pairfold/domain';

import type { DriveStoreSuite } from './driveStoreSubject';

function getSortedNames(files: DriveFile[]): string[] {
  return files.map((file) => file.name).sort();
}

export function defineListingTests({ test, expect }: DriveStoreSuite): void {
  test('list returns the direct children that are not trashed', async ({ store, files }) => {
    const { id } = files.writeFiles('top', { a: 'a', trashed: 'b', 'nested/c': 'c' });
    files.trashPath('top/trashed');

    expect(await store.list(id)).toEqual([files.getFile('top/a'), files.getFile('top/nested')]);
  });

  test('list keeps duplicate and unsafe names', async ({ store, model }) => {
    const names = [
      'a.pdf',
      'a.pdf',
      'A.PDF',
      '..',
      'a/b',
      "it's \\",
      'cafe\u0301',
      'x'.repeat(1100),
    ];
    names.forEach((name) => model.createItem({ parentId: 'root', name }));

    expect(getSortedNames(await store.list('root'))).toEqual(names.sort());
  });

  test('list reports documents and shortcuts without content', async ({ store, files }) => {
    files.createItem('Notes', 'document');
    files.createItem('Link', 'shortcut');

    expect(await store.list('root')).toMatchObject([
      { type: 'document', md5: null, size: 0 },
      { type: 'shortcut', md5: null, size: 0 },
    ]);
  });

  for (const method of ['list', 'listTree'] as const) {
    test(`${method} returns nothing for an empty directory`, async ({ store, files }) => {
      expect(await store[method](files.createDirectory('empty').id)).toEqual([]);
    });

    test(`${method} rejects an unknown ID with NotFoundError`, async ({ store, files }) => {
      files.writeFile('a', 'a');
      const unknownId = "x' in parents or 'root";

      await expect(store[method](unknownId)).rejects.toBeInstanceOf(NotFoundError);
    });

    test(`${method} sends its requests through runRequest`, async ({ store }) => {
      const error = new Error('Refused by runRequest');

      const listing = store[method]('root', { runRequest: () => Promise.reject(error) });

      await expect(listing).rejects.toBe(error);
    });
  }

  test('listTree returns every descendant that is not trashed', async ({ store, files }) => {
    const { id } = files.writeFiles('top', { a: '', 'b/c/d': '', 'trashed/e': '' });
    files.writeFile('outside', '');
    files.trashPath('top/trashed');

    expect(getSortedNames(await store.listTree(id))).toEqual(['a', 'b', 'c', 'd']);
  });

  test('listTree accepts a file at the depth limit', async ({ store, files }) => {
    files.writeFile(`${'d/'.repeat(MAX_DIRECTORY_DEPTH)}a`, '');

    expect((await store.listTree('root')).length).toBe(MAX_DIRECTORY_DEPTH + 1);
  });

  test('listTree rejects a directory past the depth limit', async ({ store, files }) => {
    files.createDirectory(`${'d/'.repeat(MAX_DIRECTORY_DEPTH)}d`);

    await expect(store.listTree('root')).rejects.toMatchObject({ limit: 'depth' });
  });

  test('listChanges reports the state of each item changed since the cursor', async ({
    store,
    files,
  }) => {
    files.writeFiles('', { unchanged: '', trashed: '' });
    const { cursor } = await store.listChanges(null);
    const changedFiles = [files.writeFile('added', 'a'), files.trashPath('trashed')];

    const { changes } = await store.listChanges(cursor);

    expect(changes).toEqual(changedFiles.map((file) => ({ fileId: file.id, file })));
  });

  test('listChanges reports a permanent deletion without a file', async ({ store, files }) => {
    const { id } = files.writeFile('a', '');
    const { cursor } = await store.listChanges(null);
    files.removePath('a');

    expect((await store.listChanges(cursor)).changes).toEqual([{ fileId: id, file: null }]);
  });

  test('listChanges returns a cursor past the reported changes', async ({ store, files }) => {
    const start = await store.listChanges(null);
    files.writeFile('a', '');

    const { cursor } = await store.listChanges(start.cursor);

    expect((await store.listChanges(cursor)).changes).toEqual([]);
  });

  test('listChanges reports a delayed change later', async ({ store, model, files }) => {
    const start = await store.listChanges(null);
    model.changes.pauseChanges();
    const file = files.writeFile('a', '');
    const delayed = await store.listChanges(start.cursor);
    model.changes.resumeChanges();

    expect(delayed.changes).toEqual([]);
    expect((await store.listChanges(delayed.cursor)).changes).toMatchObject([{ file }]);
  });

  test('listChanges passes on an entry for only the trashed directory', async ({
    store,
    files,
  }) => {
    files.writeFile('top/a', '');
    const { cursor } = await store.listChanges(null);
    const file = files.trashPath('top');

    expect((await store.listChanges(cursor)).changes).toMatchObject([{ file }]);
  });

  test('listChanges rejects an invalid cursor with NotFoundError', async ({ store, model }) => {
    const { cursor } = await store.listChanges(null);
    model.changes.invalidateCursors();

    await expect(store.listChanges(cursor)).rejects.toBeInstanceOf(NotFoundError);
  });
}
