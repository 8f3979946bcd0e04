import './doubles/installNativeDoubles';

import { DeviceEventEmitter } from 'react-native';

import { deviceNetworkMonitor } from '../deviceNetworkMonitor';
import { createNetInfoState, netInfo } from './doubles/systemModules';

function getStatusOn(type, isMetered = false) {
  netInfo.getCurrentState.mockResolvedValue(createNetInfoState(type, isMetered));
  return deviceNetworkMonitor.getStatus();
}

beforeEach(() => getStatusOn('wifi'));

test.each([
  ['wifi', 'unmetered'],
  ['ethernet', 'unmetered'],
  ['vpn', 'unmetered'],
  ['cellular', 'metered'],
  ['none', 'offline'],
])('the type %s without the metered flag is %s', async (type, expectedStatus) => {
  expect(await getStatusOn(type)).toBe(expectedStatus);
});

test('a metered flag that changed without an event is seen', async () => {
  expect(await getStatusOn('wifi', true)).toBe('metered');
});

test('the unknown state of a new process is not reported as offline', async () => {
  netInfo.getCurrentState.mockResolvedValueOnce(createNetInfoState('unknown'));

  expect(await deviceNetworkMonitor.getStatus()).toBe('unmetered');
});

test('a listener is called only when the status changes', async () => {
  const listener = jest.fn();
  const removeListener = deviceNetworkMonitor.addListener(listener);

  await deviceNetworkMonitor.getStatus();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', createNetInfoState('cellular', true));
  removeListener();

  expect(listener.mock.calls).toEqual([['metered']]);
});
