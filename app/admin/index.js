export { AdminQueueScreen as default } from '../../src/features/admin/AdminQueueScreen';
