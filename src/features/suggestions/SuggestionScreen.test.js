import { screen, waitFor } from '@testing-library/react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildEvent,
  buildMembership,
  buildOccurrence,
  buildProfile,
  CALENDAR_ID,
  createId,
} from '../../../dev/testing/builders';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/testApp';

const MEMBER_PROFILE = buildProfile({ memberships: [buildMembership()] });
const PREVIEW = { recipientCount: 19, isAlreadyRescheduled: false, droppedDates: [] };
const SUGGESTION = buildSample('Suggestion', {
  id: createId(),
  calendarId: CALENDAR_ID,
  eventTitle: 'Stated Meeting',
  authorName: 'Jonah Okafor',
  baseVersion: 4,
  changes: [{ field: 'description', from: 'Bring snacks', to: 'Bring drinks' }],
});

async function launchSuggestion({
  profile = buildAdvisorProfile(),
  occurrences,
  preview,
  ...overrides
} = {}) {
  const app = createTestApp({ profile, occurrences });
  app.api.setHandler('getSuggestion', () => ({ ...SUGGESTION, ...overrides }));
  app.api.setHandler('previewSuggestion', () => ({ ...PREVIEW, ...preview }));
  await app.launchApp(`/suggestions/${SUGGESTION.id}`);
  return app;
}

async function launchForm(profile) {
  const event = buildEvent();
  const app = createTestApp({ profile });
  app.api.setHandler('getEvent', () => event);
  await app.launchApp(`/suggestions/new?eventId=${event.id}`);
  return app;
}

async function pressApply() {
  await screen.findByText(/^Applying this/);
  await pressButton('Apply');
}

test('a reviewer sees both values and how many people will be notified', async () => {
  await launchSuggestion();

  expect(await screen.findByText('Applying this will notify 19 people.')).toBeVisible();
  expect(screen.getByText('Bring snacks')).toBeVisible();
  expect(screen.getByText('Bring drinks')).toBeVisible();
});

test('See event opens the event of the suggestion', async () => {
  const occurrence = buildOccurrence({ description: 'Committee reports.' });
  await launchSuggestion({ occurrences: [occurrence], firstOccurrenceId: occurrence.id });

  await pressButton('See event');

  expect(await screen.findByText('Committee reports.')).toBeVisible();
});

test('applying to a date that already moved sends the chosen timeChange', async () => {
  const { api } = await launchSuggestion({ preview: { isAlreadyRescheduled: true } });

  await pressApply();
  await pressButton(/^Correct announced time/);

  await screen.findByText('Suggestion applied');
  expect(api.listCalls('applySuggestion')[0].body).toEqual({
    baseVersion: 4,
    timeChange: 'correct',
  });
});

test('a suggestion that went stale while open replaces Apply with a re-diff', async () => {
  const { api } = await launchSuggestion();
  api.setHandler('applySuggestion', () => {
    api.setHandler('getSuggestion', () => ({ ...SUGGESTION, isStale: true }));
    return createErrorResponse(409, 'SUGGESTION_STALE');
  });

  await pressApply();

  expect(await screen.findByRole('button', { name: 'Compare again' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

test('closing the decline sheet keeps the typed reason', async () => {
  await launchSuggestion();
  await pressButton('Decline');
  await fillField('Reason', 'The hall is booked');

  await pressButton('Close');
  await pressButton('Decline');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('The hall is booked');
});

test('offline, the review actions are disabled and say why', async () => {
  const { setOnline } = await launchSuggestion();
  await screen.findByText(/^Applying this/);

  await setOnline(false);

  expect(screen.getByText(/^You’re offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('the author withdraws after confirming', async () => {
  const { api } = await launchSuggestion({ profile: MEMBER_PROFILE, authorId: MEMBER_PROFILE.id });

  await pressButton('Withdraw suggestion');
  await pressButton('Withdraw');

  await waitFor(() => expect(api.listCalls('withdrawSuggestion')).toHaveLength(1));
});

test('a refused suggestion says why and keeps the note', async () => {
  const { api } = await launchForm(MEMBER_PROFILE);
  api.setHandler('createSuggestion', () => createErrorResponse(400, 'SUGGESTION_HAS_NO_CHANGES'));
  await fillField('Note (optional)', 'The hall is being painted');

  await pressButton('Send suggestion');

  expect(await screen.findByText('Change at least one detail first.')).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('The hall is being painted');
});

test('a non-member gets no form', async () => {
  await launchForm(buildProfile());

  expect(await screen.findByText('Suggestions are for members')).toBeVisible();
});
