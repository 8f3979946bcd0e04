interface NamedItem {
  name: string;
}

/** Sorts as a file manager does: by the rules of `language`, and "Trip 2" before "Trip 10". */
export function sortByName<Item extends NamedItem>(items: Item[], language: string): Item[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}

/** Android's shared storage and the engine both ignore case and Unicode normalization. */
export function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function isNameTaken(items: NamedItem[], name: string): boolean {
  return items.some((item) => foldName(item.name) === foldName(name));
}

/** Throws unless `name` is one path segment. */
export function assertDirectoryName(name: string): void {
  if (['', '.', '..'].includes(name) || name.includes('/')) {
    throw new Error(`Directory name "${name}" is not a single path segment`);
  }
}
