import {
  containsPath,
  FileSystemError,
  getBaseName,
  getParentPath,
  joinPath,
  type FileSystem,
} from '@pairfold/domain';

import { runWithHooks, type CallHooks } from './callHooks';
import { FileContent } from './fileContent';
import { createMemoryFiles, type MemoryFiles } from './memoryFileSystemFiles';
import {
  getNodeStat,
  MemoryTree,
  type MemoryNode,
  type MemoryTreeOptions,
} from './memoryFileSystemTree';

const DEFAULT_CAPACITY_BYTES = 1e12;
const MAX_NAME_BYTES = 255;
const ILLEGAL_NAME_PATTERN = /["*:<>?\\|]|[^\x20-\x7e\x80-\uffff]|^\.\.?$/;

export interface FileSystemCall {
  method: keyof FileSystem;
  path: string;
  /** Set for `movePath` and `copyFile`. */
  targetPath?: string;
}

export interface FileSystemFaults {
  /** Every call that needs space fails. `writeText` and `copyFile` leave their target empty. */
  noSpace: boolean;
  /** Each is listed by its parent, but neither it nor anything below it can be read. */
  unreadablePaths: string[];
  /** Nothing at or below these paths can be changed. */
  readOnlyPaths: string[];
  failSetModifiedTime: boolean;
  /** Revoked storage access: listings succeed without the files that this selects. */
  isFileHidden: ((path: string) => boolean) | null;
}

export interface MemoryFileSystem extends FileSystem {
  files: MemoryFiles;
  faults: FileSystemFaults;
  hooks: CallHooks<FileSystemCall>;
  /** Later writes use this space up. One that exceeds it stores the bytes that fit, and fails. */
  setFreeSpace(byteCount: number): void;
  /** File access for a fake transfer: faults apply, and hooks do not. */
  transfers: {
    readContent(path: string): FileContent;
    writeContent(path: string, content: FileContent): void;
    appendContent(path: string, content: FileContent): void;
  };
}

/** An in-memory `FileSystem` that behaves like Android's shared storage, illegal names included. */
export function createMemoryFileSystem(options: MemoryTreeOptions = {}): MemoryFileSystem {
  const tree = new MemoryTree(options);
  const hooks: CallHooks<FileSystemCall> = {};
  const faults: FileSystemFaults = {
    noSpace: false,
    unreadablePaths: [],
    readOnlyPaths: [],
    failSetModifiedTime: false,
    isFileHidden: null,
  };
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const getFreeBytes = (): number =>
    faults.noSpace ? 0 : Math.max(capacityBytes - tree.usedBytes, 0);

  const isWithin = (ancestorPaths: string[], path: string): boolean =>
    ancestorPaths.some((ancestor) => containsPath(tree.foldCase(ancestor), tree.foldCase(path)));

  const isHidden = (path: string, node: MemoryNode): boolean =>
    node.type === 'file' && faults.isFileHidden?.(path) === true;

  function assertReadable(path: string): void {
    if (isWithin(faults.unreadablePaths, path) || isHidden(path, tree.getNode(path))) {
      throw new FileSystemError('inaccessible', `Read permission denied for ${path}`);
    }
  }

  function assertWritable(path: string): void {
    if (isWithin(faults.readOnlyPaths, path)) {
      throw new FileSystemError('inaccessible', `Write permission denied for ${path}`);
    }
  }

  function assertCreatable(path: string): void {
    assertWritable(path);
    const name = getBaseName(path);
    // A UTF-16 code unit takes at most 3 bytes, so short names need no encoding.
    const isTooLong =
      name.length * 3 > MAX_NAME_BYTES && FileContent.from(name).size > MAX_NAME_BYTES;
    if (isTooLong || ILLEGAL_NAME_PATTERN.test(name)) {
      throw new FileSystemError('io_failure', `Shared storage rejects the name of ${path}`);
    }
  }

  function readContent(path: string): FileContent {
    assertReadable(path);
    return tree.getNode(path, 'file').content;
  }

  function storeContent(path: string, prefix: FileContent, suffix: FileContent): void {
    assertCreatable(path);
    tree.writeFile(path, prefix);
    const freeBytes = getFreeBytes();
    tree.writeFile(path, prefix.concat(suffix.slice(0, freeBytes)));
    if (faults.noSpace || suffix.size > freeBytes) {
      throw new FileSystemError('no_space', `No space for ${suffix.size} bytes at ${path}`);
    }
  }

  function writeContent(path: string, content: FileContent): void {
    storeContent(path, FileContent.EMPTY, content);
  }

  function appendContent(path: string, content: FileContent): void {
    const node = tree.findNode(path);
    storeContent(path, node?.type === 'file' ? node.content : FileContent.EMPTY, content);
  }

  return {
    files: createMemoryFiles(tree),
    faults,
    hooks,
    transfers: { readContent, writeContent, appendContent },
    setFreeSpace(byteCount) {
      capacityBytes = tree.usedBytes + byteCount;
    },
    readDirectory: (path) =>
      runWithHooks(hooks, { method: 'readDirectory', path }, () => {
        assertReadable(path);
        return [...tree.getNode(path, 'directory').children.values()]
          .filter((node) => !isHidden(joinPath(path, node.name), node))
          .map((node) => ({ name: node.name, ...getNodeStat(node) }));
      }),
    getStat: (path) =>
      runWithHooks(hooks, { method: 'getStat', path }, () => {
        const node = tree.findNode(path);
        const isVisible =
          node && !isHidden(path, node) && !isWithin(faults.unreadablePaths, getParentPath(path));
        return isVisible ? getNodeStat(node) : null;
      }),
    createDirectory: (path) =>
      runWithHooks(hooks, { method: 'createDirectory', path }, () => {
        if (tree.findNode(path)?.type === 'directory') {
          return;
        }
        assertCreatable(path);
        if (faults.noSpace) {
          throw new FileSystemError('no_space', `No space for a directory at ${path}`);
        }
        tree.createDirectory(path);
      }),
    deleteFile: (path) =>
      runWithHooks(hooks, { method: 'deleteFile', path }, () => {
        assertWritable(path);
        if (tree.findNode(path)?.type === 'directory') {
          throw new FileSystemError('io_failure', `${path} is a directory, expected a file`);
        }
        tree.removePath(path);
      }),
    deleteEmptyDirectory: (path) =>
      runWithHooks(hooks, { method: 'deleteEmptyDirectory', path }, () => {
        assertWritable(path);
        if (tree.findNode(path) && tree.getNode(path, 'directory').children.size > 0) {
          throw new FileSystemError('not_empty', `Directory ${path} has entries`);
        }
        tree.removePath(path);
      }),
    movePath: (path, targetPath) =>
      runWithHooks(hooks, { method: 'movePath', path, targetPath }, () => {
        assertWritable(path);
        assertCreatable(targetPath);
        tree.movePath(path, targetPath);
      }),
    copyFile: (path, targetPath) =>
      runWithHooks(hooks, { method: 'copyFile', path, targetPath }, () =>
        writeContent(targetPath, readContent(path)),
      ),
    readText: (path) =>
      runWithHooks(hooks, { method: 'readText', path }, () => readContent(path).toText()),
    writeText: (path, text) =>
      runWithHooks(hooks, { method: 'writeText', path }, () =>
        writeContent(path, FileContent.from(text)),
      ),
    appendText: (path, text) =>
      runWithHooks(hooks, { method: 'appendText', path }, () =>
        appendContent(path, FileContent.from(text)),
      ),
    computeMd5: (path) =>
      runWithHooks(hooks, { method: 'computeMd5', path }, () => readContent(path).md5),
    setModifiedTime: (path, modifiedAt) =>
      runWithHooks(hooks, { method: 'setModifiedTime', path }, () => {
        assertWritable(path);
        if (faults.failSetModifiedTime) {
          throw new FileSystemError('io_failure', `Cannot set the modified time of ${path}`);
        }
        tree.setModifiedTime(path, modifiedAt);
      }),
    getFreeSpace: (path) => runWithHooks(hooks, { method: 'getFreeSpace', path }, getFreeBytes),
    notifyMediaScanner: (path) =>
      runWithHooks(hooks, { method: 'notifyMediaScanner', path }, () => undefined),
  };
}
