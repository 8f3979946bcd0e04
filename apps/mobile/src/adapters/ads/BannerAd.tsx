import type { HttpClient } from '@pairfold/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, Linking, Pressable, StyleSheet } from 'react-native';

import { AD_SLOT_SIZE } from '../../ports/adSlot';
import { loadAd, type Ad } from './adFeed';

interface BannerAdProps {
  httpClient: HttpClient;
  feedUrl: string | null;
}

function openLink(url: string): void {
  // Rejects only on a device without a browser.
  Linking.openURL(url).catch(() => undefined);
}

export function BannerAd({ httpClient, feedUrl }: BannerAdProps): ReactElement | null {
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    void loadAd(httpClient, feedUrl).then(setAd);
  }, [httpClient, feedUrl]);

  if (ad === null) {
    return null;
  }
  return (
    <Pressable
      role="link"
      aria-label={ad.altText}
      onPress={() => openLink(ad.linkUrl)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Image
        source={{ uri: ad.imageUrl }}
        resizeMode="contain"
        onError={() => setAd(null)}
        style={AD_SLOT_SIZE}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
