export { NewCalendarRequestScreen as default } from '../../src/features/calendarRequests/NewCalendarRequestScreen';
