import { CURRENT_TERM, listOffices } from '../../support/officeFixtures.js';
import { ADVISORS, PUBLIC, VIEWERS } from '../access.js';
import { createOfficeId } from '../pathParameters.js';

async function createSlate(scenario) {
  const assignment = { officeId: await createOfficeId(scenario), userId: scenario.member.id };
  return { ...CURRENT_TERM, assignments: [assignment] };
}

async function createOfficeOrder(scenario) {
  return { officeIds: (await listOffices(scenario.server, scenario)).map(({ id }) => id) };
}

export default {
  listOfficers: { ...PUBLIC, ...VIEWERS },
  getOfficeRoster: ADVISORS,
  createOffice: { ...ADVISORS, body: { title: 'Sentinel' } },
  updateOffice: { ...ADVISORS, body: { title: 'Orator' } },
  removeOffice: ADVISORS,
  reorderOffices: { ...ADVISORS, body: createOfficeOrder },

  installMember: { ...ADVISORS, body: ({ member }) => ({ ...CURRENT_TERM, userId: member.id }) },
  updateTerm: { ...ADVISORS, body: { ...CURRENT_TERM, baseTerm: CURRENT_TERM } },
  endTerm: ADVISORS,
  deleteTerm: ADVISORS,
  previewHandOver: { ...ADVISORS, body: createSlate },
  handOverSlate: { ...ADVISORS, body: createSlate },
};
