import { AD_SLOT_SIZE } from '@pairfold/mobile/src/ports/adSlot';
import { createElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A blank box. Its translucent grey suits the light and the dark theme. */
export function FakeAdSlot(): ReactElement {
  return createElement(View, { style: styles.box, testID: 'fake-ad-slot' });
}

const styles = StyleSheet.create({
  box: { ...AD_SLOT_SIZE, borderRadius: 10, backgroundColor: 'rgba(128, 144, 168, 0.14)' },
});
