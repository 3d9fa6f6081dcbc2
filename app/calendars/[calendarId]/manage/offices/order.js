export { OfficeOrderScreen as default } from '../../../../../src/features/offices/OfficeOrderScreen';
