import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildEvent,
  buildOccurrence,
  createId,
} from '../../../dev/testing/builders';
import { createTestApp, fillField, pressButton, pressControl } from '../../../dev/testing/testApp';
import { extractFields } from './eventFields';

const event = buildEvent({ version: 4, rrule: 'FREQ=WEEKLY;BYDAY=SA' });

async function launchAsAdvisor(url, occurrences) {
  const app = createTestApp({ profile: buildAdvisorProfile(), occurrences });
  app.api.setHandler('getEvent', () => event);
  await app.launchApp(url);
  return app;
}

async function renameEvent() {
  const app = await launchAsAdvisor(`/events/${event.id}/edit`);
  await fillField('Title', 'Waffle Breakfast');
  return app;
}

async function openActions(overrides) {
  const occurrence = buildOccurrence({ eventId: event.id, version: 4, ...overrides });
  const app = await launchAsAdvisor(`/occurrences/${occurrence.id}`, [occurrence]);
  await pressButton('Manage event');
  return { ...app, occurrence };
}

async function openMergeView(conflicts) {
  const { api } = await openActions();
  api.setHandler('updateEvent', () => createErrorResponse(409, 'VERSION_CONFLICT'));
  api.setHandler('previewEventMerge', () => ({
    event: { ...event, version: 5 },
    editorName: 'Dana Whitfield',
    fields: extractFields(event),
    storedChanges: [],
    draftChanges: [],
    conflicts,
  }));
  await pressButton('Edit');
  await fillField('Title', 'Waffle Breakfast');
  await pressButton('Publish');
  await screen.findByText('Merge changes');
}

async function waitForUpdateBody(api) {
  await screen.findByText('Event published');
  return api.listCalls('updateEvent').at(-1).body;
}

test('an edit is sent with the version that it started from', async () => {
  const { api } = await renameEvent();

  await pressButton('Publish');

  expect(await waitForUpdateBody(api)).toMatchObject({ baseVersion: 4, title: 'Waffle Breakfast' });
});

test('Discard returns to the published version', async () => {
  await renameEvent();

  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pancake Breakfast');
});

test.each([
  [/Mar 20 \(3 people\)/, { droppedDates: [{ startDate: '2027-03-20', participantCount: 3 }] }],
  [
    /From Jun 1 · Repeats every Tuesday/,
    { retainedRules: [{ nextDate: '2027-06-01', rrule: 'FREQ=WEEKLY;BYDAY=TU' }] },
  ],
  [/^This hides some public dates/, { hidesPublicDates: true }],
])('the editor says %s before anything is saved', async (expectedText, preview) => {
  const { api } = await renameEvent();
  api.setHandler('previewEventUpdate', () => ({
    isAlreadyRescheduled: false,
    droppedDates: [],
    ...preview,
  }));

  await pressButton('Publish');
  await screen.findByText(expectedText);
  await pressButton('Keep editing');

  expect(api.listCalls('updateEvent')).toEqual([]);
});

test('a conflict must be resolved before the merge is published', async () => {
  await openMergeView([{ field: 'title', from: 'Brunch', to: 'Waffle Breakfast' }]);
  const getPublishButton = () => screen.getByRole('button', { name: 'Publish merged event' });
  expect(getPublishButton()).toBeDisabled();

  await pressControl('radio', 'Theirs, Brunch');

  expect(getPublishButton()).toBeEnabled();
});

test('the system back action returns from the merge view to the form', async () => {
  await openMergeView([]);

  await act(async () => router.back());

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Waffle Breakfast');
});

test('a reopened draft says that its changes are not published', async () => {
  const { launchApp } = await renameEvent();
  await screen.findByText('Draft saved');

  await launchApp(`/events/${event.id}/edit`);
  await screen.findByLabelText('Title');

  expect(screen.getByText('You have unpublished changes')).toBeVisible();
});

