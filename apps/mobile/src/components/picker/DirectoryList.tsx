import { spacing } from '@pairfold/theme';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../i18n/joinDetails';
import type { DirectoryListing } from '../../services/appServices';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { GroupedList } from '../GroupedList';
import { ScrollContent } from '../Screen';
import { SkeletonRows } from '../SkeletonRows';

interface DirectoryListProps<Directory> {
  /** Undefined while loading. */
  listing: DirectoryListing<Directory> | undefined;
  getDirectoryKey: (directory: Directory) => string;
  renderDirectory: (directory: Directory) => ReactElement;
}

export function DirectoryList<Directory>({
  listing,
  getDirectoryKey,
  renderDirectory,
}: DirectoryListProps<Directory>): ReactElement {
  const { t } = useTranslation();
  const sections = useMemo(
    () => [{ key: 'directories', items: listing?.directories ?? [] }],
    [listing],
  );
  if (!listing) {
    return (
      <ScrollContent>
        <SkeletonRows />
      </ScrollContent>
    );
  }

  const { directories, fileCount } = listing;
  if (directories.length === 0) {
    const message =
      fileCount > 0 ? t('common.picker.onlyFiles', { count: fileCount }) : t('common.picker.empty');
    return (
      <ScrollContent>
        <EmptyState
          icon={FolderOpen}
          title={t('common.picker.noSubdirectories')}
          message={message}
        />
      </ScrollContent>
    );
  }
  return (
    <GroupedList
      sections={sections}
      getItemKey={getDirectoryKey}
      renderItem={renderDirectory}
      footer={
        <AppText variant="caption" color="textSecondary" style={styles.counts}>
          {joinDetails(
            t('common.picker.directoryCount', { count: directories.length }),
            fileCount > 0 && t('common.picker.fileCount', { count: fileCount }),
          )}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  counts: { paddingTop: spacing.gap, textAlign: 'center' },
});
