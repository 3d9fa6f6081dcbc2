import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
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

test('a guest who follows a members-only link can sign in', async () => {
  await launchTestApp(`/occurrences/${createId()}`, { session: 'guest' });

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
});
