import {
  createEventFixture,
  fetchBody,
  getOccurrence,
} from '../../server/test/support/fixtures.js';
import { expect, test } from '../support/test.js';

test('a bookmark and a reminder set offline reach a second device after reconnecting', async ({
  device,
  addDevice,
  server,
}) => {
  const { member, occurrence } = await createEventFixture(server);
  await device.launchAppAs(member, `/occurrences/${occurrence.id}`);
  await expect(device.getControl('button', 'Bookmark')).toBeVisible();

  await device.disconnectApi();
  await device.pressButton('Remind me');
  await device.getControl('checkbox', '2 days').click();
  await device.pressButton('Save reminders');
  await device.pressButton('Bookmark');
  await expect(device.getControl('button', 'Remove bookmark')).toBeVisible();

  await device.launchApp('/bookmarks');
  await expect(device.getText(/^Offline, last updated/)).toBeVisible();
  await expect(device.getControl('button', /^Pancake Breakfast.*waiting to send/)).toBeVisible();

  await device.reconnectApi();
  await expect
    .poll(() => getOccurrence(server, member, occurrence.id))
    .toMatchObject({ isBookmarked: true });

  const secondDevice = await addDevice();
  await secondDevice.launchAppAs(member, '/bookmarks');
  await secondDevice.pressButton(/^Pancake Breakfast/);
  await expect(secondDevice.getControl('button', '1 reminder: 2 days')).toBeVisible();
});

test('an RSVP queued for an event that is then cancelled is rolled back with a message', async ({
  device,
  server,
}) => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  await device.launchAppAs(member, `/occurrences/${occurrence.id}`);
  await expect(device.getControl('radio', 'Going')).toBeVisible();
  await device.disconnectApi();
  await device.getControl('radio', 'Going').click();
  await expect(device.getText(/Sends when you’re online/)).toBeVisible();

  await fetchBody(server, advisor, 'POST', `/v1/occurrences/${occurrence.id}/cancel`, {
    baseVersion: occurrence.version,
  });
  await device.reconnectApi();

  await expect(
    device.getText('Your RSVP for “Pancake Breakfast” wasn’t saved. The event was cancelled.'),
  ).toBeVisible();
});
