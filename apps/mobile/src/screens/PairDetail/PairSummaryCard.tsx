import type { FolderPair } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { STORAGE_ICONS } from '../../components/directoryIcons';
import { InlineRow } from '../../components/InlineRow';
import { StatTiles } from '../../components/StatTiles';
import { SYNC_RESULT_APPEARANCES } from '../../components/syncAppearances';
import { SyncTypeBadge } from '../../components/SyncTypeBadge';
import { TransferProgress } from '../../components/TransferProgress';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastRun, usePairReport } from '../../hooks/usePair';
import { usePairLabels } from '../../hooks/usePairLabels';
import { countChanges } from '../../services/queue/runHistory';
import { PairActions } from './PairActions';

interface PairSummaryCardProps {
  pair: FolderPair;
  onRemove: () => void;
}

function PairProgress({ pairId }: { pairId: string }): ReactElement | null {
  const progress = useAppStore('progress', (state) => state.progressByPairId[pairId]);
  return progress ? <TransferProgress progress={progress} /> : null;
}

export function PairSummaryCard({ pair, onRemove }: PairSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSize } = useFormatters();
  const { formatLocalPath, formatRemotePath } = usePairLabels();
  const { fileCount, totalBytes } = usePairReport(pair.id);
  const lastRun = useLastRun(pair.id);
  const result = pair.status === 'syncing' ? 'running' : lastRun?.result;
  return (
    <Card>
      <View style={styles.badges}>
        <SyncTypeBadge syncType={pair.syncType} />
        {result && (
          <Badge {...SYNC_RESULT_APPEARANCES[result]} label={t(`pair.result.${result}`)} />
        )}
      </View>
      <InlineRow
        icon={STORAGE_ICONS[pair.localStorage]}
        tone="neutral"
        title={formatLocalPath(pair.localUri)}
        isTitlePath
        subtitle={t('pairDetail.localSide')}
      />
      <InlineRow
        icon={Cloud}
        tone="neutral"
        title={formatRemotePath(pair.remotePath)}
        isTitlePath
        subtitle={t('pairDetail.remoteSide')}
      />
      <StatTiles
        stats={[
          { label: t('pairDetail.files'), value: formatNumber(fileCount) },
          { label: t('pairDetail.size'), value: formatSize(totalBytes) },
          {
            label: t('pairDetail.lastRun'),
            value: lastRun ? t('pairDetail.changeCount', { count: countChanges(lastRun) }) : '–',
          },
        ]}
      />
      <PairActions pair={pair} onRemove={onRemove} />
      <PairProgress pairId={pair.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.smallGap,
  },
});
