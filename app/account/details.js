export { DetailsScreen as default } from '../../src/features/profile/DetailsScreen';
