import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useServices } from '../../hooks/useServices';
import { AD_SLOT_SIZE } from '../../ports/adSlot';

/** Keeps its size whether the banner loads, fails or throws. */
export function AdFooter(): ReactElement {
  const { AdSlot } = useServices();
  return (
    <View testID="ad-area" style={styles.area}>
      <ErrorBoundary renderFallback={() => null}>
        <AdSlot />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...AD_SLOT_SIZE, alignSelf: 'center' },
});
