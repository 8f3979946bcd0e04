import { createDriveClient } from '@pairfold/drive-client';
import type { AppDependencies } from '@pairfold/mobile/src/ports/appDependencies';

import { FakeAdSlot } from '../../../fakes/fakeAdSlot';
import { createFakeDeviceInfo } from '../../../fakes/fakeDeviceInfo';
import { APP_DIRECTORY_PATH } from '../../../fakes/fakeStorageAccess';
import { DRIVE_SERVER_URL } from '../../../firebase/testConfiguration';
import type { BridgeClient } from '../../bridge/bridgeClient';
import { mapFileSystemPaths, mapHttpClientPaths } from '../../bridge/pathMapping';
import { createSignInDependencies } from './signInDependencies';
import {
  assertOnline,
  checkPathAccess,
  createSimulatedDevice,
  type SimulatedDevice,
} from './simulatedDevice';

function downloadTextFile(fileName: string, text: string): Promise<void> {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

export function createPreviewDependencies(bridge: BridgeClient): AppDependencies & SimulatedDevice {
  const fileSystem = mapFileSystemPaths(bridge.server, checkPathAccess);
  const httpClient = mapHttpClientPaths(bridge.httpClient, checkPathAccess, assertOnline);
  return {
    ...createSimulatedDevice(bridge.server),
    ...createSignInDependencies(),
    appDirectory: APP_DIRECTORY_PATH,
    fileSystem,
    createDriveStore: (tokenProvider) =>
      createDriveClient({ baseUrl: DRIVE_SERVER_URL, httpClient, fileSystem, tokenProvider }),
    deviceInfo: { ...createFakeDeviceInfo(), getLanguageTags: () => [...navigator.languages] },
    shareSheet: { shareTextFile: downloadTextFile },
    AdSlot: FakeAdSlot,
  };
}
