import { createDateFields, createEditor } from '../../server/test/support/eventEdits.js';
import { createEventFixture, createMember } from '../../server/test/support/fixtures.js';
import { captureScreen, captureWhenVisible, signInDemoUser } from '../support/screenshots.js';
import { test } from '../support/test.js';

const MEETING_FIELDS = {
  title: 'Stated Meeting',
  type: 'meeting',
  startDate: '2027-03-09',
  startTime: '19:00',
  endDate: '2027-03-09',
  endTime: '20:30',
  rrule: 'FREQ=MONTHLY;BYDAY=2TU,4TU',
  venue: { name: 'Masonic Center', address: '410 Alder St, Cedar Falls, IA' },
  description: 'Business and committee reports.',
};

/** The meeting has a calendar of its own, so that its edits leave the demo events as they are. */
async function createMeeting(server, overrides) {
  const fields = { ...MEETING_FIELDS, ...overrides };
  const fixture = await createEventFixture(server, fields, { name: 'Black Hawk Chapter' });
  return { ...fixture, editor: createEditor(server, fixture) };
}

test('a new event', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  const path = `/calendars/${advisor.memberships[0].calendarId}/events/new`;
  await device.launchAppAs(advisor, path);
  await device.pressButton('Publish');
  await captureWhenVisible(device, 'Give the event a title.', 'editor-error');

  await device.fillField('Title', 'Spring Conclave');
  await device.pressButton('Add a venue');
  await captureWhenVisible(device, 'Used before', 'editor-venue');
  await device.pressButton(/^Masonic/);
  await device.pressButton('Done');

  for (const [title, date] of [
    ['Check-in', '2027-04-09'],
    ['Opening Ceremony', '2027-04-09'],
    ['Awards Banquet', '2027-04-10'],
  ]) {
    await device.pressButton(/^Add a session/);
    await device.fillField('Session title', title);
    await device
      .getControl('dialog', 'New session')
      .getByLabel(/Start date$/)
      .fill(date);
    await device.pressButton('Done');
  }
  await device.pressButton(/^Awards Banquet/);
  await captureWhenVisible(device, 'Edit session', 'editor-session');
  await device.pressButton('Done');
  await device.getText('When').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(device, 'editor-itinerary');
  await device.getControl('switch', /^Members only/).click();
  await captureWhenVisible(device, 'Draft saved', 'editor-details');
  await device.pressButton('Discard');
  await captureScreen(device, 'editor-discard');

  await device.launchApp(path);
  await captureWhenVisible(device, 'You have an unfinished draft', 'editor-unfinished-draft');
});

test('a series edit', async ({ device, server }) => {
  const { advisor, occurrences, editor } = await createMeeting(server);
  await editor.answerGoing(occurrences[1]);
  await device.launchAppAs(advisor, `/occurrences/${occurrences[1].id}`);
  await captureWhenVisible(device, MEETING_FIELDS.description, 'editor-entry');
  await device.pressButton('Manage event');
  await captureWhenVisible(device, 'Duplicate', 'editor-actions');
  await device.pressButton('Edit');
  await captureWhenVisible(device, 'This and following', 'editor-scope');

  await device.pressButton(/^All dates/);
  await device.page.getByLabel(/End time$/).fill('21:00');
  await captureWhenVisible(device, 'Draft saved', 'editor');

  await device.pressButton(/^Repeats 2nd and 4th Tuesday/);
  await device.getControl('checkbox', '4th').click();
  await captureScreen(device, 'editor-repeat');
  await device.pressButton('Done');
  await device.pressButton('Publish');
  await captureWhenVisible(device, 'This cancels 1 date', 'editor-dropped-dates');
  await device.pressButton('Keep editing');

  await device.pressButton(/^Time zone/);
  await captureWhenVisible(device, 'Pacific Time', 'editor-time-zone');
});

test('a new repeat for a series that was split', async ({ device, server }) => {
  const { advisor, event, occurrences, editor } = await createMeeting(server);
  await editor.saveEdit(occurrences[6], 'following', { venue: { name: 'Overman Park' } });
  const path = `/events/${event.id}/edit`;
  await device.launchAppAs(advisor, path);
  await device.pressButton(/^Repeats 2nd and 4th Tuesday/);
  await device.getControl('radio', 'Weekly').click();
  await device.pressButton('Skip some months');
  await device.getControl('checkbox', /^Apr/).click();
  await captureScreen(device, 'editor-repeat-weekly');
  await device.pressButton('Done');
  await device.pressButton('Publish');
  await captureWhenVisible(device, 'Some dates won’t move', 'editor-retained-rules');

  await device.launchApp(path);
  await captureWhenVisible(device, 'You have unpublished changes', 'editor-resumed');
});

test('cancelling and deleting', async ({ device, server }) => {
  const { advisor, occurrence } = await createMeeting(server);
  await device.launchAppAs(advisor, `/occurrences/${occurrence.id}`);
  await device.pressButton('Manage event');
  await device.pressButton('Cancel this date');
  await captureWhenVisible(device, 'Cancel this date?', 'editor-cancel');
  await device.pressButton('Keep it');

  await device.pressButton('Delete');
  await device.pressButton(/^All dates/);
  await captureWhenVisible(device, 'Delete all dates?', 'editor-delete');
  await device.page.route(`${server.url}/v1/events/**`, () => {});
  await device.pressButton('Delete all dates');
  await captureWhenVisible(device, 'Deleting…', 'editor-deleting');
});

test('a duplicate of a past event', async ({ device, server }) => {
  const { advisor, calendarId, occurrence } = await createMeeting(server, {
    ...createDateFields('2027-02-20'),
    rrule: null,
  });
  await device.launchAppAs(advisor, `/calendars/${calendarId}/events/new?copyOf=${occurrence.id}`);
  await device.getText(/^This date has passed/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'editor-duplicate');
});

test('a second move of one date', async ({ device, server }) => {
  const { advisor, event, occurrence, editor } = await createMeeting(server);
  await editor.saveEdit(occurrence, 'this', { startTime: '18:00' });
  await device.launchAppAs(
    advisor,
    `/events/${event.id}/edit?scope=this&occurrenceId=${occurrence.id}`,
  );
  await device.page.getByLabel(/Start time$/).fill('18:30');
  await captureScreen(device, 'editor-one-date');
  await device.pressButton('Publish');
  await captureWhenVisible(device, 'Move again', 'editor-time-change');

  await device.disconnectApi();
  await device.pressButton(/^Move again/);
  await captureWhenVisible(device, /^You’re offline/, 'editor-offline');
});

test('the merge view', async ({ device, server }) => {
  const { calendarId, event, occurrence, editor } = await createMeeting(server);
  const officer = await createMember(server, calendarId, { preset: 'officer' });
  await device.launchAppAs(officer, `/events/${event.id}/edit`);
  await device.fillField('Title', 'Stated Meeting and Pizza');
  await device.page.getByLabel(/Start time$/).fill('18:00');
  await editor.saveEdit(occurrence, 'all', {
    startTime: '18:30',
    endTime: '20:00',
    venue: { name: 'Public Library, Room B' },
  });

  await device.pressButton('Publish');
  await captureWhenVisible(device, '1 choice to make', 'editor-merge');
  await device.getControl('radio', /^Theirs/).click();
  await captureScreen(device, 'editor-merge-resolved');
});

test('the editor without permission', async ({ device, server }) => {
  const member = await signInDemoUser(server, 'member');
  await device.launchAppAs(member, `/calendars/${member.memberships[0].calendarId}/events/new`);
  await captureWhenVisible(device, 'Editing isn’t available', 'editor-no-permission');
});
