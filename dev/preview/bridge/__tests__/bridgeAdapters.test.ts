import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CancelledError, DRIVE_ROOT_ALIAS, OfflineError } from '@pairfold/domain';
import { describe, expect, test } from 'vitest';

import { defineFileSystemContract } from '../../../contracts/fileSystemContract';
import { PRIMARY_STORAGE_PATH } from '../../../fakes/fakeStorageAccess';
import { TEST_ACCOUNT } from '../../../testAccounts';
import { startTestBridge } from './testBridge';

const VIDEO_PATH = `${PRIMARY_STORAGE_PATH}/video.mp4`;
const VIDEO_BYTES = randomBytes(6_000_000);

describe('FileSystem', () => {
  defineFileSystemContract({ test, expect }, async () => ({
    fileSystem: (await startTestBridge()).server,
    directory: PRIMARY_STORAGE_PATH,
  }));
});

describe('HttpClient', () => {
  test('an upload sends the file on disk and reports progress on the way', async () => {
    const { driveStore, driveServer, storageDirectory } = await startTestBridge();
    writeFileSync(join(storageDirectory, 'video.mp4'), VIDEO_BYTES);
    const offsets = [];

    await driveStore.upload(DRIVE_ROOT_ALIAS, 'video.mp4', VIDEO_PATH, (offset) =>
      offsets.push(offset),
    );

    const storedBytes = driveServer.getDrive().files.readContent('video.mp4').toBytes();
    expect(VIDEO_BYTES.equals(storedBytes)).toBe(true);
    expect(offsets.some((offset) => offset > 0 && offset < VIDEO_BYTES.length)).toBe(true);
  });

  test('a download writes the file on disk and reports progress on the way', async () => {
    const { driveStore, driveServer, storageDirectory } = await startTestBridge();
    const { id } = driveServer.getDrive().files.writeFile('video.mp4', VIDEO_BYTES);
    const offsets = [];

    await driveStore.download(id, VIDEO_PATH, { onProgress: (offset) => offsets.push(offset) });

    expect(VIDEO_BYTES.equals(readFileSync(join(storageDirectory, 'video.mp4')))).toBe(true);
    expect(offsets.some((offset) => offset > 0 && offset < VIDEO_BYTES.length)).toBe(true);
  });

  test('an abort in the page cancels the transfer', async () => {
    const { driveStore, driveServer, server } = await startTestBridge();
    const { id } = driveServer.getDrive().files.writeFile('video.mp4', VIDEO_BYTES);
    await server.setLinkSpeed(1);
    const controller = new AbortController();

    const result = driveStore.download(id, VIDEO_PATH, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
  });

  test('a request with an aborted signal is cancelled', async () => {
    const { httpClient, driveServer } = await startTestBridge();
    const request = { method: 'GET', url: driveServer.url, signal: AbortSignal.abort() };

    await expect(httpClient.sendRequest(request)).rejects.toBeInstanceOf(CancelledError);
  });

  test('a stopped drive is reported as OfflineError', async () => {
    const { driveStore, driveServer } = await startTestBridge();
    await driveServer.close();

    await expect(driveStore.getQuota()).rejects.toBeInstanceOf(OfflineError);
  });
});

describe.each([
  ['device', { accountId: null, path: PRIMARY_STORAGE_PATH }],
  ['drive', { accountId: TEST_ACCOUNT.id, path: '' }],
])('panel on the %s', (_side, root) => {
  const location = { ...root, path: `${root.path}/note.md` };

  test('a written file is listed and reads back', async () => {
    const { server } = await startTestBridge();

    await server.writeItem(location, 'añadir');

    expect(await server.listItems(root)).toEqual([
      { name: 'note.md', isDirectory: false, size: 7 },
    ]);
    expect(await server.readItem(location)).toEqual({ type: 'text', text: 'añadir' });
  });

  test('a deleted file is no longer listed', async () => {
    const { server } = await startTestBridge();
    await server.writeItem(location, 'text');

    await server.deleteItem(location);

    expect(await server.listItems(root)).toEqual([]);
  });
});
