export { PasswordSignInScreen as default } from '../../../src/features/auth/PasswordSignInScreen';
