import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  buildMembership,
  buildOccurrence,
  buildPage,
  CALENDAR_ID,
} from '../../../dev/testing/builders';
import { returnToForeground } from '../../../dev/testing/foreground';
import { createTestApp, launchTestApp, pressButton } from '../../../dev/testing/testApp';
import { registerBackgroundSync } from './backgroundSync';

const NOTIFICATION_ID = '5b1f0c52-6f0e-4a53-9d0e-0d6c3a1f7e11';

function createInboxApp() {
  const occurrence = buildOccurrence({
    title: 'Bowling Night',
    description: 'Shoes are included.',
    isBookmarked: true,
  });
  const app = createTestApp({ occurrences: [occurrence] });
  const notification = {
    id: NOTIFICATION_ID,
    type: 'rescheduled',
    title: 'Moved: Bowling Night',
    body: 'Now Sat, Mar 13, 9:00 AM. Was Sat, Mar 13, 8:00 AM.',
    path: `/occurrences/${occurrence.id}`,
    occurrenceId: occurrence.id,
    calendarName: occurrence.calendarName,
    createdAt: new Date().toISOString(),
    isRead: false,
  };
  const items = [notification];
  const markRead = () => void Object.assign(notification, { isRead: true });

  app.api.setHandler('listNotifications', () => ({
    items,
    nextCursor: null,
    unreadCount: items.filter(({ isRead }) => !isRead).length,
  }));
  app.api.setHandler('markNotificationRead', markRead);
  app.api.setHandler('markNotificationsRead', markRead);
  const pushData = {
    notificationId: NOTIFICATION_ID,
    userId: app.api.data.profile.id,
    path: notification.path,
  };
  return { ...app, notification, pushData, gateway: app.adapters.pushGateway };
}

const waitForTokens = ({ gateway }, tokens) =>
  waitFor(() => expect(gateway.listTokens()).toMatchObject(tokens));

test('an inbox item opens its screen and becomes read', async () => {
  const app = createInboxApp();
  await app.launchApp('/');

  await pressButton('Notifications, 1 unread');
  await pressButton(/^Moved: Bowling Night, unread/);

  expect(await screen.findByText('Shoes are included.')).toBeVisible();
  expect(app.notification.isRead).toBe(true);
});

test('an inbox item shows the approval that it announces, although no push arrived', async () => {
  const app = createInboxApp();
  const { profile } = app.api.data;
  profile.memberships = [buildMembership({ status: 'requested' })];
  Object.assign(app.notification, { title: 'You’re in', path: `/calendars/${CALENDAR_ID}` });
  await app.launchApp('/');
  await pressButton('Notifications, 1 unread');
  Object.assign(profile, { memberships: [buildMembership()], memberCalendarIds: [CALENDAR_ID] });

  await pressButton(/^You’re in/);

  expect(await screen.findByText('Joined')).toBeVisible();
});

test('an item that opens a tab returns to the mounted tabs', async () => {
  const app = createInboxApp();
  app.notification.path = '/profile';
  await app.launchApp('/');
  await pressButton('Notifications, 1 unread');

  await pressButton(/^Moved: Bowling Night/);

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

test('an item that is opened offline leaves the unread count', async () => {
  const app = createInboxApp();
  await app.launchApp('/');
  await pressButton('Notifications, 1 unread');
  await app.setOnline(false);

  await pressButton(/^Moved: Bowling Night, unread/);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Moved: Bowling Night, Now/ })).toBeVisible();
  expect(screen.queryByText('1 unread')).toBeNull();
});

test('Mark all as read clears the unread state', async () => {
  await createInboxApp().launchApp('/notifications');

  await pressButton('Mark all as read');

  expect(await screen.findByRole('button', { name: /^Moved: Bowling Night, Now/ })).toBeVisible();
});

test('a guest is asked to sign in and registers no token', async () => {
  const { adapters } = await launchTestApp('/notifications', { session: 'guest' });

  expect(await screen.findByText('Sign in for notifications')).toBeVisible();
  expect(adapters.pushGateway.listTokens()).toEqual([]);
});

