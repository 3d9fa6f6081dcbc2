export { PasswordResetScreen as default } from '../../../src/features/auth/EmailScreens';
