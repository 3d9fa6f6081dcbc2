export { DeleteAccountScreen as default } from '../../src/features/profile/DeleteAccountScreen';
