import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  BackgroundNotificationTaskResult: { NewData: 0 },
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'abc123' }),
  unregisterForNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createNotification = (type) => ({
  request: { trigger: { type }, content: { data: { path: '/profile' } } },
});
const runBackgroundTask = () => defineTask.mock.lastCall[1]();

beforeEach(() => jest.clearAllMocks());

test('getToken returns the native token, after creating the channels on Android', async () => {
  expect(await createPushGateway().getToken()).toEqual({ value: 'abc123', platform: 'ios' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});

test('unregister tells the platform even if the server is unreachable', async () => {
  const api = { POST: () => Promise.reject(new Error('Network request failed')) };

  await expect(createPushGateway().unregister({ value: 'abc123' }, api)).rejects.toThrow();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['push', [[{ path: '/profile' }]]],
  ['date', []],
])('onTap reports a launch by a "%s" trigger only if it is a push', (type, expectedCalls) => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: createNotification(type),
  });

  createPushGateway().onTap(handler);

  expect(handler.mock.calls).toEqual(expectedCalls);
});

test('onReceive ignores reminders', () => {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);

  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
  ['date', 'push'].map(createNotification).forEach(listener);

  expect(handler).toHaveBeenCalledTimes(1);
});

function registerBothHandlers() {
  const gateway = createPushGateway();
  const handlerNames = [];
  gateway.onBackgroundReceive(() => handlerNames.push('background'));
  const unsubscribe = gateway.onReceive(() => handlerNames.push('app'));
  return { handlerNames, unsubscribe };
}

test('a background push goes to the onReceive handler', async () => {
  const { handlerNames } = registerBothHandlers();

  await runBackgroundTask();

  expect(handlerNames).toEqual(['app']);
});

test('without an onReceive handler, a background push goes to the background handler', async () => {
  const { handlerNames, unsubscribe } = registerBothHandlers();
  unsubscribe();

  await runBackgroundTask();

  expect(handlerNames).toEqual(['background']);
});
