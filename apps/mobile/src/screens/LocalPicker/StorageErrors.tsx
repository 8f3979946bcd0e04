import CardSim from 'lucide-react-native/icons/card-sim';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

export function MissingSdCard(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ScrollContent>
      <EmptyState
        icon={CardSim}
        title={t('localPicker.noSdCard.title')}
        message={t('localPicker.noSdCard.message')}
        action={{
          label: t('localPicker.noSdCard.action'),
          icon: RotateCw,
          variant: 'outlined',
          onPress: () => void device.refreshStatus(),
        }}
      />
    </ScrollContent>
  );
}

export function UnreadableDirectory({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={FolderLock}
        tone="warning"
        title={t('localPicker.unreadable.title')}
        message={t('localPicker.unreadable.message')}
        action={{ label: t('common.retry'), icon: RotateCw, variant: 'outlined', onPress: onRetry }}
      />
    </ScrollContent>
  );
}
