export { EditDependentScreen as default } from '../../../src/features/family/DependentFormScreens';
