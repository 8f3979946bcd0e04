import '../../__tests__/doubles/installNativeDoubles';

import fs from 'node:fs';

import { CancelledError, TransientError } from '@pairfold/domain';

import { cacheDirectory, storageDirectory } from '../../__tests__/doubles/deviceDirectories';
import { createErrnoError } from '../../__tests__/doubles/nativeMethod';
import { reactNativeFs } from '../../__tests__/doubles/reactNativeFs';
import { pairfoldSystem } from '../../__tests__/doubles/systemModules';
import { startTestServer } from '../../__tests__/doubles/testServer';
import { createDeviceHttpClient } from '../deviceHttpClient';
import { SEGMENT_BYTES } from '../fileDownload';

const targetPath = `${storageDirectory}/partial`;
const largeContent = Buffer.alloc(SEGMENT_BYTES + 100, '0123456789');

async function runDownload(handleRequest, options = {}) {
  const url = await startTestServer(handleRequest);
  return createDeviceHttpClient().downloadFile({ url, targetPath, ...options });
}

function resumeDownload(handleRequest, options = {}) {
  fs.writeFileSync(targetPath, '0123');
  return runDownload(handleRequest, { headers: { Range: 'bytes=4-' }, ...options });
}

function serveLargeRange(request, response) {
  const [firstOffset, requestedLastOffset] = request.headers.range.match(/\d+/g).map(Number);
  const lastOffset = Math.min(requestedLastOffset, largeContent.length - 1);
  const contentRange = `bytes ${firstOffset}-${lastOffset}/${largeContent.length}`;
  response.writeHead(206, { 'Content-Range': contentRange });
  response.end(largeContent.subarray(firstOffset, lastOffset + 1));
}

test('requests the uncompressed content', async () => {
  await runDownload((request, response) => response.end(request.headers['accept-encoding']));

  expect(fs.readFileSync(targetPath, 'utf8')).toBe('identity');
});

test('limits the rate of progress events', async () => {
  await runDownload((_request, response) => response.end('content'), { onProgress: jest.fn() });

  expect(reactNativeFs.downloadFile.mock.lastCall[0].progressInterval).toBeGreaterThan(0);
});

test('an error response without a body resolves with its status', async () => {
  const response = await runDownload((_request, serverResponse) =>
    serverResponse.writeHead(401).end(),
  );

  expect(response).toMatchObject({ status: 401, bodyText: '' });
});

test('a full disk is a file system error and not a network error', async () => {
  reactNativeFs.downloadFile.mockRejectedValueOnce(createErrnoError('write', 'ENOSPC'));

  await expect(runDownload(jest.fn())).rejects.toMatchObject({ code: 'no_space' });
});

test.each([
  ['whole', () => runDownload((_request, response) => response.end('012345'))],
  ['resumed', () => resumeDownload((_request, response) => response.writeHead(206).end('45'))],
])('a %s download is flushed to storage', async (_kind, startDownload) => {
  await startDownload();

  expect(pairfoldSystem.flushFile).toHaveBeenCalledWith(targetPath);
});

test('an abort on a stalled connection rejects and keeps the bytes that arrived', async () => {
  const controller = new AbortController();

  const download = resumeDownload((_request, response) => response.writeHead(206).write('45'), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toBeInstanceOf(CancelledError);
  expect(reactNativeFs.stopDownload).toHaveBeenCalled();
  expect(fs.readFileSync(targetPath, 'utf8')).toBe('012345');
});

test('an abort before the response rejects only after the library opens the target', async () => {
  const controller = new AbortController();
  const respondAfterAbort = (_request, response) => {
    controller.abort();
    response.flushHeaders();
  };

  const download = runDownload(respondAfterAbort, { signal: controller.signal });

  await expect(download).rejects.toBeInstanceOf(CancelledError);
  expect(fs.existsSync(targetPath)).toBe(true);
});

test('a 200 response to a range request replaces the partial file', async () => {
  await resumeDownload((_request, response) => response.end('whole file'));

  expect(fs.readFileSync(targetPath, 'utf8')).toBe('whole file');
});

test('a long remainder is appended in segments', async () => {
  const onProgress = jest.fn();

  await resumeDownload(serveLargeRange, { onProgress });

  expect(reactNativeFs.downloadFile).toHaveBeenCalledTimes(2);
  expect(fs.readFileSync(targetPath).equals(largeContent)).toBe(true);
  expect(onProgress).toHaveBeenLastCalledWith(largeContent.length - 4);
});

test('an error status after the first segment is transient', async () => {
  const handleRequest = jest
    .fn((_request, response) => response.writeHead(401).end('expired'))
    .mockImplementationOnce(serveLargeRange);

  await expect(resumeDownload(handleRequest)).rejects.toBeInstanceOf(TransientError);
  expect(fs.statSync(targetPath).size).toBe(4 + SEGMENT_BYTES);
});

test('no segment is requested after one that ended early', async () => {
  const headers = { 'Content-Range': `bytes 4-${SEGMENT_BYTES + 3}/${largeContent.length}` };

  await resumeDownload((_request, response) => response.writeHead(206, headers).end('45'));

  expect(fs.readFileSync(targetPath, 'utf8')).toBe('012345');
});

test('a resumed download leaves no cache file', async () => {
  await resumeDownload((_request, response) => response.writeHead(206).end('45'));

  expect(fs.readdirSync(cacheDirectory)).toEqual([]);
});
