import {
  getBaseName,
  getParentPath,
  joinPath,
  NotFoundError,
  type DriveFile,
  type EpochMs,
} from '@pairfold/domain';

import { FileContent, type ContentInput } from '../fakes/fileContent';
import type { DriveModel } from './driveModel';

/**
 * Synchronous setup and inspection by path from the drive root, as another device would act.
 * Trashed items are not visible. For duplicate names, or names with `/`, use the model's IDs.
 */
export class DriveFiles {
  constructor(private readonly model: DriveModel) {}

  findFile(path: string): DriveFile | undefined {
    if (path === '' || path === '/') {
      return this.model.getFile(this.model.rootId);
    }
    const parent = this.findFile(getParentPath(path));
    return parent && this.model.findChild(parent.id, getBaseName(path));
  }

  getFile(path: string): DriveFile {
    const file = this.findFile(path);
    if (!file) {
      throw new NotFoundError(`No drive item exists at ${path}`);
    }
    return file;
  }

  /** Creates missing parents too, and returns the directory when it exists. */
  createDirectory(path: string): DriveFile {
    const existing = this.findFile(path);
    return existing?.type === 'directory' ? existing : this.createItem(path, 'directory');
  }

  /** Always adds an item, even when its name is taken. */
  createItem(
    path: string,
    type: DriveFile['type'],
    content: ContentInput = '',
    modifiedTime?: EpochMs,
  ): DriveFile {
    return this.model.createItem({
      ...this.prepareLocation(path),
      type,
      content: FileContent.from(content),
      modifiedTime,
    });
  }

  /** Replaces the content of the file at `path`, keeping its ID, or creates it. */
  writeFile(path: string, content: ContentInput, modifiedTime?: EpochMs): DriveFile {
    const existing = this.findFile(path);
    return existing
      ? this.model.updateItem(existing.id, { content: FileContent.from(content), modifiedTime })
      : this.createItem(path, 'file', content, modifiedTime);
  }

  /** The keys of `contents` are relative to `directoryPath`. Returns that directory. */
  writeFiles(directoryPath: string, contents: Record<string, ContentInput>): DriveFile {
    const directory = this.createDirectory(directoryPath);
    for (const [relativePath, content] of Object.entries(contents)) {
      this.writeFile(joinPath(directoryPath, relativePath), content);
    }
    return directory;
  }

  movePath(sourcePath: string, targetPath: string): DriveFile {
    return this.model.updateItem(this.getFile(sourcePath).id, this.prepareLocation(targetPath));
  }

  trashPath(path: string): DriveFile {
    return this.model.updateItem(this.getFile(path).id, { trashed: true });
  }

  /** Deletes permanently. */
  removePath(path: string): void {
    this.model.deleteItem(this.getFile(path).id);
  }

  readContent(path: string): FileContent {
    return this.model.getContent(this.getFile(path).id);
  }

  readText(path: string): string {
    return this.readContent(path).toText();
  }

  /** Every item below `directoryPath` with its relative path. A duplicate name appears twice. */
  listEntries(directoryPath: string): [string, DriveFile][] {
    const listDescendants = (parentId: string, parentPath: string): [string, DriveFile][] =>
      this.model.getChildren(parentId).flatMap((file) => {
        const path = joinPath(parentPath, file.name);
        return [[path, file], ...listDescendants(file.id, path)];
      });
    return listDescendants(this.getFile(directoryPath).id, '');
  }

  /** The sorted relative paths of every directory below `directoryPath`. */
  listDirectories(directoryPath: string): string[] {
    return this.listEntries(directoryPath)
      .flatMap(([path, file]) => (file.type === 'directory' ? [path] : []))
      .sort();
  }

  /** The text of every file below `directoryPath`, by relative path. */
  readTexts(directoryPath: string): Record<string, string> {
    return this.mapContents(directoryPath, (content) => content.toText());
  }

  /** The MD5 of every file below `directoryPath`, by relative path. */
  readMd5s(directoryPath: string): Record<string, string> {
    return this.mapContents(directoryPath, (content) => content.md5);
  }

  /** A second file at one path gets the key `path#id`, so that a comparison exposes it. */
  private mapContents(
    directoryPath: string,
    convertContent: (content: FileContent) => string,
  ): Record<string, string> {
    const values = new Map<string, string>();
    for (const [path, file] of this.listEntries(directoryPath)) {
      if (file.type === 'file') {
        const key = values.has(path) ? `${path}#${file.id}` : path;
        values.set(key, convertContent(this.model.getContent(file.id)));
      }
    }
    return Object.fromEntries(values);
  }

  private prepareLocation(path: string): { parentId: string; name: string } {
    return { parentId: this.createDirectory(getParentPath(path)).id, name: getBaseName(path) };
  }
}
