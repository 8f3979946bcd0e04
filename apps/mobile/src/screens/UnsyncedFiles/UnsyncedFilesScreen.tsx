import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { PairScreenHeader } from '../../components/PairScreenHeader';
import { Screen, ScrollContent } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { usePair, usePairReport } from '../../hooks/usePair';
import type { RootScreenProps } from '../../navigation/routes';
import { UnsyncedFooter } from './UnsyncedFooter';
import { UnsyncedItemRow } from './UnsyncedItemRow';

const CATEGORIES = ['failed', 'missing', 'unsupported'] as const;

export function UnsyncedFilesScreen({ route }: RootScreenProps<'UnsyncedFiles'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { pairId } = route.params;
  const pair = usePair(pairId);
  const { unsyncedItems } = usePairReport(pairId);
  const sections = useMemo(
    () =>
      CATEGORIES.map((category) => {
        const items = unsyncedItems.filter((item) => item.category === category);
        const title = t(`unsyncedFiles.category.${category}`);
        return { key: category, title, detail: formatNumber(items.length), items };
      }),
    [formatNumber, t, unsyncedItems],
  );

  return (
    <Screen
      header={<PairScreenHeader pairId={pairId} title={t('unsyncedFiles.title')} />}
      footer={pair && <UnsyncedFooter pair={pair} items={unsyncedItems} />}
    >
      {pair && unsyncedItems.length > 0 ? (
        <GroupedList
          sections={sections}
          getItemKey={(item) => item.relativePath}
          renderItem={(item) => <UnsyncedItemRow pair={pair} item={item} />}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('unsyncedFiles.empty.title')}
            message={t('unsyncedFiles.empty.message')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
