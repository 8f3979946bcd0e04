import type { DriveItem } from './driveItem';

/** Drive items, indexed by ID and by parent. */
export class ItemTable {
  usedBytes = 0;
  private readonly itemsById = new Map<string, DriveItem>();
  private readonly itemsByParentId = new Map<string | null, Map<string, DriveItem>>();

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
    return [...(this.itemsByParentId.get(parentId)?.values() ?? [])];
  }

  putItem(item: DriveItem): void {
    const { id, parentId } = item.file;
    const previous = this.itemsById.get(id);
    if (previous && previous.file.parentId !== parentId) {
      this.itemsByParentId.get(previous.file.parentId)?.delete(id);
    }
    const siblings = this.itemsByParentId.get(parentId) ?? new Map<string, DriveItem>();
    this.itemsByParentId.set(parentId, siblings.set(id, item));
    this.itemsById.set(id, item);
    this.usedBytes += item.content.size - (previous?.content.size ?? 0);
  }

  deleteItem({ file, content }: DriveItem): void {
    this.itemsById.delete(file.id);
    this.itemsByParentId.get(file.parentId)?.delete(file.id);
    this.usedBytes -= content.size;
  }
}
