import './doubles/installNativeDoubles';

import { screen } from '@testing-library/react-native';

import { renderReleaseApp } from './renderReleaseApp';

test('the release entry point opens the Account screen', async () => {
  await renderReleaseApp();

  expect(await screen.findByRole('button', { name: 'Choose account' })).toBeOnTheScreen();
});
