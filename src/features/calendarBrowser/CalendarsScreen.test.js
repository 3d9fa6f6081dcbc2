import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildCalendar,
  buildOccurrence,
  buildPage,
  buildProfile,
  CALENDAR_ID,
  createId,
} from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const calendars = [
  buildCalendar({
    id: createId(),
    name: 'Saguaro Assembly',
    organization: 'rainbow',
    city: 'Tucson',
    state: 'AZ',
    region: 'Arizona',
    geo: { lat: 32.2, lng: -110.9 },
  }),
  buildCalendar(),
];
const WATERLOO = {
  zipCode: '50701',
  city: 'Waterloo',
  state: 'IA',
  lat: 42.478,
  lng: -92.366,
  timeZone: 'America/Chicago',
};

const listRegionHeaders = () =>
  screen.getAllByText(/^\w+ · \d+$/).flatMap((header) => header.props.children);

test('with location allowed, the nearest region comes first', async () => {
  const { adapters, launchApp } = createTestApp({ session: 'guest', calendars });
  adapters.location.getPermissionStatus.mockResolvedValue('granted');

  await launchApp('/calendars');
  await screen.findByText('Cedar Falls, IA · 3.0 mi');

  expect(listRegionHeaders()).toEqual(['Iowa · 1', 'Arizona · 1']);
});

test('without a location, the list is A–Z under a banner', async () => {
  await launchTestApp('/calendars', { session: 'guest', calendars });

  await screen.findByText('See the nearest chapters first');
  await screen.findByText('Saguaro Assembly');

  expect(listRegionHeaders()).toEqual(['Arizona · 1', 'Iowa · 1']);
});

