export { EditRoleScreen as default } from '../../../../../src/features/roles/EditRoleScreen';
