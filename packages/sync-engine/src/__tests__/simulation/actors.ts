import { getParentPath } from '@pairfold/domain';

export const TEMPORARY_FILE_PATTERN = /\.pairfold-.*\.tmp$/;

/** The people who edit files, on a device or on the drive. Paths are relative to the pair's root. */
function createActor(files, root, { getType, deletePath }) {
  const resolvePath = (path) => `${root}/${path}`;
  const outsidePaths = [];
  let outsideCount = 0;

  /** Deletes whatever stops `path` from being of `type`, which makes the edit a swap. */
  function clearPath(path, type) {
    if (getParentPath(path) !== '') {
      clearPath(getParentPath(path), 'directory');
    }
    while (![undefined, type].includes(getType(resolvePath(path)))) {
      deletePath(resolvePath(path));
    }
  }

  return {
    /** The content of every file, except the engine's partial downloads. */
    readMd5s: () =>
      Object.entries(files.readMd5s(root))
        .filter(([path]) => !TEMPORARY_FILE_PATTERN.test(path))
        .map(([, md5]) => md5),
    /** Every item, as `path:md5` or `path/`. */
    listItems: () => [
      ...Object.entries(files.readMd5s(root)).map(([path, md5]) => `${path}:${md5}`),
      ...files.listDirectories(root).map((path) => `${path}/`),
    ],
    write({ path }, content, modifiedAt?) {
      clearPath(path, 'file');
      files.writeFile(resolvePath(path), content, modifiedAt);
    },
    createDirectory({ path }) {
      clearPath(path, 'directory');
      files.createDirectory(resolvePath(path));
    },
    delete: ({ path }) => getType(resolvePath(path)) && deletePath(resolvePath(path)),
    deletePermanently: ({ path }) =>
      getType(resolvePath(path)) && files.removePath(resolvePath(path)),
    move({ path, targetPath }) {
      const [source, target] = [path, targetPath].map((value) => `${value.toLowerCase()}/`);
      const isNested =
        source !== target && (source.startsWith(target) || target.startsWith(source));
      if (path === targetPath || isNested || !getType(resolvePath(path))) {
        return;
      }
      // Two steps, so that a case-only rename does not clear its own source.
      this.moveOutside({ path });
      this.moveInside({ path: targetPath });
    },
    moveOutside({ path }) {
      if (getType(resolvePath(path))) {
        outsideCount += 1;
        outsidePaths.push(`${root}-outside/${outsideCount}`);
        files.movePath(resolvePath(path), outsidePaths.at(-1));
      }
    },
    moveInside({ path }) {
      if (outsidePaths.length > 0 && getType(outsidePaths.at(-1))) {
        clearPath(path, undefined);
        files.movePath(outsidePaths.pop(), resolvePath(path));
      }
    },
  };
}

export function createDeviceActor(files, root) {
  return createActor(files, root, {
    getType: (path) => files.getStat(path)?.type,
    deletePath: (path) => files.removePath(path),
  });
}

export function createDriveActor(files, model, root) {
  const trashedIds = [];
  const actor = createActor(files, root, {
    getType: (path) => files.findFile(path)?.type,
    deletePath: (path) => trashedIds.push(files.trashPath(path).id),
  });
  return {
    ...actor,
    restore() {
      const id = trashedIds.pop();
      if (model.listFiles(null).some((file) => file.id === id)) {
        model.updateItem(id, { trashed: false });
      }
    },
  };
}
