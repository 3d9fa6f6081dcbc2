export { TwoStepResetScreen as default } from '../../../src/features/auth/EmailScreens';
