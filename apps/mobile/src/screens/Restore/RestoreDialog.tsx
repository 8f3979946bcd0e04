import type { BackupPair, ConfigBackup } from '@pairfold/domain';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from '../../components/MutationDialog';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';

interface RestoreDialogProps {
  backup: ConfigBackup;
  restrictedPairs: BackupPair[];
  onClosed: () => void;
  onRestored: (backup: ConfigBackup) => void;
}

export function RestoreDialog({
  backup,
  restrictedPairs,
  onClosed,
  onRestored,
}: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { getPairName } = usePairLabels();
  const { configBackup } = useServices();

  function describeRestriction(pair: BackupPair): string {
    const location = pair.localStorage === 'sdcard' ? 'sdcard' : 'system';
    return t(`restore.restriction.${location}`, { name: getPairName(pair) });
  }

  return (
    <MutationDialog
      title={t('restore.confirmation.title')}
      subtitle={formatDayAndTime(backup.createdAt)}
      icon={CloudDownload}
      tone="tertiary"
      message={t('restore.confirmation.message', { count: backup.pairs.length })}
      confirmLabel={t('restore.confirmation.action')}
      failureMessage={t('restore.confirmation.failed')}
      mutationFn={() => configBackup.restoreBackup(backup)}
      onClosed={onClosed}
      onSuccess={() => onRestored(backup)}
    >
      {restrictedPairs.map((pair) => (
        <Notice
          key={pair.id}
          tone="warning"
          icon={TriangleAlert}
          message={describeRestriction(pair)}
        />
      ))}
    </MutationDialog>
  );
}
