import { typography, type TextVariant, type ThemeColors } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Keeps a path or file name on one line, shortened in the middle. */
  isPath?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isPath = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...(isPath && { numberOfLines: 1, ellipsizeMode: 'middle' })}
      {...textProps}
      style={[styles.text, typography[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
