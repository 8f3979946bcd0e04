import { MAX_BACKUP_BYTES } from '@pairfold/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useModal } from '../../hooks/useModal';
import type { UnreadableBackupCause } from '../../services/appServices';

interface UnreadableBackupDialogProps {
  cause: UnreadableBackupCause;
  onClosed: () => void;
}

export function UnreadableBackupDialog({
  cause,
  onClosed,
}: UnreadableBackupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { modalProps, closeModal } = useModal(onClosed);
  return (
    <Dialog
      {...modalProps}
      title={t('restore.unreadable.title')}
      icon={FileX}
      tone="error"
      footer={<Button label={t('common.close')} variant="tonal" onPress={closeModal} />}
    >
      <AppText>
        {t(`restore.unreadable.cause.${cause}`, { maxSize: formatSize(MAX_BACKUP_BYTES) })}
      </AppText>
      <AppText color="textSecondary">{t('restore.unreadable.hint')}</AppText>
    </Dialog>
  );
}
