import type { FileSystem, HttpClient } from '@pairfold/domain';

/** Throws `FileSystemError` for a `path` that the app may not access. */
export type PathMapper = (path: string) => string;

export function mapFileSystemPaths(target: FileSystem, mapPath: PathMapper): FileSystem {
  return {
    readDirectory: async (path) => target.readDirectory(mapPath(path)),
    getStat(path) {
      try {
        return target.getStat(mapPath(path));
      } catch {
        return Promise.resolve(null);
      }
    },
    createDirectory: async (path) => target.createDirectory(mapPath(path)),
    deleteFile: async (path) => target.deleteFile(mapPath(path)),
    deleteEmptyDirectory: async (path) => target.deleteEmptyDirectory(mapPath(path)),
    movePath: async (sourcePath, targetPath) =>
      target.movePath(mapPath(sourcePath), mapPath(targetPath)),
    copyFile: async (sourcePath, targetPath) =>
      target.copyFile(mapPath(sourcePath), mapPath(targetPath)),
    readText: async (path) => target.readText(mapPath(path)),
    writeText: async (path, text) => target.writeText(mapPath(path), text),
    appendText: async (path, text) => target.appendText(mapPath(path), text),
    computeMd5: async (path) => target.computeMd5(mapPath(path)),
    setModifiedTime: async (path, modifiedAt) => target.setModifiedTime(mapPath(path), modifiedAt),
    getFreeSpace: async (path) => target.getFreeSpace(mapPath(path)),
    // The preview has no gallery app to notify.
    notifyMediaScanner: () => Promise.resolve(),
  };
}

/** @param checkUrl Throws for a `url` that the app may not request. */
export function mapHttpClientPaths(
  target: HttpClient,
  mapPath: PathMapper,
  checkUrl: (url: string) => void,
): HttpClient {
  return {
    async sendRequest(request) {
      checkUrl(request.url);
      const body = request.body?.map((part) =>
        part.type === 'text' ? part : { ...part, path: mapPath(part.path) },
      );
      return target.sendRequest({ ...request, body });
    },
    async downloadFile(request) {
      checkUrl(request.url);
      return target.downloadFile({ ...request, targetPath: mapPath(request.targetPath) });
    },
  };
}
