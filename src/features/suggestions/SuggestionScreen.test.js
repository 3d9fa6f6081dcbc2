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
const OCCURRENCE = buildOccurrence();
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
  const app = createTestApp({ profile, occurrences: [OCCURRENCE] });
  app.api.setHandler('getEvent', () => buildEvent({ id: OCCURRENCE.eventId }));
  app.api.setHandler('createSuggestion', () => SUGGESTION);
  await app.launchApp(`/suggestions/new?eventId=${OCCURRENCE.eventId}`);
  return app;
}

async function launchFilledForm() {
  const app = await launchForm(MEMBER_PROFILE);
  await fillField('Title', 'Waffle Breakfast');
  await fillField('Note (optional)', 'The griddle broke');
  return app;
}

async function relaunchAtEvent(app) {
  await app.launchApp(`/occurrences/${OCCURRENCE.id}`);
  await screen.findByRole('button', { name: /^Suggest a change/ });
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

test('applying asks before it cancels dates that people answered', async () => {
  const droppedDates = [{ startDate: '2027-03-23', participantCount: 4 }];
  const { api } = await launchSuggestion({ preview: { droppedDates } });

  await pressApply();
  expect(api.listCalls('applySuggestion')).toEqual([]);
  await pressButton('Apply anyway');

  expect(await screen.findByText('Suggestion applied')).toBeOnTheScreen();
});

test('a failed preview blocks Apply until a retry succeeds', async () => {
  const app = createTestApp({ profile: buildAdvisorProfile() });
  app.api.setHandler('getSuggestion', () => SUGGESTION);
  app.api.setHandler('previewSuggestion', () => createErrorResponse(500, 'INTERNAL_ERROR'));
  await app.launchApp(`/suggestions/${SUGGESTION.id}`);
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();

  app.api.setHandler('previewSuggestion', () => PREVIEW);
  await pressButton('Retry');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled());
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

test('a suggestion that no longer exists says why', async () => {
  const app = createTestApp({ profile: buildAdvisorProfile() });
  app.api.setHandler('getSuggestion', () => createErrorResponse(404, 'NOT_FOUND'));

  await app.launchApp(`/suggestions/${SUGGESTION.id}`);

  expect(await screen.findByText('This suggestion is gone')).toBeVisible();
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

test('changing a detail clears the refusal', async () => {
  const { api } = await launchForm(MEMBER_PROFILE);
  api.setHandler('createSuggestion', () => createErrorResponse(400, 'SUGGESTION_HAS_NO_CHANGES'));
  await pressButton('Send suggestion');
  await screen.findByText('Change at least one detail first.');

  await fillField('Title', 'Waffle Breakfast');

  expect(screen.queryByText('Change at least one detail first.')).toBeNull();
});

test('an unsent suggestion survives a relaunch, and its event links to it', async () => {
  await relaunchAtEvent(await launchFilledForm());

  await pressButton(/^Your draft/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Waffle Breakfast');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('The griddle broke');
});

test('sending a suggestion removes its draft', async () => {
  const app = await launchFilledForm();

  await pressButton('Send suggestion');
  await screen.findByText('Suggestion sent');

  await relaunchAtEvent(app);
  expect(screen.queryByText('Your draft')).toBeNull();
});

test('discarding a suggestion removes its draft', async () => {
  const app = await launchFilledForm();

  await pressButton('Discard');
  await pressButton('Discard suggestion');

  await relaunchAtEvent(app);
  expect(screen.queryByText('Your draft')).toBeNull();
});

test('a non-member gets no form', async () => {
  await launchForm(buildProfile());

  expect(await screen.findByText('Suggestions are for members')).toBeVisible();
});
