import '../../__tests__/doubles/installNativeDoubles';

import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';

import { notifeeApi, startHeadlessTask } from '../../__tests__/doubles/systemModules';
import { createDeviceNotifier } from '../deviceNotifier';

const EVENT_NAME = 'app.notifee.notification-event';
const ALERT = {
  id: 'conflicts',
  channelName: 'Needs your attention',
  title: '2 conflicts',
  body: 'Notes',
  target: { screen: 'conflicts', pairId: 'pair-1' },
};

const handler = jest.fn();
const notifier = createDeviceNotifier();
notifier.setEventHandler(handler);

async function displayAlert(overrides = {}) {
  await notifier.showAlert({ ...ALERT, ...overrides });
  return notifeeApi.displayNotification.mock.lastCall?.[0];
}

test('an alert is not displayed without the permission', async () => {
  notifeeApi.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 });

  expect(await displayAlert()).toBeUndefined();
});

test('an alert launches the activity when it is pressed', async () => {
  expect((await displayAlert()).android.pressAction.launchActivity).toBe('default');
});

test('markup in a name stays text', async () => {
  expect((await displayAlert({ body: '<b>R&D' })).body).toBe('&lt;b>R&amp;D');
});

describe.each([
  ['in the foreground', (event) => DeviceEventEmitter.emit(EVENT_NAME, event)],
  ['in the background', (event) => startHeadlessTask(EVENT_NAME, event)],
])('%s', (_description, emitEvent) => {
  test('a press opens the target', async () => {
    emitEvent({ type: EventType.PRESS, detail: { notification: await displayAlert() } });

    expect(handler.mock.calls).toEqual([[{ type: 'open', target: ALERT.target }]]);
  });

  test('the Stop action is reported', () => {
    emitEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'stop' } } });

    expect(handler.mock.calls).toEqual([[{ type: 'stop' }]]);
  });

  test('a delivery is not reported', async () => {
    emitEvent({ type: EventType.DELIVERED, detail: { notification: await displayAlert() } });

    expect(handler).not.toHaveBeenCalled();
  });
});

test('a cold start reports the target, although the intent has no press action', async () => {
  notifeeApi.getInitialNotification.mockResolvedValueOnce({ notification: await displayAlert() });

  expect(await notifier.getLaunchTarget()).toEqual(ALERT.target);
});

test('a press that was already handled is not a launch target', async () => {
  const notification = await displayAlert();
  notifeeApi.getInitialNotification.mockResolvedValueOnce({ notification });

  DeviceEventEmitter.emit(EVENT_NAME, { type: EventType.PRESS, detail: { notification } });

  expect(await notifier.getLaunchTarget()).toBeNull();
});

test('an earlier Stop action is not a launch target', async () => {
  const launch = { notification: await displayAlert(), pressAction: { id: 'stop' } };
  notifeeApi.getInitialNotification.mockResolvedValueOnce(launch);

  expect(await notifier.getLaunchTarget()).toBeNull();
});
