import type { DriveItem } from './driveItem';

/** Groups items by a key, in the order in which they joined their group. */
class ItemIndex {
  private readonly groups = new Map<string, Map<string, DriveItem>>();

  constructor(private readonly getKey: (item: DriveItem) => string) {}

  listItems(key: string): DriveItem[] {
    return [...(this.groups.get(key)?.values() ?? [])];
  }

  putItem(item: DriveItem, previous?: DriveItem): void {
    const key = this.getKey(item);
    if (previous && this.getKey(previous) !== key) {
      this.deleteItem(previous);
    }
    const group = this.groups.get(key) ?? new Map<string, DriveItem>();
    this.groups.set(key, group.set(item.file.id, item));
  }

  deleteItem(item: DriveItem): void {
    this.groups.get(this.getKey(item))?.delete(item.file.id);
  }
}

/** Drive items, indexed by ID, by parent, and by name within a parent. */
export class ItemTable {
  usedBytes = 0;
  private readonly itemsById = new Map<string, DriveItem>();
  private readonly parentIndex = new ItemIndex(({ file }) => file.parentId ?? '');
  private readonly nameIndex = new ItemIndex(({ file }) => `${file.parentId}/${file.name}`);

  constructor(items: DriveItem[]) {
    items.forEach((item) => this.putItem(item));
  }

  findItem(fileId: string): DriveItem | undefined {
    return this.itemsById.get(fileId);
  }

  listItems(): DriveItem[] {
    return [...this.itemsById.values()];
  }

  listChildren(parentId: string): DriveItem[] {
    return this.parentIndex.listItems(parentId);
  }

  listChildrenByName(parentId: string, name: string): DriveItem[] {
    return this.nameIndex.listItems(`${parentId}/${name}`);
  }

  putItem(item: DriveItem): void {
    const previous = this.itemsById.get(item.file.id);
    this.itemsById.set(item.file.id, item);
    this.parentIndex.putItem(item, previous);
    this.nameIndex.putItem(item, previous);
    this.usedBytes += item.content.size - (previous?.content.size ?? 0);
  }

  deleteItem(item: DriveItem): void {
    this.itemsById.delete(item.file.id);
    this.parentIndex.deleteItem(item);
    this.nameIndex.deleteItem(item);
    this.usedBytes -= item.content.size;
  }
}
