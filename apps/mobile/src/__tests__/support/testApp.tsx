import { createFakeDependencies } from '@pairfold/dev/fakes/createFakeDependencies';
import { PRIMARY_STORAGE_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createAppServices } from '../../services/createAppServices';
import { actAndFlush, flushTimers } from './interactions';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
};
const MAX_RUN_SECONDS = 300;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 14, 32) });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Returns the initialised services and the fakes behind them, without rendering. */
export async function createTestApp({ isSignedIn = true, prepareFakes } = {}) {
  const fakes = createFakeDependencies();
  prepareFakes?.(fakes);
  const services = createAppServices(fakes);
  await services.initializeApp();
  if (isSignedIn) {
    await services.account.signIn();
  }
  return { ...fakes, services };
}

export async function renderApp({ services }) {
  render(<App services={services} />);
  // The provider renders its children once the native view has reported the window's insets.
  fireEvent(screen.root, 'insetsChange', { nativeEvent: WINDOW_METRICS });
  await flushTimers();
}

/** `path` is absolute, or relative to primary storage. */
export function getLocalPath(path) {
  return path.startsWith('/') ? path : `${PRIMARY_STORAGE_PATH}/${path}`;
}

export function getPairs({ services }) {
  return services.stores.configuration.getState().pairs;
}

export function getRuns({ services }) {
  return services.stores.history.getState().runs;
}

/** Performs one manual run, advancing the clock through its retry delays. */
export async function runSync({ services }, pair) {
  let hasEnded = false;
  await actAndFlush(() => services.sync.syncPair(pair.id).then(() => (hasEnded = true)));
  for (let elapsedSeconds = 1; !hasEnded; elapsedSeconds++) {
    if (elapsedSeconds > MAX_RUN_SECONDS) {
      throw new Error(`The run of ${pair.localUri} did not end within ${MAX_RUN_SECONDS} s`);
    }
    await flushTimers(1000);
  }
}

export async function addPair(
  app,
  {
    localPath = 'Documents/Notes',
    remotePath = 'Notes',
    syncType = 'two_way_confirm',
    localFiles = {},
    remoteFiles = {},
    isSynced = false,
  } = {},
) {
  const { services, fileSystem, driveStore } = app;
  const localUri = getLocalPath(localPath);
  fileSystem.files.createDirectory(localUri);
  fileSystem.files.writeFiles(localUri, localFiles);
  const remoteFolderId = driveStore.files.createDirectory(remotePath).id;
  driveStore.files.writeFiles(remotePath, remoteFiles);
  const directoryChain = await services.drive.getDirectoryChain(remoteFolderId);
  const pair = await services.pairs.addPair({
    ...(await services.localDirectories.resolveSelection(localUri)),
    remoteFolderId,
    remotePath: `/${remotePath}`,
    remoteAncestorIds: directoryChain.slice(0, -1).map(({ id }) => id),
    syncType,
  });
  if (isSynced) {
    await runSync(app, pair);
  }
  return pair;
}
