import { radius } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { useTheme } from '../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'style'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 160;

/** The whole row is the switch, for the thumb and for TalkBack. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0, TOGGLE_DURATION_MS);
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.progressTrack }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: thumbColor,
                transform: [{ translateX }, { scale: isOn ? 1 : 0.75 }],
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
