export { AdminLayout as default } from '../../src/features/admin/AdminLayout';
