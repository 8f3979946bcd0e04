import fs from 'node:fs';

import { AppRegistry } from 'react-native';

import { storageDirectory } from './deviceDirectories';
import { createNativeMethod } from './nativeMethod';

/** IDs of the headless tasks that currently keep timers running. */
export const activeHeadlessTaskIds = new Set();
export const keystorePasswords = new Map();
let lastHeadlessTaskId = 0;

beforeEach(() => {
  activeHeadlessTaskIds.clear();
  keystorePasswords.clear();
});

/** Follows React Native's `HeadlessJsTaskContext.kt`. */
export function startHeadlessTask(taskKey, data = {}) {
  lastHeadlessTaskId += 1;
  const taskId = lastHeadlessTaskId;
  activeHeadlessTaskIds.add(taskId);
  AppRegistry.startHeadlessTask(taskId, taskKey, data);
  return taskId;
}

export const headlessJsTaskSupport = {
  notifyTaskFinished: (taskId) => activeHeadlessTaskIds.delete(taskId),
};

/** On Android's shared storage, a rename that changes only the case succeeds with no effect. */
export function renamePath(sourcePath, targetPath) {
  const isSameItem = sourcePath.toLowerCase() === targetPath.toLowerCase();
  fs.renameSync(sourcePath, isSameItem ? sourcePath : targetPath);
}

export const pairfoldSystem = {
  hasAllFilesAccess: createNativeMethod(() => true),
  openAllFilesAccessSettings: createNativeMethod(() => null),
  listVolumePaths: createNativeMethod(() => [storageDirectory]),
  getCanonicalPath: createNativeMethod((path) => fs.realpathSync(path)),
  renamePath: createNativeMethod(renamePath),
  removePath: createNativeMethod((path) =>
    fs.statSync(path).isDirectory() ? fs.rmdirSync(path) : fs.unlinkSync(path),
  ),
  flushFile: createNativeMethod((path) => fs.accessSync(path)),
  isCharging: createNativeMethod(() => true),
  startHeadlessTask: createNativeMethod((taskKey) => startHeadlessTask(taskKey)),
  finishHeadlessTask: headlessJsTaskSupport.notifyTaskFinished,
};

export const backgroundFetch = {
  configure: createNativeMethod(() => 2),
  scheduleTask: createNativeMethod(() => true),
  stop: createNativeMethod(() => true),
  finish: jest.fn(),
};

export const notifeeApi = {
  getNotificationSettings: createNativeMethod(() => ({ authorizationStatus: 1 })),
  requestPermission: createNativeMethod(() => ({ authorizationStatus: 1 })),
  createChannel: createNativeMethod(() => null),
  displayNotification: createNativeMethod(() => null),
  cancelAllNotificationsWithIds: createNativeMethod(() => null),
  stopForegroundService: createNativeMethod(() => null),
  getInitialNotification: createNativeMethod(() => null),
  isBatteryOptimizationEnabled: createNativeMethod(() => true),
};

export function createNetInfoState(type, isConnectionExpensive = false) {
  const isConnected = type !== 'none' && type !== 'unknown';
  return {
    type,
    isConnected,
    isInternetReachable: isConnected,
    details: { isConnectionExpensive },
  };
}

export const netInfo = { getCurrentState: createNativeMethod(() => createNetInfoState('wifi')) };

export const keychain = {
  getGenericPasswordForOptions: createNativeMethod(
    ({ service }) => keystorePasswords.has(service) && { password: keystorePasswords.get(service) },
  ),
  setGenericPasswordForOptions: createNativeMethod(({ service }, _username, password) =>
    keystorePasswords.set(service, password),
  ),
  resetGenericPasswordForOptions: createNativeMethod(({ service }) =>
    keystorePasswords.delete(service),
  ),
};

export const appAuth = { authorize: jest.fn() };

export const share = {
  isBase64File: createNativeMethod(() => false),
  getConstants: () => ({}),
  open: createNativeMethod(() => ({ success: false, message: 'CANCELED' })),
};

export const localize = {
  getLocales: () => [{ languageTag: 'en-US' }],
  uses24HourClock: () => false,
};

export const safeAreaContext = {
  getConstants: () => ({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 24, right: 0, bottom: 24, left: 0 },
    },
  }),
};
