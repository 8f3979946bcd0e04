import { getParentPath, joinPath } from '@pairfold/domain';
import { useState, type ReactElement } from 'react';

import { PRIMARY_STORAGE_PATH, SD_CARD_PATH } from '../../../fakes/fakeStorageAccess';
import { TEST_ACCOUNTS } from '../../../testAccounts';
import type { BridgeServer } from '../../bridge/bridgeClient';
import type { FileLocation, ListedItem } from '../../bridge/bridgeProtocol';
import { DirectoryView } from './DirectoryView';
import { FileView } from './FileView';
import { SelectRow } from './SelectRow';

const DEVICE_ROOT: FileLocation = { accountId: null, path: PRIMARY_STORAGE_PATH };
const ROOTS_BY_LABEL: Record<string, FileLocation> = {
  Phone: DEVICE_ROOT,
  'SD card': { accountId: null, path: SD_CARD_PATH },
  ...Object.fromEntries(
    TEST_ACCOUNTS.map(({ id, email }) => [`Drive of ${email}`, { accountId: id, path: '/' }]),
  ),
};

interface Selection {
  root: FileLocation;
  path: string;
  isFile?: boolean;
}

export function FilesSection({ server }: { server: BridgeServer }): ReactElement {
  const [{ root, path, isFile }, setSelection] = useState<Selection>({
    root: DEVICE_ROOT,
    path: DEVICE_ROOT.path,
  });
  const location = { ...root, path };
  const openParent = (): void => setSelection({ root, path: getParentPath(path) });
  const openItem = (item: ListedItem): void =>
    setSelection({ root, path: joinPath(path, item.name), isFile: !item.isDirectory });
  return (
    <section>
      <h2>Files</h2>
      <SelectRow
        label="Location"
        valuesByLabel={ROOTS_BY_LABEL}
        value={root}
        onChange={(selectedRoot) => setSelection({ root: selectedRoot, path: selectedRoot.path })}
      />
      <div className="row">
        <code className="fill">{path}</code>
        <button disabled={path === root.path} onClick={openParent}>
          Up
        </button>
      </div>
      {isFile ? (
        <FileView server={server} location={location} onSaved={openParent} />
      ) : (
        <DirectoryView server={server} location={location} onOpenItem={openItem} />
      )}
    </section>
  );
}
