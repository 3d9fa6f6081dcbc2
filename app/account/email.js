export { EmailChangeScreen as default } from '../../src/features/profile/EmailChangeScreen';
