import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { Notice } from './Notice';

export function WaitingForWifiNotice(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('pair.status.waiting')}
      action={{ label: t('pairList.syncAnyway'), onPress: () => void sync.syncWaitingPairs() }}
    />
  );
}
