import { createEditor } from '../../server/test/support/eventEdits.js';
import {
  createEventFixture,
  fetchBody,
  GUEST,
  publishEvent,
} from '../../server/test/support/fixtures.js';
import { captureScreen, captureWhenVisible } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

// Private and far away, so that it stays out of the other screenshots of the calendar list.
const LONG_CALENDAR = {
  name: 'Greater Yellowstone Valley William H. Harrison Memorial Chapter',
  city: 'Cheyenne',
  state: 'WY',
  visibility: 'members',
};
const LONG_EVENT = {
  // 120 characters, the limit.
  title:
    'Seventy-Fifth Anniversary Installation of Officers, Awards Banquet and Family Homecoming Dance with Our Sister Chapters!',
  description: `Tickets: https://example.org/${'anniversary-'.repeat(8)}tickets`,
};

test('a 120-character title in a calendar with a long name', async ({ device, server }) => {
  const fixture = await createEventFixture(server, LONG_EVENT, LONG_CALENDAR);
  await publishEvent(server, fixture, { ...LONG_EVENT, startTime: '09:00' });
  await device.launchAppAs(fixture.member);
  await expect(device.getText('Up next')).toBeVisible();
  await captureScreen(device, 'long-feed');

  await device.pressButton(/Up next/);
  await captureScreen(device, 'long-event');
  await device.pressButton(/^Who’s going/);
  await captureWhenVisible(device, 'No answers yet', 'event-rsvps-empty');
  await device.pressButton('Back');
  await device.pressButton(/See the calendar/);
  await captureScreen(device, 'long-calendar');
});

test('an event as a guest: open, cancelled and deleted', async ({ device, server }) => {
  const calendar = { name: 'Frontier Chapter', city: 'Cheyenne', state: 'WY' };
  const fixture = await createEventFixture(server, {}, calendar);
  const path = `/occurrences/${fixture.occurrence.id}`;
  await device.launchAppAs(GUEST, path);
  await expect(device.getControl('button', 'Sign in to RSVP')).toBeVisible();
  await captureScreen(device, 'event-guest');

  await createEditor(server, fixture).sendStatusChange(fixture.occurrence, 'cancel');
  await device.launchApp(path);
  await expect(device.getText('This event was cancelled')).toBeVisible();
  await captureScreen(device, 'event-cancelled');

  await device.launchApp(`/occurrences/${crypto.randomUUID()}`);
  await expect(device.getControl('heading', /./)).toBeVisible();
  await captureScreen(device, 'event-deleted');
});

test('a calendar whose only event has ended', async ({ device, server }) => {
  const calendar = { ...LONG_CALENDAR, name: 'Laramie Chapter' };
  const { member, occurrence } = await createEventFixture(server, {}, calendar);
  server.adapters.clock.setTime('2027-03-15T18:00:00Z');
  await device.launchAppAs(member);
  await captureWhenVisible(device, 'Nothing planned yet', 'feed-nothing-planned');

  await device.launchApp(`/occurrences/${occurrence.id}`);
  await captureWhenVisible(device, 'This event has ended', 'event-ended');

  await device.launchApp(`/occurrences/${crypto.randomUUID()}`);
  await captureWhenVisible(device, 'This isn’t available', 'event-unavailable');
});

test('an event that is deleted after the feed listed it', async ({ device, server }) => {
  const calendar = { ...LONG_CALENDAR, name: 'Casper Chapter' };
  const { advisor, member, event } = await createEventFixture(server, {}, calendar);
  await device.launchAppAs(member);
  await expect(device.getText('Up next')).toBeVisible();
  await fetchBody(server, advisor, 'DELETE', `/v1/events/${event.id}?baseVersion=1`);

  await device.pressButton(/Up next/);
  await captureWhenVisible(device, 'This date is no longer listed', 'event-unlisted');
});
