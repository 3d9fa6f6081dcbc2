export { InboxScreen as default } from '../src/features/notifications/InboxScreen';
