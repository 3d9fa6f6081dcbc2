export { ConversionScreen as default } from '../../../src/features/family/ConversionScreen';
