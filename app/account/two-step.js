export { TwoStepScreen as default } from '../../src/features/profile/TwoStepScreen';
