import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';

import { TransientError } from '@pairfold/domain';
import { expect, onTestFinished, test } from 'vitest';

import { defineHttpClientContract } from '../../contracts/httpClientContract';
import { listenOnLoopback } from '../loopbackServer';
import { createNodeHttpClient } from '../nodeHttpClient';
import { createTestDirectory } from './testDirectory';

async function startServer(handleRequest) {
  const { url, close } = await listenOnLoopback(createServer(handleRequest));
  onTestFinished(close);
  return url;
}

async function createFileBody(length) {
  const path = `${await createTestDirectory()}/body`;
  await writeFile(path, Buffer.alloc(length));
  return [{ type: 'file', path, offset: 0, length }];
}

defineHttpClientContract({ test, expect }, createNodeHttpClient);

test('rejects an idle request with TransientError after the timeout', async () => {
  const url = await startServer(() => {});

  const response = createNodeHttpClient({ timeoutMs: 20 }).sendRequest({ method: 'GET', url });

  await expect(response).rejects.toBeInstanceOf(TransientError);
});

test('reuses one connection for consecutive requests', async () => {
  const url = await startServer((request, response) =>
    response.end(`${request.socket.remotePort}`),
  );
  const client = createNodeHttpClient();

  const first = await client.sendRequest({ method: 'GET', url });
  const second = await client.sendRequest({ method: 'GET', url });

  expect(second.bodyText).toBe(first.bodyText);
});

test('resolves with a response that arrives before the body is sent', async () => {
  const url = await startServer((_request, response) => response.writeHead(401).end());
  const body = await createFileBody(20_000_000);

  const response = await createNodeHttpClient().sendRequest({ method: 'PUT', url, body });

  expect(response.status).toBe(401);
});

test('reports upload progress up to the length of the body', async () => {
  const url = await startServer((request, response) =>
    request.resume().on('end', () => response.end()),
  );
  const body = await createFileBody(1_000_000);
  const byteCounts = [];

  await createNodeHttpClient().sendRequest({
    method: 'PUT',
    url,
    body,
    onProgress: (byteCount) => byteCounts.push(byteCount),
  });

  expect(byteCounts.length).toBeGreaterThan(1);
  expect(byteCounts.at(-1)).toBe(1_000_000);
});
