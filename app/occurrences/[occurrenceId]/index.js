export { EventDetailScreen as default } from '../../../src/features/eventDetail/EventDetailScreen';
