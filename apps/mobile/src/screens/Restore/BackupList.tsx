import type { ConfigBackup, DriveFile } from '@pairfold/domain';
import { getErrorCode } from '@pairfold/sync-engine';
import { useMutation } from '@tanstack/react-query';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { RestoreDialog } from './RestoreDialog';
import { UnreadableBackupDialog } from './UnreadableBackupDialog';

interface BackupListProps {
  /** Newest first. */
  files: DriveFile[];
  onRestored: (backup: ConfigBackup) => void;
}

export function BackupList({ files, onRestored }: BackupListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatSize } = useFormatters();
  const { configBackup } = useServices();
  const showSnackbar = useSnackbar();
  const isCompact = useIsCompactLayout();
  const sections = useMemo(() => [{ key: 'backups', items: files }], [files]);
  const [unreadableFileIds, setUnreadableFileIds] = useState<string[]>([]);
  const inspection = useMutation({
    mutationFn: (fileId: string) => configBackup.inspectBackup(fileId),
    onSuccess: ({ isReadable }, fileId) => {
      if (!isReadable) {
        setUnreadableFileIds((fileIds) => [...fileIds, fileId]);
      }
    },
    onError: (error) =>
      showSnackbar(
        t('restore.openFailed', { cause: t(`pair.error.${getErrorCode(error)}.title`) }),
      ),
  });

  function renderBackup(file: DriveFile): ReactElement {
    const isUnreadable = unreadableFileIds.includes(file.id);
    const latestBadge = file === files[0] && <Badge label={t('restore.latest')} tone="primary" />;
    return (
      <ListRow
        title={formatDayAndTime(file.modifiedTime)}
        subtitle={isUnreadable ? t('restore.unreadable.title') : formatSize(file.size)}
        subtitleColor={isUnreadable ? 'error' : 'textSecondary'}
        icon={isUnreadable ? FileX : FileClock}
        tone={isUnreadable ? 'error' : 'tertiary'}
        trailing={!isCompact && latestBadge}
        footer={isCompact && latestBadge && <View style={styles.badgeRow}>{latestBadge}</View>}
        hasChevron={!isUnreadable}
        isBusy={inspection.isPending && inspection.variables === file.id}
        onPress={() => inspection.mutate(file.id)}
      />
    );
  }

  return (
    <>
      <GroupedList sections={sections} getItemKey={(file) => file.id} renderItem={renderBackup} />
      {inspection.data?.isReadable === true && (
        <RestoreDialog
          backup={inspection.data.backup}
          restrictedPairs={inspection.data.restrictedPairs}
          onClosed={inspection.reset}
          onRestored={onRestored}
        />
      )}
      {inspection.data?.isReadable === false && (
        <UnreadableBackupDialog cause={inspection.data.cause} onClosed={inspection.reset} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row', marginTop: 4 },
});
