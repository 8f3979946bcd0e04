import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';

import { DeviceEventEmitter } from 'react-native';

import { getRawHeaders, readResponseText, startJavaRequest } from './javaHttp';
import { createNativeMethod } from './nativeMethod';

const requestsByTaskId = new Map();

async function fetchBlob(_options, taskId, method, url, headers, wrappedPath, callback) {
  const bodyPath = wrappedPath.replace('ReactNativeBlobUtil-file://', '');
  const body = fs.readFileSync(bodyPath, { flag: 'a+' });
  const request = startJavaRequest({ method, url, headers, body });
  requestsByTaskId.set(taskId, request);
  try {
    const response = await request.response;
    const progress = { taskId, written: body.length, total: body.length };
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', progress);
    const state = { taskId, status: response.statusCode, headers: getRawHeaders(response) };
    DeviceEventEmitter.emit('ReactNativeBlobUtilState', state);
    callback(null, 'utf8', await readResponseText(response));
  } catch (error) {
    callback(error.message, null, null);
  }
}

/** Follows `ReactNativeBlobUtilFS.java` and `ReactNativeBlobUtilReq.java`. */
export const blobUtil = {
  getConstants: () => ({}),
  stat: (path, callback) => callback(null, { size: String(fs.statSync(path).size) }),
  readFile: createNativeMethod((path) => fs.readFileSync(path, 'utf8')),
  writeFile: createNativeMethod((path, encoding, data, _isTransformed, isAppend) => {
    const bytes = encoding === 'uri' ? fs.readFileSync(data) : Buffer.from(data);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes, { flag: isAppend ? 'a' : 'w' });
    return bytes.length;
  }),
  hash: createNativeMethod((path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  ),
  slice: createNativeMethod((sourcePath, targetPath, startOffset, endOffset) => {
    const buffer = Buffer.alloc(endOffset - startOffset);
    const descriptor = fs.openSync(sourcePath, 'r');
    const byteCount = fs.readSync(descriptor, buffer, { position: startOffset });
    fs.closeSync(descriptor);
    fs.writeFileSync(targetPath, buffer.subarray(0, byteCount));
    return targetPath;
  }),
  fetchBlob: jest.fn(fetchBlob),
  fetchBlobForm: jest.fn(),
  enableUploadProgressReport: jest.fn(),
  cancelRequest: (taskId) => requestsByTaskId.get(taskId).cancel(),
};
