import { radius, spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedLoop } from '../hooks/useAnimatedLoop';
import { useTheme } from '../hooks/useTheme';
import { RowGroup } from './RowGroup';

const LINE_WIDTHS = ['48%', '30%', '56%', '38%', '44%'] as const;
const PULSE_PERIOD_MS = 1400;

/** The loading state of a list. */
export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.progressTrack;
  const opacity = useAnimatedLoop(PULSE_PERIOD_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.6, 0.25, 0.6],
  });
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {LINE_WIDTHS.map((width) => (
          <Animated.View key={width} style={[styles.row, { opacity }]}>
            <View style={[styles.tile, { backgroundColor }]} />
            <View style={[styles.line, { backgroundColor, width }]} />
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    height: 58,
    paddingHorizontal: spacing.card,
  },
  tile: { width: 36, height: 36, borderRadius: 11 },
  line: { height: 12, borderRadius: radius.pill },
});
