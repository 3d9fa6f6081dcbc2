export { ManageInvitesScreen as default } from '../../../../src/features/invites/ManageInvitesScreen';
