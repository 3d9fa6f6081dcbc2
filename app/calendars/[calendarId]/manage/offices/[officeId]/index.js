export { OfficeScreen as default } from '../../../../../../src/features/offices/OfficeScreen';
