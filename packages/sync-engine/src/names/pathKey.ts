import { getParentPath } from '@pairfold/domain';

import { toStorableName } from './localName';

/** Names with equal keys denote the same item, on either side. */
export function getNameKey(name: string): string {
  return toStorableName(name).normalize('NFC').toLowerCase();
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
