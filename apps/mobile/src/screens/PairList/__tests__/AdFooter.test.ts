import { screen } from '@testing-library/react-native';

import { createTestApp, renderApp } from '../../../__tests__/support/testApp';
import { AD_SLOT_SIZE } from '../../../ports/adSlot';

test('the free plan shows the banner', async () => {
  await renderApp(await createTestApp());

  expect(screen.getByTestId('ad-area')).toContainElement(screen.getByTestId('fake-ad-slot'));
});

test('the ad-free plan has no ad area', async () => {
  await renderApp(
    await createTestApp({ prepareFakes: ({ authClient }) => (authClient.plan = 'ad_free') }),
  );

  expect(screen.queryByTestId('ad-area')).not.toBeOnTheScreen();
});

test('a banner that fails to load leaves an empty area of the same size', async () => {
  await renderApp(await createTestApp({ prepareFakes: (fakes) => (fakes.AdSlot = () => null) }));

  expect(screen.getByTestId('ad-area')).toBeEmptyElement();
  expect(screen.getByTestId('ad-area')).toHaveStyle(AD_SLOT_SIZE);
});
