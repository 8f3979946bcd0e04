import type { FolderPair } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { useModal } from '../../hooks/useModal';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';

interface RemovePairDialogProps {
  pair: FolderPair;
  onClosed: () => void;
}

export function RemovePairDialog({ pair, onClosed }: RemovePairDialogProps): ReactElement {
  const { t } = useTranslation();
  const { pairs } = useServices();
  const { getPairName } = usePairLabels();
  const { modalProps, closeModal } = useModal(onClosed);
  const removal = useMutation({
    mutationFn: () => pairs.removePair(pair.id),
    onSuccess: () => closeModal(),
  });
  return (
    <ConfirmDialog
      {...modalProps}
      icon={Trash2}
      tone="error"
      title={t('pair.removal.title', { name: getPairName(pair) })}
      message={t('pair.removal.message')}
      confirmLabel={t('pair.action.remove')}
      isBusy={removal.isPending || removal.isSuccess}
      onConfirm={removal.mutate}
    >
      {removal.isError && <SaveFailedNotice />}
    </ConfirmDialog>
  );
}
