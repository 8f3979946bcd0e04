import type { FolderPair, SyncErrorCode } from '@pairfold/domain';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from './useRootNavigation';
import { useStoragePermission } from './useStoragePermission';

interface ErrorAction {
  label: string;
  onPress: () => void;
}

/** Returns the button that fixes `errorCode`. `onRetry` repeats the operation that failed. */
export function useSyncErrorAction(
  { id: editedPairId, localUri, localStorage }: FolderPair,
  errorCode: SyncErrorCode,
  onRetry: () => void,
): ErrorAction {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { permissionStatus, requestPermission } = useStoragePermission(onRetry);
  const editAction = {
    label: t('pair.action.chooseDirectory'),
    onPress: (): void => navigation.navigate('LocalPicker', { editedPairId }),
  };

  switch (errorCode) {
    case 'local_root_inaccessible':
      return permissionStatus === 'granted'
        ? editAction
        : { label: t('pair.action.grantAccess'), onPress: requestPermission };
    case 'item_limit_exceeded':
    case 'depth_limit_exceeded':
      return editAction;
    case 'remote_root_missing':
    case 'account_mismatch':
      return {
        label: t('pair.action.reselect'),
        onPress: () =>
          navigation.navigate('RemotePicker', {
            localSelection: { localUri, localStorage },
            editedPairId,
          }),
      };
    case 'device_full':
      return {
        label: t('pair.action.recentlyDeleted'),
        onPress: () => navigation.navigate('RecentlyDeleted'),
      };
    default:
      return { label: t('common.retry'), onPress: onRetry };
  }
}
