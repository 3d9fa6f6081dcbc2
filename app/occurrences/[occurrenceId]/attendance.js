export { AttendanceScreen as default } from '../../../src/features/hours/AttendanceScreen';
