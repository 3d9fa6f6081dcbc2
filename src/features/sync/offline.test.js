import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildOccurrence,
  buildProfile,
  CALENDAR_ID,
  createId,
  USER_ID,
} from '../../../dev/testing/builders';
import { readDeviceText, readStoredText } from '../../../dev/testing/deviceState';
import { fillField, launchTestApp, pressButton, pressControl } from '../../../dev/testing/testApp';
import { CREDENTIALS_KEY } from '../../api/session';

const meeting = buildOccurrence({ title: 'Stated Meeting', startDate: '2027-03-02' });
const breakfast = buildOccurrence({ description: 'All you can eat.', isBookmarked: true });
const formal = buildOccurrence({ title: 'Fall Formal', startDate: '2027-10-16' });
const MEETING_URL = `/occurrences/${meeting.id}`;

async function waitForStoredText({ adapters }, text) {
  await waitFor(async () => expect(await readStoredText(adapters)).toContain(text));
}

/** Returns an app whose first sync is stored on the device. */
async function launchSyncedApp(url, occurrences = [meeting, breakfast, formal]) {
  const profile = buildProfile({ defaultReminders: [60], memberCalendarIds: [CALENDAR_ID] });
  const app = await launchTestApp(url, { profile, occurrences });
  await waitForStoredText(app, 'upcoming');
  return app;
}

async function relaunchOffline(app, url) {
  app.api.isReachable = false;
  await app.launchApp(url);
}

const listSentAnswers = ({ api }) => api.listCalls('saveRsvp').map(({ body }) => body.answer);

