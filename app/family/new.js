export { NewDependentScreen as default } from '../../src/features/family/DependentFormScreens';
