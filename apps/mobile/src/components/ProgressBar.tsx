import { radius } from '@pairfold/theme';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedLoop } from '../hooks/useAnimatedLoop';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  accessibilityLabel: string;
  height?: number;
  color?: 'primary' | 'error';
}

interface FillProps {
  trackWidth: number;
  backgroundColor: string;
}

/** The interval between progress updates, so that the bar moves continuously. */
const ANIMATION_DURATION_MS = 250;
const INDETERMINATE_PERIOD_MS = 1600;

function DeterminateFill({
  fraction,
  trackWidth,
  backgroundColor,
}: FillProps & { fraction: number }): ReactElement {
  const translateX = useAnimatedTarget(fraction, ANIMATION_DURATION_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [0, trackWidth],
    extrapolate: 'clamp',
  });
  return <Animated.View style={[styles.fill, { backgroundColor, transform: [{ translateX }] }]} />;
}

function IndeterminateFill({ trackWidth, backgroundColor }: FillProps): ReactElement {
  const width = trackWidth / 3;
  const translateX = useAnimatedLoop(INDETERMINATE_PERIOD_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [0, trackWidth + width],
  });
  return (
    <Animated.View
      style={[styles.fill, { left: -width, width, backgroundColor, transform: [{ translateX }] }]}
    />
  );
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  height = 8,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const fillProps = { trackWidth, backgroundColor: colors[color] };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      {...(fraction !== null && {
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(Math.min(fraction, 1) * 100),
      })}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { height, backgroundColor: colors.progressTrack }]}
    >
      {fraction === null ? (
        <IndeterminateFill {...fillProps} />
      ) : (
        <DeterminateFill {...fillProps} fraction={fraction} />
      )}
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
