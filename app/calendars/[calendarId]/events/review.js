export { ReviewScreen as default } from '../../../../src/features/eventBatches/ReviewScreen';
