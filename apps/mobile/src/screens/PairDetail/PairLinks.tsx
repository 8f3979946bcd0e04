import type { FolderPair, PairFilters } from '@pairfold/domain';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Funnel from 'lucide-react-native/icons/funnel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairReport } from '../../hooks/usePair';
import { useRootNavigation } from '../../hooks/useRootNavigation';

function countRules({ patterns, maxFileSizeBytes, excludeHiddenFiles }: PairFilters): number {
  return patterns.length + Number(maxFileSizeBytes !== null) + Number(excludeHiddenFiles);
}

export function PairLinks({ pair }: { pair: FolderPair }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatNumber } = useFormatters();
  const pairId = pair.id;
  const unsyncedCount = usePairReport(pairId).unsyncedItems.length;
  const ruleCount = countRules(pair.filters);
  return (
    <RowGroup>
      {unsyncedCount > 0 && (
        <ListRow
          icon={FileExclamationPoint}
          tone="warning"
          title={t('pairDetail.unsyncedFiles')}
          value={formatNumber(unsyncedCount)}
          hasChevron
          onPress={() => navigation.navigate('UnsyncedFiles', { pairId })}
        />
      )}
      {pair.syncType !== 'disabled' && (
        <ListRow
          icon={ListChecks}
          title={t('pairDetail.preview')}
          hasChevron
          onPress={() => navigation.navigate('SyncPreview', { pairId })}
        />
      )}
      <ListRow
        icon={Funnel}
        title={t('pairDetail.filters')}
        value={ruleCount > 0 ? t('pairDetail.ruleCount', { count: ruleCount }) : undefined}
        hasChevron
        onPress={() => navigation.navigate('Filters', { pairId })}
      />
      <ListRow
        icon={ScrollText}
        title={t('pair.action.viewLog')}
        hasChevron
        onPress={() => navigation.navigate('Log', { pairId })}
      />
    </RowGroup>
  );
}
