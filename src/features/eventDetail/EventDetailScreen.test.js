import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildMembership,
  buildOccurrence,
  buildPage,
  buildProfile,
  createId,
  USER_ID,
} from '../../../dev/testing/builders';
import {
  createTestApp,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const VENUE = {
  name: 'Masonic Center',
  address: '410 Alder St, Cedar Falls, IA',
  lat: 42.5,
  lng: -92.4,
};

const POSTER = {
  posterUrl: `/v1/posters/${createId()}`,
  posterDescription: '',
  posterAspectRatio: 0.75,
  posterThumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
};

/** A session on the test clock's date, where it is noon. */
function buildSession(title, startTime, endTime) {
  const { id, startDate, endDate, startsAt, endsAt } = buildOccurrence({
    startDate: '2027-03-01',
    startTime,
    endTime,
  });
  return { id, title, startDate, startTime, startsAt, endDate, endTime, endsAt, venue: VENUE };
}

function launchDetail(overrides, options) {
  const occurrence = buildOccurrence(overrides);
  return launchTestApp(`/occurrences/${occurrence.id}`, { occurrences: [occurrence], ...options });
}

test('going with 2 guests adds 3 to the count before the server answers', async () => {
  const { api } = await launchDetail({ goingCount: 28 });
  api.setHandler('saveRsvp', () => createErrorResponse(500, 'INTERNAL_ERROR'));

  await pressControl('radio', 'Going');
  await pressButton('Add a guest');
  await pressButton('Add a guest');

  expect(screen.getByText('31 going, including your 3')).toBeVisible();
});

test('an RSVP persists after a relaunch', async () => {
  const { api, launchApp } = await launchDetail();
  await pressControl('radio', 'Maybe');
  await waitFor(() => expect(api.data.occurrences[0].rsvps).toHaveLength(1));

  await launchApp('/');

  expect(await screen.findByRole('radio', { name: 'Maybe', checked: true })).toBeVisible();
});

test('a fourth guest cannot be added', async () => {
  await launchDetail({
    goingCount: 4,
    rsvps: [{ userId: USER_ID, answer: 'going', guestCount: 3 }],
  });

  expect(await screen.findByRole('button', { name: 'Add a guest' })).toBeDisabled();
});

test('a cancelled occurrence offers no RSVP', async () => {
  await launchDetail({ status: 'cancelled' });

  await screen.findByText('This event was cancelled');

  expect(screen.queryByRole('radio', { name: 'Going' })).not.toBeOnTheScreen();
});

test('an ended occurrence offers no bookmark, since Bookmarks would not list it', async () => {
  await launchDetail({ startDate: '2027-02-27' });

  await screen.findByText('This event has ended');

  expect(screen.queryByRole('button', { name: 'Bookmark' })).not.toBeOnTheScreen();
});

test('pressing the venue opens its address in the maps app', async () => {
  const { adapters } = await launchDetail({ venue: VENUE });

  await pressControl('link', /^Masonic Center/);

  expect(adapters.maps.openAddress).toHaveBeenCalledWith('410 Alder St, Cedar Falls, IA');
});

test('a link in the description opens without its trailing punctuation', async () => {
  const { adapters } = await launchDetail({ description: 'Sign up at example.org/shifts.' });

  await pressControl('link', 'example.org/shifts');

  expect(adapters.links.openUrl).toHaveBeenCalledWith('https://example.org/shifts');
});

test('the detail shows the source and the time of the last update', async () => {
  await launchDetail({ source: 'app', updatedAt: '2027-02-27T22:12:00.000Z' });

  expect(await screen.findByText('Added in the app · Updated Feb 27, 4:12 PM')).toBeVisible();
});

test('the poster opens in the viewer', async () => {
  await launchDetail(POSTER);

  await pressButton(/^View poster/);

  expect(await screen.findByRole('img', { name: 'Poster for Pancake Breakfast' })).toBeVisible();
});

test('a zoomed poster pans no further than its own edges', async () => {
  const getTransform = () => getAnimatedStyle(screen.getByTestId('zoomedPoster')).transform;
  await launchDetail({ ...POSTER, posterAspectRatio: 2 }, { window: { width: 400 } });
  await pressButton('View poster');
  await pressButton('Zoom in');
  await waitFor(() => expect(getTransform()).toContainEqual({ scale: 1.6 }));

  const drag = [{}, {}, { translationX: 900, translationY: 900 }];
  await act(async () => fireGestureHandler(getByGestureTestId('posterPan'), drag));
  await waitFor(() => expect(getTransform()).toContainEqual({ translateX: 120 }));

  expect(getTransform()).toContainEqual({ translateY: 0 });
});

test('the viewer says when the event has no poster', async () => {
  const occurrence = buildOccurrence();

  await launchTestApp(`/occurrences/${occurrence.id}/poster`, { occurrences: [occurrence] });

  expect(await screen.findByText('This event has no poster')).toBeVisible();
});

test('the poster is named by its description', async () => {
  await launchDetail({ ...POSTER, posterDescription: 'A stack of pancakes' });

  await pressButton('View poster, A stack of pancakes');

  expect(await screen.findByRole('img', { name: 'A stack of pancakes' })).toBeVisible();
});

test('a posterUrl on another origin is not requested', async () => {
  await launchDetail({ ...POSTER, posterUrl: 'https://example.net/poster.jpg' });

  await screen.findByRole('button', { name: 'View poster' });

  const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source?.uri);
  expect(uris.filter(Boolean)).toEqual([]);
});

