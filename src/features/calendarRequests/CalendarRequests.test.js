import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildPage, CALENDAR_ID } from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';
import { UNKNOWN_PLACE_MESSAGE } from '../places/messages';

const FORM_PATH = '/calendar-requests/new';

async function fillRequestForm() {
  await pressControl('radio', 'Rainbow');
  await fillField('Group name', 'Bluff City Assembly');
  await fillField('Address', '215 Locust St, Dubuque, IA');
  await pressControl('radio', 'Parent');
}

test('a guest is asked to sign in before requesting a calendar', async () => {
  await launchTestApp(FORM_PATH, { session: 'guest' });

  expect(await screen.findByText('Sign in to add your group')).toBeVisible();
});

test('a sent request leads to its status', async () => {
  const { api } = await launchTestApp(FORM_PATH);
  await fillRequestForm();

  await pressButton('Send request');
  await screen.findByText('Your requests');

  expect(api.listCalls('createCalendarRequest')[0].body).toEqual({
    name: 'Bluff City Assembly',
    organization: 'rainbow',
    address: '215 Locust St, Dubuque, IA',
    contactRole: 'parent',
    note: '',
  });
});

test('the form scrolls to a choice that is missing', async () => {
  await launchTestApp(FORM_PATH);
  await pressControl('radio', 'Rainbow');
  await fillField('Group name', 'Bluff City Assembly');
  await fillField('Address', '215 Locust St, Dubuque, IA');
  fireEvent(screen.getByLabelText('Your role in the group'), 'layout', {
    nativeEvent: { layout: { y: 640 } },
  });

  await pressButton('Send request');
  await screen.findByText('Choose your role.');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 640 });
});

test('an unknown address is reported beside its field, and the form keeps its values', async () => {
  const { api } = await launchTestApp(FORM_PATH);
  api.setHandler('createCalendarRequest', () => createErrorResponse(400, 'UNKNOWN_PLACE'));
  await fillRequestForm();

  await pressButton('Send request');

  expect(await screen.findByText(UNKNOWN_PLACE_MESSAGE)).toBeVisible();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Bluff City Assembly');
});

test('a similar calendar is offered while the form is filled', async () => {
  const { api } = await launchTestApp(FORM_PATH);
  const items = [
    { id: CALENDAR_ID, name: 'Bluff City', organization: 'rainbow', city: 'Dubuque', state: 'IA' },
  ];
  api.setHandler('listSimilarCalendars', () => buildPage(items));

  await fillRequestForm();

  expect(await screen.findByRole('button', { name: 'Bluff City · Dubuque, IA' })).toBeVisible();
});

test('a declined request shows its reason until it is cleared', async () => {
  const { api, launchApp } = createTestApp();
  const items = [buildSample('CalendarRequest', { status: 'declined', reason: 'Already listed.' })];
  api.setHandler('listCalendarRequests', () => buildPage(items));
  api.setHandler('deleteCalendarRequest', () => void items.pop());
  await launchApp('/calendar-requests');
  expect(await screen.findByText('“Already listed.”')).toBeVisible();

  await pressButton(/^Clear/);

  expect(await screen.findByText('No requests')).toBeVisible();
});
