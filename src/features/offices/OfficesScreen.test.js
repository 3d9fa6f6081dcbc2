import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildPage,
  CALENDAR_ID,
  createId,
} from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const TERM = { termStart: '2027-01-01', termEnd: '2027-06-30' };
const installation = buildSample('Installation', {
  ...TERM,
  id: createId(),
  displayName: 'Eli Brandt',
  status: 'current',
});
const councilorOffice = buildSample('Office', {
  id: createId(),
  title: 'Master Councilor',
  installations: [installation],
});
const scribeOffice = buildSample('Office', { id: createId(), title: 'Scribe' });
const members = Array.from({ length: 200 }, (_, index) =>
  buildSample('Member', { userId: createId(), displayName: `Member ${index}` }),
);

async function launchCalendarRoute(path, handlers = {}) {
  const app = createTestApp({ profile: buildAdvisorProfile() });
  const allHandlers = {
    getOfficeRoster: () => ({ today: '2027-03-01', offices: [councilorOffice, scribeOffice] }),
    listMembers: () => buildPage(members.slice(0, 2)),
    ...handlers,
  };
  for (const entry of Object.entries(allHandlers)) app.api.setHandler(...entry);
  await app.launchApp(`/calendars/${CALENDAR_ID}${path}`);
  return app;
}

const launchOffices = (path = '', handlers = {}) =>
  launchCalendarRoute(`/manage/offices${path}`, handlers);

test('the calendar page lists holders first, and every office on request', async () => {
  const officers = [
    { officeId: createId(), title: 'Marshal', holderName: null, termEnd: null },
    { officeId: createId(), title: 'Scribe', holderName: 'Eli B.', termEnd: '2027-06-30' },
  ];
  await launchCalendarRoute('', { listOfficers: () => buildPage(officers) });
  expect(await screen.findByText('Officers · through June 30')).toBeVisible();
  expect(screen.queryByText('Marshal')).toBeNull();

  await pressButton('All 2 offices');

  expect(await screen.findByText('Marshal')).toBeVisible();
});

test('an office is added by its title', async () => {
  const { api } = await launchOffices();
  await pressButton('Add an office');
  await fillField('Title', ' Sentinel ');

  await pressButton('Save');
  await screen.findByText('Office added');

  expect(api.listCalls('createOffice')[0].body).toEqual({ title: 'Sentinel' });
});

test('the return key adds no second office while the first is saving', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const { api } = await launchOffices('', { createOffice: () => response });
  await pressButton('Add an office');
  await fillField('Title', 'Sentinel');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await act(async () => void fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
  resolveResponse(buildSample('OfficeRoster'));

  expect(api.listCalls('createOffice')).toHaveLength(1);
});

test('offline, the hand-over is disabled and the screen says why', async () => {
  const { setOnline } = await launchOffices();
  await screen.findByText('1 of 2 filled');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Hand over to the next slate' })).toBeDisabled();
  expect(screen.getByText(/need a connection/)).toBeVisible();
});

test('a moved office is saved in its new position', async () => {
  const { api } = await launchOffices('/order');
  await pressButton('Move Scribe up');

  await pressButton('Save order');
  await screen.findByText('Order saved');

  expect(api.listCalls('reorderOffices')[0].body.officeIds).toEqual([
    scribeOffice.id,
    councilorOffice.id,
  ]);
});

test('an office links to any role but the advisor role', async () => {
  const roles = ['advisor', 'officer'].map((preset) =>
    buildSample('Role', { id: createId(), name: `The ${preset} role`, preset }),
  );
  const { api } = await launchOffices(`/${scribeOffice.id}`, {
    listRoles: () => buildPage(roles),
  });
  await pressButton(/^Role/);
  await screen.findByText('The officer role');
  expect(screen.queryByText('The advisor role')).toBeNull();

  await pressControl('radio', /^The officer role/);
  await screen.findByText('Role saved');

  expect(api.listCalls('updateOffice')[0].body).toEqual({ roleId: roles[1].id });
});

