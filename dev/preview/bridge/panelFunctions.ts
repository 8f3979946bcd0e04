import { isUtf8 } from 'node:buffer';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

import type { FileSystem } from '@pairfold/domain';

import type { DriveServer } from '../../drive-server/driveServer';
import { getTestAccount } from '../../testAccounts';
import type { ItemContent, ListedItem, PanelFunctions } from './bridgeProtocol';
import type { PathMapper } from './pathMapping';

const MAX_DISPLAYED_BYTES = 20_000_000;
const IMAGE_EXTENSION = /\.(gif|jpe?g|png|webp)$/i;

function toItemContent(path: string, size: number, readBytes: () => Buffer): ItemContent {
  if (size > MAX_DISPLAYED_BYTES) {
    return { type: 'other' };
  }
  const bytes = readBytes();
  const imageFormat = IMAGE_EXTENSION.exec(path)?.[1];
  if (imageFormat) {
    return {
      type: 'image',
      dataUrl: `data:image/${imageFormat};base64,${bytes.toString('base64')}`,
    };
  }
  return isUtf8(bytes) ? { type: 'text', text: bytes.toString() } : { type: 'other' };
}

function toListedItem(item: { name: string; type: string; size: number }): ListedItem {
  return { name: item.name, isDirectory: item.type === 'directory', size: item.size };
}

export function createPanelFunctions(
  fileSystem: FileSystem,
  mapPath: PathMapper,
  driveServer: DriveServer,
): PanelFunctions {
  const getDrive = (accountId: string): ReturnType<DriveServer['getDrive']> =>
    driveServer.getDrive(getTestAccount(accountId).id);
  return {
    async listItems({ accountId, path }) {
      if (accountId === null) {
        return (await fileSystem.readDirectory(path)).map(toListedItem);
      }
      const { model, files } = getDrive(accountId);
      return model.getChildren(files.getFile(path).id).map(toListedItem);
    },
    readItem({ accountId, path }) {
      if (accountId === null) {
        const hostPath = mapPath(path);
        return toItemContent(path, statSync(hostPath).size, () => readFileSync(hostPath));
      }
      const content = getDrive(accountId).files.readContent(path);
      return toItemContent(path, content.size, () => Buffer.from(content.toBytes()));
    },
    writeItem({ accountId, path }, text) {
      if (accountId === null) {
        writeFileSync(mapPath(path), text);
      } else {
        getDrive(accountId).files.writeFile(path, text);
      }
    },
    deleteItem({ accountId, path }) {
      if (accountId === null) {
        rmSync(mapPath(path), { recursive: true });
      } else {
        getDrive(accountId).files.trashPath(path);
      }
    },
    setLinkSpeed(megabitsPerSecond) {
      const bitsPerSecond = (megabitsPerSecond ?? Infinity) * 1_000_000;
      driveServer.link.uploadBitsPerSecond = bitsPerSecond;
      driveServer.link.downloadBitsPerSecond = bitsPerSecond;
    },
  };
}
