export { RsvpListScreen as default } from '../../../src/features/eventDetail/RsvpListScreen';
