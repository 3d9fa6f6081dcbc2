import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildProfile, createId, USER_ID } from '../../../dev/testing/builders';
import { buildDependent } from '../../../dev/testing/familyBuilders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const ELI = buildDependent({ status: 'active' });
const ELI_PATH = `/family/${ELI.id}`;
const MAYA = { userId: USER_ID, displayName: 'Maya Brandt' };
const DANIEL = { userId: createId(), displayName: 'Daniel Brandt' };
const EXPIRES_AT = '2027-03-08T18:00:00.000Z';

async function launchGuardianApp(url, { dependent = ELI, guardianInvite = null } = {}) {
  const app = createTestApp({ profile: buildProfile({ isAdult: true, dependents: [dependent] }) });
  app.api.setHandler('getCurrentAuthSession', () => ({ hasRecentSignIn: true }));
  app.api.setHandler('listDependents', () => ({
    items: app.api.data.profile.dependents.map((item) => ({ ...item, guardianInvite })),
    nextCursor: null,
    pendingClaimCount: 0,
  }));
  await app.launchApp(url);
  return app;
}

async function submitNewDependent() {
  await fillField('First and last name', ' Nora Brandt ');
  await pressButton(/^Birth month/);
  await pressControl('radio', 'June');
  await fillField('Birth year', '2015');
  await pressButton('Add to family');
}

test('a minor cannot open Family', async () => {
  await launchTestApp('/family', { profile: buildProfile({ isAdult: false }) });

  expect(await screen.findByText('Family is for adults')).toBeVisible();
});

test('adding a child sends a name and a birth month and year', async () => {
  const { api } = await launchGuardianApp('/family/new');

  await submitNewDependent();

  expect(api.listCalls('createDependent')[0].body).toEqual({
    displayName: 'Nora Brandt',
    birthMonth: 6,
    birthYear: 2015,
  });
});

test('a refused child keeps the typed values', async () => {
  const { api } = await launchGuardianApp('/family/new');
  api.setHandler('createDependent', () => createErrorResponse(409, 'DEPENDENT_EXISTS'));

  await submitNewDependent();

  expect(await screen.findByText('This child is already in your family.')).toBeVisible();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('2015');
});

test('a screen reader hears that a dependent’s request is pending', async () => {
  await launchGuardianApp(ELI_PATH, {
    dependent: buildDependent({ id: ELI.id, status: 'requested' }),
  });

  const row = await screen.findByRole('button', { name: /^Cedar Falls Chapter/ });

  expect(row).toHaveAccessibleName('Cedar Falls Chapter, DeMolay, Pending');
});

test('a shared guardian code can be pasted with its whole message', async () => {
  const guardianInvite = { code: 'K7M4QX9D', claimant: null, expiresAt: EXPIRES_AT };
  const { api, adapters, launchApp } = await launchGuardianApp(ELI_PATH, { guardianInvite });
  await pressButton('Share');

  await launchApp('/family/code');
  await fillField('Guardian code', adapters.sharing.shareText.mock.lastCall[0]);
  await pressButton('Continue');

  expect(api.listCalls('claimGuardianInvite')[0].body).toEqual({ code: 'K7M4QX9D' });
});

test('a guardian sees the address of the person who used the code, and confirms them', async () => {
  const claimant = { ...DANIEL, email: 'daniel@example.org' };
  const guardianInvite = { code: null, claimant, expiresAt: EXPIRES_AT };
  const { api } = await launchGuardianApp(ELI_PATH, { guardianInvite });
  expect(await screen.findByText(/daniel@example.org/)).toBeVisible();

  await pressButton('Confirm guardian');

  expect(api.listCalls('confirmGuardian')[0].params.guardianId).toBe(DANIEL.userId);
});

test('a second guardian can step down but not remove the first', async () => {
  await launchGuardianApp(ELI_PATH, { dependent: { ...ELI, guardians: [DANIEL, MAYA] } });

  expect(await screen.findByRole('button', { name: 'Step down as guardian' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove Daniel Brandt' })).toBeNull();
});

test('deleting a dependent returns to a family without them', async () => {
  const { api } = await launchGuardianApp('/family');
  api.setHandler('deleteDependent', () => {
    api.data.profile.dependents = [];
  });
  await pressButton(/^Eli Brandt/);

  await pressButton('Delete Eli’s profile');
  await pressButton('Delete for good');

  expect(await screen.findByText('Bring your kids along')).toBeVisible();
});

test('conversion sends the emailed code for that dependent', async () => {
  const { api } = await launchGuardianApp(ELI_PATH);
  await pressButton(/^Give Eli an account/);
  await fillField('Their email', 'eli@example.org');
  await pressButton('Send code');

  await fillField('Code', '123456');
  await pressButton('Verify');

  expect(api.listCalls('confirmDependentConversion')).toMatchObject([
    { params: { dependentId: ELI.id }, body: { code: '123456' } },
  ]);
});

test('deleting the account of the only guardian names the dependent first', async () => {
  await launchGuardianApp('/account/delete');

  expect(await screen.findByText(/This also deletes the profile of Eli Brandt/)).toBeVisible();
});
