import { getBaseName } from '@pairfold/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { usePair } from '../../hooks/usePair';
import { useServices } from '../../hooks/useServices';
import { getInitialLocation, listStorageOptions, type StorageOption } from './storageOptions';

interface LocalLocation {
  storageOptions: StorageOption[];
  storage: StorageOption;
  /** The open directory. Null while the selected SD card is not mounted. */
  path: string | null;
  /** From the storage's label down to the open directory. */
  directoryNames: string[];
  openStorage: (storageKey: string) => void;
  openDirectory: (path: string) => void;
  openParent: () => void;
}

export function useLocalLocation(editedPairId: string | undefined): LocalLocation {
  const { t } = useTranslation();
  const { device } = useServices();
  const editedPair = usePair(editedPairId);
  const volumes = useAppStore('device', (state) => state.volumes);
  const storageOptions = listStorageOptions(t, device.primaryStoragePath, volumes);
  const [location, setLocation] = useState(() => getInitialLocation(storageOptions, editedPair));

  // A card can be removed while one of its directories is open.
  const selectedOption = storageOptions.find(({ key }) => key === location.storageKey);
  const storage = selectedOption ?? storageOptions[0];
  const openedPaths = selectedOption?.rootPath ? location.openedPaths : [];

  function setOpenedPaths(paths: string[]): void {
    setLocation({ storageKey: storage.key, openedPaths: paths });
  }

  return {
    storageOptions,
    storage,
    path: openedPaths.at(-1) ?? storage.rootPath,
    directoryNames: [storage.label, ...openedPaths.map(getBaseName)],
    openStorage: (storageKey) => setLocation({ storageKey, openedPaths: [] }),
    openDirectory: (path) => setOpenedPaths([...openedPaths, path]),
    openParent: () => setOpenedPaths(openedPaths.slice(0, -1)),
  };
}
