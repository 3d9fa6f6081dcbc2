export { JoinRequestsScreen as default } from '../../../../src/features/joinRequests/JoinRequestsScreen';
