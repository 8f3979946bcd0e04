import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { DeviceEventEmitter } from 'react-native';

import { appDirectory, cacheDirectory, storageDirectory } from './deviceDirectories';
import { getRawHeaders, readResponseBody, readResponseText, startJavaRequest } from './javaHttp';
import { createNativeMethod } from './nativeMethod';

const stoppedJobIds = new Set();

function describeFile(path) {
  const stat = fs.statSync(path);
  return { size: stat.size, type: stat.isDirectory() ? '1' : '0', mtime: stat.mtimeMs / 1000 };
}

/** `getFileUri` takes everything before the first colon as a URI scheme. */
function resolveFileUri(pathOrUri) {
  if (pathOrUri.startsWith('file:')) {
    return fileURLToPath(pathOrUri);
  }
  if (pathOrUri.includes(':')) {
    throw new Error(`ENOENT: No content provider: ${pathOrUri}`);
  }
  return pathOrUri;
}

async function writeResponse(response, { jobId, toFile }) {
  try {
    fs.writeFileSync(toFile, '');
  } catch {
    throw new Error(`ENOENT: no such file or directory, open '${toFile}'`);
  }
  await readResponseBody(response, (block) => {
    if (stoppedJobIds.has(jobId)) {
      response.destroy(new Error('Download has been aborted'));
      return;
    }
    fs.appendFileSync(toFile, block);
    DeviceEventEmitter.emit('downloadProgress', { jobId, bytesWritten: fs.statSync(toFile).size });
  });
  return fs.statSync(toFile).size;
}

async function downloadFile({ jobId, fromUrl, toFile, headers }) {
  const response = await startJavaRequest({ method: 'GET', url: fromUrl, headers }).response;
  const head = { jobId, statusCode: response.statusCode, headers: getRawHeaders(response) };
  DeviceEventEmitter.emit('downloadBegin', head);
  if (response.statusCode < 300) {
    return { ...head, bytesWritten: await writeResponse(response, { jobId, toFile }), body: null };
  }
  const errorText = await readResponseText(response);
  if (errorText === '') {
    throw new Error('Stream closed');
  }
  return { ...head, bytesWritten: 0, body: `${errorText}\n` };
}

/** Follows `ReactNativeFsModule.kt` and `Downloader.kt`. */
export const reactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: appDirectory,
    CachesDirectoryPath: cacheDirectory,
    ExternalStorageDirectoryPath: storageDirectory,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  readDir: createNativeMethod((path) => {
    if (!fs.existsSync(path)) {
      throw new Error('Folder does not exist');
    }
    return fs.readdirSync(path).map((name) => ({ name, ...describeFile(`${path}/${name}`) }));
  }),
  stat: createNativeMethod((path) => {
    const file = describeFile(path);
    return { ...file, mtime: file.mtime | 0 };
  }),
  mkdir: createNativeMethod(
    (path) => fs.existsSync(path) || fs.mkdirSync(path, { recursive: true }),
  ),
  copyFile: createNativeMethod((source, target) =>
    fs.copyFileSync(resolveFileUri(source), resolveFileUri(target)),
  ),
  touch: createNativeMethod((path, { mtime }) => {
    const isPresent = fs.existsSync(path);
    if (isPresent) {
      fs.utimesSync(path, mtime / 1000, mtime / 1000);
    }
    return isPresent;
  }),
  getFSInfo: createNativeMethod(() => ({ freeSpace: 8e9, freeSpaceEx: 64e9 })),
  scanFile: createNativeMethod(() => 'null'),
  downloadFile: jest.fn(downloadFile),
  stopDownload: jest.fn((jobId) => stoppedJobIds.add(jobId)),
  onDownloadBegin: (listener) => DeviceEventEmitter.addListener('downloadBegin', listener),
  onDownloadProgress: (listener) => DeviceEventEmitter.addListener('downloadProgress', listener),
};
