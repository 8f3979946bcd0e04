import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

/** The gradient behind every screen. */
export function Canvas({ children }: PropsWithChildren): ReactElement {
  const [startColor, middleColor, endColor] = useTheme().canvasGradient;
  const gradientId = useId();
  return (
    <View style={[styles.canvas, { backgroundColor: middleColor }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.35" y1="0" x2="0.65" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="0.4" stopColor={middleColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