describe('after a cold start with no network', () => {
  test.each([
    ['Feed', '/', 'Pancake Breakfast'],
    ['Bookmarks', '/bookmarks', 'Pancake Breakfast'],
    ['Calendars', '/calendars', 'Cedar Falls Chapter'],
    ['an event that was never opened', `/occurrences/${breakfast.id}`, 'All you can eat.'],
    ['a calendar that was never opened', `/calendars/${CALENDAR_ID}`, 'Pancake Breakfast'],
  ])('%s shows cached data under the offline bar', async (_, url, expectedText) => {
    await relaunchOffline(await launchSyncedApp('/month'), url);

    expect(await screen.findByText(/^Offline, last updated 12:\d\d PM$/)).toBeVisible();
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('on the next day, Month shows that day and the bar has the date', async () => {
    const app = await launchSyncedApp('/');
    jest.setSystemTime(new Date('2027-03-02T13:00:00Z'));

    await relaunchOffline(app, '/month');

    expect(await screen.findByText(/^Offline, last updated Mar 1, 12:\d\d PM$/)).toBeVisible();
    expect(screen.getByText('Stated Meeting')).toBeVisible();
  });

  test('an event draft is kept, and cannot be published', async () => {
    const editorUrl = `/calendars/${CALENDAR_ID}/events/new`;
    const app = await launchTestApp(editorUrl, { profile: buildAdvisorProfile() });
    await fillField('Title', 'Car Wash');
    await waitForStoredText(app, 'Car Wash');

    await relaunchOffline(app, editorUrl);
    await pressButton('Continue draft');

    expect(await screen.findByDisplayValue('Car Wash')).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Publish', disabled: true })).toBeVisible();
  });

  test('a guest has the feed', async () => {
    const app = await launchTestApp('/calendars', { session: 'guest', occurrences: [meeting] });
    await pressButton('Follow Cedar Falls Chapter');
    await waitForStoredText(app, 'Stated Meeting');

    await relaunchOffline(app, '/');

    expect(await screen.findByText('Stated Meeting')).toBeVisible();
  });

  test('the feed has an answered event beyond the prefetched months', async () => {
    const rsvps = [{ userId: USER_ID, answer: 'going', guestCount: 0 }];

    await relaunchOffline(await launchSyncedApp('/month', [{ ...formal, rsvps }]), '/');

    expect(await screen.findByText('Fall Formal')).toBeVisible();
  });
});

test('the poster of an event that was never opened is downloaded with the token', async () => {
  const { adapters } = await launchSyncedApp('/month', [{ ...breakfast, posterUrl: '/poster' }]);

  await waitFor(() =>
    expect(adapters.imageCache.prefetch).toHaveBeenCalledWith(
      'https://api.example.org/poster?size=full',
      {
        Authorization: 'Bearer test-token',
      },
    ),
  );
});

test('an event that responds 404 leaves the cache and loses its reminder', async () => {
  const app = await launchSyncedApp('/');
  app.api.setHandler('getOccurrence', () => createErrorResponse(404, 'NOT_FOUND'));

  await pressButton(/^Pancake Breakfast/);

  expect(await screen.findByText('This date is no longer listed')).toBeVisible();
  await waitFor(async () => expect(await readDeviceText(app.adapters)).not.toContain('Pancake'));
});

describe('queued writes', () => {
  test('a bookmark survives a kill while offline, shows as pending and is then sent', async () => {
    const app = await launchSyncedApp(`/occurrences/${formal.id}`);
    await screen.findByText('Fall Formal');
    await app.setOnline(false);
    await pressButton('Bookmark');

    await app.launchApp('/bookmarks');
    await screen.findByRole('button', { name: /^Fall Formal.*waiting to send/ });
    await app.setOnline(true);

    await waitFor(() => expect(app.api.listCalls('addBookmark')).toHaveLength(1));
  });

  test('an RSVP is sent again after a kill while its request is in flight', async () => {
    const app = await launchSyncedApp(MEETING_URL);
    let finishFirstRequest;
    app.api.setHandler('saveRsvp', () => new Promise((resolve) => (finishFirstRequest = resolve)));
    await pressControl('radio', 'Going');
    await waitFor(() => expect(listSentAnswers(app)).toEqual(['going']));
    app.api.setHandler('saveRsvp', () => meeting);

    await app.launchApp();
    finishFirstRequest(meeting);

    await waitFor(() => expect(listSentAnswers(app)).toEqual(['going', 'going']));
  });

  test('going, no, going replays in order to going', async () => {
    const app = await launchSyncedApp(MEETING_URL);
    await app.setOnline(false);
    for (const answer of ['Going', 'No', 'Going']) await pressControl('radio', answer);
    expect(screen.getByText(/Sends when you’re online/)).toBeVisible();

    await app.setOnline(true);

    await waitFor(() => expect(listSentAnswers(app)).toEqual(['going', 'no', 'going']));
    expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked();
  });

  test('a refusal rolls back with an error haptic, names the event and blocks nothing', async () => {
    const app = await launchSyncedApp(MEETING_URL);
    app.api.setHandler('saveRsvp', () => createErrorResponse(403, 'PERMISSION_REQUIRED'));
    await app.setOnline(false);
    await pressControl('radio', 'Going');
    await pressButton('Bookmark');

    await app.setOnline(true);

    expect(
      await screen.findByText(/^Your RSVP for “Stated Meeting” wasn’t saved/),
    ).toBeOnTheScreen();
    await waitFor(() => expect(app.api.listCalls('addBookmark')).toHaveLength(1));
    expect(screen.getByRole('radio', { name: 'Going' })).not.toBeChecked();
    expect(app.adapters.haptics.playFailure).toHaveBeenCalledTimes(1);
  });
});

describe('accounts on one device', () => {
  test('a second account sees and sends nothing of the first', async () => {
    const app = await launchSyncedApp(MEETING_URL);
    await app.setOnline(false);
    await pressButton('Bookmark');
    const profile = buildProfile({ id: createId(), displayName: 'Eli Ruiz' });
    Object.assign(app.api.data, { profile, occurrences: [] });
    const credentials = JSON.stringify({ userId: profile.id, token: 'second-token' });
    await app.adapters.secureStorage.setItem(CREDENTIALS_KEY, credentials);

    await app.launchApp('/bookmarks');
    expect(await screen.findByText('This didn’t load')).toBeVisible();
    await app.setOnline(true);

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
    expect(app.api.listCalls('addBookmark')).toEqual([]);
    expect(await app.adapters.notifications.listReminders()).toEqual([]);
  });

  test.each([
    ['sign-out', () => pressButton('Sign out')],
    [
      'expiry',
      (app) => {
        app.api.setHandler('getProfile', () => createErrorResponse(401, 'UNAUTHENTICATED'));
        return app.launchApp();
      },
    ],
  ])('%s removes the cache, reminders and exported events', async (_, endAuthSession) => {
    const app = await launchSyncedApp(`/occurrences/${breakfast.id}`);
    await pressButton('Add to calendar');
    await screen.findByText('In your calendar');
    await app.launchApp('/profile');

    await endAuthSession(app);

    await waitFor(async () => expect(await readDeviceText(app.adapters)).not.toContain('Pancake'));
  });

  test('a removal from the chapter also clears a calendar page that is not open', async () => {
    const app = await launchSyncedApp(`/calendars/${CALENDAR_ID}`);
    await waitForStoredText(app, '410 Alder St');
    app.api.data.profile.memberCalendarIds = [];
    app.api.data.occurrences = [];

    await app.launchApp();

    await waitFor(async () =>
      expect(await readDeviceText(app.adapters)).not.toMatch(/Pancake|Alder/),
    );
  });
});
