import { createEmail, getLastCode } from '../../support/accounts.js';
import {
  addDependent,
  addSecondGuardian,
  admitDependent,
  createClaimant,
  createGuardianCode,
  DEPENDENT_FIELDS,
} from '../../support/familyFixtures.js';
import { createUser, fetchBody } from '../../support/fixtures.js';
import { ADVISORS, getFamily, SIGNED_IN } from '../access.js';

const ADULTS = { denied: ['minor'] };
const GUARDIAN = {
  visibleTo: ['guardian'],
  params: (scenario) => ({
    dependentId: getFamily(scenario).dependent.id,
    guardianId: scenario.otherGuardian?.id,
  }),
};

function createOtherGuardianEntry(createOtherGuardian) {
  return {
    ...GUARDIAN,
    async setUp(scenario) {
      scenario.otherGuardian = await createOtherGuardian(scenario.server, getFamily(scenario));
    },
  };
}

async function requestConversionCode(scenario) {
  const { guardian, dependent } = getFamily(scenario);
  const email = createEmail();
  await fetchBody(scenario.server, guardian, 'POST', `${dependent.url}/conversion`, { email });
  scenario.conversionCode = getLastCode(scenario.server, email);
}

async function createClaimBody({ server }) {
  const guardian = await createUser(server);
  const dependent = await addDependent(server, guardian);
  return { code: await createGuardianCode(server, { guardian, dependent }) };
}

async function createGuardianParams({ server, calendarId, advisor }) {
  const guardian = await createUser(server);
  const dependent = await addDependent(server, guardian);
  await admitDependent(server, { calendarId, advisor, guardian, dependent });
  return { userId: guardian.id };
}

export default {
  listDependents: SIGNED_IN,
  createDependent: { ...ADULTS, body: DEPENDENT_FIELDS },
  updateDependent: { ...GUARDIAN, body: { displayName: 'Elias Brandt' } },
  deleteDependent: GUARDIAN,

  startDependentConversion: { ...GUARDIAN, body: () => ({ email: createEmail() }) },
  confirmDependentConversion: {
    ...GUARDIAN,
    setUp: requestConversionCode,
    body: ({ conversionCode }) => ({ code: conversionCode }),
  },

  createGuardianInvite: GUARDIAN,
  revokeGuardianInvite: GUARDIAN,
  claimGuardianInvite: { ...ADULTS, body: createClaimBody },
  confirmGuardian: createOtherGuardianEntry(createClaimant),
  removeGuardian: createOtherGuardianEntry(addSecondGuardian),
  blockGuardian: { ...ADVISORS, params: createGuardianParams },
};
