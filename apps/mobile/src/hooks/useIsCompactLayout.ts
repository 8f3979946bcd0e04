import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 350;

/** True when a narrow screen or a large font scale leaves little room for text on one line. */
export function useIsCompactLayout(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