test('"Now" moves to the next session while the agenda is open', async () => {
  await launchDetail({
    agendaSessions: [
      buildSession('Lunch', '11:30', '13:00'),
      buildSession('Volleyball', '13:00', '15:00'),
    ],
  });
  await screen.findByRole('link', { name: /Lunch.*Now$/ });

  jest.setSystemTime(new Date('2027-03-01T13:00'));

  expect(await screen.findByRole('link', { name: /Volleyball.*Now$/ })).toBeVisible();
  expect(screen.getByRole('link', { name: /Lunch.*Ended$/ })).toBeVisible();
});

test('pressing a session opens its venue in the maps app', async () => {
  const { adapters } = await launchDetail({
    agendaSessions: [buildSession('Banquet', '18:00', '21:00')],
  });

  await pressControl('link', /Banquet/);

  expect(adapters.maps.openAddress).toHaveBeenCalledWith('410 Alder St, Cedar Falls, IA');
});

test('the card of a moved occurrence is marked, and its detail shows the earlier time', async () => {
  const occurrence = buildOccurrence({
    isBookmarked: true,
    rescheduledFrom: '2027-03-06T16:00:00.000Z',
    rescheduledFromDate: '2027-03-06',
    rescheduledFromTime: '10:00',
  });
  await launchTestApp('/bookmarks', { occurrences: [occurrence] });

  await pressButton(/^Pancake Breakfast.*Moved/);

  expect(await screen.findByText('It was Saturday, March 6 at 10:00 AM.')).toBeVisible();
});

test('a member can open the list of who is going', async () => {
  const occurrence = buildOccurrence({ goingCount: 1 });
  const profile = buildProfile({ memberships: [buildMembership()] });
  const { api, launchApp } = createTestApp({ profile, occurrences: [occurrence] });
  const rsvp = { userId: createId(), displayName: 'Jonah Okafor', answer: 'going', guestCount: 0 };
  api.setHandler('listRsvps', () => buildPage([rsvp]));
  await launchApp(`/occurrences/${occurrence.id}`);

  await pressButton('Who’s going, Jonah');

  expect(await screen.findByText('Jonah Okafor')).toBeVisible();
});

test('an unknown occurrence says that it is not available', async () => {
  await launchTestApp(`/occurrences/${createId()}`);

  expect(await screen.findByText('This isn’t available')).toBeVisible();
});

test('an occurrence that was removed after it was listed leads to its calendar', async () => {
  const { api } = await launchTestApp('/', { occurrences: [buildOccurrence()] });
  api.setHandler('getOccurrence', () => createErrorResponse(404, 'NOT_FOUND'));
  await pressButton(/^Pancake Breakfast/);
  await screen.findByText('This date is no longer listed');

  await pressButton('See the calendar');

  expect(await screen.findByRole('heading', { name: 'Cedar Falls Chapter' })).toBeVisible();
});

test('a guest who follows a members-only link can sign in', async () => {
  await launchTestApp(`/occurrences/${createId()}`, { session: 'guest' });

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test.each([
  ['in landscape on a phone', { width: 844, height: 390 }],
  ['with 200% text', { fontScale: 2 }],
])('%s, the RSVP buttons scroll with the content', async (_, window) => {
  await launchDetail({}, { window });
  await screen.findByRole('radio', { name: 'Going' });

  const content = within(screen.UNSAFE_getByType(ScrollView));

  expect(content.getByRole('radio', { name: 'Going' })).toBeVisible();
});

test('the total above the list of who is going is that of the listed answers', async () => {
  const occurrence = buildOccurrence({ goingCount: 1 });
  const { api, launchApp } = createTestApp({ occurrences: [occurrence] });
  const rsvp = { userId: createId(), displayName: 'Jonah Okafor', answer: 'going', guestCount: 2 };
  api.setHandler('listRsvps', () => buildPage([rsvp]));

  await launchApp(`/occurrences/${occurrence.id}/rsvps`);
  await screen.findByText('Jonah Okafor');

  expect(screen.getByText('3 people in all')).toBeVisible();
});

test('a link whose id is cut short says so', async () => {
  const { api, launchApp } = createTestApp();
  api.setHandler('getOccurrence', () => createErrorResponse(400, 'VALIDATION_FAILED'));

  await launchApp(`/occurrences/${createId()}`);
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByText('The link may be mistyped or cut short.')).toBeVisible();
});
