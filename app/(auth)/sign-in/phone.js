export { PhoneSignInScreen as default } from '../../../src/features/auth/PhoneSignInScreen';
