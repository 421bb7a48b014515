import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createNotificationPresenter } from './createNotificationPresenter';

// Runs notifee's own validation and event routing for Android, on a fake native module.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  const headlessTasks: Record<string, unknown> = {};
  reactNative.Platform.OS = 'android';
  reactNative.AppRegistry.registerHeadlessTask = (name: string, getTask: () => unknown) => {
    headlessTasks[name] = getTask;
  };
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    headlessTasks,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
  };
  return jest.requireActual('@notifee/react-native');
});

const EVENT_NAME = 'app.notifee.notification-event';
const nativeModule = NativeModules.NotifeeApiModule;

const notification = {
  id: 'conversation-1',
  title: 'Maya',
  body: 'Sent you a message',
  channel: { id: 'messages', name: 'Messages' },
  data: { conversation_id: 'conversation-1' },
};
const pressEvent = { type: EventType.PRESS, detail: { notification } };

function runHeadlessTask(event: object) {
  return nativeModule.headlessTasks[EVENT_NAME]()(event);
}

async function displayNotification(fields = {}) {
  await createNotificationPresenter().displayNotification({ ...notification, ...fields });
  return nativeModule.displayNotification.mock.lastCall[0];
}

function subscribeToPresses() {
  const listener = jest.fn();
  return { listener, unsubscribe: createNotificationPresenter().onPress(listener) };
}

test('creates a high-importance channel with the given name', async () => {
  await displayNotification();
  expect(nativeModule.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'messages', name: 'Messages', importance: 4 }),
  );
});

test('displays a notification that opens the app', async () => {
  expect(await displayNotification()).toMatchObject({
    id: notification.id,
    data: notification.data,
    android: {
      channelId: 'messages',
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
    },
  });
});

test('escapes HTML on Android', async () => {
  expect(await displayNotification({ title: '<b>Al', body: 'R&D <3' })).toMatchObject({
    title: '&lt;b>Al',
    body: 'R&amp;D &lt;3',
  });
});

test('does not escape HTML on iOS', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  const { title } = await displayNotification({ title: 'R&D <3' });
  platform.restore();
  expect(title).toBe('R&D <3');
});

test('reports a foreground press once', () => {
  const { listener } = subscribeToPresses();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('reports a background press once', async () => {
  const { listener } = subscribeToPresses();
  await runHeadlessTask(pressEvent);
  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('reports a cold-start press only to the first listener', async () => {
  const presenter = createNotificationPresenter();
  await runHeadlessTask(pressEvent);
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  presenter.onPress(firstListener);
  presenter.onPress(secondListener);

  expect(firstListener.mock.calls).toEqual([[notification.data]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('ignores a dismissal', () => {
  const { listener } = subscribeToPresses();
  DeviceEventEmitter.emit(EVENT_NAME, { ...pressEvent, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribe', () => {
  const { listener, unsubscribe } = subscribeToPresses();
  unsubscribe();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
  expect(listener).not.toHaveBeenCalled();
});
