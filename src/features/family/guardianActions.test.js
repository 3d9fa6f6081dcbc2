import { screen, waitFor } from '@testing-library/react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import {
  buildAdvisorProfile,
  buildCalendar,
  buildOccurrence,
  buildPage,
  buildProfile,
  CALENDAR_ID,
  createId,
  USER_ID,
} from '../../../dev/testing/builders';
import { buildDependent } from '../../../dev/testing/familyBuilders';
import {
  createTestApp,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const CALENDAR_PATH = `/calendars/${CALENDAR_ID}`;
const ELI = buildDependent({ status: 'active' });
const NORA = buildDependent({ displayName: 'Nora Brandt' });

function launchGuardianApp(url, { dependents = [ELI, NORA], ...options } = {}) {
  return launchTestApp(url, { profile: buildProfile({ isAdult: true, dependents }), ...options });
}

function launchEvent({ visibility = 'public', ...options } = {}) {
  const occurrence = buildOccurrence({ visibility });
  return launchGuardianApp(`/occurrences/${occurrence.id}`, {
    occurrences: [occurrence],
    ...options,
  });
}

const listUserIds = (calls) => calls.map(({ params }) => params.userId);

test('answers given offline for two dependents are sent on reconnection', async () => {
  const { api, setOnline } = await launchEvent();
  await pressButton('RSVP for your family');
  await setOnline(false);

  await pressControl('radio', 'Going, Eli Brandt');
  await pressControl('radio', 'Maybe, Nora Brandt');
  expect(screen.getByText(/Sends when you’re online/)).toBeVisible();
  await setOnline(true);

  await waitFor(() => expect(listUserIds(api.listCalls('saveRsvp'))).toEqual([ELI.id, NORA.id]));
});

test.each([
  ['event', { visibility: 'members' }],
  ['calendar', { calendars: [buildCalendar({ visibility: 'members' })] }],
])('a members-only %s takes no answer for a dependent who is not a member', async (_, options) => {
  await launchEvent(options);

  await pressButton('RSVP for your family');

  expect(screen.getByRole('radio', { name: 'Going, Eli Brandt' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Going, Nora Brandt' })).toBeNull();
});

test('someone without dependents answers directly', async () => {
  await launchEvent({ dependents: [] });

  expect(await screen.findByRole('radio', { name: 'Going' })).toBeVisible();
  expect(screen.queryByText(/family/)).toBeNull();
});

test('the guardian of a member can see who is going', async () => {
  await launchEvent();

  expect(await screen.findByRole('button', { name: /^Who’s going/ })).toBeVisible();
});

test('a blocked guardian cannot see who is going', async () => {
  const profile = buildProfile({ isAdult: true, dependents: [ELI], memberCalendarIds: [] });
  await launchEvent({ profile });

  await screen.findByRole('button', { name: 'RSVP for your family' });

  expect(screen.queryByRole('button', { name: /^Who’s going/ })).toBeNull();
});

test('an advisor blocks the guardian of a member', async () => {
  const guardian = { userId: createId(), displayName: 'Pat Doyle', email: null, phone: null };
  const member = buildSample('Member', { displayName: 'Sam Doyle', guardians: [guardian] });
  const { api, launchApp } = createTestApp({ profile: buildAdvisorProfile() });
  api.setHandler('listMembers', () => buildPage([member]));
  await launchApp(`${CALENDAR_PATH}/manage/members`);
  await pressButton(/^Sam Doyle/);

  await pressButton('Block Pat Doyle');
  await pressButton('Block guardian');

  expect(listUserIds(api.listCalls('blockGuardian'))).toEqual([guardian.userId]);
});

test('a feed card names the family members who are going', async () => {
  const rsvps = [
    { userId: NORA.id, answer: 'maybe', guestCount: 0 },
    { userId: ELI.id, answer: 'going', guestCount: 0 },
    { userId: USER_ID, answer: 'going', guestCount: 1 },
  ];
  const carWash = buildOccurrence({ title: 'Car Wash', startDate: '2027-03-20', rsvps });

  await launchGuardianApp('/', { occurrences: [buildOccurrence(), carWash] });

  const name = /^Car Wash.*Going: you and Eli \+1, Maybe: Nora$/;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('a guardian asks to join for the chosen family member only', async () => {
  const { api } = await launchGuardianApp(CALENDAR_PATH, { dependents: [NORA] });
  await pressButton(/^Request to join/);

  await pressControl('checkbox', 'Nora');
  await pressButton('Send');

  expect(listUserIds(api.listCalls('joinCalendar'))).toEqual([NORA.id]);
});

test('a request without a chosen family member is not sent', async () => {
  const { api } = await launchGuardianApp(CALENDAR_PATH, { dependents: [NORA] });
  await pressButton(/^Request to join/);

  await pressButton('Send');

  expect(await screen.findByText('Choose who is joining.')).toBeVisible();
  expect(api.listCalls('joinCalendar')).toEqual([]);
});

test.each([
  ['declined', ['Clear']],
  ['requested', ['Withdraw request', 'Withdraw']],
  ['active', ['Remove Eli from chapter', 'Remove']],
])('a guardian ends the %s membership of a dependent', async (status, labels) => {
  const dependent = buildDependent({ status });
  const { api } = await launchGuardianApp(CALENDAR_PATH, { dependents: [dependent] });

  for (const label of labels) await pressButton(label);

  expect(api.listCalls('leaveCalendar')[0].params).toMatchObject({
    userId: dependent.id,
    expectedStatus: status,
  });
});
