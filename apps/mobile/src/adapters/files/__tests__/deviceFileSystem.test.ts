import '../../__tests__/doubles/installNativeDoubles';

import fs from 'node:fs';

import { defineFileSystemContract } from '@pairfold/dev/contracts/fileSystemContract';

import { blobUtil } from '../../__tests__/doubles/blobUtil';
import { appDirectory, storageDirectory } from '../../__tests__/doubles/deviceDirectories';
import { createErrnoError } from '../../__tests__/doubles/nativeMethod';
import { createDeferred, flushPromises } from '../../__tests__/doubles/pendingWork';
import { reactNativeFs } from '../../__tests__/doubles/reactNativeFs';
import { pairfoldSystem, renamePath } from '../../__tests__/doubles/systemModules';
import { deviceFileSystem as fileSystem } from '../deviceFileSystem';

const path = `${storageDirectory}/a.txt`;
const targetPath = `${storageDirectory}/b.txt`;

describe('FileSystem contract', () => {
  defineFileSystemContract({ test, expect }, () => ({ fileSystem, directory: storageDirectory }));
});

test.each(['2024-05-01T10:00:00', '2050-05-01T10:00:00'])(
  'a listing and a stat report the same whole second for an mtime of %s.750',
  async (dateTime) => {
    fs.writeFileSync(path, '');
    const modifiedAt = Date.parse(`${dateTime}Z`);
    fs.utimesSync(path, 0, modifiedAt / 1000 + 0.75);

    expect(await fileSystem.getStat(path)).toMatchObject({ modifiedAt });
    expect(await fileSystem.readDirectory(storageDirectory)).toMatchObject([{ modifiedAt }]);
  },
);

test('a listing reports an mtime of zero, which the library returns as null', async () => {
  fs.writeFileSync(path, '');
  fs.utimesSync(path, 0, 0);

  expect(await fileSystem.readDirectory(storageDirectory)).toMatchObject([{ modifiedAt: 0 }]);
});

test('an unreadable directory is inaccessible and not empty', async () => {
  reactNativeFs.readDir.mockRejectedValueOnce(new Error('Attempt to get length of null array'));

  await expect(fileSystem.readDirectory(storageDirectory)).rejects.toMatchObject({
    code: 'inaccessible',
  });
});

test('a refused rename leaves the source and the target unchanged', async () => {
  fs.writeFileSync(path, 'source');
  fs.writeFileSync(targetPath, 'target');
  pairfoldSystem.renamePath.mockRejectedValueOnce(createErrnoError('rename', 'EPERM'));

  await expect(fileSystem.movePath(path, targetPath)).rejects.toMatchObject({
    code: 'inaccessible',
  });
  expect(fs.readFileSync(path, 'utf8')).toBe('source');
  expect(fs.readFileSync(targetPath, 'utf8')).toBe('target');
});

test('a move between volumes copies and then deletes', async () => {
  fs.writeFileSync(path, 'source');
  pairfoldSystem.renamePath.mockRejectedValueOnce(createErrnoError('rename', 'EXDEV'));

  await fileSystem.movePath(path, targetPath);

  expect(fs.readdirSync(storageDirectory)).toEqual(['b.txt']);
  expect(fs.readFileSync(targetPath, 'utf8')).toBe('source');
});

test('a case-only rename whose second step is refused restores the old name', async () => {
  fs.writeFileSync(path, 'source');
  pairfoldSystem.renamePath
    .mockImplementationOnce(async (source, target) => renamePath(source, target))
    .mockRejectedValueOnce(createErrnoError('rename', 'EPERM'));

  await expect(fileSystem.movePath(path, `${storageDirectory}/A.txt`)).rejects.toMatchObject({
    code: 'inaccessible',
  });
  expect(fs.readdirSync(storageDirectory)).toEqual(['a.txt']);
});

