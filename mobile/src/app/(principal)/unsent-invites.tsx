export { UnsentInvitesScreen as default } from '@/screens/invites/unsent-invites-screen';
