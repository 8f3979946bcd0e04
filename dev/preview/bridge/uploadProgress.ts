import { setTimeout } from 'node:timers/promises';

import type { HttpClient } from '@pairfold/domain';

import type { LinkSettings } from '../../drive-server/link';

/**
 * Delays each upload progress event by the time that its bytes need on their share of `link`.
 * Loopback socket buffers accept megabytes at once, so a throttled upload would start at 100%.
 */
export function delayUploadProgress(target: HttpClient, link: LinkSettings): HttpClient {
  let activeRequestCount = 0;
  return {
    ...target,
    async sendRequest({ onProgress, ...request }) {
      let reportedByteCount = Promise.resolve(0);
      function queueProgress(byteCount: number): void {
        reportedByteCount = reportedByteCount.then(async (previousByteCount) => {
          const bitCount = (byteCount - previousByteCount) * 8;
          const delayMs = (1000 * bitCount * activeRequestCount) / link.uploadBitsPerSecond;
          if (delayMs > 0) {
            await setTimeout(delayMs, undefined, { ref: false });
          }
          onProgress?.(byteCount);
          return byteCount;
        });
      }

      activeRequestCount += 1;
      try {
        return await target.sendRequest({ ...request, onProgress: queueProgress });
      } finally {
        activeRequestCount -= 1;
      }
    },
  };
}
