export { CalendarInfoScreen as default } from '../../../../src/features/calendarInfo/CalendarInfoScreen';
