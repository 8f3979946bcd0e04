import { createFakeAuthClient } from '@pairfold/dev/fakes/fakeAuthClient';
import { createFakeNetworkMonitor } from '@pairfold/dev/fakes/fakeNetworkMonitor';
import { createFakeOAuthConsent } from '@pairfold/dev/fakes/fakeOAuthConsent';
import { createFakeSecureStore } from '@pairfold/dev/fakes/fakeSecureStore';
import { createStore } from 'zustand/vanilla';

import { createAccountLifecycle, SIGNED_OUT_STATE } from '../accountLifecycle';

function createPorts() {
  return {
    authClient: createFakeAuthClient(),
    oauthConsent: createFakeOAuthConsent(),
    secureStore: createFakeSecureStore(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function expireAccessToken() {
  return jest.advanceTimersByTimeAsync(3_600_000);
}

export async function startLifecycle(ports = createPorts()) {
  const options = {
    ...ports,
    accountStore: createStore(() => SIGNED_OUT_STATE),
    stopAllRuns: jest.fn(async () => {}),
    onRefreshRefused: jest.fn(),
  };
  const lifecycle = createAccountLifecycle(options);
  await lifecycle.restoreSession();
  await flushPromises();
  return {
    ...options,
    ...lifecycle,
    getState: options.accountStore.getState,
    readKeystoreText: () => [...ports.secureStore.items.values()].join(),
  };
}

export async function startSignedIn() {
  const fixture = await startLifecycle();
  await fixture.signIn();
  await flushPromises();
  return fixture;
}

/** Simulates a new process, which inherits only the keystore and Firebase's stored user. */
export function restartLifecycle(previousFixture, configurePorts?) {
  const ports = createPorts();
  previousFixture.secureStore.items.forEach((value, key) =>
    ports.secureStore.items.set(key, value),
  );
  ports.authClient.setSignedInAccountId(previousFixture.authClient.getSignedInAccountId());
  configurePorts?.(ports);
  return startLifecycle(ports);
}
