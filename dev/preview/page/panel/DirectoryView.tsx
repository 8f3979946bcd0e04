import { joinPath } from '@pairfold/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { BridgeServer } from '../../bridge/bridgeClient';
import type { FileLocation, ListedItem } from '../../bridge/bridgeProtocol';

const REFRESH_INTERVAL_MS = 1000;
const MAX_ROW_COUNT = 100;

interface DirectoryViewProps {
  server: BridgeServer;
  location: FileLocation;
  onOpenItem: (item: ListedItem) => void;
}

function compareItems(first: ListedItem, second: ListedItem): number {
  return (
    Number(second.isDirectory) - Number(first.isDirectory) || first.name.localeCompare(second.name)
  );
}

export function DirectoryView({ server, location, onOpenItem }: DirectoryViewProps): ReactElement {
  const [newFileName, setNewFileName] = useState('');
  const listing = useQuery({
    queryKey: ['directory', location],
    queryFn: async () => (await server.listItems(location)).sort(compareItems),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const items = listing.data ?? [];
  const getChildLocation = (name: string): FileLocation => ({
    ...location,
    path: joinPath(location.path, name),
  });
  const creation = useMutation({
    mutationFn: () => server.writeItem(getChildLocation(newFileName), ''),
    onSuccess: () => setNewFileName(''),
    onSettled: () => listing.refetch(),
  });
  const deletion = useMutation({
    mutationFn: (name: string) => server.deleteItem(getChildLocation(name)),
    onSettled: () => listing.refetch(),
  });
  const error = listing.error ?? creation.error ?? deletion.error;
  const isNameAvailable =
    /^[^/]+$/.test(newFileName) && !items.some(({ name }) => name === newFileName);

  return (
    <>
      <ul>
        {items.slice(0, MAX_ROW_COUNT).map((item, index) => (
          // A drive directory can hold several items with one name.
          <li key={`${index}/${item.name}`} className="row">
            <button className="link fill" onClick={() => onOpenItem(item)}>
              {item.name}
            </button>
            {item.isDirectory ? 'Folder' : `${item.size.toLocaleString('en')} bytes`}
            <button
              aria-label={`Delete ${item.name}`}
              onClick={() => confirm(`Delete ${item.name}?`) && deletion.mutate(item.name)}
            >
              Delete
            </button>
          </li>
        ))}
      </ul>
      {listing.data?.length === 0 && <p>Empty</p>}
      {items.length > MAX_ROW_COUNT && <p>and {items.length - MAX_ROW_COUNT} more</p>}
      <div className="row">
        <input
          className="fill"
          aria-label="New file name"
          placeholder="New file name"
          value={newFileName}
          onChange={({ target }) => setNewFileName(target.value)}
        />
        <button disabled={!isNameAvailable} onClick={() => creation.mutate()}>
          Create
        </button>
      </div>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
