export { ManageHoursScreen as default } from '../../../../../src/features/hours/ManageHoursScreen';
