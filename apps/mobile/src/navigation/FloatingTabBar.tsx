import { radius, spacing } from '@pairfold/theme';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { useCardStyle } from '../components/Card';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';

/** Three labels must fit side by side at 320 dp. */
const MAX_FONT_SCALE = 1.3;

interface TabButtonProps extends Pick<BottomTabNavigationOptions, 'title' | 'tabBarIcon'> {
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ title, tabBarIcon, isSelected, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const colorName = isSelected ? 'primary' : 'textSecondary';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { backgroundColor }]}
    >
      {tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 21 })}
      <AppText
        variant="captionMedium"
        color={colorName}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const cardStyle = useCardStyle();
  const position = {
    left: insets.left,
    right: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.gap),
  };
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, position]}
    >
      <View role="tablist" style={[cardStyle, styles.bar]}>
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            {...descriptors[route.key]?.options}
            isSelected={routeIndex === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: 0, paddingHorizontal: spacing.card },
  bar: { flexDirection: 'row', padding: 6, borderRadius: radius.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    borderRadius: 16,
  },
});
