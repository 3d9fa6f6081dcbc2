import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildEvent,
  buildPage,
  CALENDAR_ID,
} from '../../../dev/testing/builders';
import {
  fillField,
  launchTestApp,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const NEW_EVENT_URL = `/calendars/${CALENDAR_ID}/events/new`;

const launchNewEvent = () => launchTestApp(NEW_EVENT_URL, { profile: buildAdvisorProfile() });

/** Presses Publish and returns the body of the createEvent request. */
async function publishEvent(api) {
  await pressButton('Publish');
  await screen.findByText('Event published');
  return api.listCalls('createEvent')[0].body;
}

test('the 2nd and 4th Tuesday is published as its rule', async () => {
  const { api } = await launchNewEvent();
  await fillField('Title', 'Stated Meeting');
  await pickDateTime(/Start date/, '2027-03-09');
  await pressButton('Does not repeat');
  await pressControl('radio', 'Monthly');
  await pressControl('checkbox', '4th');
  await pressButton('Done');

  expect(await publishEvent(api)).toMatchObject({
    startDate: '2027-03-09',
    startTime: '19:00',
    rrule: 'FREQ=MONTHLY;BYDAY=2TU,4TU',
  });
});

test('pressing the selected monthly pattern keeps its weeks', async () => {
  await launchNewEvent();
  await pressButton('Does not repeat');
  await pressControl('radio', 'Monthly');
  await pressControl('checkbox', '3rd');

  await pressControl('radio', 'By weekday');

  expect(screen.getByRole('checkbox', { name: '3rd' })).toBeChecked();
});

test('another frequency keeps the skipped months', async () => {
  await launchNewEvent();
  await pressButton('Does not repeat');
  await pressControl('radio', 'Weekly');
  await pressButton('Skip some months');
  await pressControl('checkbox', /^Jul/);

  await pressControl('radio', 'Monthly');

  expect(screen.getByRole('checkbox', { name: /^Jul/ })).toBeChecked();
});

test('an end date meant for the whole series is pointed out', async () => {
  await launchNewEvent();
  await pressButton('Does not repeat');
  await pressControl('radio', 'Weekly');
  await pressButton('Done');

  await pickDateTime(/End date/, '2027-03-31');

  expect(screen.getByText(/^Each time it repeats, this will last 30 days/)).toBeVisible();
});

test('an end before the start is reported before publishing', async () => {
  await launchNewEvent();

  await pickDateTime(/End time/, '00:00');

  expect(screen.getByText('The event can’t end before it starts.')).toBeVisible();
});

test('the form takes no change while it is being published', async () => {
  const { api } = await launchNewEvent();
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  api.setHandler('createEvent', () => response);
  await fillField('Title', 'Car Wash');
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Publish', busy: true });

  await pressControl('switch', /^Members only/);

  expect(screen.getByRole('switch', { name: /^Members only/ })).not.toBeChecked();
  sendResponse(buildEvent());
  await screen.findByText('Event published');
});

test('closing the editor says that the draft is not published', async () => {
  await launchNewEvent();
  await fillField('Title', 'Car Wash');

  await pressButton('Close');

  expect(screen.getByText('Kept as a draft, not published yet')).toBeOnTheScreen();
});

test('moving the start keeps the length', async () => {
  await launchNewEvent();

  await pickDateTime(/Start time/, '23:00');

  expect(screen.getByRole('button', { name: 'Wed, Mar 3, End date' })).toBeVisible();
  expect(screen.getByRole('button', { name: '12:30 AM, End time' })).toBeVisible();
});

test('a missing title is reported beside its field', async () => {
  await launchNewEvent();

  await pressButton('Publish');

  expect(screen.getByText('Give the event a title.')).toBeVisible();
});

test('a refused schedule keeps what was typed', async () => {
  const { api } = await launchNewEvent();
  api.setHandler('createEvent', () => createErrorResponse(400, 'END_BEFORE_START'));
  await fillField('Title', 'Car Wash');

  await pressButton('Publish');
  await screen.findByText('The event can’t end before it starts.');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Car Wash');
});

test('a draft and its undo history survive a relaunch', async () => {
  const { launchApp } = await launchNewEvent();
  await fillField('Title', 'Car Wash');
  await pressControl('switch', /^Members only/);
  await screen.findByText('Draft saved');

  await launchApp(NEW_EVENT_URL);
  await pressButton('Continue draft');
  await screen.findByDisplayValue('Car Wash');
  await pressButton('Undo');

  expect(screen.getByRole('switch', { name: /^Members only/ })).not.toBeChecked();
});

test('an earlier venue fills the name and the address', async () => {
  const venue = { name: 'Masonic Center', address: '410 Alder St' };
  const { api } = await launchNewEvent();
  api.setHandler('listVenues', () => buildPage([venue]));
  await fillField('Title', 'Car Wash');

  await pressButton('Add a venue');
  await fillField('Venue', 'maso');
  await pressButton('Masonic Center, 410 Alder St');
  await pressButton('Done');

  expect(await publishEvent(api)).toMatchObject({ venue });
});

test('a second session starts when the first ends', async () => {
  const { api } = await launchNewEvent();
  await fillField('Title', 'Conclave');

  for (const title of ['Check-in', 'Opening']) {
    await pressButton(/^Add a session/);
    await fillField('Session title', title);
    await pressButton('Done');
  }

  expect((await publishEvent(api)).agendaSessions).toMatchObject([
    { title: 'Check-in', startTime: '19:00', endTime: '20:00' },
    { title: 'Opening', startTime: '20:00', endTime: '21:00' },
  ]);
});

test('a draft that was already published is sent again as an update', async () => {
  const { api } = await launchNewEvent();
  api.setHandler('createEvent', () => createErrorResponse(409, 'ALREADY_PUBLISHED', buildEvent()));
  await fillField('Title', 'Car Wash');

  await publishEvent(api);

  expect(api.listCalls('updateEvent')[0].body).toMatchObject({ baseVersion: 1, title: 'Car Wash' });
});

test('Publish is disabled while offline', async () => {
  const { setOnline } = await launchNewEvent();
  await fillField('Title', 'Car Wash');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a user without editEvents gets no form', async () => {
  await launchTestApp(NEW_EVENT_URL);

  expect(await screen.findByText('Editing isn’t available')).toBeVisible();
});
