export { RecoveryCodesScreen as default } from '../../src/features/profile/RecoveryCodesScreen';
