/** Appends `childPath`. Either argument may be empty, which is the relative path of a root. */
export function joinPath(parentPath: string, childPath: string): string {
  if (parentPath === '' || childPath === '' || parentPath.endsWith('/')) {
    return parentPath + childPath;
  }
  return `${parentPath}/${childPath}`;
}

/** The parent of a top-level item is `/` for an absolute `path` and empty for a relative one. */
export function getParentPath(path: string): string {
  const separatorIndex = path.lastIndexOf('/');
  return separatorIndex === 0 ? '/' : path.slice(0, Math.max(separatorIndex, 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** True when `path` equals `ancestorPath` or lies below it. The comparison is case-sensitive. */
export function containsPath(ancestorPath: string, path: string): boolean {
  if (ancestorPath === '' || ancestorPath === '/') {
    return path.startsWith(ancestorPath);
  }
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}
