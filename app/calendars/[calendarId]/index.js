export { CalendarScreen as default } from '../../../src/features/calendarBrowser/CalendarScreen';
