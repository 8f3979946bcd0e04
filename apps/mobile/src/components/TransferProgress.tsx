import { getBaseName, type SyncProgress } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** Falls back to the file count, because a run may transfer only empty files. */
export function getProgressFraction(progress: SyncProgress): number {
  const { transferredBytes, totalBytes, completedFileCount, totalFileCount } = progress;
  if (totalBytes > 0) {
    return Math.min(transferredBytes / totalBytes, 1);
  }
  return totalFileCount > 0 ? completedFileCount / totalFileCount : 0;
}

function describeActivity(t: TFunction, { phase, currentTransfer }: SyncProgress): string {
  if (currentTransfer) {
    const name = getBaseName(currentTransfer.relativePath);
    return t(`pairList.progress.${currentTransfer.direction}`, { name });
  }
  return phase === 'scanning' ? t('pair.status.scanning') : t('pair.result.running');
}

/** The current file, the percentage and the bar. */
export function TransferProgress({ progress }: { progress: SyncProgress }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const fraction = progress.totalFileCount > 0 ? getProgressFraction(progress) : null;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText color="textSecondary" isPath style={styles.activity}>
          {describeActivity(t, progress)}
        </AppText>
        {fraction !== null && (
          <AppText style={styles.percentage}>{formatPercent(fraction)}</AppText>
        )}
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel={t('pairList.progress.label')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  labels: { flexDirection: 'row', gap: spacing.gap },
  activity: { flex: 1 },
  percentage: { fontWeight: '500' },
});
