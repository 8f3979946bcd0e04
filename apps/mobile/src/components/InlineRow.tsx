import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

/** A static `ListRow` without padding, for a card or sheet that has its own. */
export function InlineRow(rowProps: Omit<ListRowProps, 'style' | 'onPress'>): ReactElement {
  return <ListRow {...rowProps} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
