import type { LocalStorage } from '@pairfold/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { usePairLabels } from '../../hooks/usePairLabels';
import type { LocationCheck } from '../../services/appServices';

export function LocationNotices({
  isDuplicate,
  localOverlaps: [localOverlap],
  remoteOverlaps: [remoteOverlap],
  localStorage,
}: LocationCheck & { localStorage: LocalStorage }): ReactElement {
  const { t } = useTranslation();
  const { getPairName } = usePairLabels();
  if (isDuplicate) {
    return <Notice tone="error" icon={CircleAlert} message={t('syncType.duplicate')} />;
  }
  return (
    <>
      {localStorage !== 'primary' && (
        <Notice tone="primary" icon={Info} message={t('syncType.restricted')} />
      )}
      {localOverlap && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('syncType.localOverlap', { name: getPairName(localOverlap) })}
        />
      )}
      {remoteOverlap && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('syncType.remoteOverlap', { name: getPairName(remoteOverlap) })}
        />
      )}
    </>
  );
}
