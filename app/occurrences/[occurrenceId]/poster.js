export { PosterScreen as default } from '../../../src/features/eventDetail/PosterScreen';
