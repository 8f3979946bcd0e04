import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { sumField } from '../../components/listAggregation';
import { StatTiles } from '../../components/StatTiles';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import type { DayTotals } from './runSummaries';

const SCALED_HEIGHT = 82;
/** Keeps a few kilobytes visible beside a day with gigabytes. */
const MIN_SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;
/** 75% opacity, so that the two series differ in lightness as well as in hue. */
const DOWNLOAD_ALPHA_HEX = 'BF';

/** Stacked bars of the bytes transferred each day. The tiles below them are the legend. */
export function TransferChart({ days }: { days: DayTotals[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatNumber, formatSize, formatWeekday } = useFormatters();
  const downloadColor = colors.success + DOWNLOAD_ALPHA_HEX;
  const maxDayBytes = Math.max(...days.map((day) => day.uploadedBytes + day.downloadedBytes));

  function renderSegment(byteCount: number, backgroundColor: string): ReactElement {
    const height = MIN_SEGMENT_HEIGHT + (SCALED_HEIGHT * byteCount) / Math.max(maxDayBytes, 1);
    return <View style={[styles.segment, { height, backgroundColor }]} />;
  }

  function renderDay(day: DayTotals): ReactElement {
    const { timestamp, uploadedBytes, downloadedBytes } = day;
    const isCurrentDay = day === days.at(-1);
    return (
      <View
        key={formatDay(timestamp)}
        accessible
        role="img"
        aria-label={t('activity.dayTotals', {
          day: formatDay(timestamp),
          uploadedSize: formatSize(uploadedBytes),
          downloadedSize: formatSize(downloadedBytes),
        })}
        style={styles.day}
      >
        <View style={styles.bar}>
          {downloadedBytes > 0 && renderSegment(downloadedBytes, downloadColor)}
          {uploadedBytes > 0 && renderSegment(uploadedBytes, colors.primary)}
          {uploadedBytes + downloadedBytes === 0 && renderSegment(0, colors.progressTrack)}
        </View>
        <AppText
          variant={isCurrentDay ? 'captionMedium' : 'caption'}
          color={isCurrentDay ? 'textPrimary' : 'textSecondary'}
          style={styles.weekday}
        >
          {formatWeekday(timestamp)}
        </AppText>
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.days}>{days.map(renderDay)}</View>
      <StatTiles
        stats={[
          {
            label: t('activity.uploaded'),
            value: formatSize(sumField(days, 'uploadedBytes')),
            legendColor: colors.primary,
          },
          {
            label: t('activity.downloaded'),
            value: formatSize(sumField(days, 'downloadedBytes')),
            legendColor: downloadColor,
          },
          { label: t('activity.files'), value: formatNumber(sumField(days, 'fileCount')) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: '10.5%', gap: 4 },
  bar: {
    justifyContent: 'flex-end',
    gap: SEGMENT_GAP,
    height: SCALED_HEIGHT + 2 * MIN_SEGMENT_HEIGHT + SEGMENT_GAP,
  },
  segment: { borderRadius: 5 },
  weekday: { textAlign: 'center' },
});
