// The debug build: the real device adapters, connected to the local servers through `adb reverse`.
import '@pairfold/mobile/src/polyfills';

import { createDeviceDependencies } from '@pairfold/mobile/src/adapters/deviceDependencies';
import { registerApp } from '@pairfold/mobile/src/registerApp';

import { createEmulatorAuthClient } from '../firebase/emulatorAuthClient';
import { DRIVE_SERVER_URL, TEST_OAUTH_CLIENT } from '../firebase/testConfiguration';

registerApp(
  createDeviceDependencies({
    driveUrl: DRIVE_SERVER_URL,
    oauthClient: TEST_OAUTH_CLIENT,
    adFeedUrl: null,
    createAuthClient: createEmulatorAuthClient,
  }),
);
