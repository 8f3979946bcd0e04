import { spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatTiles } from '../../components/StatTiles';
import { TransferProgress } from '../../components/TransferProgress';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';

const UNKNOWN_VALUE = '–';

/** Subscribes by itself, so that a progress update renders nothing else in the card. */
export function LiveProgress(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatSize } = useFormatters();
  const progress = useAppStore('progress', (state) => state.overallProgress);
  if (progress === null) {
    return null;
  }

  const {
    completedFileCount: value,
    totalFileCount: total,
    bytesPerSecond,
    remainingSeconds,
  } = progress;
  const fileRatio = total === 0 ? UNKNOWN_VALUE : t('common.ratio', { value, total });
  const speed =
    bytesPerSecond === null
      ? UNKNOWN_VALUE
      : t('pairList.progress.rate', { size: formatSize(bytesPerSecond) });
  const remainingTime =
    remainingSeconds === null ? UNKNOWN_VALUE : formatDuration(remainingSeconds);
  return (
    <View testID="live-progress" style={styles.container}>
      <TransferProgress progress={progress} />
      <StatTiles
        stats={[
          { label: t('pairList.progress.files'), value: fileRatio },
          { label: t('pairList.progress.speed'), value: speed },
          { label: t('pairList.progress.remainingTime'), value: remainingTime },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
});
