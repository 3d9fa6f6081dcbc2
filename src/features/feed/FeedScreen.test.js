import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Dimensions, RefreshControl } from 'react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { pressHardwareBack } from '../../../dev/testing/backButton';
import {
  buildOccurrence,
  buildPage,
  buildProfile,
  CALENDAR_ID,
} from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const occurrences = [
  buildOccurrence({
    title: 'Stated Meeting',
    type: 'meeting',
    startDate: '2027-03-01',
    startTime: '19:00',
    endTime: '20:30',
  }),
  buildOccurrence({ title: 'Pancake Breakfast', startDate: '2027-03-06' }),
  buildOccurrence({ title: 'Café Cleanup', type: 'service', startDate: '2027-03-20' }),
];

const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('with no follows, the empty message has a button to Calendars', async () => {
  await launchTestApp('/', { profile: buildProfile({ followedCalendarIds: [] }) });
  await screen.findByText('Follow a calendar to see events');

  await pressButton('Find calendars');

  expect(screen.getByRole('tab', { name: 'Calendars' })).toBeSelected();
});

test('the soonest event is up next', async () => {
  await launchTestApp('/', { occurrences });

  expect(
    await screen.findByRole('button', { name: /^Stated Meeting, Tonight · 7:00 PM.*Up next/ }),
  ).toBeVisible();
});

test('later events are grouped under their day', async () => {
  await launchTestApp('/', { occurrences });

  expect(
    await screen.findByRole('heading', { name: 'Saturday, March 6, In 5 days' }),
  ).toBeVisible();
});

test('the type filter hides other types', async () => {
  await launchTestApp('/', { occurrences });

  await pressControl('radio', 'Service');

  expect(screen.getByText('Café Cleanup')).toBeVisible();
  expect(screen.queryByText('Pancake Breakfast')).not.toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await launchTestApp('/', { occurrences });
  await pressButton('Search');

  await fillField('Search events', 'CAFE');

  expect(await screen.findByText('Café Cleanup')).toBeVisible();
  expect(screen.queryByText('Stated Meeting')).not.toBeOnTheScreen();
});

test('events past the prefetched months are paged in', async () => {
  await launchTestApp('/', {
    occurrences: [buildOccurrence({ title: 'Fall Formal', startDate: '2027-10-16' })],
  });

  expect(await screen.findByText('Fall Formal')).toBeVisible();
});

test('pull to refresh shows a new event', async () => {
  const { api } = await launchTestApp('/', { occurrences });
  await screen.findByText('Pancake Breakfast');
  api.data.occurrences.push(buildOccurrence({ title: 'Bowling Night' }));

  await pullToRefresh();

  expect(await screen.findByText('Bowling Night')).toBeVisible();
});

test('Retry loads the feed after a server error', async () => {
  const { api, launchApp } = createTestApp();
  api.setHandler('listOccurrences', () => createErrorResponse(500, 'INTERNAL_ERROR'));
  await launchApp();
  await screen.findByText('This didn’t load');
  api.setHandler('listOccurrences', () => buildPage(occurrences));

  await pressButton('Retry');

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('on a wide window, the pressed event opens beside the list', async () => {
  await launchTestApp('/', { occurrences, window: { width: 1180, height: 820 } });

  await pressButton(/^Pancake Breakfast/);

  expect(screen.getByRole('heading', { name: 'Pancake Breakfast' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
});

test('an event that has been under way for weeks does not replace the one that is up next', async () => {
  const popcornSale = buildOccurrence({
    title: 'Popcorn Sale',
    allDay: true,
    startDate: '2027-02-15',
    endDate: '2027-04-15',
  });

  await launchTestApp('/', { occurrences: [popcornSale, ...occurrences] });

  const card = await screen.findByRole('button', { name: /Up next|Happening now/ });
  expect(card).toHaveAccessibleName(/^Stated Meeting/);
});

test('a double tap on a card opens one detail', async () => {
  await launchTestApp('/', { occurrences });
  const card = await screen.findByRole('button', { name: /^Pancake Breakfast/ });
  await act(async () => void fireEvent.press(card));
  await act(async () => void fireEvent.press(card));

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
});

test('the back action closes the search', async () => {
  await launchTestApp('/', { occurrences });
  await pressButton('Search');

  await pressHardwareBack();

  expect(screen.queryByLabelText('Search events')).not.toBeOnTheScreen();
});

test('with no follows, pull to refresh shows a calendar that was joined meanwhile', async () => {
  const profile = buildProfile({ followedCalendarIds: [] });
  const { api } = await launchTestApp('/', { profile, occurrences });
  await screen.findByText('Follow a calendar to see events');
  api.data.profile.followedCalendarIds = [CALENDAR_ID];

  await pullToRefresh();

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('a detail pane that a rotation has hidden does not style the status bar', async () => {
  await launchTestApp('/', { occurrences, window: { width: 1133, height: 744 } });
  await screen.findByRole('heading', { name: 'Stated Meeting' });

  const window = { ...Dimensions.get('window'), width: 744, height: 1133 };
  await act(async () => Dimensions.set({ window }));

  expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style)).toEqual(['auto']);
});
