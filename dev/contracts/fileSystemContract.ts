import { FileSystemError, type FileSystem } from '@pairfold/domain';

import { bindSubject, type ContractSubject, type TestApi } from './testApi';

export interface FileSystemSubject extends ContractSubject {
  fileSystem: FileSystem;
  /** The absolute path of an empty directory. */
  directory: string;
}

const INACCESSIBLE = { name: 'FileSystemError', code: 'inaccessible' };

async function listNames(fileSystem: FileSystem, path: string): Promise<string[]> {
  return (await fileSystem.readDirectory(path)).map((entry) => entry.name).sort();
}

export function defineFileSystemContract(
  api: TestApi,
  createSubject: () => FileSystemSubject | Promise<FileSystemSubject>,
): void {
  const { expect } = api;
  const test = bindSubject(api, createSubject);

  test('readText returns the UTF-8 text that writeText stored', async ({
    fileSystem,
    directory,
  }) => {
    await fileSystem.writeText(`${directory}/照片 #1 100%.txt`, 'café 📷\r\n');

    expect(await fileSystem.readText(`${directory}/照片 #1 100%.txt`)).toBe('café 📷\r\n');
  });

  test('writeText replaces longer content', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'long content');
    await fileSystem.writeText(`${directory}/a`, 'short');

    expect(await fileSystem.readText(`${directory}/a`)).toBe('short');
  });

  test('appendText creates a file and then extends it', async ({ fileSystem, directory }) => {
    await fileSystem.appendText(`${directory}/a`, 'first\n');
    await fileSystem.appendText(`${directory}/a`, 'second\n');

    expect(await fileSystem.readText(`${directory}/a`)).toBe('first\nsecond\n');
  });

  for (const method of ['readText', 'readDirectory', 'computeMd5'] as const) {
    test(`${method} rejects a missing path as inaccessible`, async ({ fileSystem, directory }) => {
      await expect(fileSystem[method](`${directory}/missing`)).rejects.toMatchObject(INACCESSIBLE);
    });
  }

  test('readDirectory lists direct children, dotfiles included', async ({
    fileSystem,
    directory,
  }) => {
    await fileSystem.createDirectory(`${directory}/parent/child`);
    await fileSystem.writeText(`${directory}/.hidden`, '');

    expect(await listNames(fileSystem, directory)).toEqual(['.hidden', 'parent']);
  });

  test('readDirectory and getStat report the same values', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'é');

    const stat = await fileSystem.getStat(`${directory}/a`);

    expect(stat).toMatchObject({ type: 'file', size: 2 });
    expect(await fileSystem.readDirectory(directory)).toEqual([{ name: 'a', ...stat }]);
  });

  test('getStat resolves with null for a missing path', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/file`, '');

    expect(await fileSystem.getStat(`${directory}/missing`)).toBe(null);
    expect(await fileSystem.getStat(`${directory}/file/child`)).toBe(null);
  });

  test('createDirectory creates parents and can be repeated', async ({ fileSystem, directory }) => {
    await fileSystem.createDirectory(`${directory}/a/b`);
    await fileSystem.createDirectory(`${directory}/a/b`);

    expect(await fileSystem.getStat(`${directory}/a/b`)).toMatchObject({ type: 'directory' });
  });

  test('createDirectory rejects when a file has the path', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'content');

    await expect(fileSystem.createDirectory(`${directory}/a`)).rejects.toBeInstanceOf(
      FileSystemError,
    );
  });

  test('deleteFile deletes a file and can be repeated', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'content');

    await fileSystem.deleteFile(`${directory}/a`);
    await fileSystem.deleteFile(`${directory}/a`);

    expect(await listNames(fileSystem, directory)).toEqual([]);
  });

  test('deleteFile refuses a directory', async ({ fileSystem, directory }) => {
    await fileSystem.createDirectory(`${directory}/a`);

    await expect(fileSystem.deleteFile(`${directory}/a`)).rejects.toBeInstanceOf(FileSystemError);
    expect(await listNames(fileSystem, directory)).toEqual(['a']);
  });

  test('deleteEmptyDirectory deletes a directory and can be repeated', async ({
    fileSystem,
    directory,
  }) => {
    await fileSystem.createDirectory(`${directory}/a`);

    await fileSystem.deleteEmptyDirectory(`${directory}/a`);
    await fileSystem.deleteEmptyDirectory(`${directory}/a`);

    expect(await listNames(fileSystem, directory)).toEqual([]);
  });

  test('deleteEmptyDirectory refuses a directory with entries', async ({
    fileSystem,
    directory,
  }) => {
    await fileSystem.writeText(`${directory}/a`, 'content');

    await expect(fileSystem.deleteEmptyDirectory(directory)).rejects.toMatchObject({
      code: 'not_empty',
    });
    expect(await listNames(fileSystem, directory)).toEqual(['a']);
  });

  test('deleteEmptyDirectory refuses a file', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'content');

    await expect(fileSystem.deleteEmptyDirectory(`${directory}/a`)).rejects.toBeInstanceOf(
      FileSystemError,
    );
    expect(await listNames(fileSystem, directory)).toEqual(['a']);
  });

  test('movePath replaces the target file', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/source`, 'new');
    await fileSystem.writeText(`${directory}/target`, 'old');

    await fileSystem.movePath(`${directory}/source`, `${directory}/target`);

    expect(await listNames(fileSystem, directory)).toEqual(['target']);
    expect(await fileSystem.readText(`${directory}/target`)).toBe('new');
  });

  test('movePath keeps the target when the source is missing', async ({
    fileSystem,
    directory,
  }) => {
    await fileSystem.writeText(`${directory}/target`, 'old');

    const move = fileSystem.movePath(`${directory}/missing`, `${directory}/target`);

    await expect(move).rejects.toBeInstanceOf(FileSystemError);
    expect(await fileSystem.readText(`${directory}/target`)).toBe('old');
  });

  test('movePath moves a directory with its contents', async ({ fileSystem, directory }) => {
    await fileSystem.createDirectory(`${directory}/old`);
    await fileSystem.writeText(`${directory}/old/a`, 'content');

    await fileSystem.movePath(`${directory}/old`, `${directory}/new`);

    expect(await listNames(fileSystem, directory)).toEqual(['new']);
    expect(await fileSystem.readText(`${directory}/new/a`)).toBe('content');
  });

  test('movePath changes the case of a name', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/note.md`, 'content');

    await fileSystem.movePath(`${directory}/note.md`, `${directory}/Note.md`);

    expect(await listNames(fileSystem, directory)).toEqual(['Note.md']);
  });

  test('copyFile makes an independent copy', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/source`, 'original');

    await fileSystem.copyFile(`${directory}/source`, `${directory}/copy`);
    await fileSystem.appendText(`${directory}/source`, ' edited');

    expect(await fileSystem.readText(`${directory}/copy`)).toBe('original');
    expect(await fileSystem.readText(`${directory}/source`)).toBe('original edited');
  });

  test('computeMd5 resolves with lowercase hexadecimal', async ({ fileSystem, directory }) => {
    await fileSystem.writeText(`${directory}/a`, 'abc');

    expect(await fileSystem.computeMd5(`${directory}/a`)).toBe('900150983cd24fb0d6963f7d28e17f72');
  });

  test('a modified time that was set survives a move', async ({ fileSystem, directory }) => {
    const modifiedAt = Date.UTC(2020, 4, 17, 10, 30, 2);
    await fileSystem.writeText(`${directory}/a`, 'content');

    await fileSystem.setModifiedTime(`${directory}/a`, modifiedAt);
    await fileSystem.movePath(`${directory}/a`, `${directory}/b`);

    expect(await fileSystem.getStat(`${directory}/b`)).toMatchObject({ modifiedAt });
  });

  test('getFreeSpace reports a positive byte count', async ({ fileSystem, directory }) => {
    expect(await fileSystem.getFreeSpace(directory)).toBeGreaterThan(0);
  });

  test('notifyMediaScanner accepts a missing path', async ({ fileSystem, directory }) => {
    expect(await fileSystem.notifyMediaScanner(`${directory}/missing`)).toBe(undefined);
  });
}
