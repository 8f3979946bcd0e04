import { OfflineError } from '@pairfold/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { BannerAd } from '../BannerAd';

const FEED_URL = 'https://example.com/ad.json';
const AD = {
  imageUrl: 'https://example.com/ad.png',
  linkUrl: 'https://example.com/offer',
  altText: 'Photo prints',
};

function createFeed(bodyText, status = 200) {
  return jest.fn(async () => ({ status, headers: {}, bodyText }));
}

async function renderBanner(sendRequest, feedUrl = FEED_URL) {
  render(<BannerAd httpClient={{ sendRequest }} feedUrl={feedUrl} />);
  await act(() => Promise.resolve());
}

test('a press opens the link', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  await renderBanner(createFeed(JSON.stringify(AD)));

  fireEvent.press(screen.getByRole('link', { name: AD.altText }));

  expect(Linking.openURL).toHaveBeenCalledWith(AD.linkUrl);
});

test('a feed with a byte order mark is shown', async () => {
  await renderBanner(createFeed(`\uFEFF${JSON.stringify(AD)}\r\n`));

  expect(screen.getByRole('link', { name: AD.altText })).toBeOnTheScreen();
});

test.each([null, 'http://example.com/ad.json'])('the feed URL %s is not requested', async (url) => {
  const sendRequest = createFeed(JSON.stringify(AD));

  await renderBanner(sendRequest, url);

  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([
  ['a network failure', () => Promise.reject(new OfflineError('offline'))],
  ['an error status', createFeed(JSON.stringify(AD), 404)],
  ['invalid JSON', createFeed('<html>')],
  ['a null feed', createFeed('null')],
  ['missing alt text', createFeed(JSON.stringify({ ...AD, altText: undefined }))],
  ['an intent link', createFeed(JSON.stringify({ ...AD, linkUrl: 'intent://scan' }))],
  ['a local image', createFeed(JSON.stringify({ ...AD, imageUrl: 'file:///sdcard/a.jpg' }))],
])('%s leaves the area empty', async (_description, sendRequest) => {
  await renderBanner(sendRequest);

  expect(screen.toJSON()).toBeNull();
});

test('an image that fails to load leaves the area empty', async () => {
  await renderBanner(createFeed(JSON.stringify(AD)));

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.toJSON()).toBeNull();
});
