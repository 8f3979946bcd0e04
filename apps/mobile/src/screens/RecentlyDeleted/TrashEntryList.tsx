import { getBaseName, RETENTION_DAYS, type TrashEntry } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileIcon } from '../../components/fileIcons';
import { GroupedList } from '../../components/GroupedList';
import { InlineButton } from '../../components/InlineButton';
import { getDayKey, groupItems } from '../../components/listAggregation';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { joinDetails } from '../../i18n/joinDetails';

interface TrashEntryListProps {
  entries: TrashEntry[];
  reloadEntries: () => Promise<unknown>;
}

export function TrashEntryList({ entries, reloadEntries }: TrashEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSize } = useFormatters();
  const { formatLocalPath, getPairName } = usePairLabels();
  const pairs = useAppStore('configuration', (state) => state.pairs);
  const { trash } = useServices();
  const showSnackbar = useSnackbar();
  const restoration = useMutation({
    mutationFn: (entry: TrashEntry) => trash.restoreEntry(entry),
    onSuccess: (restoredPath) =>
      showSnackbar(t('recentlyDeleted.restore.done', { path: formatLocalPath(restoredPath) })),
    onError: (_error, { originalPath }) =>
      showSnackbar(t('recentlyDeleted.restore.failed', { name: getBaseName(originalPath) })),
    onSettled: reloadEntries,
  });
  const sections = useMemo(
    () =>
      groupItems(entries, (entry) => getDayKey(entry.trashedAt)).map(([key, items]) => ({
        key,
        title: formatDay(items[0].trashedAt),
        items,
      })),
    [entries, formatDay],
  );

  function renderEntry(entry: TrashEntry): ReactElement {
    const name = getBaseName(entry.originalPath);
    // An entry outlives its pair.
    const pair = pairs.find(({ id }) => id === entry.pairId);
    return (
      <ListRow
        title={name}
        isTitlePath
        subtitle={joinDetails(
          t(`recentlyDeleted.reason.${entry.reason}`),
          pair && getPairName(pair),
          formatSize(entry.size),
        )}
        icon={getFileIcon(name)}
        tone="neutral"
        trailing={
          <InlineButton
            label={t('recentlyDeleted.restore.action')}
            accessibilityLabel={t('recentlyDeleted.restore.label', { name })}
            compactIcon={Undo2}
            isBusy={restoration.isPending && restoration.variables.id === entry.id}
            onPress={() => restoration.mutate(entry)}
          />
        }
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      getItemKey={(entry) => entry.id}
      renderItem={renderEntry}
      header={
        <Notice
          tone="primary"
          icon={Info}
          message={t('recentlyDeleted.retention', { days: RETENTION_DAYS })}
        />
      }
    />
  );
}
