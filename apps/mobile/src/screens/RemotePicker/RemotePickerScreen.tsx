import CloudOff from 'lucide-react-native/icons/cloud-off';
import Folder from 'lucide-react-native/icons/folder';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Breadcrumbs } from '../../components/picker/Breadcrumbs';
import { DirectoryList } from '../../components/picker/DirectoryList';
import { NewDirectoryDialog } from '../../components/picker/NewDirectoryDialog';
import { PickerLayout } from '../../components/picker/PickerLayout';
import { ScrollContent } from '../../components/Screen';
import { usePair } from '../../hooks/usePair';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import type { PairDraft } from '../../services/appServices';
import { SyncTypeSheet } from '../SyncType/SyncTypeSheet';
import { useRemoteLocation } from './useRemoteLocation';

function DriveUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={CloudOff}
        title={t('remotePicker.unavailable.title')}
        message={t('remotePicker.unavailable.message')}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      />
    </ScrollContent>
  );
}

export function RemotePickerScreen({
  navigation,
  route,
}: RootScreenProps<'RemotePicker'>): ReactElement {
  const { t } = useTranslation();
  const { drive, pairs } = useServices();
  const { localSelection, editedPairId } = route.params;
  const editedPair = usePair(editedPairId);
  const { selection, ...location } = useRemoteLocation(editedPair?.remoteFolderId);
  const [openModal, setOpenModal] = useState<'new_directory' | 'sync_type' | null>(null);
  const rootName = t('pair.driveRoot');
  const directoryName = location.directoryNames.at(-1) ?? rootName;
  const actions = {
    directoryName: selection ? directoryName : null,
    onSelect: (): void => setOpenModal('sync_type'),
    onNewDirectory: (): void => setOpenModal('new_directory'),
  };

  function savePair(draft: PairDraft): Promise<unknown> {
    return editedPair ? pairs.updatePair(editedPair.id, draft) : pairs.addPair(draft);
  }

  return (
    <PickerLayout
      title={t('remotePicker.title')}
      stepNumber={2}
      actions={location.isUnavailable ? undefined : actions}
    >
      <Breadcrumbs
        directoryNames={[rootName, ...location.directoryNames]}
        onOpenParent={location.openParent}
      />
      {location.isUnavailable ? (
        <DriveUnavailable onRetry={location.retryRequest} />
      ) : (
        <DirectoryList
          listing={location.listing}
          getDirectoryKey={({ id }) => id}
          renderDirectory={(directory) => (
            <ListRow
              icon={Folder}
              title={directory.name}
              isTitlePath
              hasChevron
              onPress={() => location.openDirectory(directory)}
            />
          )}
        />
      )}
      {selection && openModal === 'new_directory' && (
        <NewDirectoryDialog
          side="remote"
          parentName={directoryName}
          createDirectory={(name) => drive.createDirectory(selection.remoteFolderId, name)}
          onCreated={location.openDirectory}
          onClosed={() => setOpenModal(null)}
        />
      )}
      {selection && openModal === 'sync_type' && (
        <SyncTypeSheet
          locations={{ ...localSelection, ...selection }}
          editedPair={editedPair}
          savePair={(syncType) => savePair({ ...localSelection, ...selection, syncType })}
          onClosed={() => setOpenModal(null)}
          onSaved={() => navigation.popTo('Tabs', { screen: 'PairList' })}
        />
      )}
    </PickerLayout>
  );
}
