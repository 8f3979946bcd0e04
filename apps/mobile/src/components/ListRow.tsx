import { spacing, type ThemeColors, type Tone } from '@pairfold/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'style'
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
  hasChevron?: boolean;
  onPress?: () => void;
}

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
  hasChevron = false,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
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
      </View>
      {value !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.row, style]}>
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
