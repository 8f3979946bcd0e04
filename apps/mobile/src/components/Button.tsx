import {
  getToneColors,
  MIN_TOUCH_TARGET,
  radius,
  type ThemeColors,
  type Tone,
  type ToneColors,
} from '@pairfold/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined';

export interface ButtonProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  /** Keeps `label` on one line, shortened in the middle. */
  isLabelPath?: boolean;
  onPress: () => void;
  /** Replaces `label` for TalkBack, where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  /** Shows only `icon`; TalkBack still reads `label`. */
  isIconOnly?: boolean;
  /** `filled` is the screen's main action, and ignores `tone`. */
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'small';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SMALL_HEIGHT = 36;

function getButtonColors(colors: ThemeColors, variant: ButtonVariant, tone: Tone): ToneColors {
  switch (variant) {
    case 'filled':
      return { foreground: colors.onPrimary, background: colors.primary };
    case 'tonal':
      return getToneColors(colors, tone);
    case 'outlined':
      return {
        foreground: tone === 'neutral' ? colors.textPrimary : colors[tone],
        background: colors.surface,
      };
  }
}

export function Button({
  label,
  isLabelPath,
  onPress,
  accessibilityLabel = label,
  icon: Icon,
  isIconOnly = false,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
  ...accessibilityProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(colors, variant, tone);
  const isSmall = size === 'small';
  const iconSize = isSmall ? 16 : 19;
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      hitSlop={isSmall ? (MIN_TOUCH_TARGET - SMALL_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        styles[size],
        isIconOnly && styles.iconOnly,
        {
          backgroundColor: background,
          borderColor: variant === 'outlined' ? colors.outline : background,
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={iconSize} color={foreground} />}
      {!isBusy && Icon && <Icon size={iconSize} color={foreground} />}
      {!isIconOnly && (
        <AppText
          variant={isSmall ? 'label' : 'rowTitle'}
          isPath={isLabelPath}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderWidth: 1,
  },
  regular: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    gap: 8,
    paddingHorizontal: 17,
    borderRadius: radius.button,
  },
  small: {
    minWidth: SMALL_HEIGHT,
    minHeight: SMALL_HEIGHT,
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radius.smallButton,
  },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
