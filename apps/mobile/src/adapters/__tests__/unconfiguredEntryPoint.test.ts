import './doubles/installNativeDoubles';

import { screen } from '@testing-library/react-native';

import { renderReleaseApp } from './renderReleaseApp';

test('the release entry point names the configuration values that are missing', async () => {
  await renderReleaseApp({ firebaseApiKey: '', oauthClientId: ' ' });

  expect(screen.getByText(/^Set firebaseApiKey, oauthClientId in /)).toBeOnTheScreen();
});
