import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import {
  CancelledError,
  OfflineError,
  QuotaExceededError,
  RateLimitError,
  TransientError,
} from '@pairfold/domain';
import { expect, test } from 'vitest';

import { createClientFixture } from './clientFixture';

const CHUNK_BYTES = 1024 * 1024;
const FILE_BYTES = 5 * CHUNK_BYTES;

const isChunk = (request) => /^bytes \d/.test(request.get('Content-Range') ?? '');

/** `uploadFile` passes the same ID and the latest URI to each attempt, as the engine does. */
async function createUploadFixture(size = FILE_BYTES) {
  const fixture = await createClientFixture({ chunkSize: CHUNK_BYTES });
  const { store, model, fileSystem, localPath } = fixture;
  await writeFile(localPath, randomBytes(size));
  const generatedId = model.generateId();
  const chunkIndexes = [];
  let uploadUri;

  const uploadFile = ({ beforeThirdChunk, ...options } = {}) =>
    store.upload('root', 'video.mp4', localPath, undefined, {
      generatedId,
      uploadUri,
      onUploadUri: async (newUri) => void (uploadUri = newUri),
      async onBeforeChunk(acceptedBytes) {
        if (chunkIndexes.push(acceptedBytes / CHUNK_BYTES) === 3) {
          beforeThirdChunk?.();
        }
      },
      ...options,
    });
  return { ...fixture, uploadFile, chunkIndexes, md5: await fileSystem.computeMd5(localPath) };
}

test('a small upload whose response was lost can be repeated without a duplicate', async () => {
  const { uploadFile, model, injectFault } = await createUploadFixture(100);
  injectFault({ type: 'lost_response' });
  await expect(uploadFile()).rejects.toBeInstanceOf(TransientError);

  const file = await uploadFile();

  expect(model.getChildren('root')).toEqual([file]);
});

test.each([
  [{ type: 'lost_response' }, 2, [0, 1, 2, 3, 4]],
  [{ type: 'lost_response' }, 4, [0, 1, 2, 3, 4]],
  [{ type: 'lost_request' }, 2, [0, 1, 2, 2, 3, 4]],
  [{ type: 'html', status: 503 }, 2, [0, 1, 2, 2, 3, 4]],
  [{ type: 'error', status: 429, reason: 'rateLimitExceeded' }, 2, [0, 1, 2, 2, 3, 4]],
])('after %j at chunk %i, a retry completes the chunks %j', async (fault, skipCount, expected) => {
  const { uploadFile, md5, chunkIndexes, injectFault } = await createUploadFixture();
  injectFault(fault, { matchRequest: isChunk, skipCount });
  await expect(uploadFile()).rejects.toBeInstanceOf(TransientError);

  expect(await uploadFile()).toMatchObject({ md5 });
  expect(chunkIndexes).toEqual(expected);
});

test('continues inside a chunk that was partly accepted', async () => {
  const { uploadFile, md5, server, chunkIndexes } = await createUploadFixture();
  server.faults.maxAcceptedBytes = 0.75 * CHUNK_BYTES;

  expect(await uploadFile()).toMatchObject({ md5 });
  expect(chunkIndexes).toEqual([0, 0.75, 1.5, 2.25, 3, 3.75, 4.5]);
});

test('continues at zero after a 308 without Range', async () => {
  const { uploadFile, md5, server, chunkIndexes } = await createUploadFixture();

  const file = await uploadFile({
    beforeThirdChunk: () => (server.faults.discardedChunkCount = 1),
  });

  expect(file).toMatchObject({ md5 });
  expect(chunkIndexes).toEqual([0, 1, 2, 0, 1, 2, 3, 4]);
});

test('rejects with TransientError when no chunk is ever accepted', async () => {
  const { uploadFile, server } = await createUploadFixture();
  server.faults.discardedChunkCount = Infinity;

  await expect(uploadFile()).rejects.toBeInstanceOf(TransientError);
});

test('a retry starts again when the URI expired between chunks', async () => {
  const { uploadFile, md5, model } = await createUploadFixture();
  const beforeThirdChunk = () => model.uploads.expireSessions();
  await expect(uploadFile({ beforeThirdChunk })).rejects.toBeInstanceOf(TransientError);

  expect(await uploadFile()).toMatchObject({ md5 });
});

