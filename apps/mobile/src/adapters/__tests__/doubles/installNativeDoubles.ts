// Import this module first. It replaces only the native modules, so the JavaScript of each library,
// and React Native's XMLHttpRequest, run as they do on a device.
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { blobUtil } from './blobUtil';
import { createNativeMethod } from './nativeMethod';
import { networking } from './networking';
import { reactNativeFs } from './reactNativeFs';
import * as systemModules from './systemModules';

const MODULES_BY_NAME = {
  HeadlessJsTaskSupport: systemModules.headlessJsTaskSupport,
  Networking: networking,
  NotifeeApiModule: systemModules.notifeeApi,
  PairfoldSystem: systemModules.pairfoldSystem,
  PermissionsAndroid: {
    checkPermission: createNativeMethod(() => true),
    shouldShowRequestPermissionRationale: createNativeMethod(() => false),
    requestPermission: createNativeMethod(() => 'granted'),
    requestMultiplePermissions: createNativeMethod(() => ({})),
  },
  ReactNativeBlobUtil: blobUtil,
  ReactNativeFs: reactNativeFs,
  RNAppAuth: systemModules.appAuth,
  RNBackgroundFetch: systemModules.backgroundFetch,
  RNCNetInfo: systemModules.netInfo,
  RNCSafeAreaContext: systemModules.safeAreaContext,
  RNKeychainManager: systemModules.keychain,
  RNLocalize: systemModules.localize,
  RNShare: systemModules.share,
};

for (const [name, nativeModule] of Object.entries(MODULES_BY_NAME)) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...nativeModule };
}

// React Native has no public export of the class that it installs as this global.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener);

export function setAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState:change', state);
}

export function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  setApiLevel(36);
});
