export { AddHoursScreen as default } from '../../../../../src/features/hours/AddHoursScreen';
