import type { FolderPair, IsoDateTime, PairReport, SyncProgress } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconLabel, type IconLabelProps } from '../../components/IconLabel';
import { ProgressBar } from '../../components/ProgressBar';
import { RotatingSyncIcon } from '../../components/RotatingSyncIcon';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useMinuteTick } from '../../hooks/useMinuteTick';
import { usePairReport } from '../../hooks/usePair';
import {
  countFailedItems,
  usePairCondition,
  type PairCondition,
} from '../../hooks/usePairCondition';
import { getProgressFraction } from '../../services/queue/progressTracker';

const CONDITION_APPEARANCES: Record<PairCondition, Pick<IconLabelProps, 'icon' | 'color'>> = {
  disabled: { icon: CirclePause, color: 'textSecondary' },
  waiting: { icon: WifiOff, color: 'warning' },
  queued: { icon: Clock, color: 'textSecondary' },
  syncing: { icon: RotatingSyncIcon, color: 'primary' },
  error: { icon: CircleAlert, color: 'error' },
  conflicts: { icon: TriangleAlert, color: 'warning' },
  deletions_held: { icon: ShieldAlert, color: 'warning' },
  files_failed: { icon: TriangleAlert, color: 'warning' },
  incomplete: { icon: CircleDashed, color: 'textSecondary' },
  never_synced: { icon: CircleDashed, color: 'textSecondary' },
  up_to_date: { icon: CircleCheck, color: 'success' },
};

interface StatusDetails {
  pair: FolderPair;
  report: PairReport;
  progress: SyncProgress | undefined;
}

function describeCondition(
  t: TFunction,
  condition: PairCondition,
  { pair, report, progress }: StatusDetails,
): string {
  switch (condition) {
    case 'syncing':
      return progress && progress.totalFileCount > 0
        ? t('pair.status.transferring', {
            value: progress.completedFileCount,
            total: progress.totalFileCount,
          })
        : t('pair.status.scanning');
    case 'error':
      return t(`pair.error.${pair.lastError ?? 'unexpected'}.title`);
    case 'conflicts':
      return t('pair.status.conflicts', { count: report.conflicts.length });
    case 'deletions_held':
      return t('pair.status.deletions_held', { count: report.heldDeletions.length });
    case 'files_failed':
      return t('pair.status.files_failed', { count: countFailedItems(report) });
    default:
      return t(`pair.status.${condition}`);
  }
}

function LastSyncTime({ timestamp }: { timestamp: IsoDateTime }): ReactElement {
  const { formatAge } = useFormatters();
  useMinuteTick();
  return (
    <AppText variant="caption" color="textSecondary">
      {formatAge(timestamp)}
    </AppText>
  );
}

/** Subscribes by itself, so that a progress update renders nothing else in the list. */
export function PairStatusLine({ pair }: { pair: FolderPair }): ReactElement {
  const { t } = useTranslation();
  const condition = usePairCondition(pair);
  const report = usePairReport(pair.id);
  const progress = useAppStore('progress', (state) => state.progressByPairId[pair.id]);
  return (
    <>
      {progress && progress.totalFileCount > 0 && (
        <ProgressBar
          fraction={getProgressFraction(progress)}
          height={4}
          accessibilityLabel={t('pairList.progress.label')}
        />
      )}
      <View style={styles.line}>
        <IconLabel
          {...CONDITION_APPEARANCES[condition]}
          variant="label"
          label={describeCondition(t, condition, { pair, report, progress })}
        />
        {pair.lastSyncAt !== null && <LastSyncTime timestamp={pair.lastSyncAt} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
