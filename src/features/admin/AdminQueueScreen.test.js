import { screen } from '@testing-library/react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildOccurrence, buildPage, buildProfile, createId } from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const youthRequest = buildSample('PendingCalendarRequest', {
  name: 'Bluff City Assembly',
  requester: { displayName: 'Tess Boone', email: 'tess@example.org', isAdult: false },
});
const target = { targetType: 'event', targetId: createId() };

/** `itemsByOperationId` holds the items of the admin's lists. */
async function launchAdminRoute(path, itemsByOperationId = {}) {
  const app = createTestApp({ profile: buildProfile({ isAdmin: true }) });
  for (const [operationId, items] of Object.entries(itemsByOperationId)) {
    app.api.setHandler(operationId, () => buildPage(items));
  }
  await app.launchApp(path);
  return app;
}

test('a user reports an event to the queue with a reason', async () => {
  const occurrence = buildOccurrence();
  const { api } = await launchTestApp(`/occurrences/${occurrence.id}`, {
    occurrences: [occurrence],
  });
  await pressButton('Report this event');
  await pressControl('radio', 'Shares private information');

  await pressButton('Send report');
  await screen.findByText('Report sent. Thank you.');

  expect(api.listCalls('reportEvent')[0].body).toEqual({ category: 'privacy', note: '' });
});

test('the queue is closed to a user who is not an admin', async () => {
  await launchTestApp('/admin');

  expect(await screen.findByText('For Trestle’s admins')).toBeVisible();
});

test('an empty queue says so', async () => {
  await launchAdminRoute('/admin');

  expect(await screen.findByText('All caught up')).toBeVisible();
});

test('the request of a youth is approved with the advisor that the admin names', async () => {
  const { api } = await launchAdminRoute('/admin', { listPendingCalendarRequests: [youthRequest] });
  await pressButton(/^Bluff City Assembly/);
  expect(await screen.findByText(/^Tess Boone is under 18/)).toBeVisible();
  await fillField('Advisor’s email', 'carol@example.org');

  await pressButton('Approve');
  await screen.findByText('Calendar created');

  expect(api.listCalls('approveCalendarRequest')[0].body).toEqual({
    advisorEmail: 'carol@example.org',
  });
});

test('opening a similar calendar asks before it drops typed text', async () => {
  await launchAdminRoute('/admin', {
    listPendingCalendarRequests: [youthRequest],
    listSimilarCalendars: [
      {
        id: createId(),
        name: 'Bluff Assembly',
        organization: 'rainbow',
        city: 'Elgin',
        state: 'IL',
      },
    ],
  });
  await pressButton(/^Bluff City Assembly/);
  await fillField('Advisor’s email', 'carol@example.org');

  await pressButton(/^Bluff Assembly/);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Advisor’s email')).toHaveDisplayValue('carol@example.org');
});

test('declining a request requires a reason', async () => {
  const { api } = await launchAdminRoute('/admin', { listPendingCalendarRequests: [youthRequest] });
  await pressButton(/^Bluff City Assembly/);
  await pressButton('Decline');

  await pressButton('Decline request');

  expect(await screen.findByText('Say why, so they know what to do next.')).toBeVisible();
  expect(api.listCalls('declineCalendarRequest')).toEqual([]);
});

test('a safety report is listed before older reports', async () => {
  const reports = ['spam', 'safety'].map((category) =>
    buildSample('Report', { id: createId(), title: `Report of ${category}`, category }),
  );

  await launchAdminRoute('/admin', { listOpenReports: reports });

  const [firstTitle] = await screen.findAllByText(/^Report of/);
  expect(firstTitle).toHaveTextContent('Report of safety');
});

test('a reported event is taken down after a confirmation', async () => {
  const report = buildSample('Report', { ...target, title: 'Pool Party' });
  const { api } = await launchAdminRoute('/admin', { listOpenReports: [report] });
  await pressButton(/^Pool Party/);
  await pressButton('Take down event');

  await pressButton('Take down');
  await screen.findByText('Pool Party taken down');

  expect(api.listCalls('takeDownTarget')[0].params).toEqual(target);
});

test('a takedown is undone from the list of takedowns', async () => {
  const takedown = buildSample('Takedown', {
    id: target.targetId,
    targetType: 'event',
    title: 'Pool Party',
  });
  const { api } = await launchAdminRoute('/admin/takedowns', { listTakedowns: [takedown] });
  await pressButton('Restore Pool Party');

  await pressButton('Restore event');
  await screen.findByText('Pool Party restored');

  expect(api.listCalls('restoreTarget')[0].params).toEqual(target);
});

test('appointing an email without an account says what to do', async () => {
  const { api } = await launchAdminRoute('/admin/advisors');
  api.setHandler('appointAdvisor', () => createErrorResponse(400, 'UNKNOWN_ACCOUNT'));
  await pressButton(/^Cedar Falls Chapter/);
  await fillField('Advisor’s email', 'carol@example.org');

  await pressButton('Appoint advisor');

  expect(await screen.findByText(/Ask the advisor to sign up first/)).toBeVisible();
});
