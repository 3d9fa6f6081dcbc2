export { ConnectedAccountsScreen as default } from '../../src/features/profile/ConnectedAccountsScreen';
