import { CONTRACT_CHUNK_BYTES } from '@pairfold/dev/contracts/driveStoreContract';
import { startDriveServer } from '@pairfold/dev/drive-server/driveServer';
import { createTestDirectory } from '@pairfold/dev/node/__tests__/testDirectory';
import { createNodeFileSystem } from '@pairfold/dev/node/nodeFileSystem';
import { createNodeHttpClient } from '@pairfold/dev/node/nodeHttpClient';
import { onTestFinished, vi } from 'vitest';

import { createDriveClient } from '../driveClient';

/** A client with the Node adapters, connected to a local server of its own. */
export async function createClientFixture(clientOptions = {}) {
  const expiredTokens = new Set();
  const server = await startDriveServer({
    resolveAccountId: (token) => (expiredTokens.has(token) ? null : 'default'),
  });
  onTestFinished(server.close);

  let accessToken = 'token';
  const tokenProvider = {
    getAccessToken: async () => accessToken,
    refreshAccessToken: vi.fn(async () => (accessToken += '-refreshed')),
  };
  const fileSystem = createNodeFileSystem();
  return {
    ...server.getDrive(),
    server,
    fileSystem,
    tokenProvider,
    localPath: `${await createTestDirectory()}/file`,
    store: createDriveClient({
      baseUrl: server.url,
      httpClient: createNodeHttpClient(),
      fileSystem,
      tokenProvider,
      chunkSize: CONTRACT_CHUNK_BYTES,
      ...clientOptions,
    }),
    expireToken: () => expiredTokens.add(accessToken),
    injectFault: (fault, ruleOptions) => server.faults.rules.push({ fault, ...ruleOptions }),
  };
}
