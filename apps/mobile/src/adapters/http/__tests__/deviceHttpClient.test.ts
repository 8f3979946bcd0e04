import '../../__tests__/doubles/installNativeDoubles';

import fs from 'node:fs';

import { defineHttpClientContract } from '@pairfold/dev/contracts/httpClientContract';
import { OfflineError, TransientError } from '@pairfold/domain';
import { DeviceEventEmitter } from 'react-native';

import { cacheDirectory } from '../../__tests__/doubles/deviceDirectories';
import { networking } from '../../__tests__/doubles/networking';
import { flushPromises } from '../../__tests__/doubles/pendingWork';
import { startTestServer } from '../../__tests__/doubles/testServer';
import { createDeviceHttpClient } from '../deviceHttpClient';

function sendFailingRequest(nativeMessage, isTimeout = false) {
  networking.sendRequest.mockImplementationOnce(async (_method, _url, requestId) => {
    await flushPromises();
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, nativeMessage, isTimeout]);
  });
  const url = 'https://drive.invalid/upload?upload_id=credential';
  return createDeviceHttpClient().sendRequest({ method: 'PUT', url });
}

afterEach(() => jest.useRealTimers());

describe('HttpClient contract', () => {
  defineHttpClientContract({ test, expect }, createDeviceHttpClient);
});

test.each([
  ['Unable to resolve host "a": No address associated with hostname', false, OfflineError],
  ['failed to connect to a (port 443) after 15000ms', true, OfflineError],
  ['timeout', true, TransientError],
  ['Software caused connection abort', false, TransientError],
])('classifies the native error "%s"', async (message, isTimeout, expectedError) => {
  await expect(sendFailingRequest(message, isTimeout)).rejects.toBeInstanceOf(expectedError);
});

test('an error message omits the query of the URL', async () => {
  await expect(sendFailingRequest('timeout')).rejects.toMatchObject({
    message: 'Request to https://drive.invalid/upload failed: timeout',
  });
});

test('a text request completes while JavaScript timers are stopped', async () => {
  const url = await startTestServer((request, response) => request.pipe(response));
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const body = [{ type: 'text', text: 'content' }];

  const response = await createDeviceHttpClient().sendRequest({ method: 'POST', url, body });

  expect(response.bodyText).toBe('content');
});

test('a new client deletes the transfer files of a killed process', async () => {
  fs.writeFileSync(`${cacheDirectory}/transfer-1-1`, 'chunk');
  fs.writeFileSync(`${cacheDirectory}/diagnostics.txt`, 'report');

  createDeviceHttpClient();
  await flushPromises();

  expect(fs.readdirSync(cacheDirectory)).toEqual(['diagnostics.txt']);
});
