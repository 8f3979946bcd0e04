import { radius, spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** The card's surface, for a `Touchable` or `View` that sets its own padding. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const { colors, cardShadow } = useTheme();
  return [
    styles.surface,
    { backgroundColor: colors.surface, borderColor: colors.outline, boxShadow: cardShadow },
  ];
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(), styles.content, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.card, borderWidth: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingVertical: 14 },
});
