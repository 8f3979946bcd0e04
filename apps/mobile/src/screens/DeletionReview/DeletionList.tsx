import type { HeldDeletion } from '@pairfold/domain';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileIcon } from '../../components/fileIcons';
import { GroupedList } from '../../components/GroupedList';
import { groupItems } from '../../components/listAggregation';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { listDeletionEntries, type DeletionEntry } from './deletionEntries';

interface DeletionListProps {
  deletions: HeldDeletion[];
  /** Relative to the pair's roots. */
  directoryPath: string;
  onOpenDirectory: (directoryPath: string) => void;
  header?: ReactElement;
}

export function DeletionList({
  deletions,
  directoryPath,
  onOpenDirectory,
  header,
}: DeletionListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatSize } = useFormatters();
  const sections = useMemo(
    () =>
      groupItems(deletions, ({ side }) => side).map(([side, sideDeletions]) => ({
        key: side,
        title: t(`deletionReview.${side}.section`),
        items: listDeletionEntries(sideDeletions, directoryPath, i18n.language),
      })),
    [deletions, directoryPath, i18n.language, t],
  );

  function renderEntry(entry: DeletionEntry): ReactElement {
    const { relativePath, name, isDirectory, fileCount, size } = entry;
    return (
      <ListRow
        title={name}
        isTitlePath
        subtitle={joinDetails(
          isDirectory && t('deletionReview.fileCount', { count: fileCount }),
          formatSize(size),
        )}
        icon={isDirectory ? Folder : getFileIcon(name)}
        tone="error"
        hasChevron={isDirectory}
        onPress={isDirectory ? () => onOpenDirectory(relativePath) : undefined}
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      getItemKey={(entry) => entry.relativePath}
      renderItem={renderEntry}
      header={header}
    />
  );
}
