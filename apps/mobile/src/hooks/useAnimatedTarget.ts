import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** Returns a value that follows `targetValue` on the native driver. */
export function useAnimatedTarget(targetValue: number, durationMs: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(targetValue));

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, durationMs, isMotionReduced, targetValue]);

  return animatedValue;
}
