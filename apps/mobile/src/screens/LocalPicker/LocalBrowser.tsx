import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Breadcrumbs } from '../../components/picker/Breadcrumbs';
import { DirectoryList } from '../../components/picker/DirectoryList';
import { NewDirectoryDialog } from '../../components/picker/NewDirectoryDialog';
import { PickerLayout } from '../../components/picker/PickerLayout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { LocalDirectoryRow } from './LocalDirectoryRow';
import { MissingSdCard, UnreadableDirectory } from './StorageErrors';
import { StorageSwitcher } from './StorageSwitcher';
import { useLocalLocation } from './useLocalLocation';

export function LocalBrowser({ editedPairId }: { editedPairId?: string }): ReactElement {
  const { t } = useTranslation();
  const { localDirectories } = useServices();
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const { storageOptions, storage, path, directoryNames, openStorage, openDirectory, openParent } =
    useLocalLocation(editedPairId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const listing = useQuery({
    queryKey: ['localDirectory', path],
    queryFn: path === null ? skipToken : () => localDirectories.listDirectory(path),
  });
  const { mutate: selectDirectory } = useMutation({
    mutationFn: (selectedPath: string) => localDirectories.resolveSelection(selectedPath),
    onSuccess: (localSelection) =>
      navigation.navigate('RemotePicker', { localSelection, editedPairId }),
    onError: () => showSnackbar(t('localPicker.unreadable.title')),
  });
  const directoryName = directoryNames.at(-1) ?? storage.label;
  // The listing of `/` is only a menu of the system directories.
  const isSelectable = listing.isSuccess && path !== '/';

  function renderContent(): ReactElement {
    if (path === null) {
      return <MissingSdCard />;
    }
    if (listing.isError) {
      return <UnreadableDirectory onRetry={() => void listing.refetch()} />;
    }
    return (
      <DirectoryList
        key={path}
        listing={listing.data}
        getDirectoryKey={(directory) => directory.path}
        renderDirectory={(directory) => <LocalDirectoryRow {...directory} onOpen={openDirectory} />}
      />
    );
  }

  return (
    <PickerLayout
      title={t('localPicker.title')}
      stepNumber={1}
      actions={{
        directoryName: isSelectable ? directoryName : null,
        onSelect: () => path !== null && selectDirectory(path),
        onNewDirectory: storage.kind === 'primary' ? () => setIsDialogOpen(true) : undefined,
      }}
    >
      <StorageSwitcher options={storageOptions} selectedKey={storage.key} onSelect={openStorage} />
      {path !== null && <Breadcrumbs directoryNames={directoryNames} onOpenParent={openParent} />}
      {renderContent()}
      {path !== null && isDialogOpen && (
        <NewDirectoryDialog
          side="local"
          parentName={directoryName}
          createDirectory={(name) => localDirectories.createDirectory(path, name)}
          onCreated={openDirectory}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </PickerLayout>
  );
}
