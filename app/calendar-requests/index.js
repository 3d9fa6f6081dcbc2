export { CalendarRequestsScreen as default } from '../../src/features/calendarRequests/CalendarRequestsScreen';
