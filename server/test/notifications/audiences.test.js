import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMessages } from '../support/accounts.js';
import { createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import { addDependent, admitDependent } from '../support/familyFixtures.js';
import {
  createCalendarFixture,
  createUser,
  EVENT_FIELDS,
  fetchBody,
  publishEvent,
} from '../support/fixtures.js';
import { getMembershipUrl } from '../support/membershipFixtures.js';
import {
  cancelFixture,
  createFollower,
  listNotifications,
  listPushTitles,
  listTitles,
  putAnswer,
  registerPushToken,
  reportTimeZone,
  updateSettings,
} from '../support/notificationFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const NEW_TITLE = 'New: Pancake Breakfast';
const CANCELLED_TITLE = 'Cancelled: Pancake Breakfast';

/** Returns an announced event whose `member` has both notification settings off and is going. */
async function createGoingFixture(eventFields) {
  const calendar = await createCalendarFixture(server);
  await updateSettings(server, calendar.member, { notifyNew: false, notifyChanges: false });
  await reportTimeZone(server, calendar.member);
  const fixture = { ...calendar, ...(await publishEvent(server, calendar, eventFields)) };
  await putAnswer(server, fixture.member, fixture.occurrences.at(-1));
  await server.runQueuedJobs();
  return { ...fixture, ...createEditor(server, fixture) };
}

const addBookmark = (user, { id }) => fetchBody(server, user, 'PUT', `/v1/me/bookmarks/${id}`);
const listBodies = async (user) => (await listNotifications(server, user)).map(({ body }) => body);

async function listSubjects({ email }) {
  await server.runQueuedJobs();
  return listMessages(server, email).map(({ subject }) => subject);
}

test('a new event reaches only followers with notifyNew', async () => {
  const fixture = await createCalendarFixture(server);
  const follower = await createFollower(server, fixture);
  const mutedFollower = await createFollower(server, fixture, { notifyNew: false });
  const token = await registerPushToken(server, follower);

  const { occurrence } = await publishEvent(server, fixture);

  const [{ type, occurrenceId }] = await listNotifications(server, follower);
  assert.deepEqual([type, occurrenceId], ['created', occurrence.id]);
  assert.deepEqual(await listPushTitles(server, token), [NEW_TITLE]);
  assert.deepEqual(await listTitles(server, mutedFollower), []);
});

test('a follower who is not a member is not notified of a members-only event', async () => {
  const fixture = await createCalendarFixture(server);
  const follower = await createFollower(server, fixture);
  const token = await registerPushToken(server, follower);

  const { occurrence } = await publishEvent(server, fixture, { visibility: 'members' });
  await cancelFixture(server, { ...fixture, occurrence });

  assert.deepEqual(await listTitles(server, fixture.member), [CANCELLED_TITLE, NEW_TITLE]);
  assert.deepEqual(await listTitles(server, follower), []);
  assert.deepEqual(await listPushTitles(server, token), []);
});

test('20 events created together send one notification, which counts the visible ones', async () => {
  const fixture = await createCalendarFixture(server);
  const follower = await createFollower(server, fixture);
  const token = await registerPushToken(server, fixture.member);
  const drafts = Array.from({ length: 20 }, (_, index) => ({
    ...EVENT_FIELDS,
    sourceKey: `key-${index}`,
    visibility: index < 5 ? 'members' : 'public',
  }));

  const url = `/v1/calendars/${fixture.calendarId}/event-batches`;
  await fetchBody(server, fixture.advisor, 'POST', url, { source: 'paste', drafts });

  assert.deepEqual(await listPushTitles(server, token), ['20 new events']);
  assert.deepEqual(await listTitles(server, follower), ['15 new events']);
});

test('an event in the past notifies nobody', async () => {
  const fixture = await createCalendarFixture(server);

  await publishEvent(server, fixture, { startDate: '2027-02-01', endDate: '2027-02-01' });

  assert.deepEqual(await listTitles(server, fixture.member), []);
});

test('nobody is notified of their own edit', async () => {
  const fixture = await createGoingFixture();

  await cancelFixture(server, fixture);

  assert.deepEqual(await listTitles(server, fixture.advisor), []);
});

const PARTICIPATIONS = {
  'answered maybe': (user, occurrence) => putAnswer(server, user, occurrence, 'maybe'),
  bookmarked: addBookmark,
};
for (const [description, addParticipation] of Object.entries(PARTICIPATIONS)) {
  test(`a cancellation reaches a non-follower who ${description}, without a mail`, async () => {
    const fixture = await createGoingFixture();
    const user = await createUser(server);
    await addParticipation(user, fixture.occurrence);

    await cancelFixture(server, fixture);

    assert.deepEqual(await listTitles(server, user), [CANCELLED_TITLE]);
    assert.deepEqual(await listSubjects(user), []);
  });
}

test('a cancellation reaches only followers with notifyChanges', async () => {
  const fixture = await createGoingFixture();
  const follower = await createFollower(server, fixture);
  const mutedFollower = await createFollower(server, fixture, { notifyChanges: false });

  await cancelFixture(server, fixture);

  assert.deepEqual(await listTitles(server, follower), [CANCELLED_TITLE]);
  assert.deepEqual(await listTitles(server, mutedFollower), []);
});

test('a follower who is going and bookmarked gets one alert and no mail', async () => {
  const fixture = await createGoingFixture();
  const user = await createFollower(server, fixture);
  const token = await registerPushToken(server, user, { platform: 'android' });
  await putAnswer(server, user, fixture.occurrence);
  await addBookmark(user, fixture.occurrence);

  await cancelFixture(server, fixture);

  assert.deepEqual(await listPushTitles(server, token), [CANCELLED_TITLE, 'background']);
  assert.deepEqual(await listSubjects(user), []);
});

test('someone going without a push token gets a cancellation and a restoration by mail', async () => {
  const { member, occurrence, sendStatusChange } = await createGoingFixture();

  await sendStatusChange(occurrence, 'cancel');
  await sendStatusChange(occurrence, 'restore');

  assert.deepEqual(await listSubjects(member), [CANCELLED_TITLE, 'Back on: Pancake Breakfast']);
});

test('a device without the permission gets the background push, and its user the mail', async () => {
  const fixture = await createGoingFixture();
  const token = await registerPushToken(server, fixture.member, { canAlert: false });

  await cancelFixture(server, fixture);

  assert.deepEqual(await listPushTitles(server, token), ['background']);
  assert.deepEqual(await listSubjects(fixture.member), [CANCELLED_TITLE]);
});

const EDIT_BODIES = [
  [{ startTime: '09:00' }, 'Now Sat, Mar 13, 9:00 AM\nWas Sat, Mar 13, 8:00 AM'],
  [{ endTime: '12:00' }, 'Now ends Sat, Mar 13, 12:00 PM\nWas Sat, Mar 13, 11:00 AM'],
  [{ venue: { name: 'Library', address: '' } }, 'Sat, Mar 13, 8:00 AM\nNow at Library'],
  [
    { startTime: '09:00', venue: { name: 'Library', address: '' } },
    'Now Sat, Mar 13, 9:00 AM\nWas Sat, Mar 13, 8:00 AM\nNow at Library',
  ],
];
for (const [fields, expectedBody] of EDIT_BODIES) {
  test(`a change of ${Object.keys(fields).join(' and ')} sends one notification of it`, async () => {
    const { member, occurrence, saveEdit } = await createGoingFixture();

    await saveEdit(occurrence, 'all', fields);

    assert.deepEqual(await listBodies(member), [expectedBody]);
  });
}

test('a time names its zone for a recipient in another one', async () => {
  const fixture = await createGoingFixture();
  await reportTimeZone(server, fixture.member, 'America/Denver');

  await cancelFixture(server, fixture);

  assert.deepEqual(await listBodies(fixture.member), ['Sat, Mar 13, 8:00 AM CST']);
});

test('a correction sends a background push and no notice', async () => {
  const { member, occurrence, saveEdit } = await createGoingFixture();
  await saveEdit(occurrence, 'all', { startTime: '09:00' });
  await server.runQueuedJobs();
  const token = await registerPushToken(server, member);

  await saveEdit(occurrence, 'all', { startTime: '09:30', timeChange: 'correct' });

  assert.deepEqual(await listPushTitles(server, token), ['background']);
  assert.deepEqual(await listTitles(server, member), ['Moved: Pancake Breakfast']);
});

test('a series edit sends one notification, which leads with the recipient’s own date', async () => {
  const { member, occurrence, saveEdit } = await createGoingFixture(TUESDAY_SERIES);
  await updateSettings(server, member, { notifyChanges: true });

  await saveEdit(occurrence, 'all', { startTime: '09:00' });

  assert.deepEqual(await listBodies(member), [
    'Now Tue, Mar 23, 9:00 AM\nWas Tue, Mar 23, 10:00 AM\n3 more dates changed too',
  ]);
});

test('a deletion reaches participants as a cancellation that opens the calendar', async () => {
  const fixture = await createGoingFixture();
  const follower = await createFollower(server, fixture);

  await fixture.deleteDates(fixture.occurrence, 'all');

  const [{ type, path }] = await listNotifications(server, fixture.member);
  assert.deepEqual([type, path], ['cancelled', `/calendars/${fixture.calendarId}`]);
  assert.deepEqual(await listSubjects(fixture.member), [CANCELLED_TITLE]);
  assert.deepEqual(await listTitles(server, follower), []);
});

test('a cancellation that is deleted before its fan-out arrives once', async () => {
  const fixture = await createGoingFixture({ visibility: 'members' });

  await cancelFixture(server, fixture);
  await fixture.deleteDates(fixture.occurrence, 'all');

  assert.deepEqual(await listTitles(server, fixture.member), [CANCELLED_TITLE]);
});

test('a guardian of two dependents who are going gets one notification and one mail', async () => {
  const fixture = await createGoingFixture({ visibility: 'members' });
  const guardian = await createUser(server);
  await updateSettings(server, guardian, { notifyChanges: false });
  for (const displayName of ['Ana Lind', 'Ben Lind']) {
    const dependent = await addDependent(server, guardian, { displayName });
    await admitDependent(server, { ...fixture, guardian, dependent });
    await putAnswer(server, { ...guardian, id: dependent.id }, fixture.occurrence);
  }

  await cancelFixture(server, fixture);

  assert.deepEqual(await listTitles(server, guardian), [
    CANCELLED_TITLE,
    'Ben Lind’s request to join was approved',
    'Ana Lind’s request to join was approved',
  ]);
  assert.deepEqual(await listSubjects(guardian), [CANCELLED_TITLE]);
});

test('leaving a calendar hides the notifications of its members-only events', async () => {
  const fixture = await createGoingFixture({ visibility: 'members' });
  await cancelFixture(server, fixture);
  await server.runQueuedJobs();

  await fetchBody(
    server,
    fixture.member,
    'DELETE',
    getMembershipUrl(fixture.calendarId, fixture.member),
  );

  assert.deepEqual(await listTitles(server, fixture.member), []);
});

for (const [visibility, expectedTitles] of Object.entries({
  members: [],
  public: [CANCELLED_TITLE],
})) {
  test(`a deleted event's visibility "${visibility}" still applies after leaving`, async () => {
    const { calendarId, member, occurrence, deleteDates } = await createGoingFixture({
      visibility,
    });
    await deleteDates(occurrence, 'all');
    await server.runQueuedJobs();

    await fetchBody(server, member, 'DELETE', getMembershipUrl(calendarId, member));

    assert.deepEqual(await listTitles(server, member), expectedTitles);
  });
}
