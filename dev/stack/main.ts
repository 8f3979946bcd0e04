import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { startDriveServer } from '../drive-server/driveServer';
import { createOAuthProvider } from '../drive-server/oauth/oauthProvider';
import { PRIMARY_STORAGE_PATH } from '../fakes/fakeStorageAccess';
import {
  DRIVE_SERVER_PORT,
  EMULATOR_PORTS,
  FUNCTIONS_URL,
  LOOPBACK_HOST,
  METRO_PORT,
  PREVIEW_PORT,
} from '../firebase/testConfiguration';
import { resolveDevicePath } from '../preview/bridge/deviceMounts';
import { startPreviewServer } from '../preview/previewServer';
import { assertPortFree } from './assertPortFree';
import { seedDeviceStorage } from './seedDeviceStorage';
import { startServerProcess, type ServerProcess } from './serverProcess';

const rootDirectory = join(import.meta.dirname, '../..');
const dataDirectory = resolve(rootDirectory, process.env.PAIRFOLD_DATA_DIRECTORY || '.dev-data');
const logDirectory = join(dataDirectory, 'logs');
const runningServers: { close(): Promise<void> }[] = [];

function formatUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

async function startInProcessServers(): Promise<void> {
  const oauthProvider = createOAuthProvider({ dataDirectory: join(dataDirectory, 'oauth') });
  const driveServer = await startDriveServer({
    port: DRIVE_SERVER_PORT,
    dataDirectory: join(dataDirectory, 'drive'),
    async extraHandler(request, response, callNextHandler) {
      if (!(await oauthProvider.handleRequest(request, response))) {
        callNextHandler();
      }
    },
    resolveAccountId: (accessToken) => oauthProvider.getAccountId(accessToken),
  });
  runningServers.push(driveServer);
  runningServers.push(await startPreviewServer(PREVIEW_PORT, { dataDirectory, driveServer }));
}

function startServerProcesses(): ServerProcess[] {
  const firebaseLauncher = join(rootDirectory, 'scripts/run-firebase.mjs');
  return [
    startServerProcess({
      name: 'The Firebase CLI',
      nodeArguments: [firebaseLauncher, 'start', '--data-directory', dataDirectory],
      readyText: 'All emulators ready',
      logPath: join(logDirectory, 'firebase.log'),
    }),
    startServerProcess({
      name: 'Metro',
      nodeArguments: [join(import.meta.dirname, 'metroServer.mjs'), formatUrl(METRO_PORT)],
      readyText: 'Metro is listening',
      logPath: join(logDirectory, 'metro.log'),
    }),
  ];
}

/** The first call of a function starts its runtime, which can exceed the app's sign-in timeout. */
async function startSignInRuntime(): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/exchangeDriveCode`, { method: 'OPTIONS' });
  await response.text();
}

function printAddresses(): void {
  console.log(`
  Preview             ${formatUrl(PREVIEW_PORT)}
  Metro               ${formatUrl(METRO_PORT)}
  Drive and OAuth     ${formatUrl(DRIVE_SERVER_PORT)}
  Auth emulator       ${formatUrl(EMULATOR_PORTS.auth)}
  Firestore emulator  ${formatUrl(EMULATOR_PORTS.firestore)}
  Functions emulator  ${formatUrl(EMULATOR_PORTS.functions)}
  Device storage      ${resolveDevicePath(dataDirectory, PRIMARY_STORAGE_PATH)}
  Logs                ${logDirectory}

Pairfold is ready. Open the preview, and press Ctrl-C to stop.`);
}

async function runStack(): Promise<void> {
  // The listeners stay, because npm repeats the terminal's signal while the servers are stopping.
  const stopRequest = new Promise((resolveRequest) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolveRequest));
  });
  await assertPortFree(PREVIEW_PORT, 'The preview');
  await assertPortFree(METRO_PORT, 'Metro');
  await assertPortFree(DRIVE_SERVER_PORT, 'The local drive');
  console.log('Starting the local servers...');
  mkdirSync(logDirectory, { recursive: true });
  const processes = startServerProcesses();
  runningServers.push(...processes);
  seedDeviceStorage(dataDirectory);
  await startInProcessServers();
  const failures = processes.map(async ({ exited }) => {
    throw new Error(await exited);
  });
  const stackEnd = Promise.race([stopRequest, ...failures]);
  const startup = Promise.all(processes.map(({ ready }) => ready))
    .then(startSignInRuntime)
    .then(printAddresses);
  await Promise.race([startup, stackEnd]);
  await stackEnd;
}

try {
  await runStack();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await Promise.all(runningServers.toReversed().map((server) => server.close()));
}
