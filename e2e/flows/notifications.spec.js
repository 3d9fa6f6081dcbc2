import { createEventFixture } from '../../server/test/support/fixtures.js';
import { cancelFixture, getInbox } from '../../server/test/support/notificationFixtures.js';
import { expect, test } from '../support/test.js';

test('a cancellation is pushed to a member, waits in the inbox and opens the event', async ({
  device,
  server,
}) => {
  const fixture = await createEventFixture(server);
  const registration = device.page.waitForResponse(
    (response) =>
      response.url().endsWith('/v1/me/push-token') && response.request().method() === 'PUT',
  );
  await device.launchAppAs(fixture.member);
  await registration;

  await cancelFixture(server, fixture);
  await expect
    .poll(() => server.adapters.pushSender.messages.map(({ alert }) => alert?.title))
    .toContain('Cancelled: Pancake Breakfast');

  await device.launchApp();
  await device.pressButton('Notifications, 2 unread');
  await device.pressButton(/^Cancelled: Pancake Breakfast, unread/);
  await expect(device.page).toHaveURL(new RegExp(`/occurrences/${fixture.occurrence.id}`));
  await device.pressButton('Back');
  await expect(device.getText('1 unread')).toBeVisible();

  await device.pressButton('Mark all as read');
  await expect(device.getText('Inbox')).toBeVisible();
  expect((await getInbox(server, fixture.member)).unreadCount).toBe(0);
});
