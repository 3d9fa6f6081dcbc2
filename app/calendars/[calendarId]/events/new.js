export { NewEventScreen as default } from '../../../../src/features/eventEditor/NewEventScreen';
