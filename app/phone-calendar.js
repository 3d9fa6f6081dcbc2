export { PhoneCalendarScreen as default } from '../src/features/phoneCalendar/PhoneCalendarScreen';
