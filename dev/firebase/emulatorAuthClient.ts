import { createFirebaseAuthClient } from '@pairfold/mobile/src/adapters/firebase/firebaseAuthClient';
import type { FirebaseServices } from '@pairfold/mobile/src/adapters/firebase/firebaseServices';
import type { FirebaseSessionOptions } from '@pairfold/mobile/src/adapters/firebase/firebaseSession';
import type { AuthClient } from '@pairfold/mobile/src/ports/authClient';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST, TEST_FIREBASE_OPTIONS } from './testConfiguration';

function connectEmulators({ auth, firestore, functions }: FirebaseServices): void {
  // The warning is a banner that would cover the bottom of the preview.
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);
}

/** Creates the release adapter, connected to the Firebase emulators. */
export function createEmulatorAuthClient(
  options: Pick<FirebaseSessionOptions, 'secureStore' | 'persistence' | 'appName'>,
): AuthClient {
  return createFirebaseAuthClient({
    ...options,
    firebaseOptions: TEST_FIREBASE_OPTIONS,
    configureServices: connectEmulators,
  });
}
