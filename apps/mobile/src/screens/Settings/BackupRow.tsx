import { BACKUP_DIRECTORY_NAME } from '@pairfold/domain';
import { getErrorCode } from '@pairfold/sync-engine';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { configBackup } = useServices();
  const showSnackbar = useSnackbar();
  const lastBackupAt = useAppStore('configuration', ({ preferences }) => preferences.lastBackupAt);
  const backup = useMutation({
    mutationFn: () => configBackup.createBackup(),
    onSuccess: () =>
      showSnackbar(t('settings.backup.done', { directoryName: BACKUP_DIRECTORY_NAME })),
  });

  function describeStatus(): string {
    if (backup.isPending) {
      return t('settings.backup.running');
    }
    if (backup.isError) {
      const cause = t(`pair.error.${getErrorCode(backup.error)}.title`);
      return t('settings.backup.failed', { cause });
    }
    return lastBackupAt === null
      ? t('settings.backup.never')
      : t('settings.backup.last', { time: formatDayAndTime(lastBackupAt) });
  }

  return (
    <ListRow
      title={t('settings.backup.title')}
      subtitle={describeStatus()}
      subtitleColor={backup.isError ? 'error' : 'textSecondary'}
      icon={CloudUpload}
      tone={backup.isError ? 'error' : 'tertiary'}
      hasChevron
      isBusy={backup.isPending}
      onPress={backup.mutate}
    />
  );
}
