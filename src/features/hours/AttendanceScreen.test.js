import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildMembership,
  buildOccurrence,
  buildProfile,
  createId,
} from '../../../dev/testing/builders';
import { buildHourEntry } from '../../../dev/testing/hourBuilders';
import { createTestApp, fillField, pressButton, pressControl } from '../../../dev/testing/testApp';

const SAM_ID = createId();

async function launchOccurrenceRoute(
  subpath,
  { entry = null, permissions = ['recordHours'], startDate = '2027-02-27' } = {},
) {
  const occurrence = buildOccurrence({ title: 'Trail Cleanup', type: 'service', startDate });
  const profile = buildProfile({ memberships: [buildMembership({ permissions })] });
  const app = createTestApp({ profile, occurrences: [occurrence] });
  app.api.setHandler('getAttendance', () => ({
    defaultHours: 3,
    roster: [
      { userId: SAM_ID, displayName: 'Sam Ruiz', answer: 'going', entry },
      { userId: createId(), displayName: 'André Bell', answer: null, entry: null },
    ],
  }));
  app.api.setHandler('recordAttendance', ({ body }) => buildHourEntry({ userId: SAM_ID, ...body }));
  await app.launchApp(`/occurrences/${occurrence.id}${subpath}`);
  return app;
}

async function launchRoster(options) {
  const app = await launchOccurrenceRoute('/attendance', options);
  await screen.findByText('Said they’re going · 1');
  return app;
}

test('a service lead opens the roster from an event that has started', async () => {
  await launchOccurrenceRoute('');

  await pressButton('Take attendance');

  expect(await screen.findByText('0 of 2 present')).toBeVisible();
});

test.each([
  ['without recordHours', { permissions: [] }],
  ['before the event starts', { startDate: '2027-03-06' }],
])('an event offers no attendance %s', async (_, options) => {
  await launchOccurrenceRoute('', options);

  await screen.findByRole('heading', { name: 'Trail Cleanup' });

  expect(screen.queryByRole('button', { name: 'Take attendance' })).toBeNull();
});

test('one tap marks a member present with the prefilled hours', async () => {
  await launchRoster();

  await pressControl('checkbox', /^Sam Ruiz/);

  expect(await screen.findByRole('button', { name: '3 hours for Sam Ruiz' })).toBeVisible();
  expect(screen.getByText('1 of 2 present')).toBeVisible();
});

test('adjusted hours apply to the next member marked', async () => {
  await launchRoster();

  await pressButton('15 minutes less each');
  await pressControl('checkbox', /^Sam Ruiz/);

  expect(await screen.findByRole('button', { name: '2.75 hours for Sam Ruiz' })).toBeVisible();
});

test('a mark that fails is undone and names the member', async () => {
  const { api } = await launchRoster();
  api.setHandler('recordAttendance', () => createErrorResponse(409, 'OCCURRENCE_CANCELLED'));

  await pressControl('checkbox', /^Sam Ruiz/);

  expect(
    await screen.findByText('Sam Ruiz wasn’t updated. This event was cancelled.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('0 of 2 present')).toBeVisible();
});

test('unmarking a member with corrected hours asks first', async () => {
  await launchRoster({ entry: buildHourEntry({ userId: SAM_ID, hours: 5, version: 2 }) });

  await pressControl('checkbox', /^Sam Ruiz/);
  expect(await screen.findByText(/^Sam Ruiz will lose 5 hours/)).toBeVisible();
  await pressButton('Remove');

  expect(await screen.findByText('0 of 2 present')).toBeVisible();
});

test('unmarking a member whom another recorder marked asks first', async () => {
  await launchRoster({ entry: buildHourEntry({ userId: SAM_ID }) });

  await pressControl('checkbox', /^Sam Ruiz/);

  expect(screen.getByText(/^Sam Ruiz will lose 3 hours/)).toBeVisible();
});

test('a second tap undoes a mark without asking', async () => {
  await launchRoster();
  await pressControl('checkbox', /^Sam Ruiz/);
  await screen.findByText('Recorded by Lee Lead');

  await pressControl('checkbox', /^Sam Ruiz/);

  expect(await screen.findByText('0 of 2 present')).toBeVisible();
});

test('an attendee can be given no hours', async () => {
  const { api } = await launchRoster({ entry: buildHourEntry({ userId: SAM_ID }) });
  await pressButton('3 hours for Sam Ruiz');

  await fillField('Hours', '0');
  await pressButton('Save');

  await screen.findByText('Hours saved');
  expect(api.listCalls('updateHourEntry')[0].body.hours).toBe(0);
});

test('the search ignores accents', async () => {
  await launchRoster();

  await fillField('Search the roster', 'andre');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^André Bell/);
});

test('offline, the roster is disabled and says why', async () => {
  const app = await launchRoster();

  await app.setOnline(false);

  expect(screen.getByText('Offline. Connect to take attendance.')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /^Sam Ruiz/ })).toBeDisabled();
});
