import type { HttpClient } from '@pairfold/domain';

export interface Ad {
  imageUrl: string;
  linkUrl: string;
  altText: string;
}

function isHttpsUrl(value: unknown): value is string {
  return typeof value === 'string' && value.startsWith('https://');
}

/** Resolves with null for any failure, and for a feed, image or link that is not HTTPS. */
export async function loadAd(httpClient: HttpClient, feedUrl: string | null): Promise<Ad | null> {
  if (!isHttpsUrl(feedUrl)) {
    return null;
  }
  try {
    const { status, bodyText } = await httpClient.sendRequest({ method: 'GET', url: feedUrl });
    // `trim` also removes the byte order mark that some editors write.
    const { imageUrl, linkUrl, altText } = JSON.parse(bodyText.trim()) as Record<string, unknown>;
    const isValid = isHttpsUrl(imageUrl) && isHttpsUrl(linkUrl) && typeof altText === 'string';
    return status === 200 && isValid ? { imageUrl, linkUrl, altText } : null;
  } catch {
    return null;
  }
}