test('one date of a series shows Members only without changing it', async () => {
  await launchAsAdvisor(`/events/${event.id}/edit?scope=this&occurrenceId=${createId()}`);
  await screen.findByLabelText('Title');

  expect(screen.getByRole('switch', { name: /^Members only/ })).toBeDisabled();
});

test('later changes to a published "following" edit leave the earlier dates alone', async () => {
  const url = `/events/${event.id}/edit?scope=following&occurrenceId=${createId()}`;
  const { api } = await launchAsAdvisor(url);
  const laterEvent = buildEvent({ version: 5, rrule: event.rrule });
  api.setHandler('updateEvent', ({ params }) =>
    params.eventId === event.id
      ? createErrorResponse(409, 'ALREADY_PUBLISHED', laterEvent)
      : laterEvent,
  );
  await fillField('Title', 'Waffle Breakfast');

  await pressButton('Publish');

  const { scope, occurrenceId } = await waitForUpdateBody(api);
  expect([scope, occurrenceId]).toEqual(['following', undefined]);
});

test('the draft of a deleted event can be published as a new one', async () => {
  const { api } = await renameEvent();
  api.setHandler('previewEventUpdate', () => createErrorResponse(404, 'NOT_FOUND'));

  await pressButton('Publish');
  await pressButton('Publish as new event');
  await screen.findByText('Event published');

  expect(api.listCalls('createEvent')[0].body.title).toBe('Waffle Breakfast');
});

test('editing this and following sends the scope and the occurrence', async () => {
  const { api, occurrence } = await openActions({ rrule: event.rrule });
  await pressButton('Edit');
  await pressButton(/^This and following/);
  await fillField('Title', 'Waffle Breakfast');

  await pressButton('Publish');

  expect(await waitForUpdateBody(api)).toMatchObject({
    scope: 'following',
    occurrenceId: occurrence.id,
  });
});

test('a duplicate inherits Members only', async () => {
  await openActions({ visibility: 'members' });

  await pressButton('Duplicate');

  expect(await screen.findByRole('switch', { name: /^Members only/ })).toBeChecked();
});

test('a duplicate of a past event says that its date has passed', async () => {
  await openActions({ startDate: '2027-02-20' });

  await pressButton('Duplicate');
  await screen.findByLabelText('Title');

  expect(screen.getByText(/^This date has passed/)).toBeVisible();
});

test('the sheet shows progress until a cancellation is answered', async () => {
  const { api, occurrence } = await openActions();
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  api.setHandler('cancelOccurrence', () => response);

  await pressButton('Cancel this event');
  await pressButton('Cancel event');

  expect(screen.getByRole('progressbar', { name: 'Cancelling…' })).toBeVisible();
  sendResponse(occurrence);
  await screen.findByText('Marked as cancelled');
});

test('a cancelled event can be restored', async () => {
  const { api } = await openActions({ status: 'cancelled' });

  await pressButton('Restore this event');
  await screen.findByText('Restored');

  expect(api.listCalls('restoreOccurrence')[0].body).toEqual({ baseVersion: 4 });
});

test('one date is deleted after a confirmation', async () => {
  const { api } = await openActions({ rrule: event.rrule });

  await pressButton('Delete');
  await pressButton(/^This date/);
  await pressButton('Delete this date');
  await screen.findByText('Deleted');

  expect(api.listCalls('deleteOccurrence')[0].params).toMatchObject({ scope: 'this' });
});

test('a deletion that is answered after its screen was left closes no other screen', async () => {
  const { api } = await openActions();
  let sendResponse;
  api.setHandler('deleteOccurrence', () => new Promise((resolve) => (sendResponse = resolve)));
  await pressButton('Delete');
  await pressButton('Delete this event');
  await pressButton('Close');
  await act(async () => router.push(`/events/${event.id}/edit`));
  await screen.findByLabelText('Title');

  sendResponse();
  await screen.findByText('Deleted');

  expect(screen.getByLabelText('Title')).toBeVisible();
});
