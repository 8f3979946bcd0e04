import { getBaseName, RETENTION_DAYS, type SyncRun, type TrashEntry } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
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
  onRestoreAll: (runEntries: TrashEntry[]) => void;
}

/** The ID of the run that trashed `entry`. A removed pair has no runs, so its entries go by day. */
function getRunKey({ pairId, trashedAt }: TrashEntry, runs: SyncRun[]): string {
  const run = runs.find(
    (candidate) => candidate.pairId === pairId && candidate.startedAt <= trashedAt,
  );
  return run?.id ?? `${pairId}:${getDayKey(trashedAt)}`;
}

/** Shows one section for each run, so that the user can undo that run's deletions together. */
export function TrashEntryList({
  entries,
  reloadEntries,
  onRestoreAll,
}: TrashEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatSize } = useFormatters();
  const { formatLocalPath, getPairName } = usePairLabels();
  const pairs = useAppStore('configuration', (state) => state.pairs);
  const runs = useAppStore('history', (state) => state.runs);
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
      groupItems(entries, (entry) => getRunKey(entry, runs)).map(([key, items]) => ({
        key,
        title: formatDayAndTime(items[0].trashedAt),
        action: items.length > 1 && (
          <Button
            label={t('recentlyDeleted.restoreAll.action')}
            accessibilityLabel={t('recentlyDeleted.restoreAll.label', { count: items.length })}
            variant="outlined"
            size="small"
            onPress={() => onRestoreAll(items)}
          />
        ),
        items,
      })),
    [entries, formatDayAndTime, onRestoreAll, runs, t],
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
