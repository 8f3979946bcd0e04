import { DRIVE_ROOT_ALIAS, type DriveFile } from '@pairfold/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { DirectoryListing, RemoteSelection } from '../../services/appServices';

interface RemoteLocation {
  /** The open directory and its ancestors, outermost first, without the drive root. */
  directoryNames: string[];
  /** Both are undefined until the open directory has been listed. */
  listing: DirectoryListing<DriveFile> | undefined;
  selection: RemoteSelection | undefined;
  isUnavailable: boolean;
  retryRequest: () => void;
  openDirectory: (directory: DriveFile) => void;
  openParent: () => void;
}

/** Starts at `initialDirectoryId`, or at the drive root when that directory is missing. */
export function useRemoteLocation(initialDirectoryId = DRIVE_ROOT_ALIAS): RemoteLocation {
  const { drive } = useServices();
  const initialChain = useQuery({
    queryKey: ['driveDirectoryChain', initialDirectoryId],
    queryFn: async () =>
      initialDirectoryId === DRIVE_ROOT_ALIAS
        ? [await drive.getRootDirectory()]
        : drive.getDirectoryChain(initialDirectoryId),
    staleTime: Infinity,
  });
  const [openedChain, setOpenedChain] = useState<DriveFile[]>();
  const chain = openedChain ?? initialChain.data ?? [];
  const directoryId = chain.at(-1)?.id;
  const directoryNames = chain.slice(1).map(({ name }) => name);
  const listing = useQuery({
    queryKey: ['driveDirectory', directoryId],
    queryFn: directoryId === undefined ? skipToken : () => drive.listDirectory(directoryId),
  });
  const failedQuery = [initialChain, listing].find(({ isError }) => isError);

  return {
    directoryNames,
    listing: listing.data,
    selection:
      directoryId !== undefined && listing.isSuccess
        ? {
            remoteFolderId: directoryId,
            remotePath: `/${directoryNames.join('/')}`,
            remoteAncestorIds: chain.slice(0, -1).map(({ id }) => id),
          }
        : undefined,
    isUnavailable: failedQuery !== undefined,
    retryRequest: () => void failedQuery?.refetch(),
    openDirectory: (directory) => setOpenedChain([...chain, directory]),
    openParent: () => setOpenedChain(chain.slice(0, -1)),
  };
}
