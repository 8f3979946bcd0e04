import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { createDriveClient } from '@pairfold/drive-client';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { startDriveServer } from '../../../drive-server/driveServer';
import { createTestDirectory } from '../../../node/__tests__/testDirectory';
import { listenOnLoopback } from '../../../node/loopbackServer';
import { createBridgeClient } from '../bridgeClient';
import { BRIDGE_PATH } from '../bridgeProtocol';
import { attachBridge } from '../bridgeServer';
import { DEVICE_MOUNTS } from '../deviceMounts';

/** Starts a bridge and a drive on free ports, with empty mounts and one connected page. */
export async function startTestBridge() {
  const dataDirectory = await createTestDirectory();
  DEVICE_MOUNTS.forEach(({ directoryName }) => mkdirSync(join(dataDirectory, directoryName)));
  const driveServer = await startDriveServer();
  const httpServer = createServer();
  const disconnectPages = attachBridge(httpServer, { dataDirectory, driveServer });
  const { url, close } = await listenOnLoopback(httpServer);
  onTestFinished(async () => {
    disconnectPages();
    await Promise.all([close(), driveServer.close()]);
  });

  async function openSocket(options) {
    const socket = new WebSocket(url + BRIDGE_PATH, options);
    await once(socket, 'open');
    return socket;
  }

  const socket = await openSocket({ origin: url });
  const { server, httpClient } = createBridgeClient(socket);
  const getToken = async () => 'test-token';
  const driveStore = createDriveClient({
    baseUrl: driveServer.url,
    httpClient,
    fileSystem: server,
    tokenProvider: { getAccessToken: getToken, refreshAccessToken: getToken },
  });
  return {
    url,
    dataDirectory,
    storageDirectory: join(dataDirectory, 'device-storage'),
    driveServer,
    openSocket,
    socket,
    server,
    httpClient,
    driveStore,
  };
}
