export { NewRoleScreen as default } from '../../../../../src/features/roles/NewRoleScreen';
