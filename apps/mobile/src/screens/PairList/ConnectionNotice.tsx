import type { FolderPair } from '@pairfold/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Notice } from '../../components/Notice';
import { SYNC_ERROR_ICONS } from '../../components/syncAppearances';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

function hasConnectionError({ status, lastError }: FolderPair): boolean {
  return status === 'error' && (lastError === 'offline' || lastError === 'drive_unavailable');
}

/** One Retry for all the pairs whose last run could not reach the drive. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useServices();
  const failedPairs = useAppStore(
    'configuration',
    useShallow(({ pairs }) => pairs.filter(hasConnectionError)),
  );
  const errorCode = failedPairs[0]?.lastError;
  if (!errorCode) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon={SYNC_ERROR_ICONS[errorCode]}
      title={t(`pair.error.${errorCode}.title`)}
      action={{
        label: t('common.retry'),
        onPress: () => failedPairs.forEach(({ id }) => void sync.syncPair(id)),
      }}
    />
  );
}
