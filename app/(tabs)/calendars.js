export { CalendarsScreen as default } from '../../src/features/calendarBrowser/CalendarsScreen';
