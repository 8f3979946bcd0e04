import { DeviceEventEmitter } from 'react-native';

import { getRawHeaders, readResponseText, startJavaRequest } from './javaHttp';

const requestsById = new Map();

async function performRequest(method, url, requestId, headerEntries, { string: body }) {
  const headers = Object.fromEntries(headerEntries);
  if (body !== undefined && headers['content-type'] === undefined) {
    throw new Error('Payload is set but no content-type header specified');
  }
  const request = startJavaRequest({ method, url, headers, body });
  requestsById.set(requestId, request);
  const response = await request.response;
  const head = [requestId, response.statusCode, getRawHeaders(response), url];
  DeviceEventEmitter.emit('didReceiveNetworkResponse', head);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, await readResponseText(response)]);
}

/** Follows React Native's `NetworkingModule.kt`, the native side of XMLHttpRequest. */
export const networking = {
  sendRequest: jest.fn(async (method, url, requestId, headerEntries, data) => {
    const error = await performRequest(method, url, requestId, headerEntries, data).catch(
      (requestError) => requestError,
    );
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, error?.message ?? null]);
  }),
  abortRequest: (requestId) => requestsById.get(requestId).cancel(),
};
