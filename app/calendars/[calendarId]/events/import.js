export { ImportScreen as default } from '../../../../src/features/eventBatches/ImportScreen';
