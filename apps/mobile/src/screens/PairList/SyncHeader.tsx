import type { TFunction } from 'i18next';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAllPairConditions, type PairCondition } from '../../hooks/usePairCondition';
import { canSyncPair } from '../../hooks/usePairSyncControl';
import { useServices } from '../../hooks/useServices';

const ACTIVE_CONDITIONS: PairCondition[] = ['queued', 'syncing'];
const ATTENTION_CONDITIONS: PairCondition[] = [
  'error',
  'conflicts',
  'deletions_held',
  'files_failed',
];
const PENDING_CONDITIONS: PairCondition[] = ['waiting', 'incomplete', 'never_synced'];

/** The screen width, at a 100% font scale, that holds the title beside a labelled button. */
const MIN_LABELLED_WIDTH = 300;

function countMatches(conditions: PairCondition[], expectedConditions: PairCondition[]): number {
  return conditions.filter((condition) => expectedConditions.includes(condition)).length;
}

function summarizeConditions(t: TFunction, enabledConditions: PairCondition[]): string {
  const activeCount = countMatches(enabledConditions, ACTIVE_CONDITIONS);
  if (activeCount > 0) {
    return t('pairList.summary.syncing', { value: activeCount, count: enabledConditions.length });
  }
  const attentionCount = countMatches(enabledConditions, ATTENTION_CONDITIONS);
  if (attentionCount > 0) {
    return t('pairList.summary.attention', { count: attentionCount });
  }
  const pendingCount = countMatches(enabledConditions, PENDING_CONDITIONS);
  if (pendingCount > 0) {
    return t('pairList.summary.pending', { count: pendingCount });
  }
  return enabledConditions.length > 0
    ? t('pairList.summary.upToDate')
    : t('pairList.summary.disabled');
}

export function SyncHeader(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isIconOnly = useIsCompactLayout(MIN_LABELLED_WIDTH);
  const hasSyncablePair = useAppStore('configuration', ({ pairs }) => pairs.some(canSyncPair));
  const conditions = useAllPairConditions();
  const enabledConditions = conditions.filter((condition) => condition !== 'disabled');
  const summary =
    conditions.length > 0 ? summarizeConditions(t, enabledConditions) : t('pairList.summary.empty');
  return (
    <ScreenHeader
      title={t('common.tabs.pairList')}
      subtitle={summary}
      action={
        countMatches(conditions, ACTIVE_CONDITIONS) > 0 ? (
          <Button
            label={t('pair.action.stop')}
            icon={CircleStop}
            isIconOnly={isIconOnly}
            variant="tonal"
            onPress={() => void sync.stopAll()}
          />
        ) : (
          <Button
            label={t('pairList.sync')}
            icon={RefreshCw}
            isIconOnly={isIconOnly}
            isDisabled={!hasSyncablePair}
            onPress={() => void sync.syncAll()}
          />
        )
      }
    />
  );
}
