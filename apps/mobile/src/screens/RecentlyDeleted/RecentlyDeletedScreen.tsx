import { RETENTION_DAYS, type TrashEntry } from '@pairfold/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { InlineButton } from '../../components/InlineButton';
import { sumField } from '../../components/listAggregation';
import { MutationDialog } from '../../components/MutationDialog';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTrashEntries } from '../../hooks/useTrashEntries';
import type { RootScreenProps } from '../../navigation/routes';
import { TrashEntryList } from './TrashEntryList';

export function RecentlyDeletedScreen({
  navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { trash } = useServices();
  const query = useTrashEntries();
  const entries = query.data ?? [];
  const hasEntries = entries.length > 0;
  // A snapshot, so that the dialog does not read "0 files" while it closes.
  const [dialogEntries, setDialogEntries] = useState<TrashEntry[] | null>(null);

  function formatTotals(trashEntries: TrashEntry[]): { count: number; size: string } {
    return { count: trashEntries.length, size: formatSize(sumField(trashEntries, 'size')) };
  }

  function renderContent(): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (hasEntries) {
      return <TrashEntryList entries={entries} reloadEntries={() => query.refetch()} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon={ArchiveRestore}
          tone="tertiary"
          title={t('recentlyDeleted.emptyTitle')}
          message={t('recentlyDeleted.retention', { days: RETENTION_DAYS })}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('recentlyDeleted.title')}
          subtitle={hasEntries ? t('recentlyDeleted.summary', formatTotals(entries)) : undefined}
          onBack={() => navigation.goBack()}
          action={
            hasEntries && (
              <InlineButton
                label={t('recentlyDeleted.deleteAll.action')}
                compactIcon={Trash2}
                tone="error"
                onPress={() => setDialogEntries(entries)}
              />
            )
          }
        />
      }
    >
      {renderContent()}
      {dialogEntries && (
        <MutationDialog
          title={t('recentlyDeleted.deleteAll.title')}
          icon={Trash2}
          tone="error"
          message={t('recentlyDeleted.deleteAll.message', formatTotals(dialogEntries))}
          confirmLabel={t('recentlyDeleted.deleteAll.action')}
          failureMessage={t('recentlyDeleted.deleteAll.failed')}
          mutationFn={() => trash.deleteAllEntries().finally(() => void query.refetch())}
          onClosed={() => setDialogEntries(null)}
        />
      )}
    </Screen>
  );
}
