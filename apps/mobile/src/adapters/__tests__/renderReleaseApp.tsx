import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { publicConfig } from '../../config/publicConfig';
// Compiling these with a cold cache must not count towards a test's timeout.
import '../../registerApp';
import '../deviceDependencies';
import '../releaseBackend';

const COMPLETE_CONFIG = {
  firebaseApiKey: 'api-key',
  firebaseProjectId: 'demo-pairfold',
  firebaseAppId: 'app-id',
  oauthClientId: 'client-id',
  adFeedUrl: null,
};

/** Runs `index.js`, which a test file can do once, and renders what `MainActivity` asks for. */
export async function renderReleaseApp(configOverrides = {}) {
  Object.assign(publicConfig, COMPLETE_CONFIG, configOverrides);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  await import('../../../index');

  const RootComponent = new Map(registerComponent.mock.calls).get('Pairfold')();
  render(<RootComponent />);
}
