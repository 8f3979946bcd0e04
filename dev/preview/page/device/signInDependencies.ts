import type { ExchangeDriveCodeRequest } from '@pairfold/domain';
import type { AppDependencies } from '@pairfold/mobile/src/ports/appDependencies';
import { browserLocalPersistence } from 'firebase/auth';

import { requestTestConsent } from '../../../drive-server/oauth/requestTestConsent';
import { createFakeSecureStore } from '../../../fakes/fakeSecureStore';
import { createEmulatorAuthClient } from '../../../firebase/emulatorAuthClient';
import { showDialog } from './showDialog';
import { assertOnline } from './simulatedDevice';

const KEYSTORE_STORAGE_KEY = 'keystore';

async function requestConsent(): Promise<ExchangeDriveCodeRequest | null> {
  const dialog = await showDialog('account-chooser');
  const accountId = dialog.returnValue;
  const isDriveScopeGranted = dialog.querySelector(':checked') !== null;
  return accountId ? requestTestConsent({ accountId, isDriveScopeGranted }) : null;
}

async function callBackend<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  assertOnline();
  return sendRequest();
}

/** The release Firebase adapter on the emulators, with the session in `localStorage`. */
export function createSignInDependencies(): Pick<
  AppDependencies,
  'authClient' | 'oauthConsent' | 'secureStore'
> {
  const storedItems = localStorage.getItem(KEYSTORE_STORAGE_KEY) ?? '{}';
  const secureStore = createFakeSecureStore({
    initialItems: JSON.parse(storedItems) as Record<string, string>,
    onChange: (items) => localStorage.setItem(KEYSTORE_STORAGE_KEY, JSON.stringify(items)),
  });
  const client = createEmulatorAuthClient({ secureStore, persistence: browserLocalPersistence });
  return {
    secureStore,
    oauthConsent: { requestConsent },
    authClient: {
      ...client,
      exchangeDriveCode: (request) => callBackend(() => client.exchangeDriveCode(request)),
      refreshDriveToken: () => callBackend(() => client.refreshDriveToken()),
      deleteAccount: () => callBackend(() => client.deleteAccount()),
    },
  };
}
