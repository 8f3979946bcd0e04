import { spacing } from '@pairfold/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface ChipProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function Chip({ isSelected, ...buttonProps }: ChipProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      aria-checked={isSelected}
      variant={isSelected ? 'filled' : 'outlined'}
      tone="neutral"
      size="small"
      style={styles.chip}
    />
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  // `rowGap` keeps the `hitSlop` areas of two lines from overlapping.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.smallGap, rowGap: spacing.gap },
});
