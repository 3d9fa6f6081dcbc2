import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildOccurrence, buildPage, CALENDAR_ID, createId } from '../../../dev/testing/builders';
import {
  createTestApp,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const occurrences = [buildOccurrence(), buildOccurrence({ title: 'Car Wash' })];
const EVENT_URL = `/occurrences/${occurrences[0].id}`;
const FEED_URL = 'https://api.example.org/v1/subscriptions/token/events.ics';
const SUBSCRIBE_LABEL = Platform.select({ ios: 'Subscribe', android: 'Share link' });
const SUBSCRIPTION = { id: createId(), calendarId: CALENDAR_ID };

async function launchCalendarApp(url, { subscriptions = [], permissionAnswer = 'granted' } = {}) {
  const app = createTestApp({ occurrences });
  const { permission } = app.adapters.phoneCalendar;
  Object.assign(permission, { status: 'undetermined', answer: permissionAnswer });
  app.api.setHandler('listSubscriptions', () => buildPage(subscriptions));
  app.api.setHandler('createSubscription', () => ({ ...SUBSCRIPTION, url: FEED_URL }));
  await app.launchApp(url);
  await screen.findByRole('button', { name: /^(Add to calendar|All my calendars)/ });
  return app;
}

async function expectEntryTitles({ adapters }, titles) {
  await waitFor(async () =>
    expect((await adapters.phoneCalendar.listEntries()).map(({ title }) => title)).toEqual(titles),
  );
}

async function toggleExport() {
  const name = /^Add all my calendars/;
  await screen.findByRole('switch', { name, disabled: false });
  await pressControl('switch', name);
}

test('one event is added and removed with no network', async () => {
  const app = await launchCalendarApp(EVENT_URL);
  await app.setOnline(false);

  await pressButton('Add to calendar');
  await expectEntryTitles(app, ['Pancake Breakfast']);

  await screen.findByRole('button', { name: 'In your calendar', busy: false });
  await pressButton('In your calendar');
  await pressButton('Remove');
  await expectEntryTitles(app, []);
});

test('exporting all neither duplicates an added event nor removes it when turned off', async () => {
  const app = await launchCalendarApp(EVENT_URL);
  await pressButton('Add to calendar');
  await screen.findByText('In your calendar');
  await app.launchApp('/phone-calendar');

  await toggleExport();
  await expectEntryTitles(app, ['Pancake Breakfast', 'Car Wash']);

  await toggleExport();
  await pressButton('Remove events');
  await expectEntryTitles(app, ['Pancake Breakfast']);
});

test('when calendar access is denied, a subscription to the calendar is offered', async () => {
  const { api, adapters } = await launchCalendarApp(EVENT_URL, { permissionAnswer: 'blocked' });

  await pressButton('Add to calendar');
  await pressButton(SUBSCRIBE_LABEL);

  await waitFor(() => expect(adapters.phoneCalendar.subscriptionUrls).toEqual([FEED_URL]));
  expect(api.listCalls('createSubscription')[0].body).toEqual({ calendarId: CALENDAR_ID });
});

test('export can be turned off after calendar access is revoked', async () => {
  const app = await launchCalendarApp('/phone-calendar');
  await toggleExport();
  await expectEntryTitles(app, ['Pancake Breakfast', 'Car Wash']);
  app.adapters.phoneCalendar.permission.status = 'blocked';

  await toggleExport();
  await pressButton('Remove events');

  await screen.findByText('Calendar access is off');
  expect(await screen.findByRole('switch', { disabled: false })).not.toBeChecked();
});

test('the link for all calendars can be copied', async () => {
  const { api, adapters } = await launchCalendarApp('/phone-calendar');

  await pressButton('All my calendars');
  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeVisible();
  expect(adapters.sharing.copyText).toHaveBeenCalledWith(FEED_URL);
  expect(api.listCalls('createSubscription')[0].body).toEqual({ calendarId: null });
});

test('exporting asks first when a subscription covers the same events', async () => {
  const app = await launchCalendarApp('/phone-calendar', { subscriptions: [SUBSCRIPTION] });

  await toggleExport();

  expect(await screen.findByText('Events may show twice')).toBeVisible();
  await expectEntryTitles(app, []);
});

test('the subscription sheet warns while the same events are exported', async () => {
  await launchCalendarApp('/phone-calendar');
  await toggleExport();

  await pressButton('Cedar Falls Chapter');

  expect(await screen.findByText('Events may show twice')).toBeVisible();
});

test('a link can be revoked', async () => {
  const { api } = await launchCalendarApp('/phone-calendar', { subscriptions: [SUBSCRIPTION] });

  await pressButton('Cedar Falls Chapter, Link on');
  await pressButton('Turn off this link');
  await pressButton('Turn off');

  expect(await screen.findByText('Link turned off')).toBeOnTheScreen();
  expect(api.listCalls('revokeSubscription')[0].params).toEqual({
    subscriptionId: SUBSCRIPTION.id,
  });
});

test('offline, subscribing is disabled and says why', async () => {
  const app = await launchCalendarApp('/phone-calendar');
  await app.setOnline(false);

  await pressButton('All my calendars');

  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();
  expect(screen.getByText('Offline. Links need a connection.')).toBeVisible();
});

test('a guest is asked to sign in', async () => {
  await launchTestApp('/phone-calendar', { session: 'guest' });

  expect(await screen.findByText('Sign in to use your own calendar')).toBeVisible();
});
