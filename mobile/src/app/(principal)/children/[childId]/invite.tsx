export { InviteGuardianScreen as default } from '@/screens/invites/invite-guardian-screen';