test('a push refreshes the open event', async () => {
  const app = createInboxApp();
  await app.launchApp(app.notification.path);
  await screen.findByText('Shoes are included.');

  app.api.data.occurrences[0].description = 'Bring your own shoes.';
  await act(() => app.gateway.firePush());

  expect(await screen.findByText('Bring your own shoes.')).toBeVisible();
});

test('a tap at cold start opens the event and marks the notification read', async () => {
  const app = createInboxApp();
  app.gateway.tapPush(app.pushData);

  await app.launchApp('/');

  expect(await screen.findByText('Shoes are included.')).toBeVisible();
  expect(app.notification.isRead).toBe(true);
});

test('a tap that Android delivers again at a later launch is ignored', async () => {
  const app = createInboxApp();
  app.gateway.tapPush(app.pushData);
  await app.launchApp('/');
  await screen.findByText('Shoes are included.');
  screen.unmount();

  app.gateway.tapPush(app.pushData);
  await app.launchApp('/');

  await waitFor(() => expect(app.api.listCalls('reportTimeZone').length).toBeGreaterThan(2));
  expect(app.api.listCalls('markNotificationRead')).toHaveLength(1);
});

test('a tap on a push for another account is ignored', async () => {
  const app = createInboxApp();
  app.gateway.tapPush({ ...app.pushData, userId: 'another-user' });

  await app.launchApp('/');

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('granting the permission registers the token for alerts', async () => {
  const app = createInboxApp();
  app.api.data.occurrences.length = 0;
  app.adapters.notifications.permission.status = 'undetermined';
  await app.launchApp('/notifications');
  await waitForTokens(app, [{ canAlert: false }]);

  await pressButton('Turn on notifications');

  await waitForTokens(app, [{ canAlert: true }]);
});

test('the app reports the time zone of the device', async () => {
  const { api } = await launchTestApp('/notifications');

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await waitFor(() => expect(api.listCalls('reportTimeZone')[0].body).toEqual({ timeZone }));
});

test('a sign-out while offline unregisters the token after reconnecting', async () => {
  const app = createInboxApp();
  await app.launchApp('/profile');
  await waitForTokens(app, [{ canAlert: true }]);
  await screen.findByRole('button', { name: 'Sign out' });

  await app.setOnline(false);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Continue as guest' });
  await app.setOnline(true);

  await waitForTokens(app, []);
});

test('a background push removes the reminder of a cancelled event while the app is closed', async () => {
  const { api, adapters, gateway } = createInboxApp();
  api.data.profile.defaultReminders = [60];
  registerBackgroundSync(adapters);
  await gateway.firePush();
  expect(await adapters.notifications.listReminders()).toHaveLength(1);

  api.data.occurrences[0].status = 'cancelled';
  await gateway.firePush();

  expect(await adapters.notifications.listReminders()).toEqual([]);
});

test('the cache survives a background sync that overlaps a launch with no network', async () => {
  // A list of this length is stored in a segment of its own.
  const buildOccurrences = (title) => Array.from({ length: 10 }, () => buildOccurrence({ title }));
  const { api, adapters, launchApp } = createTestApp({ occurrences: buildOccurrences('Bowling') });
  registerBackgroundSync(adapters);
  await adapters.pushGateway.firePush();
  let sendPage;
  api.setHandler('listOccurrences', () => new Promise((resolve) => (sendPage = resolve)));
  const backgroundSync = adapters.pushGateway.firePush();
  await waitFor(() => expect(sendPage).toBeDefined());
  api.isReachable = false;
  await launchApp();

  sendPage(buildPage(buildOccurrences('Car Wash')));
  await backgroundSync;
  const multiSet = jest.spyOn(adapters.storage, 'multiSet');
  await returnToForeground();
  await waitFor(() => expect(JSON.stringify(multiSet.mock.calls)).toContain('queryCache#0'));
  await launchApp();

  expect(screen.getAllByText('Car Wash')[0]).toBeVisible();
});
