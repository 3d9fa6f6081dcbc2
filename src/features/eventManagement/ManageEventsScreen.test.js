import { screen } from '@testing-library/react-native';
import {
  buildAdvisorProfile,
  buildOccurrence,
  buildPage,
  CALENDAR_ID,
} from '../../../dev/testing/builders';
import { createTestApp, fillField, pressButton, pressControl } from '../../../dev/testing/testApp';

const OCCURRENCES_BY_PERIOD = {
  upcoming: [buildOccurrence({ goingCount: 14 })],
  past: [buildOccurrence({ title: 'Trail Cleanup', startDate: '2027-02-20' })],
};

async function launchManageEvents() {
  const app = createTestApp({ profile: buildAdvisorProfile() });
  app.api.setHandler('listManagedOccurrences', ({ params }) =>
    buildPage(OCCURRENCES_BY_PERIOD[params.period]),
  );
  await app.launchApp(`/calendars/${CALENDAR_ID}/manage/events`);
  return app;
}

async function createDraft(title) {
  await pressButton('New event');
  await fillField('Title', title);
  await pressButton('Close');
  await pressControl('radio', 'Drafts · 1');
}

test('an event shows how many are going', async () => {
  await launchManageEvents();

  expect(await screen.findByRole('button', { name: /^Pancake Breakfast.*14 going/ })).toBeVisible();
});

test('a past event offers the actions of the editor', async () => {
  await launchManageEvents();

  await pressControl('radio', 'Past');
  await pressButton('Manage Trail Cleanup, February 20');

  expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeVisible();
});

test('a draft reopens with what was typed', async () => {
  await launchManageEvents();
  await createDraft('Car Wash');

  await pressButton(/^Car Wash, New event/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Car Wash');
});

test('a draft is discarded after confirming', async () => {
  await launchManageEvents();
  await createDraft('Car Wash');

  await pressButton('Discard Car Wash');
  await pressButton('Discard draft');

  expect(await screen.findByText('No drafts')).toBeVisible();
});

test('offline, New event is disabled and says why', async () => {
  const { setOnline } = await launchManageEvents();
  await screen.findByText('Pancake Breakfast');

  await setOnline(false);

  expect(screen.getByText(/^You’re offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
});
