export { MonthScreen as default } from '../../src/features/month/MonthScreen';
