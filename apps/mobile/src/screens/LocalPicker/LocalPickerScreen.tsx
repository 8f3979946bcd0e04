import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PickerLayout } from '../../components/picker/PickerLayout';
import { ScrollContent } from '../../components/Screen';
import { useStoragePermission } from '../../hooks/useStoragePermission';
import type { RootScreenProps } from '../../navigation/routes';
import { LocalBrowser } from './LocalBrowser';

export function LocalPickerScreen({ route }: RootScreenProps<'LocalPicker'>): ReactElement {
  const { t } = useTranslation();
  const { permissionStatus, requestPermission } = useStoragePermission();
  if (permissionStatus === 'granted') {
    return <LocalBrowser editedPairId={route.params.editedPairId} />;
  }
  return (
    <PickerLayout title={t('localPicker.title')} stepNumber={1}>
      <ScrollContent>
        {permissionStatus === 'denied' ? (
          <EmptyState
            icon={FolderLock}
            tone="warning"
            title={t('localPicker.permissionDenied.title')}
            message={t('localPicker.permissionDenied.message')}
            action={{ label: t('pair.action.grantAccess'), onPress: requestPermission }}
          />
        ) : (
          <EmptyState
            icon={FolderOpen}
            title={t('localPicker.permissionRequest.title')}
            message={t('localPicker.permissionRequest.message')}
            action={{
              label: t('localPicker.permissionRequest.action'),
              onPress: requestPermission,
            }}
          />
        )}
      </ScrollContent>
    </PickerLayout>
  );
}
