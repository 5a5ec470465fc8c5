export { StaffProfileScreen as default } from '@/screens/staff/staff-profile-screen';
