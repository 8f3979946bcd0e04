import { joinPath, type FileSystem } from '@pairfold/domain';

import {
  deleteRecursively,
  MAX_SEGMENT_ITEMS,
  parseVersioned,
  replaceText,
  serializeVersioned,
} from './stateFiles';

const MANIFEST_NAME = 'manifest.json';

export interface Manifest<Header> {
  generation: number;
  segmentCount: number;
  header: Header;
}

/** A long list, stored as segment files. Renaming the manifest replaces all of them atomically. */
export class SnapshotDirectory<Header, Item> {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {}

  /** The file is deleted when a later generation is written. */
  getGenerationPath(generation: number, name: string): string {
    return joinPath(this.directory, `${generation}-${name}`);
  }

  /** Rejects when a file is missing, unreadable or corrupt. */
  async readSnapshot(visitItem: (item: Item) => void): Promise<Manifest<Header>> {
    const manifest = await this.readJson<Manifest<Header>>(joinPath(this.directory, MANIFEST_NAME));
    if (!Number.isInteger(manifest.generation) || !Number.isInteger(manifest.segmentCount)) {
      throw new Error(`The manifest in ${this.directory} lacks generation or segmentCount`);
    }
    for (let index = 0; index < manifest.segmentCount; index += 1) {
      const path = this.getSegmentPath(manifest.generation, index);
      (await this.readJson<{ items: Item[] }>(path)).items.forEach(visitItem);
    }
    return manifest;
  }

  async writeSnapshot(header: Header, items: Iterable<Item>): Promise<Manifest<Header>> {
    await this.fileSystem.createDirectory(this.directory);
    const previousNames = (await this.fileSystem.readDirectory(this.directory))
      .map(({ name }) => name)
      .filter((name) => /^\d+-/.test(name));
    const generation = Math.max(0, ...previousNames.map((name) => parseInt(name, 10))) + 1;

    let segmentCount = 0;
    for (const segment of splitIntoSegments(items)) {
      const path = this.getSegmentPath(generation, segmentCount);
      await this.fileSystem.writeText(path, serializeVersioned({ items: segment }));
      segmentCount += 1;
    }
    const manifest = { generation, segmentCount, header };
    await this.writeManifest(manifest);

    for (const name of previousNames) {
      await this.fileSystem.deleteFile(joinPath(this.directory, name));
    }
    return manifest;
  }

  writeManifest(manifest: Manifest<Header>): Promise<void> {
    const path = joinPath(this.directory, MANIFEST_NAME);
    return replaceText(this.fileSystem, path, serializeVersioned(manifest));
  }

  /** Deletes the manifest first, so that an interrupted call leaves nothing that can be read. */
  async deleteSnapshot(): Promise<void> {
    await this.fileSystem.deleteFile(joinPath(this.directory, MANIFEST_NAME));
    await deleteRecursively(this.fileSystem, this.directory);
  }

  private getSegmentPath(generation: number, index: number): string {
    return this.getGenerationPath(generation, `snapshot-${index}.json`);
  }

  private async readJson<Value>(path: string): Promise<Value> {
    const value = parseVersioned<Value>(await this.fileSystem.readText(path));
    if (value === null) {
      throw new Error(`${path} is not JSON of a supported version`);
    }
    return value;
  }
}

function* splitIntoSegments<Item>(items: Iterable<Item>): Generator<Item[]> {
  let segment: Item[] = [];
  for (const item of items) {
    if (segment.push(item) === MAX_SEGMENT_ITEMS) {
      yield segment;
      segment = [];
    }
  }
  if (segment.length > 0) {
    yield segment;
  }
}
