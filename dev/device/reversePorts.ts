// Makes the local servers reachable at the same loopback addresses on the connected device.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { DRIVE_SERVER_PORT, EMULATOR_PORTS, METRO_PORT } from '../firebase/testConfiguration';

const { ANDROID_HOME } = process.env;
const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb';

for (const port of [METRO_PORT, DRIVE_SERVER_PORT, ...Object.values(EMULATOR_PORTS)]) {
  const { error, status } = spawnSync(adbPath, ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
  if (error) {
    console.error(`Cannot run ${adbPath}. Install the Android SDK and set ANDROID_HOME.`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}
