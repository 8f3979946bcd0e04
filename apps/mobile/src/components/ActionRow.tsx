import { spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { Button, type ButtonProps } from './Button';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Omit<ListRowProps, 'trailing' | 'footer' | 'onPress' | 'style'> {
  action: ButtonProps;
}

/** A row with one small button, which moves below the text in a compact layout. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactElement {
  const buttonProps = { variant: 'tonal', size: 'small', ...action } as const;
  return useIsCompactLayout() ? (
    <ListRow
      {...rowProps}
      style={styles.compactRow}
      footer={<Button {...buttonProps} style={styles.footerButton} />}
    />
  ) : (
    <ListRow {...rowProps} trailing={<Button {...buttonProps} style={styles.trailingButton} />} />
  );
}

const styles = StyleSheet.create({
  compactRow: { alignItems: 'flex-start', paddingTop: spacing.gap },
  footerButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.smallGap,
    marginBottom: 4,
  },
  trailingButton: { maxWidth: '42%' },
});
