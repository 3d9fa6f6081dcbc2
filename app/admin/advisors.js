export { AppointAdvisorScreen as default } from '../../src/features/admin/AppointAdvisorScreen';
