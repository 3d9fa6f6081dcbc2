export { DevicesScreen as default } from '../../src/features/profile/DevicesScreen';
