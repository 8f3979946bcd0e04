import { MIN_TOUCH_TARGET, radius } from '@pairfold/theme';
import { useRef, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useTheme } from '../hooks/useTheme';

const DISMISS_DISTANCE = 64;

interface SheetHandleProps {
  /** Receives the distance by which the sheet is dragged down. */
  dragOffset: Animated.Value;
  /** The duration of the sheet's return from a drag. */
  durationMs: number;
  onDismiss: () => void;
}

export function SheetHandle({ dragOffset, durationMs, onDismiss }: SheetHandleProps): ReactElement {
  const { colors } = useTheme();
  const startYRef = useRef(0);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - startYRef.current, 0);
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    startYRef.current = nativeEvent.pageY;
  }

  function endDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) > DISMISS_DISTANCE) {
      onDismiss();
    }
    resetOffset();
  }

  // Also after a dismissal, because the owner may keep the sheet open with other content.
  function resetOffset(): void {
    Animated.timing(dragOffset, {
      toValue: 0,
      duration: durationMs,
      useNativeDriver: true,
    }).start();
  }

  return (
    <View
      testID="sheet-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={(event) => dragOffset.setValue(getDragDistance(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={resetOffset}
      style={styles.touchArea}
    >
      <View style={[styles.bar, { backgroundColor: colors.progressTrack }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over the sheet's title, to reach the minimum touch target.
  touchArea: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: '50%',
    height: MIN_TOUCH_TARGET,
    marginBottom: -22,
    paddingTop: 11,
  },
  bar: { width: 36, height: 4, borderRadius: radius.pill },
});
