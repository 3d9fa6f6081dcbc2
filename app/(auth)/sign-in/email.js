export { EmailSignInScreen as default } from '../../../src/features/auth/EmailScreens';
