import {
  FileSystemError,
  ForbiddenError,
  NotFoundError,
  QuotaExceededError,
  RESUMABLE_THRESHOLD_BYTES,
} from '@pairfold/domain';

import type { DriveStoreSuite } from './driveStoreSubject';

/** The period divides no chunk size, so a chunk at a wrong offset changes the MD5. */
export function generateText(size: number): string {
  return ''.padEnd(size, 'abcdefghijk\r\n');
}

function defineUploadTests({ test, expect }: DriveStoreSuite, size: number): void {
  const testUpload: typeof test = (name, runTest) =>
    test(`an upload of ${size} bytes ${name}`, async (subject) => {
      await subject.fileSystem.writeText(subject.localPath, generateText(size));
      await runTest(subject);
    });

  testUpload('creates the file', async ({ store, files, fileSystem, localPath }) => {
    const name = 'café "1" 📷.jpg';
    const modifiedTime = Date.UTC(2020, 0, 2, 3, 4, 5, 678);

    const file = await store.upload('root', name, localPath, undefined, { modifiedTime });

    expect(file).toMatchObject({ size, modifiedTime, md5: await fileSystem.computeMd5(localPath) });
    expect(files.getFile(name)).toEqual(file);
  });

  testUpload('reports progress up to its size', async ({ store, localPath }) => {
    const byteCounts: number[] = [];

    await store.upload('root', 'a', localPath, (byteCount) => byteCounts.push(byteCount));

    expect(Math.max(...byteCounts)).toBe(size);
  });

  testUpload(
    'replaces content and keeps the name and parent',
    async ({ store, files, localPath }) => {
      const { id, name, parentId } = files.writeFile('top/original', 'old content');

      const file = await store.upload('root', 'other', localPath, undefined, {
        existingFileId: id,
      });

      expect(file).toMatchObject({ id, name, parentId, size });
    },
  );

  testUpload('creates no duplicate when it is repeated', async ({ store, model, localPath }) => {
    const [generatedId] = await store.generateIds(1);

    await store.upload('root', 'a', localPath, undefined, { generatedId });
    const file = await store.upload('root', 'a', localPath, undefined, { generatedId });

    expect(file.id).toBe(generatedId);
    expect(model.getChildren('root')).toEqual([file]);
  });

  testUpload('omits bytes that were appended later', async ({ store, fileSystem, localPath }) => {
    const md5 = await fileSystem.computeMd5(localPath);
    await fileSystem.appendText(localPath, 'appended');

    expect(await store.upload('root', 'a', localPath, undefined, { size })).toMatchObject({ md5 });
  });

  testUpload('creates nothing when more bytes were stated', async ({ store, model, localPath }) => {
    const upload = store.upload('root', 'a', localPath, undefined, { size: size + 1 });

    await expect(upload).rejects.toBeInstanceOf(FileSystemError);
    expect(model.getChildren('root')).toEqual([]);
  });

  testUpload('rejects an unknown parent with NotFoundError', async ({ store, localPath }) => {
    await expect(store.upload('unknown', 'a', localPath)).rejects.toBeInstanceOf(NotFoundError);
  });

  if (size > 0) {
    testUpload(
      'rejects with QuotaExceededError on a full drive',
      async ({ store, model, localPath }) => {
        model.limitBytes = size - 1;

        await expect(store.upload('root', 'a', localPath)).rejects.toBeInstanceOf(
          QuotaExceededError,
        );
      },
    );
  }
}

export function defineTransferTests(suite: DriveStoreSuite): void {
  const { test, expect } = suite;
  for (const size of [0, 13, RESUMABLE_THRESHOLD_BYTES + 1]) {
    defineUploadTests(suite, size);
  }

  test('upload rejects a missing file with FileSystemError', async ({ store, localPath }) => {
    await expect(store.upload('root', 'a', localPath)).rejects.toBeInstanceOf(FileSystemError);
  });

  for (const content of ['', 'café']) {
    test(`download replaces the local file with "${content}"`, async (subject) => {
      const { store, files, fileSystem, localPath } = subject;
      await fileSystem.writeText(localPath, 'previous content');

      await store.download(files.writeFile('a', content).id, localPath);

      expect(await fileSystem.readText(localPath)).toBe(content);
    });
  }

  for (const [behavior, partialText, expected] of [
    ['continues after a partial file', 'ABCD', 'ABCDef'],
    ['keeps a partial file that is complete', 'ABCDEF', 'ABCDEF'],
    ['replaces a partial file that is too long', 'ABCDEFG', 'abcdef'],
  ] as const) {
    test(`download ${behavior}`, async ({ store, files, fileSystem, localPath }) => {
      const { id } = files.writeFile('a', 'abcdef');
      await fileSystem.writeText(localPath, partialText);

      await store.download(id, localPath, { resumeOffset: partialText.length });

      expect(await fileSystem.readText(localPath)).toBe(expected);
    });
  }

  test('download progress includes the resume offset', async (subject) => {
    const { store, files, fileSystem, localPath } = subject;
    await fileSystem.writeText(localPath, 'abcd');
    const byteCounts: number[] = [];

    await store.download(files.writeFile('a', 'abcdef').id, localPath, {
      resumeOffset: 4,
      onProgress: (byteCount) => byteCounts.push(byteCount),
    });

    expect(byteCounts.at(-1)).toBe(6);
  });

  test('download rejects a document with ForbiddenError', async ({ store, files, localPath }) => {
    const { id } = files.createItem('Notes', 'document');

    await expect(store.download(id, localPath)).rejects.toBeInstanceOf(ForbiddenError);
  });

  test('download writes nothing for an unknown ID', async ({ store, fileSystem, localPath }) => {
    await expect(store.download('unknown', localPath)).rejects.toBeInstanceOf(NotFoundError);
    expect(await fileSystem.getStat(localPath)).toBe(null);
  });
}
