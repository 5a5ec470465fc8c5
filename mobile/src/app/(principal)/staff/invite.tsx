export { InviteStaffScreen as default } from '@/screens/invites/invite-staff-screen';
