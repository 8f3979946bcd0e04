import type { HttpClient } from '@pairfold/domain';

import { downloadFile } from './fileDownload';
import { sendFileRequest } from './fileUpload';
import { sendTextRequest } from './textRequest';
import { createTransferCache } from './transferCache';

/** Text goes through XMLHttpRequest, uploads through blob-util, and downloads through RNFS. */
export function createDeviceHttpClient(): HttpClient {
  const cache = createTransferCache();
  return {
    sendRequest(request) {
      const parts = request.body ?? [];
      return parts.every((part) => part.type === 'text')
        ? sendTextRequest(request, parts.map((part) => part.text).join(''))
        : sendFileRequest(request, parts, cache);
    },
    downloadFile: (request) => downloadFile(request, cache),
  };
}
