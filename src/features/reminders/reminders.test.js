import { screen, waitFor } from '@testing-library/react-native';
import { buildOccurrence, buildProfile } from '../../../dev/testing/builders';
import { returnToForeground } from '../../../dev/testing/foreground';
import { createTestApp, fillField, pressButton, pressControl } from '../../../dev/testing/testApp';

const occurrence = buildOccurrence();

async function launchAtEvent(permission) {
  const profile = buildProfile({ defaultReminders: [60] });
  const app = createTestApp({ profile, occurrences: [occurrence] });
  Object.assign(app.adapters.notifications.permission, permission);
  await app.launchApp(`/occurrences/${occurrence.id}`);
  await screen.findByRole('button', { name: 'Remind me' });
  return app;
}

/** `times` are in Chicago's standard time. */
async function expectFireTimes({ adapters }, times) {
  await waitFor(async () => {
    const reminders = await adapters.notifications.listReminders();
    expect(reminders.map(({ fireAt }) => new Date(fireAt))).toEqual(
      times.map((time) => new Date(`${time}-06:00`)),
    );
  });
}

test('a preset and a custom offset are scheduled offline, and sent once online', async () => {
  const app = await launchAtEvent();
  await app.setOnline(false);

  await pressButton('Remind me');
  await pressControl('checkbox', '1 day');
  await pressButton('Custom');
  await fillField('Minutes before', '45');
  await pressButton('Save reminders');

  await expectFireTimes(app, ['2027-03-12T08:00', '2027-03-13T07:15']);
  await app.setOnline(true);
  await waitFor(() =>
    expect(app.api.listCalls('saveReminder')).toMatchObject([{ body: { offsets: [1440, 45] } }]),
  );
});

test('a fourth offset cannot be picked', async () => {
  await launchAtEvent();
  await pressButton('Remind me');

  for (const name of ['At start', '1 hour', '1 day']) await pressControl('checkbox', name);

  expect(screen.getByRole('checkbox', { name: '1 week' })).toBeDisabled();
});

test('a custom offset above a week is refused beside its field', async () => {
  await launchAtEvent();
  await pressButton('Remind me');
  await pressButton('Custom');

  await pressControl('radio', 'Days');
  await fillField('Days before', '8');
  await pressButton('Save reminders');

  expect(screen.getByText('Reminders can be up to 7 days before.')).toBeVisible();
});

test('an event’s reminders can be turned off and returned to the defaults', async () => {
  const app = await launchAtEvent();
  await pressButton('Bookmark');
  await pressButton('1 reminder: 1 hour');
  await pressControl('checkbox', '1 hour');
  await pressButton('Save reminders');
  await expectFireTimes(app, []);

  await pressButton('Remind me');
  await pressButton('Use my defaults');

  await expectFireTimes(app, ['2027-03-13T07:00']);
});

test('the button does not count a reminder whose time has passed', async () => {
  jest.setSystemTime(new Date('2027-03-13T07:30:00-06:00'));
  await launchAtEvent();

  await pressButton('Bookmark');

  await screen.findByRole('button', { name: 'Remove bookmark' });
  expect(screen.getByRole('button', { name: 'Remind me' })).toBeVisible();
});

test('closing the sheet with an unsaved choice asks first', async () => {
  await launchAtEvent();
  await pressButton('Remind me');
  await pressControl('checkbox', '1 day');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('permission is asked with the first RSVP, not at launch', async () => {
  const app = await launchAtEvent({ status: 'undetermined' });
  expect(app.adapters.notifications.permission.requestCount).toBe(0);

  await pressControl('radio', 'Going');

  await expectFireTimes(app, ['2027-03-13T07:00']);
});

test('after one refusal, the banner points to Settings and the app does not ask again', async () => {
  const { adapters } = await launchAtEvent({ status: 'undetermined', answer: 'undetermined' });
  await pressControl('radio', 'Going');

  await pressButton('Alerts off');
  await pressButton('Open Settings');

  expect(adapters.links.openSettings).toHaveBeenCalled();
  expect(adapters.notifications.permission.requestCount).toBe(1);
});

test('reminders are scheduled on the return from allowing them in Settings', async () => {
  const app = await launchAtEvent({ status: 'blocked' });
  await pressControl('radio', 'Going');
  app.adapters.notifications.permission.status = 'granted';

  await returnToForeground();

  await expectFireTimes(app, ['2027-03-13T07:00']);
});

test('a return to the foreground moves the reminder of a moved event', async () => {
  const app = await launchAtEvent();
  await pressControl('radio', 'Going');
  await expectFireTimes(app, ['2027-03-13T07:00']);
  app.api.data.occurrences[0].startsAt = '2027-03-13T15:00:00.000Z';

  await returnToForeground();

  await expectFireTimes(app, ['2027-03-13T08:00']);
});

test('a tap on a reminder launches the app into the event', async () => {
  const { adapters, launchApp } = createTestApp({ occurrences: [occurrence] });
  adapters.notifications.tapReminder(occurrence.id);

  await launchApp();

  expect(await screen.findByRole('heading', { name: 'Pancake Breakfast' })).toBeVisible();
});
