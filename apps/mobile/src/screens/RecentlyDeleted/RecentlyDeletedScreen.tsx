import { RETENTION_DAYS, type TrashEntry } from '@pairfold/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { InlineButton } from '../../components/InlineButton';
import { sumField } from '../../components/listAggregation';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useTrashEntries } from '../../hooks/useTrashEntries';
import type { RootScreenProps } from '../../navigation/routes';
import { DeleteAllDialog, RestoreAllDialog } from './TrashDialogs';
import { TrashEntryList } from './TrashEntryList';

export function RecentlyDeletedScreen({
  navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const query = useTrashEntries();
  const entries = query.data ?? [];
  const hasEntries = entries.length > 0;
  const totals = { count: entries.length, size: formatSize(sumField(entries, 'size')) };
  // Snapshots, so that a dialog does not read "0 files" while it closes.
  const [entriesToRestore, setEntriesToRestore] = useState<TrashEntry[] | null>(null);
  const [entriesToDelete, setEntriesToDelete] = useState<TrashEntry[] | null>(null);

  function renderContent(): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (hasEntries) {
      return (
        <TrashEntryList
          entries={entries}
          reloadEntries={() => query.refetch()}
          onRestoreAll={setEntriesToRestore}
        />
      );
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
          subtitle={hasEntries ? t('recentlyDeleted.summary', totals) : undefined}
          onBack={() => navigation.goBack()}
          action={
            hasEntries && (
              <InlineButton
                label={t('recentlyDeleted.deleteAll.action')}
                compactIcon={Trash2}
                tone="error"
                onPress={() => setEntriesToDelete(entries)}
              />
            )
          }
        />
      }
    >
      {renderContent()}
      {entriesToRestore && (
        <RestoreAllDialog
          entries={entriesToRestore}
          reloadEntries={() => void query.refetch()}
          onClosed={() => setEntriesToRestore(null)}
        />
      )}
      {entriesToDelete && (
        <DeleteAllDialog
          entries={entriesToDelete}
          reloadEntries={() => void query.refetch()}
          onClosed={() => setEntriesToDelete(null)}
        />
      )}
    </Screen>
  );
}