test.each([
  [401, 'authError', TransientError],
  [403, 'storageQuotaExceeded', QuotaExceededError],
  [410, 'gone', TransientError],
])('a retry replaces a URI that keeps answering %i %s', async (status, reason, errorClass) => {
  const { uploadFile, md5, model, injectFault } = await createUploadFixture();
  const matchRequest = ({ query }) =>
    query.upload_id === (model.uploads.listSessions()[0]?.id ?? '');
  injectFault({ type: 'error', status, reason }, { matchRequest, count: Infinity });
  await expect(uploadFile()).rejects.toBeInstanceOf(errorClass);

  expect(await uploadFile()).toMatchObject({ md5 });
});

test('keeps its URI when the status query is rate limited', async () => {
  const { uploadFile, chunkIndexes, injectFault } = await createUploadFixture();
  injectFault(
    { type: 'error', status: 403, reason: 'rateLimitExceeded' },
    { skipCount: 3, count: 2 },
  );
  await expect(uploadFile()).rejects.toBeInstanceOf(RateLimitError);
  await expect(uploadFile()).rejects.toBeInstanceOf(RateLimitError);

  await uploadFile();

  expect(chunkIndexes).toEqual([0, 1, 2, 2, 3, 4]);
});

test('keeps its offset when the token expires between chunks', async () => {
  const { uploadFile, md5, expireToken, chunkIndexes } = await createUploadFixture();

  expect(await uploadFile({ beforeThirdChunk: expireToken })).toMatchObject({ md5 });
  expect(chunkIndexes).toEqual([0, 1, 2, 3, 4]);
});

test('a retry resumes after a token refresh that was offline', async () => {
  const { uploadFile, md5, expireToken, tokenProvider, chunkIndexes } = await createUploadFixture();
  tokenProvider.refreshAccessToken.mockRejectedValueOnce(new OfflineError('Injected'));
  await expect(uploadFile({ beforeThirdChunk: expireToken })).rejects.toBeInstanceOf(OfflineError);

  expect(await uploadFile()).toMatchObject({ md5 });
  expect(chunkIndexes).toEqual([0, 1, 2, 2, 3, 4]);
});

test('an abort between chunks rejects with CancelledError', async () => {
  const { uploadFile } = await createUploadFixture();
  const controller = new AbortController();

  const upload = uploadFile({
    signal: controller.signal,
    beforeThirdChunk: () => controller.abort(),
  });

  await expect(upload).rejects.toBeInstanceOf(CancelledError);
});

test('sends no request to a stored URI on another origin', async () => {
  const { uploadFile, md5 } = await createUploadFixture();
  const { server: otherServer } = await createClientFixture();
  const uploadUri = `${otherServer.url}/upload/drive/v3/files?uploadType=resumable&upload_id=1`;

  expect(await uploadFile({ uploadUri })).toMatchObject({ md5 });
  expect(otherServer.counters.requestCount).toBe(0);
});

test('returns the size that the drive acknowledged for a truncated upload', async () => {
  const { uploadFile, server } = await createUploadFixture(100);
  server.faults.truncateUploads = true;

  expect(await uploadFile()).toMatchObject({ size: 99 });
});

test('a write above the rate limit rejects with RateLimitError and has no effect', async () => {
  const { store, server, files } = await createClientFixture();
  server.link.writesPerSecond = 0.001;
  await store.createFolder('root', 'first');

  await expect(store.createFolder('root', 'second')).rejects.toBeInstanceOf(RateLimitError);
  expect(files.listDirectories('')).toEqual(['first']);
});

test('a dropped download resumes after the bytes that were stored', async () => {
  const { store, files, fileSystem, localPath, injectFault } = await createClientFixture();
  const { id, md5 } = files.writeFile('video.mp4', randomBytes(FILE_BYTES));
  injectFault({ type: 'dropped_body' });
  await expect(store.download(id, localPath)).rejects.toBeInstanceOf(TransientError);
  const { size: resumeOffset } = await fileSystem.getStat(localPath);

  await store.download(id, localPath, { resumeOffset });

  expect(resumeOffset).toBeGreaterThan(0);
  expect(await fileSystem.computeMd5(localPath)).toBe(md5);
});

test('a download that ends early without an error leaves a prefix to verify', async () => {
  const { store, files, fileSystem, localPath, injectFault } = await createClientFixture();
  injectFault({ type: 'truncated_body' });

  await store.download(files.writeFile('a', 'abcdef').id, localPath);

  expect(await fileSystem.readText(localPath)).toBe('abc');
});
