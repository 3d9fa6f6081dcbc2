export { TakedownsScreen as default } from '../../src/features/admin/TakedownsScreen';
