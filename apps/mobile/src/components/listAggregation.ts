import type { EpochMs, IsoDateTime } from '@pairfold/domain';

export type ItemGroup<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks, as entries in the order in which each key first occurs. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): [Key, ItemGroup<Item>][] {
  const groups = new Map<Key, ItemGroup<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups];
}

/** Identifies the calendar day of `timestamp` in the device's time zone. */
export function getDayKey(timestamp: IsoDateTime | EpochMs): string {
  return new Date(timestamp).toDateString();
}

export function sumField<Field extends string>(
  items: readonly Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return items.reduce((total, item) => total + item[field], 0);
}
