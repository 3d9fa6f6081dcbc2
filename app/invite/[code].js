export { InviteScreen as default } from '../../src/features/invites/InviteScreen';
