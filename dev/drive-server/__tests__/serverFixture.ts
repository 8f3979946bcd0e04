import { onTestFinished } from 'vitest';

import { createNodeDriveClient } from '../../node/nodeDriveClient';
import { startDriveServer } from '../driveServer';

export async function createServerFixture(options) {
  const server = await startDriveServer(options);
  onTestFinished(server.close);
  return {
    server,
    files: server.getDrive().files,
    store: createNodeDriveClient(server.url, 'token'),
    sendRequest: (path, { headers, ...init } = {}) =>
      fetch(new URL(path, server.url), {
        ...init,
        headers: { Authorization: 'Bearer token', ...headers },
      }),
  };
}
