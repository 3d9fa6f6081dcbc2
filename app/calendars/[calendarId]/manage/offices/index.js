export { OfficesScreen as default } from '../../../../../src/features/offices/OfficesScreen';
