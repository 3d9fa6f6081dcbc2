import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildAdvisorProfile, buildEvent, CALENDAR_ID } from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const launchNewEvent = () =>
  launchTestApp(`/calendars/${CALENDAR_ID}/events/new`, { profile: buildAdvisorProfile() });

test('the 2nd and 4th Tuesday is published as its rule', async () => {
  const { api } = await launchNewEvent();
  await fillField('Title', 'Stated Meeting');
  await pickDateTime(/Start date/, '2027-03-09');
  await pressButton('Does not repeat');
  await pressControl('radio', 'Monthly');
  await pressControl('checkbox', '4th');
  await pressButton('Done');

  await pressButton('Publish');
  await screen.findByText('Event published');

  expect(api.listCalls('createEvent')[0].body).toMatchObject({
    startDate: '2027-03-09',
    startTime: '19:00',
    rrule: 'FREQ=MONTHLY;BYDAY=2TU,4TU',
  });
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

test('an edit is sent with the version that it started from', async () => {
  const event = buildEvent({ version: 4 });
  const { api, launchApp } = createTestApp({ profile: buildAdvisorProfile() });
  api.setHandler('getEvent', () => event);
  await launchApp(`/events/${event.id}/edit`);
  await fillField('Title', 'Waffle Breakfast');

  await pressButton('Publish');
  await screen.findByText('Event published');

  expect(api.listCalls('updateEvent')[0].body).toMatchObject({
    baseVersion: 4,
    title: 'Waffle Breakfast',
  });
});
