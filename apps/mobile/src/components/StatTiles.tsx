import { radius, spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

interface StatTilesProps {
  /** `legendColor` adds a swatch, which makes the tile the legend of a chart series. */
  stats: { label: string; value: string; legendColor?: string }[];
}

/** A row of three figures, which wrap when they do not fit. */
export function StatTiles({ stats }: StatTilesProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {stats.map(({ label, value, legendColor }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            { backgroundColor: colors.surfaceInset },
          ]}
        >
          <View style={styles.labelRow}>
            {legendColor !== undefined && (
              <View style={[styles.swatch, { backgroundColor: legendColor }]} />
            )}
            <AppText variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </AppText>
          </View>
          <AppText variant={isCompact ? 'label' : 'rowTitle'}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.smallGap },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 8,
    borderRadius: radius.iconTile,
  },
  compactRow: { gap: 6 },
  compactTile: { minWidth: '29%', paddingLeft: 8, paddingRight: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
