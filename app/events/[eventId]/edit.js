export { EditEventScreen as default } from '../../../src/features/eventEditor/EditEventScreen';
