export { PasteScreen as default } from '../../../../src/features/eventBatches/PasteScreen';
