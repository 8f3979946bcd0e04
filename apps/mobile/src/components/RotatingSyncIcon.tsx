import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { useAnimatedLoop } from '../hooks/useAnimatedLoop';

const ROTATION_PERIOD_MS = 1400;

export function RotatingSyncIcon(iconProps: { size: number; color: string }): ReactElement {
  const rotate = useAnimatedLoop(ROTATION_PERIOD_MS).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <Animated.View style={{ transform: [{ rotate }] }}>
      <RefreshCw {...iconProps} />
    </Animated.View>
  );
}
