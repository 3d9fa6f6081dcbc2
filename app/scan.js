export { ScanScreen as default } from '../src/features/invites/ScanScreen';
