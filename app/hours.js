export { OwnHoursScreen as default } from '../src/features/hours/OwnHoursScreen';
