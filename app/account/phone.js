export { PhoneChangeScreen as default } from '../../src/features/profile/PhoneChangeScreen';
