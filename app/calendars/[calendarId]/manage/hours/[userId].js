export { MemberHoursScreen as default } from '../../../../../src/features/hours/MemberHoursScreen';
