import { createUser } from '../../support/fixtures.js';
import { CALENDAR_REQUEST_FIELDS } from '../../support/officeFixtures.js';
import { ADMINS, OWNER, SIGNED_IN, VIEWERS } from '../access.js';

const getTakedownParams = ({ event }) => ({ targetType: 'event', targetId: event.id });

export default {
  listSimilarCalendars: { ...SIGNED_IN, query: { organization: 'demolay', name: 'Test' } },
  listCalendarRequests: SIGNED_IN,
  createCalendarRequest: { ...SIGNED_IN, body: CALENDAR_REQUEST_FIELDS },
  deleteCalendarRequest: OWNER,
  listPendingCalendarRequests: ADMINS,
  approveCalendarRequest: {
    ...ADMINS,
    body: async ({ server }) => ({ advisorEmail: (await createUser(server)).email }),
  },
  declineCalendarRequest: { ...ADMINS, body: { reason: 'Already listed.' } },

  listCalendarsWithoutAdvisor: ADMINS,
  appointAdvisor: {
    ...ADMINS,
    body: async ({ server }) => ({ email: (await createUser(server)).email }),
  },

  reportCalendar: { ...SIGNED_IN, body: { category: 'spam' } },
  reportEvent: { ...VIEWERS, body: { category: 'spam' } },
  listOpenReports: ADMINS,
  getReportPoster: ADMINS,
  dismissReport: ADMINS,
  listTakedowns: ADMINS,
  takeDownTarget: { ...ADMINS, params: getTakedownParams },
  restoreTarget: { ...ADMINS, params: getTakedownParams },
};
