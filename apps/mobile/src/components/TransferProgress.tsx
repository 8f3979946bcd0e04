import { getBaseName, type SyncProgress } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { getProgressFraction } from '../services/queue/progressTracker';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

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
  const fraction = getProgressFraction(progress);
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
