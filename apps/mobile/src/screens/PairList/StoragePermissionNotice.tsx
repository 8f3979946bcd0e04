import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStoragePermission } from '../../hooks/useStoragePermission';

/** Pairs restored onto a new device never passed through the picker, which asks for access. */
export function StoragePermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useServices();
  const hasPairs = useAppStore('configuration', ({ pairs }) => pairs.length > 0);
  const { permissionStatus, requestPermission } = useStoragePermission(() => void sync.syncAll());
  if (!hasPairs || permissionStatus === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={FolderLock}
      title={t('localPicker.permissionDenied.title')}
      action={{ label: t('pair.action.grantAccess'), onPress: requestPermission }}
    />
  );
}
