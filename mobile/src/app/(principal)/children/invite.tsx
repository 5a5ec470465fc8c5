export { ChooseChildForInviteScreen as default } from '@/screens/invites/invite-guardian-screen';