test('a blocked location permission links to Settings', async () => {
  const { adapters, launchApp } = createTestApp({ session: 'guest' });
  adapters.location.getPermissionStatus.mockResolvedValue('blocked');
  await launchApp('/calendars');

  await pressButton('Allow in Settings');

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

test('a ZIP code becomes the origin', async () => {
  const { api } = await launchTestApp('/calendars', { session: 'guest', calendars });
  api.setHandler('searchPlaces', () => buildPage([WATERLOO]));
  await pressButton('Enter ZIP code');

  await fillField('ZIP code', ' 50701-1234 ');
  await pressButton('Show nearest');

  expect(await screen.findByText('Near Waterloo, IA')).toBeVisible();
});

test('a ZIP code typed into the search can become the origin', async () => {
  const { api } = await launchTestApp('/calendars', { session: 'guest', calendars });
  api.setHandler('searchPlaces', () => buildPage([WATERLOO]));
  await fillField('Search calendars', '50701');

  await pressButton('Use this ZIP code');
  await pressButton('Show nearest');

  expect(await screen.findByText('Cedar Falls, IA · 5.3 mi')).toBeVisible();
});

test('Show nearest replaces an earlier choice of A–Z', async () => {
  const { api } = await launchTestApp('/calendars', { session: 'guest', calendars });
  api.setHandler('searchPlaces', () => buildPage([WATERLOO]));
  await pressControl('radio', 'A–Z');
  await pressButton('Change location');

  await fillField('ZIP code', '50701');
  await pressButton('Show nearest');
  await screen.findByText('Near Waterloo, IA');

  expect(screen.getByRole('radio', { name: 'Nearest' })).toBeChecked();
});

test('the organization filter hides other organizations', async () => {
  await launchTestApp('/calendars', { calendars });
  await pressButton(/^All groups/);

  await pressControl('radio', 'Rainbow for Girls');

  expect(listRegionHeaders()).toEqual(['Arizona · 1']);
});

test.each(['guest', 'signedIn'])('following a calendar fills the feed (%s)', async (session) => {
  const profile = buildProfile({ followedCalendarIds: [] });
  await launchTestApp('/calendars', { session, profile, occurrences: [buildOccurrence()] });

  await pressButton('Follow Cedar Falls Chapter');
  await pressControl('tab', 'Feed');

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('a guest’s follow survives a relaunch', async () => {
  const { launchApp } = await launchTestApp('/calendars', { session: 'guest' });
  await pressButton('Follow Cedar Falls Chapter');

  await launchApp('/calendars');

  expect(
    await screen.findByRole('button', { name: 'Following Cedar Falls Chapter' }),
  ).toBeVisible();
});

test('a failed unfollow is undone', async () => {
  const { api } = await launchTestApp('/calendars');
  api.setHandler('unfollowCalendar', () => createErrorResponse(500, 'INTERNAL_ERROR'));

  await pressButton('Following Cedar Falls Chapter');
  await screen.findByText('Something went wrong. Try again.');

  expect(
    await screen.findByRole('button', { name: 'Following Cedar Falls Chapter' }),
  ).toBeVisible();
});

test('a row opens the calendar page with its meeting schedule', async () => {
  await launchTestApp('/calendars');

  await pressButton(/^Cedar Falls Chapter/);

  expect(await screen.findByText('2nd and 4th Tuesdays, 7:00 PM')).toBeVisible();
});

test('the filter can list only the followed calendars', async () => {
  await launchTestApp('/calendars', { calendars });
  await screen.findByText('Saguaro Assembly');

  await pressButton(/^All groups/);
  await pressControl('radio', 'Groups you follow');

  expect(screen.getByText('Cedar Falls Chapter')).toBeVisible();
  expect(screen.queryByText('Saguaro Assembly')).toBeNull();
});

test('the filter for followed calendars says when there are none', async () => {
  await launchTestApp('/calendars', { session: 'guest' });
  await screen.findByText('Cedar Falls Chapter');

  await pressButton(/^All groups/);
  await pressControl('radio', 'Groups you follow');

  expect(screen.getByText('You aren’t following any yet')).toBeVisible();
});

test('a profile response from before a follow does not undo it', async () => {
  const profile = buildProfile({ followedCalendarIds: [] });
  const { api, launchApp } = createTestApp({ profile });
  let resolveFirstRequest;
  const firstResponse = new Promise((resolve) => (resolveFirstRequest = resolve));
  api.setHandler('getProfile', () => firstResponse);
  await launchApp('/calendars');
  await screen.findByText('Cedar Falls Chapter');
  api.setHandler('getProfile', () => api.data.profile);

  await pressButton('Follow Cedar Falls Chapter');
  await waitFor(() => expect(api.listCalls('followCalendar')).toHaveLength(1));
  resolveFirstRequest(profile);
  await pressControl('tab', 'Feed');

  expect(await screen.findByRole('heading', { name: /Maya$/ })).toHaveTextContent('Hello, Maya');
});

test('a search hides the location banner, which would push its results under the keyboard', async () => {
  await launchTestApp('/calendars', { session: 'guest', calendars });
  await screen.findByText('See the nearest chapters first');

  await fillField('Search calendars', 'cedar');

  expect(screen.queryByText('See the nearest chapters first')).not.toBeOnTheScreen();
});

test('a page of events that fails to load is reported', async () => {
  const { adapters, api, launchApp } = createTestApp({ session: 'guest' });
  api.setHandler('listOccurrences', ({ params }) =>
    params.cursor
      ? createErrorResponse(500, 'INTERNAL_ERROR')
      : { items: [buildOccurrence()], nextCursor: '1' },
  );
  await launchApp(`/calendars/${CALENDAR_ID}`);

  await pressButton('Show more events');

  await waitFor(() => expect(adapters.haptics.playFailure).toHaveBeenCalled());
});

test('on a wide window, the detail pane shows the first match until a row is pressed', async () => {
  await launchTestApp('/calendars', { calendars, window: { width: 1180, height: 820 } });
  await screen.findByRole('heading', { name: 'Saguaro Assembly' });

  await fillField('Search calendars', 'cedar');

  expect(await screen.findByRole('heading', { name: 'Cedar Falls Chapter' })).toBeVisible();
});
