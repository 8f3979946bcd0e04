import { getParentPath, joinPath, type EpochMs, type FileStat } from '@pairfold/domain';

import { FileContent, type ContentInput } from './fileContent';
import { getNodeStat, walkNodes, type MemoryTree } from './memoryFileSystemTree';

/** Synchronous setup and inspection. Bypasses faults and hooks, and creates missing parents. */
export interface MemoryFiles {
  writeFile(path: string, content: ContentInput, modifiedAt?: EpochMs): void;
  /** The keys of `contents` are relative to `directoryPath`. */
  writeFiles(directoryPath: string, contents: Record<string, ContentInput>): void;
  createDirectory(path: string): void;
  createSpecialFile(path: string): void;
  movePath(sourcePath: string, targetPath: string): void;
  /** Recursive. Succeeds when `path` is missing. */
  removePath(path: string): void;
  setModifiedTime(path: string, modifiedAt: EpochMs): void;
  getStat(path: string): FileStat | null;
  readContent(path: string): FileContent;
  readText(path: string): string;
  /** The text of every file below `directoryPath`, by relative path. */
  readTexts(directoryPath: string): Record<string, string>;
  /** The MD5 of every file below `directoryPath`, by relative path. */
  readMd5s(directoryPath: string): Record<string, string>;
  /** The sorted relative paths of every directory below `directoryPath`. */
  listDirectories(directoryPath: string): string[];
}

export function createMemoryFiles(tree: MemoryTree): MemoryFiles {
  function writeFile(path: string, content: ContentInput, modifiedAt?: EpochMs): void {
    tree.createDirectory(getParentPath(path));
    tree.writeFile(path, FileContent.from(content), modifiedAt);
  }

  function mapContents(
    directoryPath: string,
    convertContent: (content: FileContent) => string,
  ): Record<string, string> {
    return Object.fromEntries(
      [...walkNodes(tree.getNode(directoryPath))].flatMap(([path, node]) =>
        node.type === 'file' ? [[path, convertContent(node.content)]] : [],
      ),
    );
  }

  return {
    writeFile,
    writeFiles(directoryPath, contents) {
      tree.createDirectory(directoryPath);
      for (const [relativePath, content] of Object.entries(contents)) {
        writeFile(joinPath(directoryPath, relativePath), content);
      }
    },
    createDirectory: (path) => tree.createDirectory(path),
    createSpecialFile(path) {
      tree.createDirectory(getParentPath(path));
      tree.createSpecialFile(path);
    },
    movePath(sourcePath, targetPath) {
      tree.createDirectory(getParentPath(targetPath));
      tree.movePath(sourcePath, targetPath);
    },
    removePath: (path) => tree.removePath(path),
    setModifiedTime: (path, modifiedAt) => tree.setModifiedTime(path, modifiedAt),
    getStat(path) {
      const node = tree.findNode(path);
      return node ? getNodeStat(node) : null;
    },
    readContent: (path) => tree.getNode(path, 'file').content,
    readText: (path) => tree.getNode(path, 'file').content.toText(),
    readTexts: (directoryPath) => mapContents(directoryPath, (content) => content.toText()),
    readMd5s: (directoryPath) => mapContents(directoryPath, (content) => content.md5),
    listDirectories: (directoryPath) =>
      [...walkNodes(tree.getNode(directoryPath))]
        .flatMap(([path, node]) => (node.type === 'directory' ? [path] : []))
        .sort(),
  };
}