test('a case-only rename that is killed halfway keeps the name as a suffix', async () => {
  fs.writeFileSync(path, 'source');
  pairfoldSystem.renamePath
    .mockImplementationOnce(async (source, target) => renamePath(source, target))
    .mockReturnValueOnce(createDeferred().promise);

  void fileSystem.movePath(path, `${storageDirectory}/A.txt`);
  await flushPromises();

  expect(fs.readdirSync(storageDirectory)).toEqual([expect.stringMatching(/^\w+-A\.txt$/)]);
});

test('a case-only rename works for a name of the maximum length', async () => {
  const [name, targetName] = ['a'.repeat(255), 'A'.repeat(255)];
  fs.writeFileSync(`${storageDirectory}/${name}`, 'source');

  await fileSystem.movePath(`${storageDirectory}/${name}`, `${storageDirectory}/${targetName}`);

  expect(fs.readdirSync(storageDirectory)).toEqual([targetName]);
});

test.each(['10:30.md', '50% #1?.md'])('copyFile copies a file named %s', async (name) => {
  fs.writeFileSync(`${storageDirectory}/${name}`, 'source');

  await fileSystem.copyFile(`${storageDirectory}/${name}`, `${appDirectory}/${name}`);

  expect(fs.readFileSync(`${appDirectory}/${name}`, 'utf8')).toBe('source');
});

test.each([
  ['copyFile', () => fileSystem.copyFile(path, targetPath)],
  ['writeText', () => fileSystem.writeText(targetPath, 'text')],
])('%s rejects when the target cannot be flushed to storage', async (_method, writeTarget) => {
  fs.writeFileSync(path, 'source');
  pairfoldSystem.flushFile.mockRejectedValueOnce(createErrnoError('fsync', 'ENOSPC'));

  await expect(writeTarget()).rejects.toMatchObject({ code: 'no_space' });
  expect(pairfoldSystem.flushFile).toHaveBeenCalledWith(targetPath);
});

test('concurrent hashes leave one of the five pool threads to the state files', async () => {
  const hashResult = createDeferred();
  await blobUtil.hash.withImplementation(
    () => hashResult.promise,
    async () => {
      const hashes = Array.from({ length: 8 }, () => fileSystem.computeMd5(path));
      await flushPromises();
      const startedCount = blobUtil.hash.mock.calls.length;
      hashResult.resolve('md5');
      await Promise.all(hashes);

      expect(startedCount).toBe(4);
    },
  );
});

test('a refused delete rejects', async () => {
  fs.writeFileSync(path, '');
  pairfoldSystem.removePath.mockRejectedValueOnce(createErrnoError('remove', 'EACCES'));

  await expect(fileSystem.deleteFile(path)).rejects.toMatchObject({ code: 'inaccessible' });
});

test('setModifiedTime rejects when the library resolves with false', async () => {
  await expect(fileSystem.setModifiedTime(path, 1000)).rejects.toThrow('Cannot set the mtime');
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 'no_space'],
  ['No space left on device', 'no_space'],
  ['write failed: EIO (I/O error)', 'io_failure'],
])('the native message "%s" has the code %s', async (message, code) => {
  blobUtil.writeFile.mockRejectedValueOnce(new Error(message));

  await expect(fileSystem.writeText(path, 'text')).rejects.toMatchObject({ code });
});

test('getFreeSpace reports the volume that holds the path', async () => {
  const { freeSpace, freeSpaceEx } = await reactNativeFs.getFSInfo();

  expect(await fileSystem.getFreeSpace(path)).toBe(freeSpaceEx);
  expect(await fileSystem.getFreeSpace(appDirectory)).toBe(freeSpace);
});

test('notifyMediaScanner does not wait for the scan', async () => {
  reactNativeFs.scanFile.mockReturnValueOnce(createDeferred().promise);

  await fileSystem.notifyMediaScanner(path);

  expect(reactNativeFs.scanFile).toHaveBeenCalledWith(path);
});
