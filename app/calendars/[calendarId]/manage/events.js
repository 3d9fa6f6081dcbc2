export { ManageEventsScreen as default } from '../../../../src/features/eventManagement/ManageEventsScreen';
