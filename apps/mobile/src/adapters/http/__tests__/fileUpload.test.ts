import '../../__tests__/doubles/installNativeDoubles';

import fs from 'node:fs';

import { CancelledError, FileSystemError, TransientError } from '@pairfold/domain';
import { DeviceEventEmitter } from 'react-native';

import { blobUtil } from '../../__tests__/doubles/blobUtil';
import { cacheDirectory, storageDirectory } from '../../__tests__/doubles/deviceDirectories';
import { createDeferred } from '../../__tests__/doubles/pendingWork';
import { startTestServer } from '../../__tests__/doubles/testServer';
import { createDeviceHttpClient } from '../deviceHttpClient';

const path = `${storageDirectory}/video.mp4`;
const wholeFile = { type: 'file', path, offset: 0, length: 7 };

function echoBody(request, response) {
  request.pipe(response);
}

async function sendUpload(handleRequest, options = {}) {
  const url = await startTestServer(handleRequest);
  return createDeviceHttpClient().sendRequest({
    method: 'PUT',
    url,
    body: [wholeFile],
    ...options,
  });
}

beforeEach(() => fs.writeFileSync(path, 'content'));

test('sends the bytes at an offset beyond 4 GiB', async () => {
  const offset = 2 ** 32 + 5;
  fs.truncateSync(path, offset);
  fs.appendFileSync(path, 'suffix');

  const response = await sendUpload(echoBody, { body: [{ ...wholeFile, offset, length: 6 }] });

  expect(response.bodyText).toBe('suffix');
});

test('a multipart body copies a whole file without a slice on the shared thread', async () => {
  const body = [{ type: 'text', text: '<' }, wholeFile, { type: 'text', text: '>' }];

  const response = await sendUpload(echoBody, { body });

  expect(response.bodyText).toBe('<content>');
  expect(blobUtil.slice).not.toHaveBeenCalled();
});

test('a missing source file is not created', async () => {
  fs.rmSync(path);

  await expect(sendUpload(echoBody)).rejects.toBeInstanceOf(FileSystemError);
  expect(fs.existsSync(path)).toBe(false);
});

test('a 308 response reaches the caller and is not followed', async () => {
  const response = await sendUpload((_request, serverResponse) =>
    serverResponse.writeHead(308, { Range: 'bytes=0-6' }).end(),
  );

  expect(response).toMatchObject({ status: 308, headers: { range: 'bytes=0-6' } });
  expect(blobUtil.fetchBlob.mock.lastCall[0]).toMatchObject({ followRedirect: false });
});

test('a response whose status event was not delivered is transient', async () => {
  blobUtil.fetchBlob.mockImplementationOnce((...parameters) =>
    queueMicrotask(() => parameters.at(-1)(null, 'utf8', '{}')),
  );

  await expect(sendUpload(echoBody)).rejects.toBeInstanceOf(TransientError);
});

test('reports the bytes sent', async () => {
  const onProgress = jest.fn();

  await sendUpload(echoBody, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(7);
});

test('an abort closes the connection', async () => {
  const controller = new AbortController();
  const connectionClose = createDeferred();

  const upload = sendUpload(
    (_request, response) => {
      response.on('close', () => connectionClose.resolve('closed'));
      controller.abort();
    },
    { signal: controller.signal },
  );

  await expect(upload).rejects.toBeInstanceOf(CancelledError);
  expect(await connectionClose.promise).toBe('closed');
});

test.each([
  ['completed', echoBody],
  ['dropped', (_request, response) => response.destroy()],
])('a %s upload leaves no cache file', async (_outcome, handleRequest) => {
  const body = [
    { type: 'text', text: '<' },
    { ...wholeFile, length: 3 },
  ];

  await Promise.allSettled([sendUpload(handleRequest, { body })]);

  expect(blobUtil.fetchBlob).toHaveBeenCalled();
  expect(fs.readdirSync(cacheDirectory)).toEqual([]);
});

test('an upload leaves no progress listener', async () => {
  await sendUpload(echoBody);

  expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(0);
});
