import { setApiLevel, setAppState } from './doubles/installNativeDoubles';

import { Linking, NativeModules } from 'react-native';

import { deviceStorageAccess as storageAccess } from '../deviceStorageAccess';
import { storageDirectory } from './doubles/deviceDirectories';
import { flushPromises } from './doubles/pendingWork';
import { pairfoldSystem } from './doubles/systemModules';

const permissions = NativeModules.PermissionsAndroid;

test.each([true, false])(
  'from Android 11, a request resolves with %s on return from the settings',
  async (isGranted) => {
    setApiLevel(30);
    pairfoldSystem.hasAllFilesAccess.mockResolvedValue(false);
    const request = storageAccess.requestPermission();
    await flushPromises();
    setAppState('background');
    await flushPromises();

    pairfoldSystem.hasAllFilesAccess.mockResolvedValue(isGranted);
    setAppState('active');

    expect(await request).toBe(isGranted);
    expect(pairfoldSystem.openAllFilesAccessSettings).toHaveBeenCalledTimes(1);
  },
);

test('a request opens nothing when access is already granted', async () => {
  pairfoldSystem.hasAllFilesAccess.mockResolvedValue(true);

  expect(await storageAccess.requestPermission()).toBe(true);
  expect(pairfoldSystem.openAllFilesAccessSettings).not.toHaveBeenCalled();
});

test('up to Android 10, a request asks for both runtime permissions', async () => {
  setApiLevel(29);
  permissions.checkPermission.mockResolvedValueOnce(false);

  expect(await storageAccess.requestPermission()).toBe(true);
  expect(permissions.requestMultiplePermissions).toHaveBeenCalledWith([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test("up to Android 10, a denied permission is granted on the app's settings page", async () => {
  setApiLevel(29);

  await storageAccess.openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [28, []],
  [29, [['android.permission.ACCESS_MEDIA_LOCATION']]],
])('on API level %i, media location makes the requests %j', async (apiLevel, expectedCalls) => {
  setApiLevel(apiLevel);

  expect(await storageAccess.requestMediaLocationPermission()).toBe(true);
  expect(permissions.requestPermission.mock.calls).toEqual(expectedCalls);
});

test('lists primary storage before an SD card', async () => {
  pairfoldSystem.listVolumePaths.mockResolvedValueOnce(['/storage/1A2B-3C4D', storageDirectory]);

  expect(await storageAccess.listVolumes()).toEqual([
    { path: storageDirectory, kind: 'primary' },
    { path: '/storage/1A2B-3C4D', kind: 'sdcard' },
  ]);
});
