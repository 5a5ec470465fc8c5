export { AcceptInviteScreen as default } from '@/screens/auth/accept-invite-screen';
