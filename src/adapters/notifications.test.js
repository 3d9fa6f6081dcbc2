import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TEXT = { title: 'Car Wash', body: 'Today · 8:00 AM' };
const CONTENT = { ...TEXT, sound: true, data: { occurrenceId: 'abc' } };

const createResponse = (identifier) => ({
  notification: { request: { identifier, content: CONTENT } },
});

beforeEach(() => jest.resetAllMocks());

test('a reminder is scheduled for its instant', async () => {
  await createNotifications().scheduleReminder({
    id: '1',
    occurrenceId: 'abc',
    fireAt: 5000,
    ...TEXT,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder/1',
    content: CONTENT,
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('only Android gets a channel with the permission request', async () => {
  await createNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('listReminders leaves out other notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder/1', content: CONTENT },
    { identifier: 'other', content: CONTENT },
  ]);

  expect(await createNotifications().listReminders()).toEqual([{ id: '1', ...TEXT }]);
});

test('the tap that launched the app is delivered and cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('reminder/1'));

  createNotifications().subscribeToReminderTaps(listener);

  expect(listener).toHaveBeenCalledWith('abc');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on another notification is ignored', () => {
  const listener = jest.fn();
  createNotifications().subscribeToReminderTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('other'));

  expect(listener).not.toHaveBeenCalled();
});
