import { getToneColors, radius, type Tone } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { IconComponent } from './iconComponent';

const ICON_SIZES = { small: 19, regular: 21, large: 40 } as const;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: background }]}>
      <Icon size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: 11 },
  regular: { width: 42, height: 42, borderRadius: radius.iconTile },
  large: { width: 84, height: 84, borderRadius: 26 },
});
