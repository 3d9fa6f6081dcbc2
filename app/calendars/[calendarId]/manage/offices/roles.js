export { OfficeRolesScreen as default } from '../../../../../src/features/offices/OfficeRolesScreen';
