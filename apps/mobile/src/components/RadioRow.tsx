import { radius } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  isDisabled,
  onSelect,
  ...rowProps
}: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const indicatorStyle = isSelected
    ? { borderWidth: 6, borderColor: colors.primary }
    : { borderWidth: 2, borderColor: colors.textSecondary };
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.row, { borderColor: isSelected ? colors.primary : colors.outline }]}
      trailing={<View style={[styles.indicator, indicatorStyle]} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, borderWidth: 1, borderRadius: 16 },
  indicator: { width: 20, height: 20, borderRadius: radius.pill },
});
