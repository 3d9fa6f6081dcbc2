export { InstallScreen as default } from '../../../../../../src/features/offices/InstallScreen';
