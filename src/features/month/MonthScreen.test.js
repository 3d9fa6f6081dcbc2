import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildOccurrence, buildPage } from '../../../dev/testing/builders';
import { launchTestApp, pressButton } from '../../../dev/testing/testApp';

test('pressing a day lists its events', async () => {
  await launchTestApp('/month', { occurrences: [buildOccurrence({ startDate: '2027-03-13' })] });

  await pressButton('13 March, Saturday, 1 event');

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('a multi-day event marks each of its days', async () => {
  const campout = buildOccurrence({ allDay: true, startDate: '2027-03-19', endDate: '2027-03-21' });

  await launchTestApp('/month', { occurrences: [campout] });

  expect(await screen.findAllByRole('button', { name: /March, \w+, 1 event/ })).toHaveLength(3);
});

test('a month before the cached range is fetched', async () => {
  await launchTestApp('/month', { occurrences: [buildOccurrence({ startDate: '2027-02-06' })] });

  await pressButton('Previous month');

  expect(
    await screen.findByRole('button', { name: '6 February, Saturday, 1 event' }),
  ).toBeVisible();
});

test('swiping left shows the next month', async () => {
  await launchTestApp('/month');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('monthSwipe'), [{ translationX: -120 }]),
  );

  expect(await screen.findByRole('heading', { name: 'April 2027' })).toBeVisible();
});

test('Today returns to the current date', async () => {
  await launchTestApp('/month');
  await pressButton('Next month');

  await pressButton('Today');

  expect(screen.getByRole('button', { name: /^1 March.*today, selected/ })).toBeVisible();
});

test('until a day is picked, the selection follows the current date', async () => {
  await launchTestApp('/month');
  await screen.findByRole('button', { name: /^1 March.*selected/ });

  jest.setSystemTime(new Date('2027-03-02T08:00'));

  expect(await screen.findByRole('button', { name: /^2 March.*today/ })).toHaveAccessibleName(
    /selected$/,
  );
});

test('a date of the next month has its event count', async () => {
  await launchTestApp('/month', { occurrences: [buildOccurrence({ startDate: '2027-04-03' })] });
  await screen.findByText('Nothing planned');

  expect(screen.getByRole('button', { name: '3 April, Saturday, 1 event' })).toBeVisible();
});

test('a date of a month that did not load has no event count', async () => {
  const { setOnline } = await launchTestApp('/month');
  await screen.findByText('Nothing planned');
  await setOnline(false);

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: '6 February, Saturday' })).toBeVisible();
});

test('Retry loads a month after a server error', async () => {
  const { api } = await launchTestApp('/month');
  await screen.findByText('Nothing planned');
  api.setHandler('listOccurrences', () => createErrorResponse(500, 'INTERNAL_ERROR'));
  await pressButton('Previous month');
  await screen.findByText('This month didn’t load');
  api.setHandler('listOccurrences', () =>
    buildPage([buildOccurrence({ startDate: '2027-02-01' })]),
  );

  await pressButton('Retry');

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('an overnight event shows only its end on the second date', async () => {
  const lockIn = buildOccurrence({ startTime: '19:00', endDate: '2027-03-14', endTime: '07:00' });
  await launchTestApp('/month', { occurrences: [lockIn] });

  await pressButton('14 March, Sunday, 1 event');

  expect(await screen.findByRole('button', { name: /^Pancake/ })).toHaveTextContent(
    /Until 7:00 AM/,
  );
});

test('an empty day leads to the next day with an event', async () => {
  await launchTestApp('/month', { occurrences: [buildOccurrence({ startDate: '2027-03-13' })] });

  await pressButton('Nothing planned, Next event: Sat, Mar 13');

  expect(await screen.findByText('Pancake Breakfast')).toBeVisible();
});

test('on a tablet in portrait, a cell names its first events and counts the rest', async () => {
  const occurrences = ['Breakfast', 'Cleanup', 'Practice', 'Dance'].map((title) =>
    buildOccurrence({ title }),
  );

  await launchTestApp('/month', { occurrences, window: { width: 820, height: 1180 } });

  const cell = await screen.findByRole('button', { name: '13 March, Saturday, 4 events' });
  expect(cell).toHaveTextContent('13BreakfastCleanup+2 more');
});
