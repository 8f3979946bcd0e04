import { spacing } from '@pairfold/theme';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from './Card';
import { Divider } from './Divider';

interface RowGroupProps extends PropsWithChildren {
  /** `plain` draws no card, for rows inside a sheet. */
  variant?: 'card' | 'plain';
}

/** A few `ListRow`s with dividers between them. A list of unbounded length uses `GroupedList`. */
export function RowGroup({ variant = 'card', children }: RowGroupProps): ReactElement {
  const cardStyle = useCardStyle();
  return (
    <View style={variant === 'card' ? [cardStyle, styles.card] : styles.plain}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  plain: { marginHorizontal: -spacing.card },
});
