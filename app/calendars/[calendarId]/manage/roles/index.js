export { RolesScreen as default } from '../../../../../src/features/roles/RolesScreen';
