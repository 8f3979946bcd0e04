import type { IncomingMessage, Server } from 'node:http';

import { createBirpc } from 'birpc';
import { WebSocketServer, type WebSocket } from 'ws';

import type { DriveServer } from '../../drive-server/driveServer';
import { createNodeFileSystem } from '../../node/nodeFileSystem';
import { createNodeHttpClient } from '../../node/nodeHttpClient';
import {
  BRIDGE_PATH,
  CHANNEL_OPTIONS,
  type ClientFunctions,
  type ServerFunctions,
} from './bridgeProtocol';
import { resolveDevicePath } from './deviceMounts';
import { createHttpFunctions } from './httpFunctions';
import { createPanelFunctions } from './panelFunctions';
import { mapFileSystemPaths, mapHttpClientPaths, type PathMapper } from './pathMapping';
import { delayUploadProgress } from './uploadProgress';

export interface BridgeOptions {
  dataDirectory: string;
  driveServer: DriveServer;
}

/** The Host header is not consulted, because DNS rebinding lets another site choose it. */
function hasOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    (host) => headers.origin === `http://${host}:${socket.localPort}`,
  );
}

/**
 * Serves the Node adapters to pages of `httpServer`'s own origin, confined to the device mounts
 * and to `driveServer`. Returns a function that disconnects the page.
 */
export function attachBridge(
  httpServer: Server,
  { dataDirectory, driveServer }: BridgeOptions,
): () => void {
  const mapPath: PathMapper = (path) => resolveDevicePath(dataDirectory, path);
  const fileSystem = mapFileSystemPaths(createNodeFileSystem(), mapPath);
  const nodeHttpClient = delayUploadProgress(createNodeHttpClient(), driveServer.link);
  const httpClient = mapHttpClientPaths(nodeHttpClient, mapPath, (url) => {
    const { origin } = new URL(url);
    if (origin !== driveServer.url) {
      throw new Error(`The request's origin is ${origin}, expected ${driveServer.url}`);
    }
  });
  const panelFunctions = createPanelFunctions(fileSystem, mapPath, driveServer);
  const socketServer = new WebSocketServer({ noServer: true });
  const disconnectPages = (): void => socketServer.clients.forEach((page) => page.terminate());

  function servePage(socket: WebSocket): void {
    const { httpFunctions, abortAllRequests } = createHttpFunctions(
      httpClient,
      (requestId, byteCount): void => void page.reportProgress.asEvent(requestId, byteCount),
    );
    const page = createBirpc<ClientFunctions, ServerFunctions>(
      { ...fileSystem, ...httpFunctions, ...panelFunctions },
      {
        ...CHANNEL_OPTIONS,
        post: (data: string) => socket.send(data),
        on: (listener) => socket.on('message', listener),
        onGeneralError() {
          socket.terminate();
          return true;
        },
      },
    );
    socket.on('close', abortAllRequests).on('error', () => socket.terminate());
  }

  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== BRIDGE_PATH) {
      return;
    }
    if (hasOwnOrigin(request)) {
      // Android runs one process of the app. Two pages would overwrite each other's state files.
      disconnectPages();
      socketServer.handleUpgrade(request, socket, head, servePage);
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
  return disconnectPages;
}
