import { CancelledError, OfflineError, TransientError } from '@pairfold/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { CONTRACT_CHUNK_BYTES, defineDriveStoreContract } from '../contracts/driveStoreContract';
import { createFakeDriveStore } from '../fakeDriveStore';
import { generateContent } from '../fakes/fileContent';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';

function createSubject(options) {
  const fileSystem = createMemoryFileSystem();
  const store = createFakeDriveStore({ fileSystem, ...options });
  return { store, model: store.model, files: store.files, fileSystem, localPath: '/file' };
}

afterEach(() => vi.useRealTimers());

defineDriveStoreContract({ test, expect }, () =>
  createSubject({ chunkSize: CONTRACT_CHUNK_BYTES }),
);

test('rejects with OfflineError while offline', async () => {
  const { store } = createSubject();
  store.faults.offline = true;

  await expect(store.list('root')).rejects.toBeInstanceOf(OfflineError);
});

test('failNext fails only the next call of its method', async () => {
  const { store } = createSubject();
  store.failNext(new TransientError('Injected'), { method: 'list' });

  const results = await Promise.allSettled([
    store.getQuota(),
    store.list('root'),
    store.list('root'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('an upload takes the latency plus its transfer time', async () => {
  vi.useFakeTimers({ now: 0 });
  const { store, fileSystem, localPath } = createSubject();
  Object.assign(store.faults, { latencyMs: 50, bytesPerSecond: 1000 });
  fileSystem.files.writeFile(localPath, generateContent(2000));

  const endTime = store.upload('root', 'a', localPath).then(Date.now);
  await vi.runAllTimersAsync();

  expect(await endTime).toBe(2050);
});

test('an abort ends a slow call without waiting for it', async () => {
  vi.useFakeTimers();
  const { store } = createSubject();
  store.faults.latencyMs = 1000;
  const controller = new AbortController();

  const listing = store.list('root', { signal: controller.signal });
  controller.abort();

  await expect(listing).rejects.toBeInstanceOf(CancelledError);
});

test('refreshes an expired token', async () => {
  const refreshAccessToken = vi.fn(async () => 'new');
  const { store } = createSubject({
    tokenProvider: { getAccessToken: async () => 'old', refreshAccessToken },
  });
  store.expireToken('old');

  await store.getQuota();

  expect(refreshAccessToken).toHaveBeenCalledExactlyOnceWith('old');
});

test('transfers 4 GiB + 1 byte of generated content in both directions', async () => {
  const { store, fileSystem, localPath } = createSubject();
  const content = generateContent(2 ** 32 + 1);
  fileSystem.files.writeFile(localPath, content);

  const { id } = await store.upload('root', 'video.mp4', localPath);
  await store.download(id, '/copy');

  expect(await fileSystem.computeMd5('/copy')).toBe(content.md5);
});
