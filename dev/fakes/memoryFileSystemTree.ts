import {
  containsPath,
  FileSystemError,
  getBaseName,
  getParentPath,
  joinPath,
  type EpochMs,
  type FileStat,
} from '@pairfold/domain';

import type { FileContent } from './fileContent';

/** The Android adapter reports modified times in whole seconds. */
const TIME_RESOLUTION_MS = 1000;

interface NodeBase {
  name: string;
  modifiedAt: EpochMs;
}
type FileNode = NodeBase & { type: 'file'; content: FileContent };
type DirectoryNode = NodeBase & { type: 'directory'; children: Map<string, MemoryNode> };
export type MemoryNode = FileNode | DirectoryNode | (NodeBase & { type: 'special' });

export interface MemoryTreeOptions {
  /** Defaults to false, like Android's shared storage. */
  caseSensitive?: boolean;
}

export function getNodeStat(node: MemoryNode): FileStat {
  const size = node.type === 'file' ? node.content.size : 0;
  return { type: node.type, size, modifiedAt: node.modifiedAt };
}

/** Yields every descendant of `node` with its relative path, parents first. */
export function* walkNodes(node: MemoryNode, path = ''): Generator<[string, MemoryNode]> {
  if (node.type === 'directory') {
    for (const child of node.children.values()) {
      const childPath = joinPath(path, child.name);
      yield [childPath, child];
      yield* walkNodes(child, childPath);
    }
  }
}

function countBytes(node: MemoryNode): number {
  return node.type === 'directory'
    ? [...node.children.values()].reduce((sum, child) => sum + countBytes(child), 0)
    : getNodeStat(node).size;
}

/** The nodes behind the in-memory file system. Synchronous, and without faults. */
export class MemoryTree {
  usedBytes = 0;
  private readonly root: DirectoryNode = {
    type: 'directory',
    name: '',
    modifiedAt: 0,
    children: new Map(),
  };

  constructor(private readonly options: MemoryTreeOptions) {}

  foldCase(path: string): string {
    return this.options.caseSensitive ? path : path.toLowerCase();
  }

  findNode(path: string): MemoryNode | undefined {
    let node: MemoryNode | undefined = this.root;
    for (const name of this.foldCase(path).split('/')) {
      if (name !== '') {
        node = node?.type === 'directory' ? node.children.get(name) : undefined;
      }
    }
    return node;
  }

  getNode<Type extends MemoryNode['type']>(path: string, type?: Type): MemoryNode & { type: Type } {
    const node = this.findNode(path);
    if (!node || (type && node.type !== type)) {
      throw new FileSystemError('inaccessible', `No ${type ?? 'entry'} exists at ${path}`);
    }
    return node as MemoryNode & { type: Type };
  }

  createDirectory(path: string): void {
    if (this.findNode(path)?.type !== 'directory') {
      this.createDirectory(getParentPath(path));
      this.insertNode(path, { type: 'directory', ...this.createBase(path), children: new Map() });
    }
  }

  createSpecialFile(path: string): void {
    this.insertNode(path, { type: 'special', ...this.createBase(path) });
  }

  writeFile(path: string, content: FileContent, modifiedAt?: EpochMs): void {
    this.insertNode(path, { type: 'file', ...this.createBase(path, modifiedAt), content });
    this.usedBytes += content.size;
  }

  setModifiedTime(path: string, modifiedAt: EpochMs): void {
    this.getNode(path).modifiedAt = this.floorTime(modifiedAt);
  }

  /** Recursive. Succeeds when `path` is missing. */
  removePath(path: string): void {
    const node = this.findNode(path);
    if (node) {
      this.getSiblings(path).delete(this.foldCase(node.name));
      this.usedBytes -= countBytes(node);
    }
  }

  movePath(sourcePath: string, targetPath: string): void {
    const node = this.getNode(sourcePath);
    const name = getBaseName(targetPath);
    if (this.findNode(targetPath) === node) {
      node.name = name;
      return;
    }
    if (containsPath(this.foldCase(sourcePath), this.foldCase(targetPath))) {
      throw new FileSystemError('io_failure', `${targetPath} lies inside ${sourcePath}`);
    }
    this.insertNode(targetPath, { ...node, name });
    this.getSiblings(sourcePath).delete(this.foldCase(node.name));
  }

  private getSiblings(path: string): Map<string, MemoryNode> {
    return this.getNode(getParentPath(path), 'directory').children;
  }

  private insertNode(path: string, node: MemoryNode): void {
    const siblings = this.getSiblings(path);
    const key = this.foldCase(node.name);
    const replacedNode = siblings.get(key);
    if (replacedNode) {
      if (replacedNode.type === 'directory' || node.type === 'directory') {
        throw new FileSystemError('io_failure', `A ${replacedNode.type} exists at ${path}`);
      }
      // Case-insensitive storage keeps the spelling of the entry that is replaced.
      node.name = replacedNode.name;
      this.usedBytes -= countBytes(replacedNode);
    }
    siblings.set(key, node);
  }

  private createBase(path: string, modifiedAt = Date.now()): NodeBase {
    return { name: getBaseName(path), modifiedAt: this.floorTime(modifiedAt) };
  }

  private floorTime(time: EpochMs): EpochMs {
    return Math.floor(time / TIME_RESOLUTION_MS) * TIME_RESOLUTION_MS;
  }
}
