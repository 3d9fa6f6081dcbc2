export { MembersScreen as default } from '../../../../src/features/members/MembersScreen';
