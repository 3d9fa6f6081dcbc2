export { PasswordChangeScreen as default } from '../../src/features/profile/PasswordChangeScreen';
