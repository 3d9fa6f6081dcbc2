export { DependentScreen as default } from '../../../src/features/family/DependentScreen';
