import './src/polyfills';

import { createDeviceDependencies } from './src/adapters/deviceDependencies';
import { createReleaseBackend } from './src/adapters/releaseBackend';
import { findMissingKeys } from './src/config/missingConfig';
import { publicConfig } from './src/config/publicConfig';
import { registerApp, registerMissingConfigScreen } from './src/registerApp';

const missingKeys = findMissingKeys(publicConfig);
if (missingKeys.length > 0) {
  registerMissingConfigScreen(missingKeys);
} else {
  registerApp(createDeviceDependencies(createReleaseBackend(publicConfig)));
}
