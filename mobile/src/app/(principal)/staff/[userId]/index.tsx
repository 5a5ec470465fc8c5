export { StaffMemberScreen as default } from '@/screens/staff/staff-member-screen';
