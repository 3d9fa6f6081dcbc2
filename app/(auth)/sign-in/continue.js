export { SignInStepScreen as default } from '../../../src/features/auth/SignInStepScreen';
