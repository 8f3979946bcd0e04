import { spacing, type ThemeColors, type Tone } from '@pairfold/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'style'
> {
  title: string;
  /** Keeps `title` on one line, shortened in the middle. */
  isTitlePath?: boolean;
  titleColor?: keyof ThemeColors;
  subtitle?: string;
  subtitleColor?: keyof ThemeColors;
  icon?: IconComponent;
  tone?: Tone;
  /** Short secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  footer?: ReactNode;
  hasChevron?: boolean;
  /** Replaces the chevron with a spinner, and ignores presses. */
  isBusy?: boolean;
  onPress?: () => void;
}

/** From this font scale, `value` moves below the title so that neither breaks inside a word. */
const STACKED_FONT_SCALE = 1.5;

export function ListRow({
  title,
  isTitlePath,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone,
  value,
  trailing,
  footer,
  hasChevron = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isValueStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size="small" />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={titleColor} isPath={isTitlePath}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {value !== undefined && isValueStacked && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
        {footer}
      </View>
      {value !== undefined && !isValueStacked && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isBusy && <ActivityIndicator size={20} color={colors.primary} />}
      {hasChevron && !isBusy && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  if (!onPress) {
    // TalkBack reads the row as one item, unless the row may contain a control.
    return (
      <View accessible={!trailing && !footer} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 58,
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
