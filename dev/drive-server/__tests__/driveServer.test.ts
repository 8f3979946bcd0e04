import { NotFoundError } from '@pairfold/domain';
import { expect, test } from 'vitest';

import { createNodeDriveClient } from '../../node/nodeDriveClient';
import { startDriveServer } from '../driveServer';
import { createServerFixture } from './serverFixture';

test('an account cannot read the drive of another account', async () => {
  const { server } = await createServerFixture({ resolveAccountId: (token) => token });
  const file = server.getDrive('first').files.writeFile('a', 'content');

  expect(await createNodeDriveClient(server.url, 'first').getMeta(file.id)).toEqual(file);
  await expect(createNodeDriveClient(server.url, 'second').getMeta(file.id)).rejects.toBeInstanceOf(
    NotFoundError,
  );
});

test('a request without a token gets status 401', async () => {
  const { server } = await createServerFixture();

  expect((await fetch(`${server.url}/drive/v3/files`)).status).toBe(401);
});

test('extraHandler serves its own paths without a token', async () => {
  const { server } = await createServerFixture({
    extraHandler: (request, response, next) =>
      request.path === '/extra' ? response.end('extra') : next(),
  });

  expect(await (await fetch(`${server.url}/extra`)).text()).toBe('extra');
});

test('a busy port rejects with EADDRINUSE', async () => {
  const { server } = await createServerFixture();
  const port = Number(new URL(server.url).port);

  await expect(startDriveServer({ port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
});

test.each([
  ['', ['id', 'kind', 'mimeType', 'name']],
  ['?fields=id,size', ['id', 'size']],
])('the query "%s" returns the fields %j', async (query, expected) => {
  const { files, sendRequest } = await createServerFixture();

  const response = await sendRequest(`/drive/v3/files/${files.writeFile('a', '').id}${query}`);

  expect(Object.keys(await response.json()).sort()).toEqual(expected);
});

test.each([
  ["'root' in parents", ["it's", 'trashed', 'top']],
  ["name = 'IT\\'S' or name = 'nested'", ["it's", 'nested']],
  ["trashed=false and mimeType != 'application/vnd.google-apps.folder'", ["it's", 'nested']],
])('the search %s finds %j', async (query, expected) => {
  const { files, sendRequest } = await createServerFixture();
  files.writeFiles('', { "it's": '', trashed: '', 'top/nested': '' });
  files.trashPath('trashed');

  const response = await sendRequest(`/drive/v3/files?q=${encodeURIComponent(query)}`);

  expect((await response.json()).files.map((file) => file.name)).toEqual(expected);
});

test.each([
  "files?q=name='it's'",
  "files?q=('root' in parents",
  'files?q=owner=1',
  'files?pageSize=0',
  'files?pageToken=invalid',
  'files/generateIds?count=1001',
  'about',
])('GET %s gets status 400', async (path) => {
  const { sendRequest } = await createServerFixture();

  expect((await sendRequest(`/drive/v3/${path}`)).status).toBe(400);
});

test('an update with parents in its body gets status 403', async () => {
  const { files, sendRequest } = await createServerFixture();

  const response = await sendRequest(`/drive/v3/files/${files.writeFile('a', '').id}`, {
    method: 'PATCH',
    body: '{"parents":["root"]}',
  });

  expect(response.status).toBe(403);
});

test.each([
  ['is not a multiple of 256 KiB', 'bytes 0-2/6'],
  ['leaves a gap', 'bytes 3-5/6'],
])('a chunk that %s gets status 400', async (_description, contentRange) => {
  const { sendRequest } = await createServerFixture();
  const session = await sendRequest('/upload/drive/v3/files?uploadType=resumable', {
    method: 'POST',
  });

  const response = await sendRequest(session.headers.get('Location'), {
    method: 'PUT',
    headers: { 'Content-Range': contentRange },
    body: 'abc',
  });

  expect(response.status).toBe(400);
});

test.each([
  ['has no closing boundary', '--x\r\nContent-Type: application/json\r\n\r\n{}'],
  ['is too large', `--x\r\nContent-Type: text/plain\r\n\r\n${'a'.repeat(8_500_000)}\r\n--x--`],
])('a multipart body that %s gets status 400', async (_description, body) => {
  const { sendRequest } = await createServerFixture();

  const response = await sendRequest('/upload/drive/v3/files?uploadType=multipart', {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/related; boundary=x' },
    body,
  });

  expect(response.status).toBe(400);
});

test('counts requests and body bytes', async () => {
  const { server, sendRequest } = await createServerFixture();
  const body = '{"name":"a"}';

  const response = await sendRequest('/drive/v3/files', { method: 'POST', body });

  const sentBytes = (await response.text()).length;
  expect(server.counters).toEqual({ requestCount: 1, receivedBytes: body.length, sentBytes });
});
