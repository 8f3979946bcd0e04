import type { FolderPair } from '@pairfold/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from '../../components/MutationDialog';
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
  return (
    <MutationDialog
      icon={Trash2}
      tone="error"
      title={t('pair.removal.title', { name: getPairName(pair) })}
      message={t('pair.removal.message')}
      confirmLabel={t('pair.action.remove')}
      failureMessage={t('common.saveFailed')}
      mutationFn={() => pairs.removePair(pair.id)}
      onClosed={onClosed}
    />
  );
}
