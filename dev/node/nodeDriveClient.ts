import { UnauthorizedError, type DriveStore } from '@pairfold/domain';
import { createDriveClient } from '@pairfold/drive-client';

import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeHttpClient } from './nodeHttpClient';

/** The real drive client on the Node adapters, with one access token that is never refreshed. */
export function createNodeDriveClient(baseUrl: string, accessToken: string): DriveStore {
  return createDriveClient({
    baseUrl,
    httpClient: createNodeHttpClient(),
    fileSystem: createNodeFileSystem(),
    tokenProvider: {
      getAccessToken: () => Promise.resolve(accessToken),
      refreshAccessToken: () =>
        Promise.reject(new UnauthorizedError(`${baseUrl} rejected the access token`)),
    },
  });
}
