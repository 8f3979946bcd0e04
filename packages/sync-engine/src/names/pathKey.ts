import { getParentPath } from '@pairfold/domain';

import { toStorableName } from './localName';

/** Most names are like this, and are already storable and in NFC. */
const PLAIN_NAME_PATTERN = /^\w[\w .()-]*$/;

/** Names with equal keys denote the same item, on either side. */
export function getNameKey(name: string): string {
  const normalizedName = PLAIN_NAME_PATTERN.test(name)
    ? name
    : toStorableName(name).normalize('NFC');
  return normalizedName.toLowerCase();
}

export function getPathKey(relativePath: string): string {
  return relativePath === '' ? '' : relativePath.split('/').map(getNameKey).join('/');
}

/** True when the names differ in more than their Unicode normalization form. */
export function isSpellingDifferent(firstName: string, secondName: string): boolean {
  return firstName !== secondName && firstName.normalize('NFC') !== secondName.normalize('NFC');
}

/** The directories above `relativePath`, outermost first, without the root. */
export function listAncestorPaths(relativePath: string): string[] {
  const parentPath = getParentPath(relativePath);
  return parentPath === '' ? [] : [...listAncestorPaths(parentPath), parentPath];
}
