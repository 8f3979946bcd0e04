import { once } from 'node:events';
import { existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { PRIMARY_STORAGE_PATH } from '../../../fakes/fakeStorageAccess';
import { listenOnLoopback } from '../../../node/loopbackServer';
import { startTestBridge } from './testBridge';

const INACCESSIBLE = { name: 'FileSystemError', code: 'inaccessible' };
const INSIDE_PATH = `${PRIMARY_STORAGE_PATH}/inside.txt`;
const OUTSIDE_PATH = `${PRIMARY_STORAGE_PATH}/../outside.txt`;

async function startBridgeWithFiles() {
  const bridge = await startTestBridge();
  const outsideHostPath = join(bridge.dataDirectory, 'outside.txt');
  writeFileSync(outsideHostPath, 'outside');
  writeFileSync(join(bridge.storageDirectory, 'inside.txt'), 'inside');
  return { ...bridge, outsideHostPath };
}

describe('origin', () => {
  test.each([undefined, 'null', 'http://127.0.0.1:1', 'https://other.test'])(
    'a page with the origin %s is refused',
    async (origin) => {
      const { openSocket } = await startTestBridge();

      await expect(openSocket({ origin })).rejects.toThrow('403');
    },
  );

  test('a rebound host name is refused although its origin matches its Host header', async () => {
    const { openSocket, url } = await startTestBridge();
    const host = `other.test:${new URL(url).port}`;

    await expect(openSocket({ origin: `http://${host}`, headers: { host } })).rejects.toThrow(
      '403',
    );
  });

  test('a refused page does not disconnect the open one', async () => {
    const { openSocket, server } = await startBridgeWithFiles();

    await openSocket({ origin: 'https://other.test' }).catch(() => {});

    expect(await server.readText(INSIDE_PATH)).toBe('inside');
  });

  test('a second page of the own origin replaces the first', async () => {
    const { openSocket, socket, url } = await startTestBridge();
    const firstSocketClosed = once(socket, 'close');

    const secondSocket = await openSocket({ origin: url.replace('127.0.0.1', 'localhost') });

    await firstSocketClosed;
    expect(secondSocket.readyState).toBe(secondSocket.OPEN);
  });

  test('a malformed message ends its connection and leaves the server running', async () => {
    const { openSocket, socket, url } = await startTestBridge();

    socket.send('{');

    await once(socket, 'close');
    await expect(openSocket({ origin: url })).resolves.toBeDefined();
  });
});

describe('paths', () => {
  const panelLocation = { accountId: null, path: OUTSIDE_PATH };

  test.each([
    ['readDirectory', [`${PRIMARY_STORAGE_PATH}/..`]],
    ['createDirectory', [`${OUTSIDE_PATH}.d`]],
    ['deleteFile', [OUTSIDE_PATH]],
    ['deleteEmptyDirectory', [`${PRIMARY_STORAGE_PATH}/../system`]],
    ['movePath', [OUTSIDE_PATH, INSIDE_PATH]],
    ['movePath', [INSIDE_PATH, OUTSIDE_PATH]],
    ['copyFile', [OUTSIDE_PATH, INSIDE_PATH]],
    ['copyFile', [INSIDE_PATH, OUTSIDE_PATH]],
    ['readText', [OUTSIDE_PATH]],
    ['writeText', [OUTSIDE_PATH, 'changed']],
    ['appendText', [OUTSIDE_PATH, 'changed']],
    ['computeMd5', [OUTSIDE_PATH]],
    ['setModifiedTime', [OUTSIDE_PATH, 0]],
    ['getFreeSpace', [OUTSIDE_PATH]],
    ['readItem', [panelLocation]],
    ['writeItem', [panelLocation, 'changed']],
    ['deleteItem', [panelLocation]],
  ])('%s refuses to leave its mount with %j', async (method, parameters) => {
    const { server, outsideHostPath } = await startBridgeWithFiles();

    await expect(server[method](...parameters)).rejects.toMatchObject(INACCESSIBLE);
    expect(readFileSync(outsideHostPath, 'utf8')).toBe('outside');
  });

  test("the computer's own paths are not visible", async () => {
    const { server, outsideHostPath } = await startBridgeWithFiles();

    expect(await server.getStat(outsideHostPath)).toBeNull();
    await expect(server.readText(outsideHostPath)).rejects.toMatchObject(INACCESSIBLE);
  });

  test('a symbolic link to a directory is not followed', async () => {
    const { server, dataDirectory, storageDirectory } = await startBridgeWithFiles();
    symlinkSync(dataDirectory, join(storageDirectory, 'link'));

    const result = server.readText(`${PRIMARY_STORAGE_PATH}/link/outside.txt`);

    await expect(result).rejects.toMatchObject(INACCESSIBLE);
  });

  test('a write does not create the target of a dangling symbolic link', async () => {
    const { server, dataDirectory, storageDirectory } = await startTestBridge();
    const targetPath = join(dataDirectory, 'created.txt');
    symlinkSync(targetPath, join(storageDirectory, 'link'));

    const result = server.writeText(`${PRIMARY_STORAGE_PATH}/link`, 'text');

    await expect(result).rejects.toMatchObject(INACCESSIBLE);
    expect(existsSync(targetPath)).toBe(false);
  });

  test('a request cannot send a file from outside the mounts', async () => {
    const { httpClient, driveServer } = await startBridgeWithFiles();
    const body = [{ type: 'file', path: OUTSIDE_PATH, offset: 0, length: 7 }];

    const result = httpClient.sendRequest({ method: 'POST', url: driveServer.url, body });

    await expect(result).rejects.toMatchObject(INACCESSIBLE);
  });

  test('a download cannot replace a file outside the mounts', async () => {
    const { driveStore, driveServer, outsideHostPath } = await startBridgeWithFiles();
    const { id } = driveServer.getDrive().files.writeFile('remote.txt', 'remote');

    await expect(driveStore.download(id, OUTSIDE_PATH)).rejects.toMatchObject(INACCESSIBLE);
    expect(readFileSync(outsideHostPath, 'utf8')).toBe('outside');
  });

  test('the panel opens only the drives of test accounts', async () => {
    const { server } = await startTestBridge();

    const result = server.listItems({ accountId: '../other', path: '/' });

    await expect(result).rejects.toThrow('No test account');
  });
});

describe('URLs', () => {
  test.each([
    ['sendRequest', (otherUrl) => otherUrl],
    ['downloadFile', (otherUrl) => otherUrl],
    ['sendRequest', (otherUrl, driveUrl) => `${driveUrl}@${new URL(otherUrl).host}/`],
  ])('%s does not reach a server other than the drive (%#)', async (method, formatUrl) => {
    const { httpClient, driveServer } = await startTestBridge();
    const handleRequest = vi.fn((_request, response) => response.end());
    const otherServer = await listenOnLoopback(createServer(handleRequest));
    onTestFinished(otherServer.close);
    const url = formatUrl(otherServer.url, driveServer.url);

    const result = httpClient[method]({ method: 'GET', url, targetPath: INSIDE_PATH });

    await expect(result).rejects.toThrow(`expected ${driveServer.url}`);
    expect(handleRequest).not.toHaveBeenCalled();
  });
});
