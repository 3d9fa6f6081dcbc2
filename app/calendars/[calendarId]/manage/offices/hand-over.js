export { HandOverScreen as default } from '../../../../../src/features/offices/HandOverScreen';
