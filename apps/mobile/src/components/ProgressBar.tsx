import { radius } from '@pairfold/theme';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  height?: number;
  color?: 'primary' | 'error';
}

/** The interval between progress updates, so that the bar moves continuously. */
const ANIMATION_DURATION_MS = 250;

export function ProgressBar({
  fraction,
  accessibilityLabel,
  height = 8,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const translateX = useAnimatedTarget(fraction, ANIMATION_DURATION_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [0, trackWidth],
    extrapolate: 'clamp',
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(fraction, 1) * 100)}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { height, backgroundColor: colors.progressTrack }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color], transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  // The native driver cannot animate a width, so the fill slides in from outside the track.
  fill: {
    position: 'absolute',
    left: '-100%',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
  },
});