test('offices without roles lead to the list that links them', async () => {
  const role = buildSample('Role', { id: createId(), name: 'Officer', preset: 'officer' });
  const { api } = await launchOffices('', { listRoles: () => buildPage([role]) });
  await pressButton('Choose roles');
  await pressButton('Scribe, No role');

  await pressControl('radio', /^Officer/);
  await screen.findByText('Role saved');

  expect(api.listCalls('updateOffice')[0]).toMatchObject({
    params: { officeId: scribeOffice.id },
    body: { roleId: role.id },
  });
});

test('a term is saved with the dates that the edit started from, even after a refetch', async () => {
  const { api } = await launchOffices(`/${councilorOffice.id}`);
  await pressButton(/^Eli Brandt/);
  await pickDateTime(/^Term starts/, '2027-01-15');
  const installations = [{ ...installation, termEnd: '2027-05-31' }];
  api.setHandler('getOfficeRoster', () => ({
    today: '2027-03-01',
    offices: [{ ...councilorOffice, installations }],
  }));
  focusManager.onFocus();
  await screen.findByText('Jan 1 – May 31, 2027', { includeHiddenElements: true });

  await pressButton('Save dates');

  expect(api.listCalls('updateTerm')[0].body.baseTerm).toEqual(TERM);
});

test('after a concurrent change of a term is shown, saving again replaces it', async () => {
  const storedTerm = { termStart: '2027-01-01', termEnd: '2027-05-31' };
  const { api } = await launchOffices(`/${councilorOffice.id}`, {
    updateTerm: () => createErrorResponse(409, 'TERM_CHANGED', storedTerm),
  });
  await pressButton(/^Eli Brandt/);
  await pickDateTime(/^Term starts/, '2027-01-15');
  await pressButton('Save dates');
  await screen.findByText(/^Another advisor just changed this term to Jan 1 – May 31/);

  await pressButton('Save dates');

  expect(api.listCalls('updateTerm')[1].body.baseTerm).toEqual(storedTerm);
});

test('a current term ends after a confirmation', async () => {
  const { api } = await launchOffices(`/${councilorOffice.id}`);
  await pressButton(/^Eli Brandt/);
  await pressButton('End term now');

  await pressButton('End term');
  await screen.findByText('Term ended');

  expect(api.listCalls('endTerm')[0].params.installationId).toBe(installation.id);
});

test('the last of 200 members is found by search and installed', async () => {
  const { api } = await launchOffices(`/${scribeOffice.id}/install`, {
    listMembers: () => buildPage(members),
  });
  await pressButton('Choose a member');
  await fillField('Search members', '199');
  await pressControl('radio', 'Member 199');

  await pressButton('Install');
  await screen.findByText('Member 199 installed');

  expect(api.listCalls('installMember')[0].body).toEqual({
    userId: members[199].userId,
    termStart: '2027-03-01',
    termEnd: '2027-06-30',
  });
});

test('a term that ends before it starts is reported beside its field', async () => {
  await launchOffices('/hand-over');

  await pickDateTime(/^Term ends/, '2027-06-01');

  expect(screen.getByText('Pick a date on or after the start.')).toBeVisible();
});

test('a hand-over is sent only after its preview is confirmed', async () => {
  const { api } = await launchOffices('/hand-over');
  await pressButton('Choose, next Scribe');
  await pressControl('radio', 'Member 1');
  await pressButton('Install 1 officer');
  await screen.findByText('Check the new slate');
  expect(api.listCalls('handOverSlate')).toEqual([]);

  await pressButton('Confirm hand-over');
  await screen.findByText('1 officer installed');

  expect(api.listCalls('handOverSlate')[0].body).toEqual({
    termStart: '2027-07-01',
    termEnd: '2027-12-31',
    assignments: [{ officeId: scribeOffice.id, userId: members[1].userId }],
  });
});

test('an overlap names the other term and keeps the slate', async () => {
  const details = { ...TERM, title: 'Scribe', displayName: 'Sam Ruiz' };
  await launchOffices('/hand-over', {
    previewHandOver: () => createErrorResponse(409, 'TERM_OVERLAP', details),
  });
  await pressButton('Choose, next Scribe');
  await pressControl('radio', 'Member 1');

  await pressButton('Install 1 officer');

  expect(await screen.findByText(/^Sam Ruiz is already Scribe for Jan 1 – Jun 30/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Member 1, next Scribe' })).toBeVisible();
});
