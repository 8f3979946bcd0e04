import { readFile, writeFile } from 'node:fs/promises';

import {
  CancelledError,
  FileSystemError,
  OfflineError,
  TransientError,
  type HttpBodyPart,
  type HttpClient,
} from '@pairfold/domain';

import { createTemporaryDirectory, removeDirectory } from '../node/temporaryDirectory';
import { FILE_TEXT, startHttpContractServer } from './httpContractServer';
import { bindSubject, type TestApi } from './testApi';

/** Each test starts a loopback server and uses a temporary directory on the real disk. */
export function defineHttpClientContract(api: TestApi, createHttpClient: () => HttpClient): void {
  const { expect } = api;
  const test = bindSubject(api, async () => {
    const server = await startHttpContractServer();
    const directory = await createTemporaryDirectory();
    return {
      client: createHttpClient(),
      server,
      url: server.url,
      path: `${directory}/file`,
      dispose: () => server.close().then(() => removeDirectory(directory)),
    };
  });

  for (const method of ['POST', 'PUT', 'PATCH'] as const) {
    test(`sends a ${method} request with its headers and UTF-8 body`, async ({ client, url }) => {
      const response = await client.sendRequest({
        method,
        url: `${url}/echo`,
        headers: { 'Content-Type': 'application/json; charset=UTF-8', Authorization: 'Bearer a' },
        body: [{ type: 'text', text: '"café 📷"' }],
      });

      expect(JSON.parse(response.bodyText)).toMatchObject({
        method,
        headers: { authorization: 'Bearer a' },
        body: '"café 📷"',
      });
    });
  }

  test('sends an empty PUT with a Content-Length of zero', async ({ client, url }) => {
    const response = await client.sendRequest({ method: 'PUT', url: `${url}/echo` });

    expect(JSON.parse(response.bodyText)).toMatchObject({ headers: { 'content-length': '0' } });
  });

  test('reports response header names in lowercase', async ({ client, url }) => {
    const response = await client.sendRequest({ method: 'GET', url: `${url}/echo` });

    expect(response.headers['x-reply-header']).toBe('reply');
  });

  for (const status of [308, 401, 503]) {
    test(`resolves for status ${status}`, async ({ client, url }) => {
      const response = await client.sendRequest({ method: 'PUT', url: `${url}/status/${status}` });

      expect(response).toMatchObject({
        status,
        headers: { range: 'bytes=0-4' },
        bodyText: `status ${status}`,
      });
    });
  }

  test('returns the plain text of a compressible response', async ({ client, url }) => {
    const response = await client.sendRequest({ method: 'GET', url: `${url}/gzip` });

    expect(response.bodyText).toBe(FILE_TEXT);
  });

  test('concatenates text parts and a file range', async ({ client, url, path }) => {
    await writeFile(path, FILE_TEXT);
    const body: HttpBodyPart[] = [
      { type: 'text', text: 'é<' },
      { type: 'file', path, offset: 2, length: 5 },
      { type: 'text', text: '>' },
    ];

    const response = await client.sendRequest({ method: 'POST', url: `${url}/echo`, body });

    expect(JSON.parse(response.bodyText)).toMatchObject({
      headers: { 'content-length': '9' },
      body: 'é<23456>',
    });
  });

  test('sends an empty file part', async ({ client, url, path }) => {
    await writeFile(path, '');
    const body: HttpBodyPart[] = [
      { type: 'text', text: 'prefix' },
      { type: 'file', path, offset: 0, length: 0 },
    ];

    const response = await client.sendRequest({ method: 'POST', url: `${url}/echo`, body });

    expect(JSON.parse(response.bodyText)).toMatchObject({ body: 'prefix' });
  });

  test('rejects a missing file part with FileSystemError', async ({ client, url, path }) => {
    const body: HttpBodyPart[] = [{ type: 'file', path, offset: 0, length: 1 }];

    const response = client.sendRequest({ method: 'PUT', url: `${url}/echo`, body });

    await expect(response).rejects.toBeInstanceOf(FileSystemError);
  });

  test('rejects a short file part with FileSystemError', async ({ client, url, path }) => {
    await writeFile(path, FILE_TEXT);
    const body: HttpBodyPart[] = [{ type: 'file', path, offset: 5, length: 6 }];

    const response = client.sendRequest({ method: 'PUT', url: `${url}/echo`, body });

    await expect(response).rejects.toBeInstanceOf(FileSystemError);
  });

  test('rejects a refused connection with OfflineError', async ({ client, server, url }) => {
    await server.close();

    await expect(client.sendRequest({ method: 'GET', url })).rejects.toBeInstanceOf(OfflineError);
  });

  for (const route of ['dropped', 'truncated']) {
    test(`rejects a ${route} response with TransientError`, async ({ client, url }) => {
      const response = client.sendRequest({ method: 'GET', url: `${url}/${route}` });

      await expect(response).rejects.toBeInstanceOf(TransientError);
    });
  }

  test('rejects with CancelledError for an aborted signal', async ({ client, url }) => {
    const controller = new AbortController();
    controller.abort();

    const response = client.sendRequest({ method: 'GET', url, signal: controller.signal });

    await expect(response).rejects.toBeInstanceOf(CancelledError);
  });

  test('rejects with CancelledError on an abort in flight', async ({ client, server, url }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const response = client.sendRequest({ method: 'GET', url: `${url}/stalled`, signal });

    await server.firstRequest;
    controller.abort();

    await expect(response).rejects.toBeInstanceOf(CancelledError);
  });

  test('a 200 download replaces the target', async ({ client, url, path }) => {
    await writeFile(path, 'longer previous content');

    const response = await client.downloadFile({ url: `${url}/file`, targetPath: path });

    expect(response.status).toBe(200);
    expect(await readFile(path, 'utf8')).toBe(FILE_TEXT);
  });

  test('a 206 download is appended to the target', async ({ client, url, path }) => {
    await writeFile(path, FILE_TEXT.slice(0, 4));
    const headers = { Range: 'bytes=4-' };

    const response = await client.downloadFile({ url: `${url}/file`, headers, targetPath: path });

    expect(response.status).toBe(206);
    expect(await readFile(path, 'utf8')).toBe(FILE_TEXT);
  });

  test('the body of a failed download is returned and not stored', async ({
    client,
    url,
    path,
  }) => {
    await writeFile(path, 'partial');

    const response = await client.downloadFile({ url: `${url}/status/403`, targetPath: path });

    expect(response).toMatchObject({ status: 403, bodyText: 'status 403' });
    expect(await readFile(path, 'utf8')).toBe('partial');
  });

  test('an interrupted download keeps the bytes that arrived', async ({ client, url, path }) => {
    const response = client.downloadFile({ url: `${url}/truncated`, targetPath: path });

    await expect(response).rejects.toBeInstanceOf(TransientError);
    expect(await readFile(path, 'utf8')).toBe(FILE_TEXT);
  });

  test('rejects an unwritable target with FileSystemError', async ({ client, url, path }) => {
    const response = client.downloadFile({ url: `${url}/file`, targetPath: `${path}/missing/a` });

    await expect(response).rejects.toBeInstanceOf(FileSystemError);
  });
}
