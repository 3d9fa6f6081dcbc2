import { ENTRY_FIELDS } from '../../support/hourFixtures.js';
import { ADVISORS, getFamily, OWNER, SIGNED_IN, VIEWERS } from '../access.js';
import { publishScenarioEvent } from '../pathParameters.js';

const ENTRY_RECORDERS = { ...ADVISORS, visibleTo: ['owner', 'advisor'] };

async function createPastOccurrenceParams(scenario) {
  const dates = { startDate: '2027-02-27', endDate: '2027-02-27' };
  const { occurrence } = await publishScenarioEvent(scenario, { type: 'service', ...dates });
  return { occurrenceId: occurrence.id };
}

export default {
  getAttendance: { ...VIEWERS, ...ADVISORS, params: createPastOccurrenceParams },
  recordAttendance: { ...VIEWERS, ...ADVISORS, params: createPastOccurrenceParams, body: {} },

  getFamilyHourTotals: SIGNED_IN,
  listUserHourEntries: [
    { ...OWNER, params: ({ member }) => ({ userId: member.id }) },
    {
      visibleTo: ['guardian'],
      params: (scenario) => ({ userId: getFamily(scenario).dependent.id }),
    },
  ],
  getCalendarHourTotals: ADVISORS,
  listCalendarHourEntries: ADVISORS,
  exportHourEntries: ADVISORS,

  createHourEntries: {
    ...ADVISORS,
    body: ({ member }) => ({ ...ENTRY_FIELDS, userIds: [member.id] }),
  },
  updateHourEntry: { ...ENTRY_RECORDERS, body: { ...ENTRY_FIELDS, baseVersion: 1 } },
  deleteHourEntry: { ...ENTRY_RECORDERS, query: { baseVersion: 1 } },
};
