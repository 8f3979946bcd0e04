import { typography } from '@pairfold/theme';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText, type AppTextProps } from './AppText';

export interface IconLabelProps extends Pick<AppTextProps, 'variant' | 'color' | 'isPath'> {
  icon: ComponentType<{ size: number; color: string }>;
  label: string;
}

/** Text after an icon of the same size and colour. */
export function IconLabel({
  icon: Icon,
  label,
  variant = 'caption',
  color = 'textSecondary',
  isPath,
}: IconLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Icon size={typography[variant].fontSize + 2} color={colors[color]} />
      </View>
      <AppText variant={variant} color={color} isPath={isPath} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
