import { spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.outline }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.card },
});
