import { spacing } from '@pairfold/theme';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

const NEARLY_FULL_FRACTION = 0.95;
/** The height of the Retry button, so that every state takes the same space. */
const METER_HEIGHT = 36;

export function QuotaMeter(): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { drive } = useServices();
  // The tab stays mounted, so `enabled` is what loads the quota again on each visit.
  const query = useQuery({
    queryKey: ['driveQuota'],
    queryFn: () => drive.getQuota(),
    enabled: useIsFocused(),
  });
  const quota = query.data;
  const usedFraction = quota?.limitBytes ? quota.usedBytes / quota.limitBytes : 0;

  function describeQuota(): string {
    if (!quota) {
      return t('settings.quota.loading');
    }
    const usedSize = formatSize(quota.usedBytes);
    return quota.limitBytes === null
      ? t('settings.quota.unlimited', { usedSize })
      : t('settings.quota.limited', { usedSize, limitSize: formatSize(quota.limitBytes) });
  }

  if (query.isError && !query.isFetching) {
    return (
      <View style={styles.failure}>
        <AppText variant="caption" color="textSecondary" style={styles.failureText}>
          {t('settings.quota.unavailable')}
        </AppText>
        <Button
          label={t('common.retry')}
          variant="tonal"
          size="small"
          onPress={() => void query.refetch()}
        />
      </View>
    );
  }
  return (
    <View style={styles.meter}>
      <ProgressBar
        fraction={usedFraction}
        color={usedFraction >= NEARLY_FULL_FRACTION ? 'error' : 'primary'}
        accessibilityLabel={t('settings.quota.label')}
      />
      <AppText variant="caption" color="textSecondary">
        {describeQuota()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { justifyContent: 'center', gap: spacing.smallGap, minHeight: METER_HEIGHT },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  failureText: { flex: 1 },
});
